import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 480;

/** Whether the window is a phone in landscape, where pinned bars leave little room for content. */
export default function useIsShortWindow() {
  const { width, height } = useWindowDimensions();
  return height < SHORT_WINDOW_MAX_HEIGHT && width >= SHORT_WINDOW_MAX_HEIGHT;
}
