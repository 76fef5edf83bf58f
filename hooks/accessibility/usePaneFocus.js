import { useRef } from 'react';

/**
 * Returns props for the two panes of a SplitView. Enter on a list item moves the keyboard focus to
 * the detail and Escape moves it back, because Tab never reaches the end of a paged list.
 * Only the web sends key events to a View.
 */
export default function usePaneFocus() {
  const detailRef = useRef(null);
  const listItemRef = useRef(null);

  function focusDetail({ key, target }) {
    if (key !== 'Enter' || target.role !== 'link') return;
    listItemRef.current = target;
    detailRef.current?.focus();
  }
  function focusListItem({ key, target, currentTarget }) {
    // React also bubbles key events out of a modal's portal.
    if (key === 'Escape' && currentTarget.contains(target)) listItemRef.current?.focus();
  }
  return {
    listProps: { onKeyDownCapture: focusDetail },
    detailProps: { ref: detailRef, tabIndex: -1, onKeyDown: focusListItem },
  };
}
