import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../layout';
import { Card, Icon, Typography } from '../ui';

const SHORTCUTS = [
  { route: 'Tournaments', label: 'Tournaments', icon: 'trophy-outline', color: 'gold' },
  {
    route: 'DraftCheck',
    label: 'Has this been set?',
    icon: 'checkmark-done-outline',
    color: 'teal',
  },
  { route: 'AutoMotion', label: 'AutoMotion', icon: 'sparkles-outline', color: 'accentText' },
];

export default function LibraryShortcuts() {
  const navigation = useNavigation();
  return (
    <WrapRow style={styles.row}>
      {SHORTCUTS.map(({ route, label, icon, color }) => (
        <Card
          key={route}
          role="link"
          aria-label={label}
          onPress={() => navigation.navigate(route)}
          style={styles.shortcut}
        >
          <Icon name={icon} size={20} color={color} />
          <Typography variant="badge" align="center">
            {label}
          </Typography>
        </Card>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 9,
    paddingHorizontal: 2,
    borderRadius: 14,
  },
});
