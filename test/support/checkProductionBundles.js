import { readdirSync, readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { findStandInMarkers } from './standInMarkers.js';

const BUNDLE_FILE = /\.(js|hbc)$/;

/** Returns a { bundlePath, marker } for each stand-in or test login in the output of `expo export`. */
export function findStandInsInBundles(exportDirectory) {
  const bundlePaths = readdirSync(exportDirectory, { recursive: true }).filter((filePath) =>
    BUNDLE_FILE.test(filePath),
  );
  if (bundlePaths.length === 0) throw new Error(`No bundle in exportDirectory=${exportDirectory}`);
  return bundlePaths.flatMap((bundlePath) => {
    const contents = readFileSync(path.join(exportDirectory, bundlePath));
    return findStandInMarkers(contents).map((marker) => ({ bundlePath, marker }));
  });
}

function runCommand(exportDirectory) {
  if (!exportDirectory) {
    console.error('Usage: node test/support/checkProductionBundles.js <export directory>');
    return 2;
  }
  const findings = findStandInsInBundles(exportDirectory);
  for (const { bundlePath, marker } of findings) console.error(`${bundlePath} holds "${marker}"`);
  if (findings.length > 0) return 1;
  console.log(`No bundle in ${exportDirectory} holds a stand-in or a test login.`);
  return 0;
}

if (realpathSync(process.argv[1]) === fileURLToPath(import.meta.url)) {
  process.exitCode = runCommand(process.argv[2]);
}
