/** Returns each tournament once for each of `nameKeys` that it is listed under. */
export async function findListedTournaments(database, nameKeys) {
  const { rows } = await database.query(
    `SELECT tournaments.id, tournaments.name, tournaments.year, name_key AS "nameKey",
            json_agg(listings.year) AS "listedYears"
     FROM tournament_listings AS listings JOIN tournaments ON tournaments.id = tournament_id
     WHERE name_key = ANY ($1)
     GROUP BY tournaments.id, name_key`,
    [nameKeys],
  );
  return rows;
}

/** Returns the motions of `tournamentIds`, or of the whole library when that is null. */
export async function findLinkableMotions(database, tournamentIds) {
  const { rows } = await database.query(
    `SELECT motions.id, text, round_label AS "roundLabel", tournament_id AS "tournamentId",
            name AS "tournamentName", year
     FROM motions JOIN tournaments ON tournaments.id = tournament_id
     WHERE $1::bigint[] IS NULL OR tournament_id = ANY ($1)`,
    [tournamentIds],
  );
  return rows;
}
