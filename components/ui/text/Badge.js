import { StyleSheet, View } from 'react-native';
import { useBackgroundColorStyles } from '../../../styles/colorStyles';
import { TONES } from '../../../styles/tones';
import Icon from './Icon';
import Typography from './Typography';

export default function Badge({ label, icon, tone = 'neutral' }) {
  const { foreground, background } = TONES[tone];
  const badgeStyle = [styles.badge, useBackgroundColorStyles()[background]];
  const text = (
    <Typography variant="badge" color={foreground} style={icon ? styles.label : badgeStyle}>
      {label}
    </Typography>
  );
  // Every list card has several badges, so one without an icon is a single element.
  if (!icon) return text;
  return (
    <View style={[badgeStyle, styles.row]}>
      <Icon name={icon} size={14} color={foreground} />
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingVertical: 3, paddingHorizontal: 8, borderRadius: 7 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
