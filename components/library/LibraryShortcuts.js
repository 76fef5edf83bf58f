import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, TABLET_MIN_WIDTH } from '../../styles/metrics';
import { Icon, Touchable, Typography } from '../ui';

const SHORTCUTS = [
  { routeName: 'Tournaments', label: 'Tournaments', icon: 'trophy-outline', color: 'gold' },
  { routeName: 'DraftCheck', label: 'Has this been set?', icon: 'checkmark-done', color: 'teal' },
  { routeName: 'AutoMotion', label: 'AutoMotion', icon: 'sparkles-outline', color: 'accentText' },
];

/** With `isOwnRow`, the links span a row. In a bar, they have labels only where those fit. */
export default function LibraryShortcuts({ isOwnRow }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= TABLET_MIN_WIDTH * fontScale;
  return (
    <View style={[styles.row, isOwnRow && styles.ownRow]}>
      {SHORTCUTS.map(({ routeName, label, icon, color }) => (
        <Touchable
          key={routeName}
          role="link"
          aria-label={label}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.shortcut, isWide && styles.wide]}
        >
          <Icon name={icon} size={isOwnRow ? 16 : 22} color={color} />
          {(isOwnRow || isWide) && (
            <Typography variant={isOwnRow ? 'badge' : 'chip'}>{label}</Typography>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The links' touch height already spaces the row from its neighbours.
  ownRow: { justifyContent: 'space-between', marginVertical: -8 },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.banner,
  },
  wide: { gap: 8, paddingHorizontal: 12 },
});
