const SELECT_APPEARANCES = `SELECT appearances.id, person_id AS "personId",
    tournament_id AS "tournamentId", source_id AS "sourceId", role, appearances.name,
    name_key AS "nameKey", participant_key AS "participantKey", institution,
    institution_code AS "institutionCode"
  FROM appearances`;

// Most tabs give only a year. Within it, undated tournaments keep their import order.
export const NEWEST_TOURNAMENT_FIRST = `tournaments.year DESC NULLS LAST,
  tournaments.held_on DESC NULLS LAST, tournaments.id DESC`;

export async function findTournamentAppearances(database, tournamentId) {
  const { rows } = await database.query(
    `${SELECT_APPEARANCES} WHERE tournament_id = $1 ORDER BY id`,
    [tournamentId],
  );
  return rows;
}

/** Returns the appearances of `personIds`, newest first. */
export async function findPeopleAppearances(database, personIds) {
  const { rows } = await database.query(
    `${SELECT_APPEARANCES} JOIN tournaments ON tournaments.id = tournament_id
     WHERE person_id = ANY ($1) ORDER BY ${NEWEST_TOURNAMENT_FIRST}, appearances.id`,
    [personIds],
  );
  return rows;
}

export async function saveAppearances(database, appearances, { tournamentId, sourceId }) {
  const rows = appearances.map(({ entries, ...fields }) => fields);
  await database.query(
    `INSERT INTO appearances (id, person_id, role, name, name_key, participant_key, team,
       institution, institution_code, speaker_rank, speaker_count, tournament_id, source_id)
     SELECT *, $2::bigint, $3::bigint FROM json_to_recordset($1) AS appearance (id bigint,
       "personId" bigint, role text, name text, "nameKey" text, "participantKey" text, team text,
       institution text, "institutionCode" text, "speakerRank" integer, "speakerCount" integer)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, participant_key = excluded.participant_key, team = excluded.team,
         institution = excluded.institution, institution_code = excluded.institution_code,
         speaker_rank = excluded.speaker_rank, source_id = excluded.source_id,
         speaker_count = coalesce(excluded.speaker_count, appearances.speaker_count)`,
    [JSON.stringify(rows), tournamentId, sourceId],
  );
}

export async function moveAppearances(database, appearanceIds, personId) {
  await database.query('UPDATE appearances SET person_id = $2 WHERE id = ANY ($1)', [
    appearanceIds,
    personId,
  ]);
}

export async function deleteAppearances(database, appearanceIds) {
  await database.query('DELETE FROM appearances WHERE id = ANY ($1)', [appearanceIds]);
}

/** Returns the ids of the people affected. */
export async function deleteDebaterAppearances(database, tournamentId) {
  const { rows } = await database.query(
    "DELETE FROM appearances WHERE tournament_id = $1 AND role = 'Debater' RETURNING person_id",
    [tournamentId],
  );
  return rows.map((row) => row.person_id);
}

/** Returns the ids of the people affected. */
export async function deleteSourceAppearances(database, sourceId) {
  const { rows } = await database.query(
    'DELETE FROM appearances WHERE source_id = $1 RETURNING person_id',
    [sourceId],
  );
  return rows.map((row) => row.person_id);
}
