import { useWindowDimensions } from 'react-native';
import useIsShortWindow from '../layout/useIsShortWindow';
import useIsTablet from '../layout/useIsTablet';

// The window width in which the three labels fit at font scale 1.
const MIN_WINDOW_WIDTH = 360;

/** Whether the library's shortcuts get a labelled row of their own, instead of sharing a bar. */
export default function useHasShortcutRow() {
  const { width, fontScale } = useWindowDimensions();
  const isShort = useIsShortWindow();
  const isTablet = useIsTablet();
  return !isShort && !isTablet && width >= MIN_WINDOW_WIDTH * fontScale;
}
