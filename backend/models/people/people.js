/** Returns the current id of a record that may have been merged, or null when there is none. */
export async function resolvePersonId(database, personId) {
  const { rows } = await database.query(
    `SELECT id FROM people WHERE id = $1
     UNION ALL SELECT person_id FROM person_redirects WHERE former_id = $1`,
    [personId],
  );
  return rows[0]?.id ?? null;
}

/** Returns the people who have one of `nameKeys` and no appearance at `tournamentId`. */
export async function findCandidatePeople(database, nameKeys, tournamentId) {
  const { rows } = await database.query(
    `SELECT id, name_key AS "nameKey", institution_keys AS "institutionKeys"
     FROM unnest($1::text[]) AS name_key JOIN people ON name_keys @> ARRAY[name_key]
     WHERE id NOT IN (SELECT person_id FROM appearances WHERE tournament_id = $2)`,
    [nameKeys, tournamentId],
  );
  return rows;
}

export async function savePeople(database, people) {
  await database.query(
    `INSERT INTO people (id, name, institution, roles, name_keys, institution_keys, search_text,
       typo_keys)
     SELECT * FROM json_to_recordset($1) AS person (id bigint, name text, institution text,
       roles text[], "nameKeys" text[], "institutionKeys" text[], "searchText" text,
       "typoKeys" text[])
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, institution = excluded.institution, roles = excluded.roles,
         name_keys = excluded.name_keys, institution_keys = excluded.institution_keys,
         search_text = excluded.search_text, typo_keys = excluded.typo_keys`,
    [JSON.stringify(people)],
  );
}

/** Returns a Map from person id to the corrected { name, institution }, each possibly null. */
export async function findCorrections(database, personIds) {
  const { rows } = await database.query(
    `SELECT id, corrected_name AS name, corrected_institution AS institution
     FROM people WHERE id = ANY ($1)`,
    [personIds],
  );
  return new Map(rows.map(({ id, ...correction }) => [id, correction]));
}

/** An absent `name` or `institution` keeps its stored correction. */
export async function saveCorrection(database, personId, { name, institution }) {
  await database.query(
    `UPDATE people SET corrected_name = coalesce($2, corrected_name),
                       corrected_institution = coalesce($3, corrected_institution)
     WHERE id = $1`,
    [personId, name, institution],
  );
}

/** Redirects `formerId`, and every id that redirects to it, to `personId`. */
export async function redirectPerson(database, formerId, personId) {
  await database.query(
    `WITH updated AS (UPDATE person_redirects SET person_id = $2 WHERE person_id = $1)
     INSERT INTO person_redirects (former_id, person_id) VALUES ($1, $2)`,
    [formerId, personId],
  );
}

export async function deletePeople(database, personIds) {
  await database.query('DELETE FROM people WHERE id = ANY ($1)', [personIds]);
}
