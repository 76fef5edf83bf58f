export const USER_COLUMNS = 'users.id, users.email, users.is_moderator AS "isModerator"';

/** Returns { id, email, isModerator } or null. Ignores the case and outer spaces of `email`. */
export async function findUserByEmail(database, email) {
  const credentials = await findCredentials(database, email);
  return credentials?.user ?? null;
}

/** Returns { user, passwordHash } or null. */
export async function findCredentials(database, email) {
  const { rows } = await database.query(
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash"
     FROM users WHERE email = lower(btrim($1))`,
    [email],
  );
  if (rows.length === 0) return null;
  const { passwordHash, ...user } = rows[0];
  return { user, passwordHash };
}

/** Creates the user, or replaces the password of the existing one. */
export async function upsertUser(database, { email, passwordHash }) {
  const { rows } = await database.query(
    `INSERT INTO users (email, password_hash) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET password_hash = excluded.password_hash
     RETURNING ${USER_COLUMNS}`,
    [email, passwordHash],
  );
  return rows[0];
}

export async function setModerator(database, userId, isModerator) {
  await database.query('UPDATE users SET is_moderator = $2 WHERE id = $1', [userId, isModerator]);
}

export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
