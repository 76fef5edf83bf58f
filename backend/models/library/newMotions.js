// An old or undated collection is not news, however recently it was imported. OFFSET 0 keeps the
// subquery from becoming a join, which scans every motion of a large import.
const FROM_NEW_MOTIONS = `
  FROM tournaments, LATERAL (
    SELECT id, round_order, added_version FROM motions
    WHERE tournament_id = tournaments.id AND added_version > $1 OFFSET 0
  ) AS motions
  WHERE $1 < (SELECT version FROM library_version)
    AND format = ANY ($2) AND year >= extract(year FROM now())::integer - 1`;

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
export async function findNewMotionIds(database, { after, until, formats }, { limit, offset }) {
  const { rows } = await database.query(
    `WITH new_motions AS (
       SELECT motions.id, tournaments.id AS tournament_id, year, round_order
       ${FROM_NEW_MOTIONS} AND added_version <= $3
     )
     SELECT (SELECT count(*)::integer FROM new_motions) AS total,
            ARRAY(SELECT id FROM new_motions
                  ORDER BY year DESC, tournament_id DESC, round_order, id
                  LIMIT $4 OFFSET $5) AS ids`,
    [after, formats, until, limit, offset],
  );
  return rows[0];
}
