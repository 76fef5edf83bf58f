import { createHash, randomBytes } from 'node:crypto';
import { createInvalidCredentialsError } from '../../errors/accountErrors.js';
import {
  deleteSession,
  findSession,
  insertSession,
  renewSession,
} from '../../models/accounts/sessions.js';

const TOKEN_BYTE_COUNT = 32;

function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

/** Returns { token, user }. Throws if the user's password is no longer `passwordHash`. */
export async function createSession(database, { user, passwordHash }) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const isInserted = await insertSession(database, {
    tokenHash: hashToken(token),
    userId: user.id,
    passwordHash,
  });
  if (!isInserted) throw createInvalidCredentialsError();
  return { token, user };
}

/** Returns the user whom `token` signs in, or null, and postpones the session's expiry. */
export async function authenticateToken(database, token) {
  const tokenHash = hashToken(token);
  const session = await findSession(database, tokenHash);
  if (!session) return null;
  if (session.needsRenewal) await renewSession(database, tokenHash);
  return session.user;
}

export async function revokeToken(database, token) {
  await deleteSession(database, hashToken(token));
}
