import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { isDatabaseUnavailable } from '../../../backend/errors/databaseErrors.js';
import { createPool } from '../../../backend/models/database.js';
import { createSignedInUser, generateEmail } from '../../support/features/accounts.js';
import { addMotions } from '../../support/features/library.js';
import { buildList, getMotionIds, requestSync, syncLists } from '../../support/features/lists.js';
import { receiveCode, startSilentMailStandIn } from '../../support/features/mail.js';
import { startProductionServer } from '../../support/processes.js';
import { startTestServer } from '../../support/server.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { lockTable } from './support/tableLock.js';

const CLIENT_COUNT = 6;
const MOTION_IDS = ['1', '2', '3'];

const mail = await startSilentMailStandIn();
const directServer = await startTestServer();
await addMotions(directServer, [{ text: 'THW tax kites', tournament: 'Harbour Open 2024' }]);
const proxy = await startDatabaseProxy(directServer.settings.DATABASE_URL);
const server = await startProductionServer({
  ...mail.environment,
  DATABASE_URL: proxy.url,
  WEB_CONCURRENCY: '1',
});
afterEach(() => proxy.start());
after(async () => {
  await server.stop();
  await proxy.stop();
  await Promise.all([directServer.close(), mail.close()]);
});

/** Searches and saves new lists as `user` from several clients while the database restarts. */
async function restartUnderLoad(user) {
  const searches = [];
  const syncs = [];
  let isRunning = true;
  async function runClient() {
    while (isRunning) {
      const list = buildList({ motionIds: MOTION_IDS });
      syncs.push({ listId: list.id, ...(await requestSync(server, user, [list])) });
      searches.push(await server.request('GET', '/motions?q=kites'));
    }
  }
  function waitForSyncStatus(expectedStatus) {
    const isExpected = ({ status }) => status === expectedStatus;
    return waitUntil(() => syncs.slice(-CLIENT_COUNT).filter(isExpected).length === CLIENT_COUNT);
  }

  const clients = Array.from({ length: CLIENT_COUNT }, runClient);
  try {
    await waitForSyncStatus(200);
    await proxy.stop();
    await waitForSyncStatus(503);
    await proxy.start();
    await waitForSyncStatus(200);
  } finally {
    isRunning = false;
    await Promise.all(clients);
  }
  return { searches, syncs };
}

test('a database restart under load', async (context) => {
  const user = await createSignedInUser(directServer);
  const { searches, syncs } = await restartUnderLoad(user);
  const storedLists = await syncLists(directServer, user, []);

  await context.test('fails no search', () => {
    assert.deepEqual(new Set(searches.map(({ body }) => body.total)), new Set([1]));
  });

  await context.test('answers each write with 200 or 503', () => {
    assert.deepEqual(new Set(syncs.map(({ status }) => status)), new Set([200, 503]));
  });

  await context.test('loses no confirmed write', () => {
    const storedIds = new Set(storedLists.map(({ id }) => id));
    const isLost = ({ status, listId }) => status === 200 && !storedIds.has(listId);
    assert.deepEqual(syncs.filter(isLost), []);
  });

  await context.test('stores no partial list', () => {
    for (const list of storedLists) assert.deepEqual(getMotionIds(list), MOTION_IDS);
  });
});

// Unlike the proxy, a real shutdown sends each connection an error before closing it.
test('a write whose connection PostgreSQL terminates answers 503', async (context) => {
  const user = await createSignedInUser(directServer);
  const lock = await lockTable(directServer.pool, 'saved_items');
  context.after(() => lock.release());
  const pendingSync = requestSync(server, user, [buildList({ motionIds: MOTION_IDS })]);
  await directServer.pool.query('SELECT pg_terminate_backend($1)', [await lock.waitForWriter()]);
  assert.equal((await pendingSync).body.error.code, 'unavailable');
});

test('an import by another server during an outage becomes searchable', async () => {
  await proxy.stop();
  const [{ motionId }] = await addMotions(directServer, [{ text: 'THW license balloons' }]);
  await proxy.start();
  const motion = await waitUntil(
    async () => (await server.request('GET', '/motions?q=balloons')).body.items[0],
  );
  assert.equal(motion.id, motionId);
});

test('a job that an outage interrupts runs again', async () => {
  const email = generateEmail();
  const lock = await lockTable(directServer.pool, 'email_codes');
  await server.request('POST', '/auth/code', { body: { email } });
  await lock.waitForWriter();
  await proxy.stop();
  await lock.release();
  await waitUntil(() => server.logLines.some((line) => line.includes('Failed task')));
  await proxy.start();
  assert.match(await receiveCode(mail, email), /^\d{6}$/);
});

test('a query that is never answered counts as an outage', async (context) => {
  const { settings, logger } = directServer;
  const pool = createPool(settings.DATABASE_URL, logger, { queryTimeoutMs: 1 });
  const lock = await lockTable(directServer.pool, 'rate_limits');
  context.after(() => Promise.all([lock.release(), pool.end()]));
  await assert.rejects(pool.query('DELETE FROM rate_limits'), isDatabaseUnavailable);
});
