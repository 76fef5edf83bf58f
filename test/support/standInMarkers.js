import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_FILE_NAME = /\.(js|hbc)$/;

/** Strings that only the app's stand-ins contain. A test checks that the dev build has each one. */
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

/** Returns a { bundlePath, marker } for each marker in the output of `expo export`. */
export function findStandInsInBundles(exportDirectory) {
  const bundlePaths = readdirSync(exportDirectory, { recursive: true }).filter((filePath) =>
    BUNDLE_FILE_NAME.test(filePath),
  );
  if (bundlePaths.length === 0) throw new Error(`No bundle in exportDirectory=${exportDirectory}`);
  return bundlePaths.flatMap((bundlePath) => {
    const contents = readFileSync(path.join(exportDirectory, bundlePath));
    return findStandInMarkers(contents).map((marker) => ({ bundlePath, marker }));
  });
}
