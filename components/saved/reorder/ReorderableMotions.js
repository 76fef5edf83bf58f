import { useCallback } from 'react';
import {
  AccessibilityInfo,
  Animated,
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import useListActions from '../../../hooks/saved/useListActions';
import useRowDrag from '../../../hooks/saved/useRowDrag';
import useIsNarrowLayout from '../../../hooks/layout/useIsNarrowLayout';
import { CONTENT_COLUMN } from '../../../styles/metrics';
import ReorderRow, { computeRowHeight } from './ReorderRow';

const LINE_COUNT = 3;
const NARROW_LINE_COUNT = 5;

function previewOrder(motions, { row, targetIndex }) {
  const orderedMotions = motions.filter(({ id }) => id !== row.id);
  orderedMotions.splice(targetIndex, 0, row);
  return orderedMotions;
}

export default function ReorderableMotions({ list }) {
  const { moveMotion } = useListActions();
  const lineCount = useIsNarrowLayout() ? NARROW_LINE_COUNT : LINE_COUNT;
  const rowHeight = computeRowHeight(lineCount, useWindowDimensions().fontScale);
  const rowCount = list.motions.length;

  const moveToIndex = useCallback(
    (motion, targetIndex) => {
      moveMotion(list, motion, targetIndex);
      AccessibilityInfo.announceForAccessibility(
        `Moved to ${targetIndex + 1} of ${list.motions.length}`,
      );
    },
    [list, moveMotion],
  );
  const { drag, animatedRowTop, grabRow, revealRow, containerProps, listProps } = useRowDrag({
    rowCount,
    rowHeight,
    onDrop: moveToIndex,
  });
  const moveAndRevealRow = useCallback(
    (motion, targetIndex) => {
      moveToIndex(motion, targetIndex);
      revealRow(targetIndex);
    },
    [moveToIndex, revealRow],
  );

  const rowProps = { rowCount, rowHeight, lineCount, onMove: moveAndRevealRow, onGrab: grabRow };
  return (
    <View style={styles.container} {...containerProps}>
      <FlatList
        data={drag ? previewOrder(list.motions, drag) : list.motions}
        windowSize={5}
        style={styles.list}
        contentContainerStyle={CONTENT_COLUMN}
        renderItem={({ item, index }) => (
          <ReorderRow
            motion={item}
            index={index}
            isPlaceholder={item.id === drag?.row.id}
            {...rowProps}
          />
        )}
        {...listProps}
      />
      {drag && (
        <Animated.View style={[styles.liftedRow, { transform: [{ translateY: animatedRowTop }] }]}>
          <ReorderRow isLifted motion={drag.row} index={drag.targetIndex} {...rowProps} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, userSelect: 'none' },
  // A browser would otherwise scroll to follow the rows that a drag displaces.
  list: { overflowAnchor: 'none' },
  liftedRow: { ...CONTENT_COLUMN, position: 'absolute', top: 0, pointerEvents: 'none' },
});
