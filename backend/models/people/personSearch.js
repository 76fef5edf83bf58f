import { MAX_NAME_MATCH_COUNT } from '../../../domain/tracker/nameSearch.js';
import { NEWEST_TOURNAMENT_FIRST } from './appearances.js';

const MAX_NAMESAKE_COUNT = 30;
const LAST_WORD = "split_part(search_text, ' ', -2)";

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

/** Returns the first ids that match `terms` as whole words, at a name's start and at its last word. */
async function findBestMatchIds(database, { terms, role }) {
  const words = terms.map(({ word }) => word);
  const selectIds = (condition, sortKey) =>
    `(SELECT id FROM people WHERE ${condition} AND ($3::text IS NULL OR $3 = ANY (roles))
      ORDER BY ${sortKey}, id LIMIT ${MAX_NAME_MATCH_COUNT})`;
  const { rows } = await database.query(
    `${selectIds('typo_keys @> $1', 'name COLLATE "C"')}
     UNION ${selectIds("search_text LIKE ' ' || $2", 'search_text')}
     UNION ${selectIds(`${LAST_WORD} LIKE $2`, LAST_WORD)}`,
    [words, `${words.join(' ')}%`, role],
  );
  return rows.map(({ id }) => id);
}

function buildMatchCondition({ terms, role }, bindValue) {
  const hasOnlyInitials = terms.every(({ word }) => word.length === 1);
  const conditions = terms.map(({ word, substring, typoKeys }) => {
    // Unlike LIKE, strpos uses no index, so a longer word selects the rows instead of an initial.
    const hasSubstring =
      word.length === 1 && !hasOnlyInitials
        ? `strpos(search_text, ${bindValue(substring)}) > 0`
        : `search_text LIKE ${bindValue(`%${substring}%`)}`;
    return `(${hasSubstring} OR typo_keys && ${bindValue(typoKeys)})`;
  });
  if (role) conditions.push(`${bindValue(role)} = ANY (roles)`);
  return conditions.join(' AND ');
}

/**
 * Returns { items, total } for the people who match all `terms` from parseNameQuery. Whole words
 * rank before the starts of words, then typos, then other parts of words.
 */
export async function findPeopleByName(database, { terms, role, limit, offset }) {
  const values = [];
  const bindValue = (value) => `$${values.push(value)}`;
  const penalties = terms.map(
    ({ word, typoKeys }) => `CASE WHEN search_text LIKE ${bindValue(`% ${word} %`)} THEN 0
                                  WHEN search_text LIKE ${bindValue(`% ${word}%`)} THEN 1
                                  WHEN typo_keys && ${bindValue(typoKeys)} THEN 2 ELSE 3 END`,
  );
  // A few letters can match a tenth of all people, so weaker matches are read only when needed.
  const bestMatchIds = await findBestMatchIds(database, { terms, role });
  const condition =
    bestMatchIds.length >= MAX_NAME_MATCH_COUNT
      ? `id = ANY (${bindValue(bestMatchIds)})`
      : buildMatchCondition({ terms, role }, bindValue);

  const { rows } = await database.query(
    `WITH matches AS (
       SELECT id, search_text, ${penalties.join(' + ')} AS penalty FROM people WHERE ${condition}
       ORDER BY penalty, search_text, id LIMIT ${MAX_NAME_MATCH_COUNT}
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
