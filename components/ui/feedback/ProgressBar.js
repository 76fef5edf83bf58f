import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ label, fraction, color = 'teal' }) {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 4 },
});
