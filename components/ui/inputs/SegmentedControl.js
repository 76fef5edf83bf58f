import { View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../../styles/metrics';
import Touchable from '../buttons/Touchable';
import Typography from '../text/Typography';

/** One choice among a few `options`, each { value, label }. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography
              variant="chip"
              color={isSelected ? 'onSelected' : 'secondary'}
              align="center"
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADII.field,
  },
  selected: { backgroundColor: colors.selected },
}));
