import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createSignedInUser } from '../../support/features/accounts.js';
import { PROJECT_DIRECTORY, startProductionServer } from '../../support/processes.js';
import { startTestServer } from '../../support/server.js';
import { findStandInMarkers } from '../../support/standInMarkers.js';
import { startServerWithStores } from '../../support/features/storeServer.js';

const STORE_NAMES = ['appStore', 'googlePlay'];
const DEV_ONLY_PATH = /^(dev|test|bench|node_modules.(smtp-server|@peculiar))\b/;
const FETCH_MOCK_URL = new URL('fixtures/mockGoogleFetch.js', import.meta.url).href;

describe('the production server', async () => {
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
      .filter((url) => url.startsWith('file:') && url !== FETCH_MOCK_URL)
      .map((url) => path.relative(PROJECT_DIRECTORY, fileURLToPath(url)));
  }

  async function sendStandInReceipt(server, storeName) {
    const { receipt } = await devServer.stores[storeName].saveSubscription();
    return server.request('POST', '/entitlement/verify', { token: user.token, body: receipt });
  }

  before(async () => {
    const server = await startProductionServer({
      ...devServer.stores.environment,
      GOOGLE_PLAY_PRIVATE_KEY: '',
      MOCK_GOOGLE_PRIVATE_KEY: devServer.stores.environment.GOOGLE_PLAY_PRIVATE_KEY,
      NODE_OPTIONS: `--import=${FETCH_MOCK_URL}`,
      DATABASE_URL: devServer.settings.DATABASE_URL,
      WEB_CONCURRENCY: '1',
      NODE_V8_COVERAGE: coverageDirectory,
    });
    try {
      for (const storeName of STORE_NAMES) {
        responses[storeName] = await sendStandInReceipt(server, storeName);
      }
    } finally {
      await server.stop();
    }
    loadedPaths = await readLoadedPaths();
  });
  after(() => Promise.all([devServer.close(), rm(coverageDirectory, { recursive: true })]));

  for (const storeName of STORE_NAMES) {
    test(`a receipt of the ${storeName} stand-in grants nothing, even with all of its settings`, async () => {
      assert.equal(responses[storeName].body.error.code, 'invalid_receipt');
      assert.equal(await devServer.getEntitlement(user), 'None');
    });
  }

  test('a store without settings answers 503 and does not fall back to a stand-in', async (context) => {
    const { DATABASE_URL } = devServer.settings;
    const server = await startTestServer({ environment: { DATABASE_URL } });
    context.after(() => server.close());
    const { status, body } = await sendStandInReceipt(server, 'googlePlay');
    assert.deepEqual([status, body.error.code], [503, 'not_configured']);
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
});
