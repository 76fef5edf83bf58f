import { PAGE_SIZE } from '../../../domain/catalogue/limits.js';

// An old or undated collection is not news, however recently it was imported.
const FROM_NEW_MOTIONS = `
  FROM motions JOIN tournaments ON tournaments.id = tournament_id
  WHERE added_version > $1 AND format = ANY ($2) AND year >= extract(year FROM now())::integer - 1`;

/**
 * Counts the motions added after the library version `after`; none when `after` is null.
 * One statement reads both the counts and the version `until`, and versions commit in order, so
 * passing `until` as the next `after` neither repeats nor misses an import.
 */
export async function countNewMotions(database, { after, formats }) {
  const { rows } = await database.query(
    `SELECT (SELECT version FROM library_version) AS until,
            coalesce(array_agg(DISTINCT format), '{}') AS formats,
            coalesce(sum(motion_count), 0)::integer AS "motionCount",
            count(*)::integer AS "tournamentCount"
     FROM (SELECT format, count(*) AS motion_count ${FROM_NEW_MOTIONS} GROUP BY tournaments.id)
       AS new_tournaments`,
    [after, formats],
  );
  return rows[0];
}

/** Returns { ids, total }: one page of the motions added after version `after`, up to `until`. */
export async function findNewMotionIds(database, { after, until, formats, page }) {
  const { rows } = await database.query(
    `WITH new_motions AS (
       SELECT motions.id, tournament_id, year, round_order
       ${FROM_NEW_MOTIONS} AND added_version <= $3
     )
     SELECT (SELECT count(*)::integer FROM new_motions) AS total,
            ARRAY(SELECT id FROM new_motions
                  ORDER BY year DESC, tournament_id DESC, round_order, id
                  LIMIT $4 OFFSET $5) AS ids`,
    [after, formats, until, PAGE_SIZE, (page - 1) * PAGE_SIZE],
  );
  return rows[0];
}
