import { runInTransaction } from '../database.js';

// Catalogues keep this order for their results, so no device has to sort.
const NEWEST_FIRST = `tournaments.year DESC NULLS LAST, tournaments.held_on DESC NULLS LAST,
  tournaments.id DESC`;

const SELECT_SOURCES = `
  SELECT name, credit, count(*)::integer AS "motionCount"
  FROM sources JOIN motion_sources ON source_id = sources.id
  GROUP BY sources.id
  ORDER BY count(*) DESC, name`;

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

/** Reads the whole public library as of one moment. */
export function readSnapshot(pool) {
  return runInTransaction(
    pool,
    async (client) => ({
      ...(await readLibraryVersion(client)),
      sources: (await client.query(SELECT_SOURCES)).rows,
      tournaments: (await client.query(SELECT_TOURNAMENTS)).rows,
      motions: (await client.query(SELECT_MOTIONS)).rows,
    }),
    { readOnlySnapshot: true },
  );
}
