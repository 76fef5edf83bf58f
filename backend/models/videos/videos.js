const STORED_COLUMNS = `stream_key AS "streamKey", stream_url AS "streamUrl",
  source_name AS "sourceName", title, duration_seconds AS "durationSeconds",
  tournament_name AS "tournamentName", tournament_key AS "tournamentKey", year,
  round_label AS "roundLabel", motion_text AS "motionText", tournament_id AS "tournamentId",
  motion_id AS "motionId"`;

export async function findVideosByStreamKeys(database, streamKeys) {
  const { rows } = await database.query(
    `SELECT ${STORED_COLUMNS} FROM videos WHERE stream_key = ANY ($1)`,
    [streamKeys],
  );
  return rows;
}

/** Returns the videos without a motion that name one of `tournamentIds`. */
export async function findUnlinkedVideos(database, tournamentIds) {
  const { rows } = await database.query(
    `SELECT ${STORED_COLUMNS} FROM videos
     WHERE motion_id IS NULL AND tournament_key IN (
       SELECT name_key FROM tournament_listings WHERE tournament_id = ANY ($1)
     )`,
    [tournamentIds],
  );
  return rows;
}

/** Inserts `videos`, or updates the stored ones with the same streamKey. */
export async function saveVideos(database, videos) {
  await database.query(
    `INSERT INTO videos (stream_key, stream_url, source_name, title, duration_seconds,
       tournament_name, tournament_key, year, round_label, motion_text, tournament_id, motion_id,
       sort_year, search_terms)
     SELECT "streamKey", "streamUrl", "sourceName", title, "durationSeconds",
       "tournamentName", "tournamentKey", year, "roundLabel", "motionText", "tournamentId", "motionId",
       "sortYear", array_to_tsvector("searchTerms")
     FROM json_to_recordset($1) AS video ("streamKey" text, "streamUrl" text, "sourceName" text,
       title text, "durationSeconds" integer, "tournamentName" text, "tournamentKey" text,
       year integer, "roundLabel" text, "motionText" text, "tournamentId" bigint, "motionId" bigint,
       "sortYear" integer, "searchTerms" text[])
     ON CONFLICT (stream_key) DO UPDATE
     SET title = excluded.title, duration_seconds = excluded.duration_seconds,
         tournament_name = excluded.tournament_name, tournament_key = excluded.tournament_key,
         year = excluded.year, round_label = excluded.round_label,
         motion_text = excluded.motion_text, tournament_id = excluded.tournament_id,
         motion_id = excluded.motion_id, sort_year = excluded.sort_year,
         search_terms = excluded.search_terms`,
    [JSON.stringify(videos)],
  );
}

/**
 * Runs outside a transaction. Until autovacuum does the same, a late page sorts the whole table
 * instead of reading only its index, and a search scans the text index's pending list.
 */
export async function vacuumVideos(database) {
  await database.query('VACUUM (ANALYZE, SKIP_LOCKED) videos (search_terms, sort_year, motion_id)');
}

export async function listVideoSources(database) {
  const { rows } = await database.query(
    `SELECT source_name AS name, count(*)::integer AS "videoCount",
            count(motion_id)::integer AS "linkedCount"
     FROM videos GROUP BY source_name ORDER BY source_name`,
  );
  return rows;
}

/** Deletes the videos that have any of the given values, and returns their number. */
export async function deleteVideos(database, { videoId, streamKey, sourceName }) {
  const { rowCount } = await database.query(
    'DELETE FROM videos WHERE id = $1 OR stream_key = $2 OR source_name = $3',
    [videoId, streamKey, sourceName],
  );
  return rowCount;
}
