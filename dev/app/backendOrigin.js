import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev backend runs on the host that served the bundle, so a phone needs no configuration. */
export function getBackendOrigin() {
  // An exported dev build is served by the backend itself.
  if (!__DEV__) return '';
  const bundleHost =
    Platform.OS === 'web' ? globalThis.location.host : Constants.expoConfig.hostUri;
  return `http://${new URL(`http://${bundleHost}`).hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
