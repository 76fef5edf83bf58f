import { createTestDatabase } from '../../support/database.js';
import { runImport, startProductionServer } from '../../support/processes.js';
import { errorCheckedTest, expect } from './fixtures.js';

export { expect };

/** Resolves once the service worker has cached the app and controls `page`. */
export async function waitForServiceWorker(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** `server` is what `npm start` runs, with the sample motions, `databaseUrl`, and no stand-ins. */
export const test = errorCheckedTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const database = await createTestDatabase();
      await runImport(database.url, 'dev/sample/motions.csv');
      const server = await startProductionServer({
        DATABASE_URL: database.url,
        WEB_CONCURRENCY: '1',
      });
      await provide({ ...server, databaseUrl: database.url });
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  serviceWorkers: 'allow',
});
