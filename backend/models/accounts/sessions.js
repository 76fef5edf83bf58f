import { USER_COLUMNS } from './users.js';

const IDLE_TIMEOUT = '90 days';

/**
 * Returns false if the user's password is no longer `passwordHash`. The row lock keeps a sign-in
 * that races a password reset from leaving a session behind.
 */
export async function insertSession(database, { tokenHash, userId, passwordHash }) {
  const { rowCount } = await database.query(
    `INSERT INTO sessions (token_hash, user_id)
     SELECT $1, id FROM users WHERE id = $2 AND password_hash = $3 FOR SHARE`,
    [tokenHash, userId, passwordHash],
  );
  return rowCount === 1;
}

/** Returns { user, needsRenewal } for an unexpired session, or null. */
export async function findSession(database, tokenHash) {
  const { rows } = await database.query(
    `SELECT ${USER_COLUMNS}, last_used_at < now() - interval '1 day' AS "needsRenewal"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND last_used_at > now() - $2::interval`,
    [tokenHash, IDLE_TIMEOUT],
  );
  if (rows.length === 0) return null;
  const { needsRenewal, ...user } = rows[0];
  return { user, needsRenewal };
}

export async function renewSession(database, tokenHash) {
  await database.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [
    tokenHash,
  ]);
}

export async function deleteSession(database, tokenHash) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteUserSessions(database, userId) {
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteExpiredSessions(database) {
  await database.query('DELETE FROM sessions WHERE last_used_at <= now() - $1::interval', [
    IDLE_TIMEOUT,
  ]);
}
