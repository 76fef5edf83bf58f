import { parseNameQuery } from '../../../domain/tracker/nameSearch.js';
import { buildPersonStats } from '../../../domain/tracker/personStats.js';
import { createNotFoundError } from '../../errors/apiError.js';
import { findCareer, findMeetings } from '../../models/people/careers.js';
import { resolvePersonId } from '../../models/people/people.js';
import { findNamesakes, findPeopleByName, findPerson } from '../../models/people/personSearch.js';
import { loadPage } from '../loadPage.js';

export function searchPeople(database, { q, role, page = 1 }) {
  const terms = parseNameQuery(q);
  return loadPage(page, (range) =>
    terms.length > 0
      ? findPeopleByName(database, { terms, role, ...range })
      : { items: [], total: 0 },
  );
}

/** Returns the person with `personId`, or the one that record was merged into. Throws a 404. */
export async function getPerson(database, personId) {
  const person = await findPerson(database, await resolvePersonId(database, personId));
  if (!person) throw createNotFoundError('person');
  return person;
}

export async function getPersonStats(pool, personId) {
  const person = await getPerson(pool, personId);
  const [career, namesakes] = await Promise.all([
    findCareer(pool, person.id),
    findNamesakes(pool, person.id),
  ]);
  return { ...buildPersonStats(person.id, career), person, namesakes };
}

export async function listMeetings(pool, personIds) {
  const [person, otherPerson] = await Promise.all(personIds.map((id) => getPerson(pool, id)));
  return { items: await findMeetings(pool, person.id, otherPerson.id) };
}
