const VIDEO_COLUMNS = `videos.id, title, stream_url AS "streamUrl",
  duration_seconds AS "durationSeconds", videos.tournament_id AS "tournamentId",
  coalesce(tournaments.name, tournament_name) AS "tournamentName",
  coalesce(tournaments.year, videos.year) AS year, motion_id AS "motionId",
  coalesce(motions.text, motion_text) AS "motionText",
  coalesce(videos.round_label, motions.round_label, '') AS "roundLabel"`;
const LIBRARY_JOINS = `LEFT JOIN tournaments ON tournaments.id = videos.tournament_id
  LEFT JOIN motions ON motions.id = motion_id`;
const MATCHES_QUERY = '($1::tsquery IS NULL OR search_terms @@ $1::tsquery)';
const NEWEST_FIRST = 'sort_year DESC NULLS LAST, videos.id DESC';

function formatTextQuery(prefixGroups) {
  const formatPrefix = (prefix) => `'${prefix.replace(/['\\]/g, '$&$&')}':*`;
  const groups = prefixGroups.map((prefixes) => `(${prefixes.map(formatPrefix).join(' | ')})`);
  return groups.join(' & ') || null;
}

export async function findVideo(database, videoId) {
  const { rows } = await database.query(
    `SELECT ${VIDEO_COLUMNS} FROM videos ${LIBRARY_JOINS} WHERE videos.id = $1`,
    [videoId],
  );
  return rows[0] ?? null;
}

/** A video matches when, for each of `prefixGroups`, one of its terms starts with one of the group. */
export async function findMatchingVideos(database, prefixGroups, { limit, offset }) {
  const { rows } = await database.query(
    `SELECT ${VIDEO_COLUMNS} FROM videos ${LIBRARY_JOINS}
     WHERE videos.id = ANY (ARRAY(
       SELECT id FROM videos WHERE ${MATCHES_QUERY} ORDER BY ${NEWEST_FIRST} LIMIT $2 OFFSET $3
     ))
     ORDER BY ${NEWEST_FIRST}`,
    [formatTextQuery(prefixGroups), limit, offset],
  );
  return rows;
}

export async function countMatchingVideos(database, prefixGroups) {
  const { rows } = await database.query(
    `SELECT count(*)::integer FROM videos WHERE ${MATCHES_QUERY}`,
    [formatTextQuery(prefixGroups)],
  );
  return rows[0].count;
}
