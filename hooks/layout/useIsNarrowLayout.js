import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_PER_FONT_SCALE = 200;

/** Whether the text is so large for the window that a long word needs a card's whole width. */
export default function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}
