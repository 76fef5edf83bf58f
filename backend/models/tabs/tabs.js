// A tab is watched while its final or its approved people are still awaited.
export const IS_WATCHED = '(greatest(watch_until, people_deadline) > now()) IS TRUE';

const TAB_FIELDS = `id, url, source_id IS NOT NULL AS "isImported",
  (SELECT name FROM sources WHERE sources.id = source_id) AS "sourceName",
  source_id AS "sourceId", tournament_id AS "tournamentId", reviewed_digests AS "reviewedDigests",
  people_deadline IS NOT NULL AS "needsPeople", ${IS_WATCHED} AS "isWatched"`;

/** Returns the row of the tab at `address`, which it creates if needed and locks. */
export async function upsertTab(client, { key, url }) {
  const { rows } = await client.query(
    // A tab that is not in use takes the new URL, because the earlier scheme may have been wrong.
    `INSERT INTO tabs (key, url) VALUES ($1, $2)
     ON CONFLICT (key) DO UPDATE SET url = CASE
       WHEN tabs.source_id IS NULL AND NOT EXISTS (SELECT FROM tab_previews WHERE tab_id = tabs.id)
       THEN excluded.url ELSE tabs.url END
     RETURNING ${TAB_FIELDS}`,
    [key, url],
  );
  return rows[0];
}

export async function lockTab(client, tabId) {
  const { rows } = await client.query(`SELECT ${TAB_FIELDS} FROM tabs WHERE id = $1 FOR UPDATE`, [
    tabId,
  ]);
  return rows[0];
}

/** Returns the ids of tournaments that were imported from a tab with a name other than `name`. */
export async function findOtherTabTournamentIds(database, name) {
  const { rows } = await database.query(
    `SELECT tournament_id FROM tabs
     WHERE source_id IS NOT NULL AND tournament_id IS NOT NULL AND name <> $1`,
    [name],
  );
  return rows.map((row) => row.tournament_id);
}

/** The watch period starts at the first import that has `watchDays`, and is never extended. */
export async function markTabImported(
  client,
  tabId,
  { name, sourceId, tournamentId, watchDays, pageDigests },
) {
  await client.query(
    `UPDATE tabs
     SET name = $2, source_id = $3, tournament_id = $4,
       watch_until = coalesce(watch_until, now() + make_interval(days => $5)),
       reviewed_digests = reviewed_digests || $6
     WHERE id = $1`,
    [tabId, name, sourceId, tournamentId, watchDays, pageDigests],
  );
}

export async function setPeopleDeadline(client, tabId, dayCount) {
  await client.query(
    'UPDATE tabs SET people_deadline = now() + make_interval(days => $2) WHERE id = $1',
    [tabId, dayCount],
  );
}

export async function clearPeopleDeadline(client, tabId) {
  await client.query('UPDATE tabs SET people_deadline = NULL WHERE id = $1', [tabId]);
}

/** Records the rejected pages, so that they neither return to review nor have their people stored. */
export async function markTabRejected(client, tabId, pageDigests) {
  await client.query(
    `UPDATE tabs SET reviewed_digests = reviewed_digests || $2, people_deadline = NULL
     WHERE id = $1`,
    [tabId, pageDigests],
  );
}
