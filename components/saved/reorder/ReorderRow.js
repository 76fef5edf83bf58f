import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../styles/metrics';
import { TYPE_SCALE } from '../../../styles/typeScale';
import { Card, Icon, IconButton, Typography } from '../../ui';

// The controls on both sides leave no room for a long word at a larger scale.
const MAX_FONT_SCALE = 1.75;
const ROW_GAP = 10;
const CARD_BORDER_HEIGHT = 2;
const TEXT_PADDING = 24;

/** Dragging needs rows of one height, which grows with the text size. */
export function computeRowHeight(lineCount, fontScale) {
  const lineHeight = TYPE_SCALE.label.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const textHeight = Math.ceil(lineCount * lineHeight) + TEXT_PADDING;
  return Math.max(textHeight, 2 * MIN_TOUCH_SIZE) + CARD_BORDER_HEIGHT + ROW_GAP;
}

function ReorderRow({
  motion,
  index,
  rowCount,
  rowHeight,
  lineCount,
  isPlaceholder,
  isLifted,
  onMove,
  onGrab,
}) {
  function grabRow() {
    onGrab(motion, index);
    return false;
  }
  return (
    <View style={[styles.row, { height: rowHeight }, isPlaceholder && styles.placeholder]}>
      <Card
        role="group"
        aria-label={`${index + 1}. ${motion.text}`}
        testID="reorder-row"
        isSelected={isLifted}
        style={styles.card}
      >
        <View>
          <IconButton
            icon="chevron-up"
            label="Move up"
            size={20}
            color="accentText"
            disabled={index === 0}
            onPress={() => onMove(motion, index - 1)}
          />
          <IconButton
            icon="chevron-down"
            label="Move down"
            size={20}
            color="accentText"
            disabled={index === rowCount - 1}
            onPress={() => onMove(motion, index + 1)}
          />
        </View>
        <Typography
          variant="label"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={lineCount}
          style={styles.text}
        >
          <Typography variant="label" color="faint" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {`${index + 1}. `}
          </Typography>
          {motion.text}
        </Typography>
        <View
          aria-hidden
          testID="drag-handle"
          onStartShouldSetResponder={grabRow}
          style={styles.handle}
        >
          <Icon name="reorder-three" size={26} color="faint" />
        </View>
      </Card>
    </View>
  );
}

export default memo(ReorderRow);

const styles = StyleSheet.create({
  row: { paddingVertical: ROW_GAP / 2 },
  placeholder: { opacity: 0 },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, padding: 0 },
  text: { flex: 1, minWidth: 0 },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    cursor: 'pointer',
    touchAction: 'none',
  },
});
