const REQUEST_FIELDS =
  'id, kind, name, details, email, person_id AS "personId", created_at AS "createdAt"';

export async function insertRecordRequest(database, { kind, name, details, email, personId }) {
  const { rows } = await database.query(
    `INSERT INTO record_requests (kind, name, details, email, person_id)
     VALUES ($1, $2, $3, nullif($4, ''), (SELECT id FROM people WHERE id = $5 FOR KEY SHARE))
     RETURNING ${REQUEST_FIELDS}`,
    [kind, name, details, email, personId],
  );
  return rows[0];
}

/** Returns { items, total }, oldest first. */
export async function findRecordRequests(database, { limit, offset }) {
  const { rows: items } = await database.query(
    `SELECT ${REQUEST_FIELDS} FROM record_requests ORDER BY id LIMIT $1 OFFSET $2`,
    [limit, offset],
  );
  const { rows } = await database.query('SELECT count(*)::integer AS total FROM record_requests');
  return { items, total: rows[0].total };
}

/** Returns whether the request existed. */
export async function deleteRecordRequest(database, requestId) {
  const { rowCount } = await database.query('DELETE FROM record_requests WHERE id = $1', [
    requestId,
  ]);
  return rowCount > 0;
}
