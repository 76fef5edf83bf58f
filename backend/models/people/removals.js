export async function findRemovals(database, nameHashes) {
  const { rows } = await database.query(
    `SELECT name_hash AS "nameHash", institution_hashes AS "institutionHashes",
            tournament_ids AS "tournamentIds"
     FROM person_removals WHERE name_hash = ANY ($1)`,
    [nameHashes],
  );
  return rows;
}

export async function insertRemoval(database, { nameHashes, institutionHashes, tournamentIds }) {
  await database.query(
    `INSERT INTO person_removals (name_hash, institution_hashes, tournament_ids)
     SELECT DISTINCT unnest($1::text[]), $2::text[], $3::bigint[]`,
    [nameHashes, institutionHashes, tournamentIds],
  );
}
