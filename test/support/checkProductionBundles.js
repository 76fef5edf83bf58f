// Exits with code 1 if the output of `expo export` contains a stand-in or a test login.
import { findStandInsInBundles } from './standInMarkers.js';

const [exportDirectory] = process.argv.slice(2);
if (!exportDirectory) throw new Error('Usage: checkProductionBundles.js <exportDirectory>');

const findings = findStandInsInBundles(exportDirectory);
for (const { bundlePath, marker } of findings) console.error(`${bundlePath} contains "${marker}"`);

if (findings.length > 0) process.exitCode = 1;
else console.log(`No bundle in ${exportDirectory} contains a stand-in or a test login.`);
