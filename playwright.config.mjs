import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, VIEWPORTS } from './test/support/chromium.js';

const DEV_BUILD_PROJECT = { dependencies: ['dev build'], testIgnore: 'production/**' };

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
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
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'dev build', testMatch: 'support/devBuild.setup.js', timeout: 0 },
    { name: 'production build', testMatch: 'support/productionBuild.setup.js', timeout: 0 },
    { name: 'phone', ...DEV_BUILD_PROJECT, grepInvert: /@tablet/ },
    {
      name: 'tablet',
      ...DEV_BUILD_PROJECT,
      grep: /@acceptance|@tablet/,
      use: { viewport: VIEWPORTS.tablet },
    },
    { name: 'production', dependencies: ['production build'], testMatch: 'production/*.spec.js' },
  ],
});
