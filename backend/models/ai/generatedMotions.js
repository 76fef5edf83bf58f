const COLUMNS = `id, text, infoslide, topic_areas AS "topicAreas", format, level,
  created_at AS "createdAt"`;

/** Adds those of `motions` that the user's history lacks, and returns them. */
export async function insertGeneratedMotions(database, userId, motions, { format, level }) {
  const { rows } = await database.query(
    `INSERT INTO generated_motions (user_id, text, text_hash, infoslide, topic_areas, format, level)
     SELECT $1, text, "textHash", nullif(infoslide, ''), ARRAY[topic], $3, $4
     FROM json_to_recordset($2) AS motion(text text, "textHash" text, infoslide text, topic text)
     ON CONFLICT DO NOTHING
     RETURNING ${COLUMNS}`,
    [userId, JSON.stringify(motions), format, level],
  );
  return rows;
}

/** Returns those of `textHashes` that the user's history holds. */
export async function findKnownTextHashes(database, userId, textHashes) {
  const { rows } = await database.query(
    'SELECT text_hash FROM generated_motions WHERE user_id = $1 AND text_hash = ANY($2)',
    [userId, textHashes],
  );
  return rows.map((row) => row.text_hash);
}

export async function findGeneratedMotion(database, motionId, userId) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM generated_motions WHERE id = $1 AND user_id = $2`,
    [motionId, userId],
  );
  return rows[0] ?? null;
}

export async function listGeneratedMotions(database, userId, { limit, offset }) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM generated_motions WHERE user_id = $1
     ORDER BY created_at DESC, sequence_number LIMIT $2 OFFSET $3`,
    [userId, limit, offset],
  );
  return rows;
}

export async function countGeneratedMotions(database, userId) {
  const { rows } = await database.query(
    'SELECT count(*)::integer FROM generated_motions WHERE user_id = $1',
    [userId],
  );
  return rows[0].count;
}
