const TOURNAMENT_FIELDS = `id, name, other_names AS "otherNames", year,
  to_char(held_on, 'YYYY-MM-DD') AS "heldOn", format, level, region,
  field_origins AS "fieldOrigins", to_json(motion_signatures) AS signatures`;

export async function findTournament(database, tournamentId) {
  const { rows } = await database.query(
    `SELECT ${TOURNAMENT_FIELDS} FROM tournaments WHERE id = $1`,
    [tournamentId],
  );
  return rows[0] ?? null;
}

/**
 * Returns, with its `listings`, each tournament that an import might join: `tournamentId`, those
 * listed under one of `nameKeys`, and those that hold `minSharedCount` of `signatures`.
 */
export async function findCandidateTournaments(
  database,
  { tournamentId, nameKeys, signatures, minSharedCount },
) {
  const { rows } = await database.query(
    `SELECT ${TOURNAMENT_FIELDS},
            (SELECT coalesce(json_agg(json_build_object('sourceId', source_id::text,
                      'nameKey', name_key, 'year', listing.year, 'heldOn', listing.held_on)), '[]')
             FROM tournament_listings AS listing WHERE tournament_id = tournaments.id) AS listings
     FROM tournaments
     WHERE id IN (
       SELECT $1::bigint
       UNION
       SELECT tournament_id FROM tournament_listings WHERE name_key = ANY ($2)
       UNION
       SELECT id FROM (SELECT id, unnest(motion_signatures) AS signature FROM tournaments) AS stored
       WHERE signature = ANY ($3::integer[]) GROUP BY id HAVING count(*) >= $4
     )
     ORDER BY id`,
    [tournamentId, nameKeys, `{${signatures}}`, minSharedCount],
  );
  return rows;
}

export async function saveTournaments(database, tournaments) {
  const rows = tournaments.map(({ motions, listings, ...fields }) => fields);
  await database.query(
    `INSERT INTO tournaments (id, name, other_names, year, held_on, format, level, region,
                              field_origins, motion_signatures)
     SELECT * FROM json_to_recordset($1) AS tournament (id bigint, name text, "otherNames" text[],
       year integer, "heldOn" date, format text, level text, region text, "fieldOrigins" jsonb,
       signatures integer[])
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, other_names = excluded.other_names, year = excluded.year,
         held_on = excluded.held_on, format = excluded.format, level = excluded.level,
         region = excluded.region, field_origins = excluded.field_origins,
         motion_signatures = excluded.motion_signatures`,
    [JSON.stringify(rows)],
  );
}

export async function insertListings(database, listings) {
  await database.query(
    `INSERT INTO tournament_listings (tournament_id, source_id, name, name_key, year, held_on)
     SELECT * FROM json_to_recordset($1) AS listing ("tournamentId" bigint, "sourceId" bigint,
       name text, "nameKey" text, year integer, "heldOn" date)`,
    [JSON.stringify(listings)],
  );
}

/** Returns up to `limit` tournaments with all `words` in one of their names and years, newest first. */
export async function findTournamentsByWords(database, words, limit) {
  const { rows } = await database.query(
    `SELECT ${TOURNAMENT_FIELDS} FROM tournaments
     WHERE concat_ws(' ', name, year) ILIKE ALL ($1) OR id IN (
       SELECT tournament_id FROM tournament_listings WHERE concat_ws(' ', name_key, year) LIKE ALL ($1)
     )
     ORDER BY year DESC NULLS LAST, name LIMIT $2`,
    [words.map((word) => `%${word}%`), limit],
  );
  return rows;
}

/** Deletes the tournaments of `sourceId` that have no motion and no other tab. Returns their number. */
export async function deleteEmptyTournaments(database, sourceId) {
  const { rowCount } = await database.query(
    `DELETE FROM tournaments
     WHERE id IN (SELECT tournament_id FROM tournament_listings WHERE source_id = $1)
       AND NOT EXISTS (SELECT FROM motions WHERE tournament_id = tournaments.id)
       AND NOT EXISTS (SELECT FROM tabs WHERE tournament_id = tournaments.id AND source_id <> $1)`,
    [sourceId],
  );
  return rowCount;
}
