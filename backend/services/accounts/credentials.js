import {
  createInvalidCodeError,
  createInvalidCredentialsError,
  createWrongPasswordError,
} from '../../errors/accountErrors.js';
import { deleteEmailCodes } from '../../models/accounts/emailCodes.js';
import {
  deleteKnownDevices,
  insertKnownDevice,
  isKnownDevice,
} from '../../models/accounts/knownDevices.js';
import { deleteUserSessions } from '../../models/accounts/sessions.js';
import { deleteUser, findCredentials, upsertUser } from '../../models/accounts/users.js';
import { runInTransaction } from '../../models/database.js';
import { createHashKey } from '../hashKey.js';
import { consumeAllLimits, consumeRateLimit, resetAllLimits } from '../rateLimits.js';
import { verifyCode } from './codeVerification.js';
import {
  PASSWORD_GUESSES_PER_DEVICE,
  PASSWORD_GUESSES_PER_NETWORK,
  SIGN_INS_FROM_KNOWN_DEVICES,
  SIGN_INS_PER_NETWORK,
} from './limits.js';
import { hashSecret, verifySecret } from './secretHashes.js';
import { createSession } from './sessions.js';

function createDeviceKey({ email, deviceId }) {
  return createHashKey(email, deviceId);
}

/**
 * Returns the [limit, key] that counts every sign-in, and those that count wrong passwords. A device
 * that has signed in before shares no limit with strangers, so they cannot lock it out.
 */
async function selectSignInLimits(pool, attempt) {
  const { email, network } = attempt;
  const deviceKey = createDeviceKey(attempt);
  if (await isKnownDevice(pool, deviceKey)) {
    return {
      attemptLimit: [SIGN_INS_FROM_KNOWN_DEVICES, email],
      guessLimits: [[PASSWORD_GUESSES_PER_DEVICE, deviceKey]],
    };
  }
  return {
    attemptLimit: [SIGN_INS_PER_NETWORK, network],
    guessLimits: [
      [PASSWORD_GUESSES_PER_DEVICE, `${deviceKey} ${network}`],
      [PASSWORD_GUESSES_PER_NETWORK, `${email} ${network}`],
    ],
  };
}

/** `client` is in a transaction, so that a concurrent reset deletes both rows or neither. */
async function createDeviceSession(client, credentials, attempt) {
  const session = await createSession(client, credentials);
  if (attempt.deviceId) {
    await insertKnownDevice(client, {
      userId: session.user.id,
      deviceKey: createDeviceKey(attempt),
    });
  }
  return session;
}

/** Returns { token, user }. Limits are consumed first, so parallel guesses cannot exceed them. */
export async function signIn(pool, attempt) {
  const { attemptLimit, guessLimits } = await selectSignInLimits(pool, attempt);
  await consumeAllLimits(pool, [attemptLimit, ...guessLimits]);
  const credentials = await findCredentials(pool, attempt.email);
  if (!(await verifySecret(credentials?.passwordHash, attempt.password))) {
    throw createInvalidCredentialsError();
  }
  await resetAllLimits(pool, guessLimits);
  return runInTransaction(pool, (client) => createDeviceSession(client, credentials, attempt));
}

/** Creates the account, or resets its password and ends its sessions. Returns { token, user }. */
export async function setPassword(pool, attempt) {
  const { email, password } = attempt;
  const codeId = await verifyCode(pool, attempt);
  const { guessLimits } = await selectSignInLimits(pool, attempt);
  await resetAllLimits(pool, guessLimits);
  const passwordHash = await hashSecret(password);

  return runInTransaction(pool, async (client) => {
    // Of concurrent requests with one code, only the first deletes it.
    const deletedCodeIds = await deleteEmailCodes(client, email);
    if (!deletedCodeIds.includes(codeId)) throw createInvalidCodeError();
    const user = await upsertUser(client, { email, passwordHash });
    await deleteUserSessions(client, user.id);
    await deleteKnownDevices(client, user.id);
    return createDeviceSession(client, { user, passwordHash }, attempt);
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
