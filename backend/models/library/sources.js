const SOURCE_FIELDS = `id, name, credit, location_hash AS "locationHash",
  content_hash AS "contentHash"`;

export async function findSourceByName(database, name) {
  const { rows } = await database.query(`SELECT ${SOURCE_FIELDS} FROM sources WHERE name = $1`, [
    name,
  ]);
  return rows[0] ?? null;
}

export async function findSourceByLocation(database, locationHash) {
  const { rows } = await database.query(
    `SELECT ${SOURCE_FIELDS} FROM sources WHERE location_hash = $1`,
    [locationHash],
  );
  return rows[0] ?? null;
}

/** Creates or updates the source called `name` and returns its id. No `credit` keeps the old one. */
export async function saveSource(database, { name, credit }) {
  const { rows } = await database.query(
    `INSERT INTO sources (name, credit) VALUES ($1, $2)
     ON CONFLICT (name) DO UPDATE SET credit = coalesce($2, sources.credit), imported_at = now()
     RETURNING id`,
    [name, credit],
  );
  return rows[0].id;
}

export async function updateSourceFile(database, { name, locationHash, contentHash }) {
  await database.query('UPDATE sources SET location_hash = $2, content_hash = $3 WHERE name = $1', [
    name,
    locationHash,
    contentHash,
  ]);
}

/** Returns every source with `motionCount` and `exclusiveCount`, the motions only it supplied. */
export async function listSources(database) {
  const { rows } = await database.query(
    `SELECT name, credit, count(source_id)::integer AS "motionCount",
            count(*) FILTER (WHERE source_count = 1)::integer AS "exclusiveCount"
     FROM sources
     LEFT JOIN (
       SELECT source_id, count(*) OVER (PARTITION BY motion_id) AS source_count FROM motion_sources
     ) AS supplied ON source_id = id
     GROUP BY id
     ORDER BY name`,
  );
  return rows;
}

export async function deleteSource(database, sourceId) {
  await database.query('DELETE FROM sources WHERE id = $1', [sourceId]);
}
