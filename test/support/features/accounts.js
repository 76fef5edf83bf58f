import { randomUUID } from 'node:crypto';
import { setModerator, upsertUser } from '../../../backend/models/accounts/users.js';
import { hashSecret } from '../../../backend/services/accounts/secretHashes.js';
import { createSession } from '../../../backend/services/accounts/sessions.js';

// Hashing is slow by design, so users who are given the same password share its hash.
const hashesByPassword = new Map();
const DEFAULT_PASSWORD = randomUUID();

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@crossbench.test`;
}

/** Creates a user with a session. Returns { id, email, isModerator, password, token }. */
export async function createSignedInUser(
  { pool },
  { isModerator = false, password = DEFAULT_PASSWORD } = {},
) {
  if (!hashesByPassword.has(password)) hashesByPassword.set(password, await hashSecret(password));
  const passwordHash = hashesByPassword.get(password);
  const user = await upsertUser(pool, { email: generateEmail(), passwordHash });
  await setModerator(pool, user.id, isModerator);
  const { token } = await createSession(pool, { user, passwordHash });
  return { ...user, isModerator, password, token };
}
