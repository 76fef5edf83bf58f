import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { findCredentials } from '../../../backend/models/accounts/users.js';
import { enqueueJob } from '../../../backend/models/jobQueue.js';
import { createSession } from '../../../backend/services/accounts/sessions.js';
import { createSignedInUser, generateEmail } from '../../support/features/accounts.js';
import { getWrongCode } from '../../support/features/mail.js';
import { runCli } from '../../support/processes.js';
import { startAccountServer } from './support/accountServer.js';

const PASSWORD = 'point of information';
const server = await startAccountServer();
after(() => server.close());

async function prepareSetPasswordBody(email = generateEmail()) {
  return { email, code: await server.obtainCode(email), password: PASSWORD };
}

function backdateSessions(user, interval) {
  return server.pool.query(
    'UPDATE sessions SET last_used_at = last_used_at - $2::interval WHERE user_id = $1',
    [user.id, interval],
  );
}

function backdateCodes(email, interval) {
  return server.pool.query(
    'UPDATE email_codes SET expires_at = expires_at - $2::interval WHERE email = $1',
    [email, interval],
  );
}

describe('email codes', () => {
  test('a code creates an account and signs it in', async () => {
    const body = await prepareSetPasswordBody();
    const { token, user } = (await server.setPassword(body)).body;
    assert.deepEqual(user, { id: user.id, email: body.email, isModerator: false });
    assert.deepEqual((await server.getUser(token)).body, user);
  });

  test('a code works once, even in concurrent requests', async () => {
    const body = await prepareSetPasswordBody();
    const replies = await Promise.all([1, 2, 3].map(() => server.setPassword(body)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400]);
  });

  for (const [age, expectedStatus] of [
    ['14 minutes', 200],
    ['15 minutes', 400],
  ]) {
    test(`a code that is ${age} old answers ${expectedStatus}`, async () => {
      const body = await prepareSetPasswordBody();
      await backdateCodes(body.email, age);
      assert.equal((await server.setPassword(body)).status, expectedStatus);
    });
  }

  test('a second request leaves the earlier code valid', async () => {
    const body = await prepareSetPasswordBody();
    await server.obtainCode(body.email);
    assert.equal((await server.setPassword(body)).status, 200);
  });

  test('using one code invalidates the others', async () => {
    const body = await prepareSetPasswordBody();
    await server.setPassword(await prepareSetPasswordBody(body.email));
    assert.equal((await server.setPassword(body)).body.error.code, 'invalid_code');
  });

  test('a code does not work for another address', async () => {
    const { email } = await createSignedInUser(server);
    const reply = await server.setPassword({ ...(await prepareSetPasswordBody()), email });
    assert.equal(reply.body.error.code, 'invalid_code');
  });

  test('a wrong guess leaves the code valid', async () => {
    const body = await prepareSetPasswordBody();
    assert.equal(
      (await server.setPassword({ ...body, code: getWrongCode(body.code) })).status,
      400,
    );
    assert.equal((await server.setPassword(body)).status, 200);
  });
});

describe('long codes', () => {
  async function prepareLongCodeBody(email = generateEmail()) {
    return { email, code: await server.obtainLongCode(email), password: PASSWORD };
  }

  test('a long code works once', async () => {
    const body = await prepareLongCodeBody();
    const replies = [await server.setPassword(body), await server.setPassword(body)];
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 400],
    );
  });

  test('a long code expires after 15 minutes', async () => {
    const body = await prepareLongCodeBody();
    await backdateCodes(body.email, '15 minutes');
    assert.equal((await server.setPassword(body)).body.error.code, 'invalid_code');
  });

  test("another address's long code is refused", async () => {
    const body = await prepareLongCodeBody();
    const { code } = await prepareLongCodeBody();
    assert.equal((await server.setPassword({ ...body, code })).body.error.code, 'invalid_code');
  });
});

describe('password reset', () => {
  test('it replaces the password of the same account', async () => {
    const user = await createSignedInUser(server);
    await server.setPassword(await prepareSetPasswordBody(user.email));
    assert.equal((await server.signIn(user)).status, 401);
    assert.equal((await server.signIn({ ...user, password: PASSWORD })).body.user.id, user.id);
  });

  test('it signs every other device out', async () => {
    const user = await createSignedInUser(server);
    const { body } = await server.setPassword(await prepareSetPasswordBody(user.email));
    assert.equal((await server.getUser(user.token)).status, 401);
    assert.equal((await server.getUser(body.token)).status, 200);
  });

  test('a sign-in that verified the old password gets no session after it', async () => {
    const { email } = await createSignedInUser(server);
    const staleCredentials = await findCredentials(server.pool, email);
    await server.setPassword(await prepareSetPasswordBody(email));
    await assert.rejects(createSession(server.pool, staleCredentials), { status: 401 });
  });
});

describe('input', () => {
  test('an address is compared without case or outer spaces', async () => {
    const user = await createSignedInUser(server);
    const reply = await server.signIn({ ...user, email: `  ${user.email.toUpperCase()}\t` });
    assert.equal(reply.body.user.id, user.id);
  });

  test('a password matches in either Unicode normalization form', async () => {
    const body = { ...(await prepareSetPasswordBody()), password: 'réfutation'.normalize('NFC') };
    await server.setPassword(body);
    assert.equal(
      (await server.signIn({ ...body, password: body.password.normalize('NFD') })).status,
      200,
    );
  });

  for (const [length, expectedStatus] of [
    [7, 400],
    [8, 200],
    [200, 200],
    [201, 400],
  ]) {
    test(`a new password of ${length} characters answers ${expectedStatus}`, async () => {
      const body = { ...(await prepareSetPasswordBody()), password: 'p'.repeat(length) };
      assert.equal((await server.setPassword(body)).status, expectedStatus);
    });
  }

  test('a malformed address is refused with its field', async () => {
    const emails = [
      undefined,
      ['a@crossbench.test'],
      'a@crossbench.test,b@crossbench.test',
      'a@crossbench.test\r\nBcc: b@crossbench.test',
      `${'a'.repeat(250)}@crossbench.test`,
    ];
    for (const email of emails) {
      const { status, body } = await server.requestCode(email);
      assert.deepEqual([status, body.error.field], [400, 'email']);
    }
  });
});

describe('confidentiality', () => {
  test('no reply tells whether an address has an account', async () => {
    async function collectReplies(email) {
      const replies = [
        await server.signIn({ email, password: PASSWORD }),
        await server.setPassword({ email, code: '123456', password: PASSWORD }),
        await server.requestCode(email),
      ];
      return replies.map(({ status, body }) => ({ status, body }));
    }
    const user = await createSignedInUser(server);
    assert.deepEqual(await collectReplies(user.email), await collectReplies(generateEmail()));
  });

  test('passwords and codes are stored as Argon2id hashes', async () => {
    const body = await prepareSetPasswordBody();
    await server.setPassword(body);
    await server.obtainCode(body.email);
    const { rows } = await server.pool.query(
      'SELECT password_hash, code_hash FROM users JOIN email_codes USING (email) WHERE email = $1',
      [body.email],
    );
    assert.match(rows[0].password_hash, /^\$argon2id\$/);
    assert.match(rows[0].code_hash, /^\$argon2id\$/);
  });

  test('a token is stored as its SHA-256 hash', async () => {
    const { token } = await createSignedInUser(server);
    const { rowCount } = await server.pool.query(
      'SELECT FROM sessions WHERE token_hash = sha256($1)',
      [Buffer.from(token)],
    );
    assert.equal(rowCount, 1);
  });

  test('no log holds a password, code or token', async () => {
    const body = await prepareSetPasswordBody();
    await server.signIn(body);
    const { token } = (await server.setPassword(body)).body;
    await server.deleteUser({ token, password: PASSWORD });
    const log = server.logLines.join('');
    assert.match(log, /auth\/password/);
    assert.doesNotMatch(log, new RegExp(`${PASSWORD}|${token}|\\b${body.code}\\b`));
  });
});

describe('sessions', () => {
  const hashToken = (token) => createHash('sha256').update(token).digest('hex');

  test("a token's hash revokes it", async () => {
    const { token } = await createSignedInUser(server);
    await server.request('POST', '/auth/revoke', { body: { tokenHash: hashToken(token) } });
    assert.equal((await server.getUser(token)).status, 401);
  });

  test("a token's hash does not authenticate", async () => {
    const { token } = await createSignedInUser(server);
    assert.equal((await server.getUser(hashToken(token))).status, 401);
  });

  test('a missing or unknown token answers 401', async () => {
    assert.equal((await server.getUser()).status, 401);
    assert.equal((await server.getUser('unknown')).status, 401);
  });

  test('signing out ends only that session', async () => {
    const user = await createSignedInUser(server);
    const { token } = (await server.signIn(user)).body;
    await server.request('POST', '/auth/sign-out', { token });
    assert.equal((await server.getUser(token)).status, 401);
    assert.equal((await server.getUser(user.token)).status, 200);
  });

  test('a session expires after 90 days without use', async () => {
    const user = await createSignedInUser(server);
    await backdateSessions(user, '90 days');
    assert.equal((await server.getUser(user.token)).status, 401);
  });

  test('using a session postpones its expiry', async () => {
    const user = await createSignedInUser(server);
    await backdateSessions(user, '89 days');
    await server.getUser(user.token);
    await backdateSessions(user, '89 days');
    assert.equal((await server.getUser(user.token)).status, 200);
  });

  test('the clean-up job deletes only expired codes and sessions', async () => {
    const user = await createSignedInUser(server);
    await server.obtainCode(user.email);
    await Promise.all([backdateSessions(user, '91 days'), backdateCodes(user.email, '1 hour')]);
    await Promise.all([server.signIn(user), server.obtainCode(user.email)]);
    await enqueueJob(server.pool, 'delete_expired_account_data', {});
    await server.runJobs();
    const sessions = await server.pool.query('SELECT FROM sessions WHERE user_id = $1', [user.id]);
    const codes = await server.pool.query('SELECT FROM email_codes WHERE email = $1', [user.email]);
    assert.deepEqual([sessions.rowCount, codes.rowCount], [1, 1]);
  });
});

describe('account deletion', () => {
  test('it removes the account and its sessions', async () => {
    const user = await createSignedInUser(server);
    assert.equal((await server.deleteUser(user)).status, 204);
    assert.equal((await server.getUser(user.token)).status, 401);
    assert.equal(await findCredentials(server.pool, user.email), null);
  });

  test('a wrong password answers 403 and keeps the session', async () => {
    const user = await createSignedInUser(server);
    assert.equal((await server.deleteUser({ ...user, password: PASSWORD })).status, 403);
    assert.equal((await server.getUser(user.token)).status, 200);
  });

  test('no foreign key can block it', async () => {
    const { rows } = await server.pool.query(
      `SELECT conname FROM pg_constraint
       WHERE confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')`,
    );
    assert.deepEqual(rows, []);
  });
});

describe('admin moderator', () => {
  function runModeratorCommand(...commandArguments) {
    return runCli(server.settings.DATABASE_URL, ['admin', 'moderator', ...commandArguments]);
  }

  test('it grants the role to a signed-in user', async () => {
    const user = await createSignedInUser(server);
    await runModeratorCommand(user.email.toUpperCase());
    assert.equal((await server.getUser(user.token)).body.isModerator, true);
  });

  test('--revoke removes the role', async () => {
    const user = await createSignedInUser(server, { isModerator: true });
    await runModeratorCommand(user.email, '--revoke');
    assert.equal((await server.getUser(user.token)).body.isModerator, false);
  });

  test('it fails for an unknown address', async () => {
    const { exitCode, stderr } = await runModeratorCommand(generateEmail());
    assert.equal(exitCode, 1);
    assert.match(stderr, /No account has the email address/);
  });
});
