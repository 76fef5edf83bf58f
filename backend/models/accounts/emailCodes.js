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

/** Returns the id of the unexpired short or long code of `email` that has `codeHash`, or null. */
export async function findEmailCodeId(database, email, codeHash) {
  const { rows } = await database.query(
    `SELECT id FROM email_codes
     WHERE email = $1 AND $2 IN (code_hash, long_code_hash) AND expires_at > now()`,
    [email, codeHash],
  );
  return rows[0]?.id ?? null;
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
