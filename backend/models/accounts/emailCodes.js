/** Returns the id of the new code. */
export async function insertEmailCode(
  database,
  { email, codeHash, longCodeHash, lifetimeMinutes },
) {
  const { rows } = await database.query(
    `INSERT INTO email_codes (email, code_hash, long_code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4)) RETURNING id`,
    [email, codeHash, longCodeHash, lifetimeMinutes],
  );
  return rows[0].id;
}

/** Returns the unexpired codes of `email` as { id, codeHash, longCodeHash }, newest first. */
export async function listEmailCodes(database, email) {
  const { rows } = await database.query(
    `SELECT id, code_hash AS "codeHash", long_code_hash AS "longCodeHash" FROM email_codes
     WHERE email = $1 AND expires_at > now() ORDER BY id DESC`,
    [email],
  );
  return rows;
}

export async function deleteEmailCode(database, codeId) {
  await database.query('DELETE FROM email_codes WHERE id = $1', [codeId]);
}

/** Deletes every code of `email` and returns their ids. */
export async function deleteEmailCodes(database, email) {
  const { rows } = await database.query('DELETE FROM email_codes WHERE email = $1 RETURNING id', [
    email,
  ]);
  return rows.map((row) => row.id);
}

export async function deleteExpiredEmailCodes(database) {
  await database.query('DELETE FROM email_codes WHERE expires_at <= now()');
}
