import { View } from 'react-native';
import useHasLargeText from '../../../hooks/layout/useHasLargeText';
import createThemedStyles from '../../../styles/createThemedStyles';
import { RADII } from '../../../styles/metrics';
import { Icon, Typography } from '../../ui';

function ValueCell({ text, isHigher, variant }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isHigher && styles.higherCell]}>
      {isHigher && <Icon name="caret-up" size={14} color="gold" />}
      <Typography
        variant={variant}
        color={isHigher ? 'gold' : 'text'}
        align="center"
        style={styles.value}
      >
        {text}
      </Typography>
    </View>
  );
}

/** Two `texts` on either side of their `label`. The one at `higherIndex` has an arrow and a fill. */
export default function ComparisonRow({ names, label, texts, higherIndex, variant = 'heading' }) {
  const styles = useStyles();
  const isLabelAbove = useHasLargeText();
  const descriptions = texts.map(
    (text, index) => `${names[index]} ${text}${index === higherIndex ? ', higher' : ''}`,
  );
  const labelText = (
    <Typography variant="caption" color="secondary" align="center">
      {label}
    </Typography>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${descriptions.join('; ')}`}
      style={styles.row}
    >
      {isLabelAbove && labelText}
      <View style={styles.cells}>
        <ValueCell text={texts[0]} isHigher={higherIndex === 0} variant={variant} />
        {!isLabelAbove && <View style={styles.label}>{labelText}</View>}
        <ValueCell text={texts[1]} isHigher={higherIndex === 1} variant={variant} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 4, padding: 8 },
  cells: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
  cell: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
    paddingVertical: 8,
    borderRadius: RADII.field,
  },
  higherCell: { backgroundColor: colors.goldTint },
  value: { flexShrink: 1 },
}));
