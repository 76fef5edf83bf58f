import { randomUUID } from 'node:crypto';
import { expect, test as base } from '@playwright/test';
import { startDevBackend } from '../../../dev/server/devBackend.js';
import { createTestDatabase } from '../../support/database.js';
import { createApiRequester } from '../../support/httpClient.js';
import { DEV_WEB_DIRECTORY } from '../../support/webBuilds.js';

export { expect };

/** Starts the dev backend, with its stand-ins and sample, on a new database. */
async function startSampleBackend() {
  const database = await createTestDatabase({ migrate: false });
  const password = randomUUID();
  const backend = await startDevBackend({
    environment: { DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'error' },
    password,
    print: () => {},
    host: '127.0.0.1',
    webDirectory: DEV_WEB_DIRECTORY,
  });
  const url = `http://127.0.0.1:${backend.port}`;
  async function close() {
    await backend.close();
    await database.drop();
  }
  return { ...backend, url, password, request: createApiRequester(url), close };
}

/** Fails any test whose page throws or logs an error. */
export const errorCheckedTest = base.extend({
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      // Chromium itself logs every refused or offline request.
      const isAppError =
        message.type() === 'error' && !message.text().startsWith('Failed to load resource');
      if (isAppError) errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** The tests of one worker share `backend`, so each creates its own users and resets the stand-ins. */
export const test = errorCheckedTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const backend = await startSampleBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, provide) => provide(backend.url),
});
