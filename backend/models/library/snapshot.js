import { runInTransaction } from '../database.js';

// A batch is parsed in one task, during which no search is answered.
const MOTION_BATCH_SIZE = 1000;

// Catalogues keep this order for their results, so no device has to sort.
const NEWEST_FIRST = `tournaments.year DESC NULLS LAST, tournaments.held_on DESC NULLS LAST,
  tournaments.id DESC`;

const SELECT_SOURCES = `
  SELECT name, credit, count(source_id)::integer AS "motionCount"
  FROM sources LEFT JOIN motion_sources ON source_id = sources.id
  GROUP BY sources.id
  ORDER BY "motionCount" DESC, name`;

const SELECT_TOURNAMENTS = `
  SELECT id, name, to_json(other_names) AS "otherNames", year, format, level, region
  FROM tournaments
  ORDER BY ${NEWEST_FIRST}`;

// Arrays are sent as JSON, which pg parses several times faster than an array literal.
const SELECT_MOTIONS = `
  SELECT motions.id, tournament_id AS "tournamentId", round_label AS "roundLabel",
    round_order AS "roundOrder", text, infoslide, to_json(topics) AS topics, results,
    first_videos.id AS "videoId"
  FROM motions
  JOIN tournaments ON tournaments.id = tournament_id
  LEFT JOIN (SELECT motion_id, min(id) AS id FROM videos GROUP BY motion_id) AS first_videos
    ON motion_id = motions.id
  ORDER BY ${NEWEST_FIRST}, round_order, round_label, motions.id`;

export async function readLibraryVersion(database) {
  const { rows } = await database.query('SELECT version, updated_at FROM library_version');
  return { version: rows[0].version, updatedAt: rows[0].updated_at.toISOString() };
}

async function readMotions(client, mapMotion) {
  // With the default of 4 MB, the sort spills to disk.
  await client.query("SET LOCAL work_mem = '32MB'");
  await client.query(`DECLARE motion_cursor NO SCROLL CURSOR FOR ${SELECT_MOTIONS}`);
  const motions = [];
  for (;;) {
    const { rows } = await client.query(`FETCH ${MOTION_BATCH_SIZE} FROM motion_cursor`);
    motions.push(...rows.map(mapMotion));
    if (rows.length < MOTION_BATCH_SIZE) return motions;
  }
}

/** Reads the whole public library as of one moment, keeping `mapMotion(row)` for each motion. */
export function readSnapshot(pool, mapMotion) {
  return runInTransaction(
    pool,
    async (client) => ({
      ...(await readLibraryVersion(client)),
      sources: (await client.query(SELECT_SOURCES)).rows,
      tournaments: (await client.query(SELECT_TOURNAMENTS)).rows,
      motions: await readMotions(client, mapMotion),
    }),
    { readOnlySnapshot: true },
  );
}
