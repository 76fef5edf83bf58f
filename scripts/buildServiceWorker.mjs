import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 8 * 1024 * 1024;

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) throw new Error('Usage: buildServiceWorker.mjs <outputDirectory>');

const { count, warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['**/*'],
  // Replaces the default, which would skip the fonts that Expo exports under assets/node_modules.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
  // Files with a content hash in their name can be copied from the HTTP cache.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  // The second pattern lets a file on this origin, such as a video, open in its own tab.
  navigateFallbackDenylist: [/^\/api\//, /^[^?]*\.\w+(\?|$)/],
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
  swDest: path.join(outputDirectory, 'service-worker.js'),
});

// A warning means that a file was left out, and the app would not start offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker precaches ${count} files.`);
