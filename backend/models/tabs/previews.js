/** Keeps an existing preview, which a moderator may be reading. */
export async function insertPreview(client, tabId, content) {
  await client.query(
    'INSERT INTO tab_previews (tab_id, content) VALUES ($1, $2) ON CONFLICT (tab_id) DO NOTHING',
    [tabId, content],
  );
}

export async function findPreview(database, previewId) {
  const { rows } = await database.query(
    `SELECT tab_previews.id, tab_id AS "tabId", content, created_at AS "createdAt",
       CASE WHEN source_id IS NOT NULL THEN tournament_id END AS "tournamentId"
     FROM tab_previews JOIN tabs ON tabs.id = tab_id
     WHERE tab_previews.id = $1`,
    [previewId],
  );
  return rows[0] ?? null;
}

/** Returns { items, total }, oldest first. */
export async function findPreviewSummaries(database, { limit, offset }) {
  const { rows: items } = await database.query(
    `SELECT tab_previews.id, content->>'name' AS name, url, source_id IS NOT NULL AS "isUpdate",
       jsonb_array_length(jsonb_path_query_array(content, '$.rounds[*].motions[*].text')) AS "motionCount",
       created_at AS "createdAt"
     FROM tab_previews JOIN tabs ON tabs.id = tab_id
     ORDER BY tab_previews.id
     LIMIT $1 OFFSET $2`,
    [limit, offset],
  );
  const { rows } = await database.query('SELECT count(*)::integer AS total FROM tab_previews');
  return { items, total: rows[0].total };
}

export async function deleteTabPreview(client, tabId) {
  await client.query('DELETE FROM tab_previews WHERE tab_id = $1', [tabId]);
}
