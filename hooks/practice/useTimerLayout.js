import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../styles/metrics';

const LARGE_SCREEN_MIN_SIDE = 600;
const SHORT_SCREEN_MAX_HEIGHT = 640;

/** Sizes the timer for the window. Sideways, the controls move into a panel beside the clock. */
export default function useTimerLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const isLarge = Math.min(width, height) >= LARGE_SCREEN_MIN_SIDE;
  const panelWidth = isLandscape ? Math.max(width * 0.32, 264) : 0;
  return {
    isLandscape,
    isLarge,
    isShort: height <= SHORT_SCREEN_MAX_HEIGHT,
    panelWidth,
    cardWidth: width - insets.left - insets.right - panelWidth - 2 * GUTTER,
    maxDigitHeight: height * (isLandscape ? 0.4 : 0.3),
  };
}
