import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';
import { getClientNetwork } from '../../../backend/middleware/clientNetwork.js';
import { sendCode } from '../../../backend/services/accounts/emailCodes.js';
import {
  CODE_GUESSES_PER_EMAIL,
  CODE_GUESSES_PER_NETWORK,
  CODES_PER_EMAIL,
  CODES_PER_NETWORK,
  PASSWORD_GUESSES_PER_NETWORK,
  SIGN_INS_FROM_KNOWN_DEVICES,
  SIGN_INS_PER_NETWORK,
  UNUSED_CODES_PER_EMAIL,
} from '../../../backend/services/accounts/limits.js';
import { MINUTE_MS } from '../../../domain/timeUnits.js';
import { createSignedInUser, generateEmail } from '../../support/features/accounts.js';
import { getWrongCode, receiveCode } from '../../support/features/mail.js';
import { startAccountServer } from './support/accountServer.js';

// Documentation addresses (RFC 5737), used only as header values.
const SCHOOL_IP = '192.0.2.1';
const OTHER_IP = '192.0.2.2';
const PASSWORD = 'point of information';

const server = await startAccountServer({ TRUST_PROXY: '1' });
after(() => server.close());
beforeEach(() =>
  server.pool.query(`
    DELETE FROM rate_limits;
    SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))`),
);

/** Sends `requestCount` requests at once and returns how many got each status. */
async function countStatuses(requestCount, sendRequest) {
  const replies = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

function sendWrongPasswords({ email, deviceId }, ip) {
  return countStatuses(12, () =>
    server.signIn({ email, deviceId, password: 'wrong password' }, ip),
  );
}

async function countMessages(email) {
  await server.runJobs();
  return server.mail.messages.filter(({ to }) => to === email).length;
}

function setConsumedPoints(limit, points) {
  return server.pool.query('UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)', [
    limit.name,
    points,
  ]);
}

function advanceLimitsByMinutes(minutes) {
  return server.pool.query('UPDATE rate_limits SET expire = expire - $1', [minutes * MINUTE_MS]);
}

test('one device gets ten password guesses for an address', async () => {
  const user = await createSignedInUser(server);
  assert.deepEqual(await sendWrongPasswords(user, OTHER_IP), { 401: 10, 429: 2 });
  assert.equal((await server.signIn(user, OTHER_IP)).status, 429);
});

test('an address without an account is limited in the same way', async () => {
  assert.deepEqual(await sendWrongPasswords({ email: generateEmail() }), { 401: 10, 429: 2 });
});

test("another network's wrong passwords neither lock the owner out nor sign them out", async () => {
  const user = await createSignedInUser(server);
  await sendWrongPasswords(user, OTHER_IP);
  assert.equal((await server.signIn(user, SCHOOL_IP)).status, 200);
  assert.equal((await server.getUser(user.token)).status, 200);
});

test("a classmate's wrong passwords on the same network do not lock the owner out", async () => {
  const user = await createSignedInUser(server);
  const guess = { email: user.email, password: PASSWORD, deviceId: randomUUID() };
  await countStatuses(PASSWORD_GUESSES_PER_NETWORK.points + 1, () =>
    server.signIn(guess, SCHOOL_IP),
  );
  assert.equal((await server.signIn({ ...user, deviceId: randomUUID() }, SCHOOL_IP)).status, 200);
});

test('a new deviceId for each guess does not give unlimited guesses', async () => {
  const guess = { email: generateEmail(), password: PASSWORD };
  await server.signIn({ ...guess, deviceId: randomUUID() });
  await setConsumedPoints(PASSWORD_GUESSES_PER_NETWORK, PASSWORD_GUESSES_PER_NETWORK.points);
  assert.equal((await server.signIn({ ...guess, deviceId: randomUUID() })).status, 429);
});

test("a reset lifts the limit after wrong passwords on the owner's own network", async () => {
  const { email } = await createSignedInUser(server);
  await sendWrongPasswords({ email }, SCHOOL_IP);
  const body = { email, code: await server.obtainCode(email), password: PASSWORD };
  await server.setPassword(body, SCHOOL_IP);
  assert.equal((await server.signIn(body, SCHOOL_IP)).status, 200);
});

test('a limit ends with its window', async () => {
  const user = await createSignedInUser(server);
  await sendWrongPasswords(user);
  await advanceLimitsByMinutes(15);
  assert.equal((await server.signIn(user)).status, 200);
});

test('one network cannot guess at unlimited addresses', async () => {
  await server.signIn({ email: generateEmail(), password: PASSWORD });
  await setConsumedPoints(SIGN_INS_PER_NETWORK, SIGN_INS_PER_NETWORK.points);
  const { status, headers } = await server.signIn({ email: generateEmail(), password: PASSWORD });
  assert.equal(status, 429);
  assert.ok(Number(headers.get('Retry-After')) > 0);
});

test("refused guesses at one address do not exhaust the network's limit", async () => {
  const target = { email: generateEmail() };
  await sendWrongPasswords(target);
  await setConsumedPoints(SIGN_INS_PER_NETWORK, SIGN_INS_PER_NETWORK.points - 12);
  await sendWrongPasswords(target);
  assert.equal((await server.signIn(await createSignedInUser(server))).status, 200);
});

test('an address gets twenty code guesses a day, from any network and across new codes', async () => {
  const email = generateEmail();
  const body = { email, code: getWrongCode(await server.obtainCode(email)), password: PASSWORD };
  const counts = await countStatuses(22, (index) => server.setPassword(body, `192.0.2.${index}`));
  assert.deepEqual(counts, { 400: 20, 429: 2 });
  assert.equal(
    (await server.setPassword({ ...body, code: await server.obtainCode(email) })).status,
    429,
  );
});

test('a flood of code requests answers 202 and sends five messages', async () => {
  const email = generateEmail();
  const counts = await countStatuses(30, (index) => server.requestCode(email, `192.0.2.${index}`));
  assert.deepEqual(counts, { 202: 30 });
  assert.equal(await countMessages(email), 5);
});

test("a code request past the address's daily limit answers 202 and sends nothing", async () => {
  const email = generateEmail();
  await server.requestCode(email);
  await setConsumedPoints(CODES_PER_EMAIL, CODES_PER_EMAIL.points);
  assert.equal((await server.requestCode(email)).status, 202);
  assert.equal(await countMessages(email), 1);
});

test("a code request past the network's limit answers 202 and sends nothing", async () => {
  const email = generateEmail();
  await server.requestCode(generateEmail());
  await setConsumedPoints(CODES_PER_NETWORK, CODES_PER_NETWORK.points);
  assert.equal((await server.requestCode(email)).status, 202);
  assert.equal(await countMessages(email), 0);
});

describe('a device that has signed in before', () => {
  async function createUserWithKnownDevice() {
    const user = { ...(await createSignedInUser(server)), deviceId: randomUUID() };
    await server.signIn(user, OTHER_IP);
    return user;
  }

  async function exhaustSignInLimit(limit, { email }) {
    await server.signIn({ email, password: PASSWORD, deviceId: randomUUID() }, SCHOOL_IP);
    await setConsumedPoints(limit, limit.points);
  }

  for (const limit of [PASSWORD_GUESSES_PER_NETWORK, SIGN_INS_PER_NETWORK]) {
    test(`signs in after someone on its network has exhausted ${limit.name}`, async () => {
      const user = await createUserWithKnownDevice();
      await exhaustSignInLimit(limit, user);
      assert.equal((await server.signIn(user, SCHOOL_IP)).status, 200);
    });
  }

  test('includes the one that created the account', async () => {
    const user = { email: generateEmail(), password: 'another password', deviceId: randomUUID() };
    await server.setPassword({ ...user, code: await server.obtainCode(user.email) });
    await exhaustSignInLimit(PASSWORD_GUESSES_PER_NETWORK, user);
    assert.equal((await server.signIn(user, SCHOOL_IP)).status, 200);
  });

  test('gets ten password guesses across all networks', async () => {
    const guess = { ...(await createUserWithKnownDevice()), password: PASSWORD };
    const counts = await countStatuses(11, (index) => server.signIn(guess, `192.0.2.${index}`));
    assert.deepEqual(counts, { 401: 10, 429: 1 });
  });

  test('cannot sign in without limit', async () => {
    const user = await createUserWithKnownDevice();
    await server.signIn(user);
    await setConsumedPoints(SIGN_INS_FROM_KNOWN_DEVICES, SIGN_INS_FROM_KNOWN_DEVICES.points);
    assert.equal((await server.signIn(user)).status, 429);
  });

  test('gets no extra guesses at another account', async () => {
    const { deviceId } = await createUserWithKnownDevice();
    const target = await createSignedInUser(server);
    await exhaustSignInLimit(PASSWORD_GUESSES_PER_NETWORK, target);
    assert.equal((await server.signIn({ ...target, deviceId }, SCHOOL_IP)).status, 429);
  });

  test('is unknown again after a reset on another device', async () => {
    const user = await createUserWithKnownDevice();
    const code = await server.obtainCode(user.email);
    await server.setPassword({ ...user, code, deviceId: randomUUID() });
    await exhaustSignInLimit(PASSWORD_GUESSES_PER_NETWORK, user);
    assert.equal((await server.signIn(user, SCHOOL_IP)).status, 429);
  });

  test('is unknown if it sent no deviceId', async () => {
    const user = await createSignedInUser(server);
    await server.signIn(user);
    await exhaustSignInLimit(PASSWORD_GUESSES_PER_NETWORK, user);
    assert.equal((await server.signIn(user, SCHOOL_IP)).status, 429);
  });
});

describe('an owner on a new device', () => {
  for (const limit of [CODE_GUESSES_PER_EMAIL, CODE_GUESSES_PER_NETWORK]) {
    test(`resets with the long code after a stranger has exhausted ${limit.name}`, async () => {
      const { email } = await createSignedInUser(server);
      const guess = { email, code: '000000', password: PASSWORD };
      await server.setPassword(guess);
      await setConsumedPoints(limit, limit.points);
      const code = await server.obtainLongCode(email);
      assert.match((await server.setPassword(guess)).body.error.message, /Enter the long code/);
      assert.equal((await server.setPassword({ ...guess, code })).status, 200);
    });
  }

  for (const limit of [UNUSED_CODES_PER_EMAIL, CODES_PER_EMAIL, CODES_PER_NETWORK]) {
    test(`gets one more code after a stranger has exhausted ${limit.name}`, async () => {
      const { email } = await createSignedInUser(server);
      await server.obtainCode(email);
      await setConsumedPoints(limit, limit.points);
      await countStatuses(3, () => server.requestCode(email));
      assert.equal(await countMessages(email), 1);
    });
  }

  test('gets another code past the daily limit once the last has expired', async () => {
    const { email } = await createSignedInUser(server);
    await server.obtainCode(email);
    await setConsumedPoints(CODES_PER_EMAIL, CODES_PER_EMAIL.points);
    await server.obtainCode(email);
    await advanceLimitsByMinutes(15);
    await server.requestCode(email);
    assert.equal(await countMessages(email), 1);
  });
});

test('a class of forty registers, mistypes and signs in behind one IP address', async () => {
  const counts = await countStatuses(40, async () => {
    const email = generateEmail();
    assert.equal((await server.requestCode(email, SCHOOL_IP)).status, 202);
    assert.equal((await server.requestCode(email, SCHOOL_IP)).status, 202);
    // runJobs would deliver the eighty messages one at a time.
    await sendCode(server, email);
    const body = { email, code: await receiveCode(server.mail, email), password: PASSWORD };
    await server.setPassword(body, SCHOOL_IP);
    await server.signIn({ email, password: 'mistyped' }, SCHOOL_IP);
    return server.signIn(body, SCHOOL_IP);
  });
  assert.deepEqual(counts, { 200: 40 });
});

test('a session gets ten password guesses at account deletion', async () => {
  const { token } = await createSignedInUser(server);
  const counts = await countStatuses(12, () => server.deleteUser({ token, password: PASSWORD }));
  assert.deepEqual(counts, { 403: 10, 429: 2 });
});

test('X-Forwarded-For is ignored without TRUST_PROXY', async (context) => {
  const directServer = await startAccountServer({ DATABASE_URL: server.settings.DATABASE_URL });
  context.after(() => directServer.close());
  const body = { email: generateEmail(), password: PASSWORD };
  const counts = await countStatuses(11, (index) => directServer.signIn(body, `192.0.2.${index}`));
  assert.deepEqual(counts, { 401: 10, 429: 1 });
});

test('IPv6 addresses share a limit only within a /64', () => {
  const network = getClientNetwork({ ip: '2001:db8::1' });
  assert.equal(getClientNetwork({ ip: '2001:db8:0:0:ffff::2' }), network);
  assert.notEqual(getClientNetwork({ ip: '2001:db8:0:1::1' }), network);
});

test('an IPv4-mapped address counts as its IPv4 address', () => {
  assert.equal(getClientNetwork({ ip: `::ffff:${SCHOOL_IP}` }), SCHOOL_IP);
});
