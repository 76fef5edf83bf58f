import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { after, afterEach, test } from 'node:test';
import { buildTlsOptions, createMailClient } from '../../../backend/clients/mail.js';
import { parseSettings } from '../../../backend/config/settings.js';
import { generateEmail } from '../../support/features/accounts.js';
import { receiveCode } from '../../support/features/mail.js';
import { startAccountServer } from './support/accountServer.js';

const server = await startAccountServer();
const workingClient = server.clients.mail;
after(() => server.close());
afterEach(async () => {
  server.clients.mail = workingClient;
  await retryJobs();
});

async function retryJobs() {
  await server.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at := now())',
  );
  await server.runJobs();
}

async function listJobErrors() {
  const { rows } = await server.pool.query('SELECT last_error FROM graphile_worker.jobs');
  return rows.map((row) => row.last_error);
}

/** Points the mail client at a TCP server that runs `handleSocket`. */
async function startFaultyServer(context, handleSocket, clientOptions) {
  const tcpServer = createServer((socket) => handleSocket(socket.on('error', () => {})));
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  context.after(() => tcpServer.close());
  const settings = { ...server.settings, SMTP_URL: `smtp://127.0.0.1:${tcpServer.address().port}` };
  server.clients.mail = createMailClient(settings, clientOptions);
}

/** Returns a socket handler that answers the first line matching `pattern` with 550 and a quote. */
function createRejectingHandler(pattern) {
  return (socket) => {
    socket.write('220 ready\r\n');
    createInterface(socket)
      .on('error', () => {})
      .on('line', (line) => {
        if (pattern.test(line)) socket.write(`550 rejected: ${line}\r\n`);
        else if (line === 'DATA') socket.write('354 continue\r\n');
        else if (/^(EHLO|MAIL|RCPT)/.test(line)) socket.write('250 ok\r\n');
      });
  };
}

async function attemptDelivery() {
  const email = generateEmail();
  assert.equal((await server.requestCode(email)).status, 202);
  await server.runJobs();
  return email;
}

const FAULTS = {
  'drops the connection': (socket) => socket.destroy(),
  'never answers': (socket) => socket.resume(),
  'stalls after its greeting': (socket) => socket.resume().write('220 ready\r\n'),
  'does not speak SMTP': (socket) => socket.resume().end('HTTP/1.1 400 Bad Request\r\n\r\n'),
};

for (const [description, handleSocket] of Object.entries(FAULTS)) {
  test(`a code is delivered on retry after a mail server that ${description}`, async (context) => {
    await startFaultyServer(context, handleSocket, { timeoutMs: 100 });
    const email = await attemptDelivery();
    assert.match((await listJobErrors())[0], /SMTP delivery failed/);

    server.clients.mail = workingClient;
    await retryJobs();
    const body = { email, code: await receiveCode(server.mail, email), password: 'long enough' };
    assert.equal((await server.setPassword(body)).status, 200);
  });
}

test('an undelivered code is not valid', async (context) => {
  await startFaultyServer(context, FAULTS['drops the connection']);
  const email = await attemptDelivery();
  const { rowCount } = await server.pool.query('SELECT FROM email_codes WHERE email = $1', [email]);
  assert.equal(rowCount, 0);
});

test('the job leaves the queue after seven failed attempts', async (context) => {
  await startFaultyServer(context, FAULTS['does not speak SMTP']);
  await attemptDelivery();
  for (let attempt = 2; attempt <= 7; attempt += 1) await retryJobs();
  assert.deepEqual(await listJobErrors(), []);
  assert.match(server.logLines.join(''), /Email code not delivered/);
});

test('a rejected recipient is not retried', async (context) => {
  await startFaultyServer(context, createRejectingHandler(/^RCPT/));
  await attemptDelivery();
  assert.deepEqual(await listJobErrors(), []);
});

test('a rejection that quotes the code reaches neither the log nor the queue', async (context) => {
  await startFaultyServer(context, createRejectingHandler(/code is \d{6}/));
  await attemptDelivery();
  const [jobError] = await listJobErrors();
  assert.match(jobError, /responseCode=550/);
  assert.doesNotMatch(jobError + server.logLines.join(''), /code is \d{6}/);
});

test('a code request answers 503 without mail settings', async () => {
  server.clients.mail = createMailClient({});
  const { status, body } = await server.requestCode(generateEmail());
  assert.deepEqual([status, body.error.code], [503, 'not_configured']);
});

const REMOTE_ENVIRONMENT = {
  DATABASE_URL: 'postgresql:///unused',
  SMTP_URL: 'smtp://mail.crossbench.test:587',
};

test('TLS is required for a remote mail server by default', () => {
  assert.deepEqual(buildTlsOptions(parseSettings(REMOTE_ENVIRONMENT)), { requireTLS: true });
});

test('SMTP_ALLOW_PLAINTEXT makes TLS optional', () => {
  const settings = parseSettings({ ...REMOTE_ENVIRONMENT, SMTP_ALLOW_PLAINTEXT: 'true' });
  assert.deepEqual(buildTlsOptions(settings), { requireTLS: false });
});
