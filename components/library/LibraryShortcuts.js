import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, TABLET_MIN_WIDTH } from '../../styles/metrics';
import { Icon, Touchable, Typography } from '../ui';

const SHORTCUTS = [
  { routeName: 'Tournaments', label: 'Tournaments', icon: 'trophy-outline', color: 'gold' },
  { routeName: 'DraftCheck', label: 'Has this been set?', icon: 'checkmark-done', color: 'teal' },
  { routeName: 'AutoMotion', label: 'AutoMotion', icon: 'sparkles-outline', color: 'accentText' },
];

export default function LibraryShortcuts() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasLabels = width >= TABLET_MIN_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ routeName, label, icon, color }) => (
        <Touchable
          key={routeName}
          role="link"
          aria-label={label}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.shortcut, hasLabels && styles.labelled]}
        >
          <Icon name={icon} color={color} />
          {hasLabels && <Typography variant="chip">{label}</Typography>}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.banner,
  },
  labelled: { gap: 8, paddingHorizontal: 12 },
});
