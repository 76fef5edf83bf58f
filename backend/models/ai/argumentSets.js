const COLUMNS = 'id, side, arguments, created_at AS "createdAt"';
const IS_FRESH = "created_at > now() - interval '30 days'";

/** Returns the fresh set under any of `cacheKeys`, a user's own before a shared one, or null. */
export async function findCachedSet(database, cacheKeys) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM argument_sets WHERE cache_key = ANY($1) AND ${IS_FRESH}
     ORDER BY user_id NULLS LAST LIMIT 1`,
    [cacheKeys],
  );
  return rows[0] ?? null;
}

export async function saveArgumentSet(database, set) {
  const { rows } = await database.query(
    `INSERT INTO argument_sets (cache_key, user_id, motion_text, side, arguments)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (cache_key) DO UPDATE
     SET id = excluded.id, arguments = excluded.arguments, created_at = excluded.created_at
     RETURNING ${COLUMNS}`,
    [set.cacheKey, set.ownerId, set.motionText, set.side, JSON.stringify(set.arguments)],
  );
  return rows[0];
}

/** Returns { motionText, side, arguments } of a set that is shared or is the user's own, or null. */
export async function findVisibleSet(database, setId, userId) {
  const { rows } = await database.query(
    `SELECT motion_text AS "motionText", side, arguments FROM argument_sets
     WHERE id = $1 AND (user_id IS NULL OR user_id = $2)`,
    [setId, userId],
  );
  return rows[0] ?? null;
}

/** Returns whether the set existed. */
export async function deleteArgumentSet(database, setId) {
  const { rowCount } = await database.query('DELETE FROM argument_sets WHERE id = $1', [setId]);
  return rowCount > 0;
}

export async function deleteExpiredSets(database) {
  await database.query(`DELETE FROM argument_sets WHERE NOT (${IS_FRESH})`);
}
