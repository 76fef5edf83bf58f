import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { startJobRunner } from '../../../backend/jobs/jobRunner.js';
import { findFreePort } from '../../../dev/server/standIns/loopbackServer.js';
import { createSignedInUser, generateEmail } from '../../support/features/accounts.js';
import { addMotions } from '../../support/features/library.js';
import { buildList, getMotionIds, requestSync, syncLists } from '../../support/features/lists.js';
import { receiveCode, startSilentMailStandIn } from '../../support/features/mail.js';
import { runCli, startProductionServer } from '../../support/processes.js';
import { startTestServer } from '../../support/server.js';
import { waitUntil } from '../../support/waitUntil.js';
import { lockTable } from './support/tableLock.js';

// The primary, one API process and the job process.
const PROCESS_COUNT = 3;

const mail = await startSilentMailStandIn();
const secondServer = await startTestServer({ environment: mail.environment });
const { pool, settings } = secondServer;
const server = await startProductionServer({
  ...mail.environment,
  DATABASE_URL: settings.DATABASE_URL,
  // With port 0, the replacement of the only API process would listen on another port.
  PORT: await findFreePort(),
  WEB_CONCURRENCY: '1',
});
after(async () => {
  await server.stop();
  await Promise.all([secondServer.close(), mail.close()]);
});

function listLogEntries(message) {
  return server.logLines.map((line) => JSON.parse(line)).filter(({ msg }) => msg === message);
}

function listProcessStarts(role) {
  return listLogEntries('Process started').filter((entry) => entry.role === role);
}

/** Kills the server's `role` process, and resolves once its replacement has started. */
function killProcess(role) {
  const starts = listProcessStarts(role);
  process.kill(starts.at(-1).workerPid, 'SIGKILL');
  return waitUntil(() => listProcessStarts(role)[starts.length]);
}

function requestCode(email) {
  return secondServer.request('POST', '/auth/code', { body: { email } });
}

async function listCodeJobs() {
  const { rows } = await pool.query(
    "SELECT locked_by, attempts FROM graphile_worker.jobs WHERE task_identifier = 'send_email_code'",
  );
  return rows;
}

async function readLibraryState() {
  const { rows } = await pool.query(
    `SELECT version, (SELECT count(*) FROM sources) AS "sourceCount",
       (SELECT count(*) FROM tournaments) AS "tournamentCount",
       (SELECT count(*)::integer FROM motions) AS "motionCount"
     FROM library_version`,
  );
  return rows[0];
}

describe('two servers on one database', () => {
  test('serve the same library', async () => {
    await addMotions(secondServer, [{ text: 'THW tax kites', tournament: 'Harbour Open 2024' }]);
    const searchMotions = async ({ request }) => (await request('GET', '/motions?q=kites')).body;
    await waitUntil(async () => (await searchMotions(server)).total > 0);
    assert.deepEqual(await searchMotions(server), await searchMotions(secondServer));
  });

  test('share a rate limit', async () => {
    const body = { email: generateEmail(), code: '000000', password: 'long enough' };
    const sendGuesses = ({ request }) =>
      Array.from({ length: 11 }, () => request('POST', '/auth/password', { body }));
    const responses = await Promise.all([server, secondServer].flatMap(sendGuesses));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [
      ...Array(20).fill(400),
      429,
      429,
    ]);
  });

  test('run each job once', async (context) => {
    const jobRunner = await startJobRunner(secondServer);
    context.after(() => jobRunner.stop());
    const emails = Array.from({ length: 10 }, generateEmail);
    await Promise.all(emails.map(requestCode));
    await waitUntil(async () => (await listCodeJobs()).length === 0);
    const recipients = mail.messages.splice(0).map(({ to }) => to);
    assert.deepEqual(recipients.sort(), emails.sort());
  });

  test("leave each other's running jobs locked", async (context) => {
    const lock = await lockTable(pool, 'email_codes');
    await requestCode(generateEmail());
    await lock.waitForWriter();
    const expectedJobs = await listCodeJobs();
    const jobRunner = await startJobRunner(secondServer);
    context.after(() => jobRunner.stop());
    const jobs = await listCodeJobs();
    await lock.release();
    await waitUntil(async () => (await listCodeJobs()).length === 0);
    assert.deepEqual(jobs, expectedJobs);
  });
});

test('an import killed after writing its tournaments', async (context) => {
  const cliArguments = ['import', 'dev/sample/motions.csv'];
  const initialState = await readLibraryState();
  const controller = new AbortController();
  const lock = await lockTable(pool, 'motions');
  const killedImport = runCli(settings.DATABASE_URL, cliArguments, { signal: controller.signal });
  await lock.waitForWriter();
  controller.abort();
  await killedImport;
  await lock.release();

  await context.test('changes nothing', async () => {
    assert.deepEqual(await readLibraryState(), initialState);
  });

  await context.test('adds its motions when run again', async () => {
    const { exitCode } = await runCli(settings.DATABASE_URL, cliArguments);
    assert.equal(exitCode, 0);
    assert.ok((await readLibraryState()).motionCount > initialState.motionCount);
  });
});

test('a job whose process is killed runs again', async () => {
  const email = generateEmail();
  const lock = await lockTable(pool, 'email_codes');
  await requestCode(email);
  await lock.waitForWriter();
  await killProcess('job');
  await lock.release();
  assert.match(await receiveCode(mail, email), /^\d{6}$/);
});

test('an API process killed between writing a list and its items', async (context) => {
  const user = await createSignedInUser(secondServer);
  const list = buildList({ motionIds: ['1', '2'] });
  const lock = await lockTable(pool, 'saved_items');
  const failedSync = assert.rejects(requestSync(server, user, [list]));
  await lock.waitForWriter();
  await killProcess('API');
  await failedSync;
  await lock.release();

  await context.test('stores neither', async () => {
    assert.deepEqual(await syncLists(secondServer, user, []), []);
  });

  await context.test('is replaced by one that accepts the retry', async () => {
    const [storedList] = await syncLists(server, user, [list]);
    assert.deepEqual(getMotionIds(storedList), ['1', '2']);
  });
});

test('SIGTERM during a request and a job', async (context) => {
  const user = await createSignedInUser(secondServer);
  const email = generateEmail();
  const locks = [await lockTable(pool, 'saved_items'), await lockTable(pool, 'email_codes')];
  const pendingSync = requestSync(server, user, [buildList({ motionIds: ['1'] })]);
  await requestCode(email);
  await Promise.all(locks.map((lock) => lock.waitForWriter()));
  const pendingExit = server.stop();
  await waitUntil(() => listLogEntries('Process stopping').length === PROCESS_COUNT);
  await Promise.all(locks.map((lock) => lock.release()));
  const exitCode = await pendingExit;

  await context.test('lets the request finish', async () => {
    assert.equal((await pendingSync).status, 200);
  });

  await context.test('lets the job finish', async () => {
    assert.ok(mail.messages.some(({ to }) => to === email));
    assert.deepEqual(await listCodeJobs(), []);
  });

  await context.test('ends with status 0', () => {
    assert.equal(exitCode, 0);
  });
});
