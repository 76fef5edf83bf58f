const OWNED_LIST_CONDITION = 'user_id = $1 AND id = $2 AND deleted_at IS NULL';

// The first three functions return { token }, or undefined when the user has no such list.

export async function findShareToken(database, userId, listId) {
  const { rows } = await database.query(
    `SELECT share_token AS token FROM saved_lists WHERE ${OWNED_LIST_CONDITION}`,
    [userId, listId],
  );
  return rows[0];
}

export async function setShareTokenIfMissing(database, userId, listId, token) {
  const { rows } = await database.query(
    `UPDATE saved_lists SET share_token = coalesce(share_token, $3)
     WHERE ${OWNED_LIST_CONDITION} RETURNING share_token AS token`,
    [userId, listId, token],
  );
  return rows[0];
}

export async function clearShareToken(database, userId, listId) {
  const { rows } = await database.query(
    `UPDATE saved_lists SET share_token = NULL
     WHERE ${OWNED_LIST_CONDITION} RETURNING share_token AS token`,
    [userId, listId],
  );
  return rows[0];
}

export async function findListByShareToken(database, token) {
  const { rows } = await database.query(
    `SELECT user_id AS "userId", id, name, description FROM saved_lists
     WHERE share_token = $1 AND deleted_at IS NULL`,
    [token],
  );
  return rows[0];
}
