import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { createApp } from '../../../backend/app.js';
import { startHttpServer } from '../../../backend/httpServer.js';
import { addMotions } from '../../support/features/library.js';
import { startTestServer } from '../../support/server.js';
import { buildServiceWorker, PRODUCTION_WEB_DIRECTORY } from '../../support/webBuilds.js';
import { errorCheckedTest } from './fixtures.js';

/** Copies the production build, and marks its page with `data-release="next"`. */
async function buildNextRelease(outputDirectory) {
  await cp(PRODUCTION_WEB_DIRECTORY, outputDirectory, { recursive: true });
  const pagePath = path.join(outputDirectory, 'index.html');
  const html = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, html.replace('<body>', '<body data-release="next">'));
  await buildServiceWorker(outputDirectory);
}

/** `deployment` serves the production build until `deployNextRelease()` replaces it. */
export const test = errorCheckedTest.extend({
  releases: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const nextDirectory = await mkdtemp(path.join(tmpdir(), 'crossbench-release-'));
      const [server] = await Promise.all([startTestServer(), buildNextRelease(nextDirectory)]);
      await addMotions(server, [
        {
          text: 'This House would abolish leap years',
          tournament: 'Harbour Open 2024',
          format: 'BP',
        },
      ]);
      await provide({
        current: createApp(server, { webDirectory: PRODUCTION_WEB_DIRECTORY }),
        next: createApp(server, { webDirectory: nextDirectory }),
      });
      await Promise.all([server.close(), rm(nextDirectory, { recursive: true })]);
    },
    { scope: 'worker' },
  ],
  deployment: async ({ releases }, provide) => {
    let app = releases.current;
    const frontApp = express().use((request, response) => app(request, response));
    const server = await startHttpServer(frontApp, { port: 0, host: '127.0.0.1' });
    await provide({
      url: `http://127.0.0.1:${server.port}`,
      deployNextRelease: () => (app = releases.next),
    });
    await server.close();
  },
  baseURL: ({ deployment }, provide) => provide(deployment.url),
  serviceWorkers: 'allow',
});
