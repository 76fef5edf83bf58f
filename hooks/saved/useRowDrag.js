import { useCallback, useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

const SCROLL_EDGE_HEIGHT = 32;
const MAX_SCROLL_STEP = 24;
const MIN_SCROLL_DRAG_DISTANCE = 12;

function clamp(value, minimum, maximum) {
  return Math.max(minimum, Math.min(value, maximum));
}

/** Returns how far to scroll in one frame: further the deeper the row is dragged into an edge. */
function computeScrollStep({ rowTop, startRowTop }, maxRowTop) {
  const dragDistance = rowTop - startRowTop;
  if (Math.abs(dragDistance) < MIN_SCROLL_DRAG_DISTANCE) return 0;
  return dragDistance < 0
    ? clamp((rowTop - SCROLL_EDGE_HEIGHT) / 4, -MAX_SCROLL_STEP, 0)
    : clamp((rowTop + SCROLL_EDGE_HEIGHT - maxRowTop) / 4, 0, MAX_SCROLL_STEP);
}

/**
 * Drags one of a FlatList's rows of equal `rowHeight`, scrolling at the edges. The list's container
 * is the responder, because a row may be unmounted. `drag` is { row, targetIndex } or null.
 */
export default function useRowDrag({ rowCount, rowHeight, onDrop }) {
  const listRef = useRef(null);
  const viewportRef = useRef({ height: 0, scrollOffset: 0 });
  const grabbedRowRef = useRef(null);
  const gestureRef = useRef(null);
  const [drag, setDrag] = useState(null);
  const [animatedRowTop] = useState(() => new Animated.Value(0));
  const isDragging = drag !== null;

  const getTargetIndex = useCallback(() => {
    const contentTop = gestureRef.current.rowTop + viewportRef.current.scrollOffset;
    return clamp(Math.round(contentTop / rowHeight), 0, rowCount - 1);
  }, [rowCount, rowHeight]);

  useEffect(() => {
    if (!isDragging) return undefined;
    let frameId = requestAnimationFrame(function followGesture() {
      const viewport = viewportRef.current;
      const scrollStep = computeScrollStep(gestureRef.current, viewport.height - rowHeight);
      if (scrollStep !== 0) {
        const maxOffset = rowCount * rowHeight - viewport.height;
        viewport.scrollOffset = clamp(viewport.scrollOffset + scrollStep, 0, maxOffset);
        listRef.current.scrollToOffset({ offset: viewport.scrollOffset, animated: false });
      }
      const targetIndex = getTargetIndex();
      setDrag((current) =>
        !current || current.targetIndex === targetIndex ? current : { ...current, targetIndex },
      );
      frameId = requestAnimationFrame(followGesture);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging, getTargetIndex, rowCount, rowHeight]);

  /** A handle calls this as a touch starts on it, before the touch bubbles to the container. */
  const grabRow = useCallback((row, index) => {
    grabbedRowRef.current = { row, index };
  }, []);

  /** Scrolls the shortest distance that shows the whole row at `index`. */
  const revealRow = useCallback(
    (index) => {
      const { height, scrollOffset } = viewportRef.current;
      const rowTop = index * rowHeight;
      const offset = Math.min(Math.max(scrollOffset, rowTop + rowHeight - height), rowTop);
      listRef.current.scrollToOffset({ offset, animated: false });
    },
    [rowHeight],
  );

  function resetGrabbedRow() {
    grabbedRowRef.current = null;
    return false;
  }

  function startDrag({ nativeEvent }) {
    const { row, index } = grabbedRowRef.current;
    const rowTop = index * rowHeight - viewportRef.current.scrollOffset;
    gestureRef.current = { row, rowTop, startRowTop: rowTop, startPageY: nativeEvent.pageY };
    animatedRowTop.setValue(rowTop);
    setDrag({ row, targetIndex: index });
    // On Android, true stops the native scroll view from taking over the touch.
    return true;
  }

  function moveDrag({ nativeEvent }) {
    const gesture = gestureRef.current;
    gesture.rowTop = gesture.startRowTop + nativeEvent.pageY - gesture.startPageY;
    animatedRowTop.setValue(clamp(gesture.rowTop, 0, viewportRef.current.height - rowHeight));
  }

  function finishDrag() {
    onDrop(gestureRef.current.row, getTargetIndex());
    setDrag(null);
  }

  function recordHeight({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
  }

  // During a drag this hook sets the offset, and scroll events lag behind it.
  function recordScrollOffset({ nativeEvent }) {
    if (!isDragging) viewportRef.current.scrollOffset = nativeEvent.contentOffset.y;
  }

  return {
    drag,
    animatedRowTop,
    grabRow,
    revealRow,
    containerProps: {
      onLayout: recordHeight,
      onStartShouldSetResponderCapture: resetGrabbedRow,
      onStartShouldSetResponder: () => grabbedRowRef.current !== null,
      onResponderGrant: startDrag,
      onResponderMove: moveDrag,
      onResponderRelease: finishDrag,
      onResponderTerminationRequest: () => false,
      onResponderTerminate: () => setDrag(null),
    },
    listProps: {
      ref: listRef,
      scrollEnabled: !isDragging,
      scrollEventThrottle: 16,
      onScroll: recordScrollOffset,
      getItemLayout: (_, index) => ({ index, length: rowHeight, offset: index * rowHeight }),
    },
  };
}
