import {
  createInvalidCodeError,
  createInvalidCredentialsError,
  createWrongPasswordError,
} from '../../errors/accountErrors.js';
import { deleteEmailCodes } from '../../models/accounts/emailCodes.js';
import { deleteUserSessions } from '../../models/accounts/sessions.js';
import { deleteUser, findCredentials, upsertUser } from '../../models/accounts/users.js';
import { runInTransaction } from '../../models/database.js';
import { consumeRateLimit, refundRateLimit, resetRateLimit } from '../rateLimits.js';
import { findMatchingCodeId } from './emailCodes.js';
import {
  CODE_GUESSES_PER_EMAIL,
  CODE_GUESSES_PER_NETWORK,
  consumeAllLimits,
  PASSWORD_GUESSES_PER_DEVICE,
  PASSWORD_GUESSES_PER_NETWORK,
  SIGN_INS_PER_NETWORK,
  UNUSED_CODES_PER_EMAIL,
} from './limits.js';
import { hashSecret, verifySecret } from './secretHashes.js';
import { createSession } from './sessions.js';

// A key of the email alone would let anyone lock its owner out, and one without the device would
// let a classmate do so.
function listGuessLimits({ email, network, deviceId = '' }) {
  return [
    [PASSWORD_GUESSES_PER_DEVICE, `${email} ${network} ${deviceId}`],
    [PASSWORD_GUESSES_PER_NETWORK, `${email} ${network}`],
  ];
}

async function resetGuessLimits(pool, attempt) {
  await Promise.all(
    listGuessLimits(attempt).map(([limit, key]) => resetRateLimit(pool, limit, key)),
  );
}

/** Returns { token, user }. Limits are consumed first, so parallel guesses cannot exceed them. */
export async function signIn(pool, attempt) {
  const { email, password, network } = attempt;
  await consumeAllLimits(pool, [[SIGN_INS_PER_NETWORK, network], ...listGuessLimits(attempt)]);
  const credentials = await findCredentials(pool, email);
  if (!(await verifySecret(credentials?.passwordHash, password))) {
    throw createInvalidCredentialsError();
  }
  await resetGuessLimits(pool, attempt);
  return createSession(pool, credentials);
}

/** Creates the account, or resets its password and ends its sessions. Returns { token, user }. */
export async function setPassword(pool, attempt) {
  const { email, code, password, network } = attempt;
  await consumeAllLimits(pool, [
    [CODE_GUESSES_PER_NETWORK, network],
    [CODE_GUESSES_PER_EMAIL, email],
  ]);
  const codeId = await findMatchingCodeId(pool, { email, code });
  if (!codeId) throw createInvalidCodeError();

  const [passwordHash] = await Promise.all([
    hashSecret(password),
    refundRateLimit(pool, CODE_GUESSES_PER_EMAIL, email),
    resetRateLimit(pool, UNUSED_CODES_PER_EMAIL, email),
    resetGuessLimits(pool, attempt),
  ]);
  return runInTransaction(pool, async (client) => {
    // Of concurrent requests with one code, only the first deletes it.
    const deletedCodeIds = await deleteEmailCodes(client, email);
    if (!deletedCodeIds.includes(codeId)) throw createInvalidCodeError();
    const user = await upsertUser(client, { email, passwordHash });
    await deleteUserSessions(client, user.id);
    return createSession(client, { user, passwordHash });
  });
}

/** Deletes `user`, and by cascade all that they own. Guesses are limited for each `token`. */
export async function deleteAccount(pool, { user, password, token }) {
  await consumeRateLimit(pool, PASSWORD_GUESSES_PER_DEVICE, token);
  const credentials = await findCredentials(pool, user.email);
  if (!(await verifySecret(credentials?.passwordHash, password))) throw createWrongPasswordError();

  await runInTransaction(pool, async (client) => {
    await deleteEmailCodes(client, user.email);
    await deleteUser(client, user.id);
  });
}
