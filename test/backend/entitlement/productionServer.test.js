import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createSignedInUser } from '../../support/accounts.js';
import { PROJECT_DIRECTORY, startProductionServer } from '../../support/processes.js';
import { findStandInMarkers } from '../../support/standInMarkers.js';
import { startServerWithStores } from '../../support/storeServer.js';

const DEV_ONLY_PATH = /^(dev|test|bench|node_modules.(smtp-server|@peculiar))\b/;

const devServer = await startServerWithStores();
const coverageDirectory = await mkdtemp(path.join(tmpdir(), 'crossbench-modules-'));
const user = await createSignedInUser(devServer);
const responses = {};
let loadedPaths;

/** Each process writes a V8 coverage file on exit, which lists every script that it loaded. */
async function readLoadedPaths() {
  const urls = new Set();
  for (const fileName of await readdir(coverageDirectory)) {
    const { result } = JSON.parse(await readFile(path.join(coverageDirectory, fileName), 'utf8'));
    for (const script of result) urls.add(script.url);
  }
  return [...urls]
    .filter((url) => url.startsWith('file:'))
    .map((url) => path.relative(PROJECT_DIRECTORY, fileURLToPath(url)));
}

before(async () => {
  const server = await startProductionServer({
    ...devServer.stores.environment,
    // No setting can point the Google client at the stand-in, so it is left unconfigured.
    GOOGLE_PLAY_PRIVATE_KEY: '',
    DATABASE_URL: devServer.settings.DATABASE_URL,
    WEB_CONCURRENCY: '1',
    NODE_V8_COVERAGE: coverageDirectory,
  });
  try {
    for (const storeName of ['appStore', 'googlePlay']) {
      const { receipt } = await devServer.stores[storeName].saveSubscription();
      const options = { token: user.token, body: receipt };
      responses[storeName] = await server.request('POST', '/entitlement/verify', options);
    }
  } finally {
    await server.stop();
  }
  loadedPaths = await readLoadedPaths();
});
after(() => Promise.all([devServer.close(), rm(coverageDirectory, { recursive: true })]));

test("a stand-in's receipt grants nothing, even with all of its settings", async () => {
  assert.equal(responses.appStore.body.error.code, 'invalid_receipt');
  assert.equal(await devServer.getEntitlement(user), 'None');
});

test('a store without settings answers 503 and does not fall back to a stand-in', () => {
  assert.equal(responses.googlePlay.status, 503);
  assert.equal(responses.googlePlay.body.error.code, 'not_configured');
});

test('npm start loads no module of dev/, test/ or bench/', () => {
  assert.ok(loadedPaths.includes(path.join('backend', 'clients', 'model.js')));
  assert.deepEqual(
    loadedPaths.filter((modulePath) => DEV_ONLY_PATH.test(modulePath)),
    [],
  );
});

test('no module of the project that npm start loads holds a stand-in or a test login', async () => {
  for (const modulePath of loadedPaths.filter(
    (loadedPath) => !loadedPath.includes('node_modules'),
  )) {
    const contents = await readFile(path.join(PROJECT_DIRECTORY, modulePath));
    assert.deepEqual(findStandInMarkers(contents), [], modulePath);
  }
});
