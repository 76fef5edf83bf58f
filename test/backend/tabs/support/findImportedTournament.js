/** Returns what the database holds for the tab at `url`, or undefined if it is not imported. */
export async function findImportedTournament({ pool }, url) {
  const { rows } = await pool.query(
    `SELECT tournaments.id, tournaments.name, year, format, level, region,
       (SELECT count(*)::integer FROM motions WHERE tournament_id = tournaments.id) AS "motionCount",
       (SELECT count(results)::integer FROM motions WHERE tournament_id = tournaments.id) AS "resultCount",
       (SELECT count(*)::integer FROM appearances
        WHERE tournament_id = tournaments.id AND role = 'Debater') AS "speakerCount",
       (SELECT count(*)::integer FROM round_entries JOIN appearances ON appearances.id = appearance_id
        WHERE tournament_id = tournaments.id) AS "entryCount"
     FROM tabs JOIN tournaments ON tournaments.id = tabs.tournament_id
     WHERE url = $1`,
    [url],
  );
  return rows[0];
}
