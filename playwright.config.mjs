import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, VIEWPORTS } from './test/support/chromium.js';

const PRODUCTION_SPECS = 'production/*.spec.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  // These run on Node as they are, so Playwright need not transform them.
  build: { external: ['**/backend/**', '**/domain/**', '**/dev/server/**'] },
  // These only bound a failing test; no test asserts a duration.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: VIEWPORTS.phone,
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    serviceWorkers: 'block',
    // Every test starts with an empty cache, and compressing the bundle for each one is slow.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
  },
  // Each worker of each project starts its own server, so the two small projects use one worker.
  projects: [
    { name: 'build', testMatch: 'support/webBuilds.setup.js', timeout: 0 },
    { name: 'production', dependencies: ['build'], testMatch: PRODUCTION_SPECS, workers: 1 },
    {
      name: 'tablet',
      dependencies: ['build'],
      testIgnore: PRODUCTION_SPECS,
      grep: /@acceptance|@tablet/,
      use: { viewport: VIEWPORTS.tablet },
      workers: 1,
    },
    { name: 'phone', dependencies: ['build'], testIgnore: PRODUCTION_SPECS, grepInvert: /@tablet/ },
  ],
});
