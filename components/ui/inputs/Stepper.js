import { View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import { RADII } from '../../../styles/metrics';
import IconButton from '../buttons/IconButton';
import Typography from '../text/Typography';

export default function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <Typography aria-live="polite" variant="heading" align="center" style={styles.value}>
        {formatValue(value)}
      </Typography>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.banner,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 56 },
}));
