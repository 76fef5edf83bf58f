import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const INITIAL_WINDOW = Dimensions.get('window');

/** Overrides the initial window's `width`, `height` or `fontScale`. */
export function resizeWindow(overrides) {
  act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, ...overrides } }));
}

export function restoreWindow() {
  resizeWindow({});
}
