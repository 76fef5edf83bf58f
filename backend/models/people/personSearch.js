import { NEWEST_TOURNAMENT_FIRST } from './appearances.js';

const MAX_NAMESAKE_COUNT = 30;

// The latest team and tournament distinguish namesakes whose tabs hide institutions.
const PERSON_FIELDS = `people.id, people.name, people.institution, people.roles,
  (SELECT count(DISTINCT tournament_id)::integer FROM appearances WHERE person_id = people.id)
    AS "tournamentCount",
  (SELECT json_build_object('tournamentName', tournaments.name, 'year', year, 'team', team)
   FROM appearances JOIN tournaments ON tournaments.id = tournament_id
   WHERE person_id = people.id ORDER BY ${NEWEST_TOURNAMENT_FIRST} LIMIT 1) AS "latestAppearance"`;

export async function findPerson(database, personId) {
  const { rows } = await database.query(`SELECT ${PERSON_FIELDS} FROM people WHERE id = $1`, [
    personId,
  ]);
  return rows[0] ?? null;
}

/** Returns the other people who share a name with `personId`. */
export async function findNamesakes(database, personId) {
  const { rows } = await database.query(
    `SELECT ${PERSON_FIELDS} FROM people
     WHERE id <> $1 AND name_keys && (SELECT name_keys FROM people WHERE id = $1)
     ORDER BY institution, id LIMIT $2`,
    [personId, MAX_NAMESAKE_COUNT],
  );
  return rows;
}

/**
 * Returns { items, total } for the people who match all `terms` from parseNameQuery. Whole words
 * rank before the starts of words, then typos, then other parts of words.
 */
export async function findPeopleByName(database, { terms, role, limit, offset }) {
  const values = [];
  const bindValue = (value) => `$${values.push(value)}`;
  const clauses = terms.map(({ word, substring, typoKeys }) => {
    const hasTypoKey = `typo_keys && ${bindValue(typoKeys)}`;
    return {
      condition: `(search_text LIKE ${bindValue(`%${substring}%`)} OR ${hasTypoKey})`,
      penalty: `CASE WHEN search_text LIKE ${bindValue(`% ${word} %`)} THEN 0
                     WHEN search_text LIKE ${bindValue(`% ${word}%`)} THEN 1
                     WHEN ${hasTypoKey} THEN 2 ELSE 3 END`,
    };
  });
  const conditions = clauses.map(({ condition }) => condition);
  if (role) conditions.push(`${bindValue(role)} = ANY (roles)`);

  const { rows } = await database.query(
    `WITH matches AS (
       SELECT id, search_text, ${clauses.map(({ penalty }) => penalty).join(' + ')} AS penalty
       FROM people WHERE ${conditions.join(' AND ')}
     ), page AS (
       SELECT * FROM matches ORDER BY penalty, search_text, id
       LIMIT ${bindValue(limit)} OFFSET ${bindValue(offset)}
     )
     SELECT total, ${PERSON_FIELDS}
     FROM (SELECT count(*)::integer AS total FROM matches) AS counted
     LEFT JOIN (page JOIN people USING (id)) ON true
     ORDER BY penalty, page.search_text, id`,
    values,
  );
  const items = rows.filter(({ id }) => id !== null).map(({ total, ...person }) => person);
  return { items, total: rows[0].total };
}
