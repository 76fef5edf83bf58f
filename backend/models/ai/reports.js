/** A user has one report for an output, so a second replaces the first. */
export async function saveReport(database, { userId, outputId, output, reason, note }) {
  await database.query(
    `INSERT INTO ai_reports (user_id, output_id, output, reason, note) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, output_id) DO UPDATE SET reason = excluded.reason, note = excluded.note`,
    [userId, outputId, JSON.stringify(output), reason, note],
  );
}

export async function listReports(database) {
  const { rows } = await database.query(
    `SELECT output_id AS "outputId", output, reason, note, created_at AS "createdAt"
     FROM ai_reports ORDER BY id`,
  );
  return rows;
}

/** Returns the number of reports deleted. */
export async function deleteReports(database, outputId) {
  const { rowCount } = await database.query('DELETE FROM ai_reports WHERE output_id = $1', [
    outputId,
  ]);
  return rowCount;
}
