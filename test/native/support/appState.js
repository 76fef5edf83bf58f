import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const appStateListeners = new Set();

/** Makes `setAppState` reach the app's listeners. Call it before each test. */
export function mockAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}
