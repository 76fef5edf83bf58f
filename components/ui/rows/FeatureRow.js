import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import useIsNarrowLayout from '../../../hooks/layout/useIsNarrowLayout';
import { RADII } from '../../../styles/metrics';
import { TONES } from '../../../styles/tones';
import Icon from '../text/Icon';
import Typography from '../text/Typography';

/** Describes a feature. Unlike a Row, it does not look pressable. */
export default function FeatureRow({ icon, tone, name, description }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.row}>
      {!isNarrow && (
        <View style={[styles.icon, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={20} color={foreground} />
        </View>
      )}
      <View style={styles.text}>
        <Typography variant="label">{name}</Typography>
        <Typography variant="caption" color="secondary">
          {description}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.banner,
  },
  text: { flex: 1 },
});
