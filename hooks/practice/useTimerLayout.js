import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../styles/metrics';
import useHasLargeText from '../layout/useHasLargeText';

const LARGE_SCREEN_MIN_SIDE = 600;
const SHORT_SCREEN_MAX_HEIGHT = 640;
const MIN_PANEL_WIDTH = 264;

function getSizeClass(width, height) {
  if (Math.min(width, height) >= LARGE_SCREEN_MIN_SIDE) return 'large';
  return height <= SHORT_SCREEN_MAX_HEIGHT ? 'compact' : 'regular';
}

/** Sizes the timer for the window. In landscape, a panel beside the clock holds the controls. */
export default function useTimerLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const isLandscape = width > height;
  const sizeClass = getSizeClass(width, height);
  const hasRoomForTallDigits = isLandscape && !(hasLargeText && sizeClass === 'compact');
  const panelWidth = isLandscape ? Math.max(width * 0.35, MIN_PANEL_WIDTH) : 0;
  return {
    isLandscape,
    sizeClass,
    panelWidth,
    safeHeight: height - insets.top - insets.bottom,
    cardWidth: width - insets.left - insets.right - panelWidth - 2 * GUTTER,
    maxDigitHeight: height * (hasRoomForTallDigits ? 0.4 : 0.27),
  };
}
