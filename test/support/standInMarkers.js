/** Strings that only the app's stand-ins hold. A test checks that the dev build has each one. */
export const APP_STAND_IN_MARKERS = [
  'stand_in.monthly',
  '/store/orders',
  'Stand-in store',
  'Stand-in push',
];

// The domain of the test logins, the stand-in certificates, and the model's canned output.
const SERVER_STAND_IN_MARKERS = ['@crossbench.test', 'CN=Stand-in', '(canned '];

/** Returns the markers in `contents`, a Buffer of JavaScript or of Hermes bytecode. */
export function findStandInMarkers(contents) {
  const markers = [...APP_STAND_IN_MARKERS, ...SERVER_STAND_IN_MARKERS];
  return markers.filter((marker) => contents.includes(marker));
}
