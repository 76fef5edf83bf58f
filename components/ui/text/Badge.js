import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { TONES } from '../../../styles/tones';
import Icon from './Icon';
import Typography from './Typography';

export default function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Typography variant="badge" color={foreground} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: 8,
    borderRadius: 7,
  },
  label: { flexShrink: 1 },
});
