import { groupItems } from '../../../domain/multimap.js';
import { createInstitutionKeys, createNameKey } from '../../../domain/tracker/names.js';
import { buildSearchFields } from '../../../domain/tracker/nameSearch.js';
import { findPeopleAppearances } from '../../models/people/appearances.js';
import { deletePeople, findCorrections, savePeople } from '../../models/people/people.js';

function derivePerson(appearances, corrections) {
  const [{ personId, name: latestName }] = appearances;
  const correction = corrections.get(personId) ?? {};
  const name = correction.name ?? latestName;
  const names = [name, ...appearances.map((appearance) => appearance.name)];
  const latestInstitution = appearances.find(({ institution }) => institution)?.institution;
  return {
    id: personId,
    name,
    institution: correction.institution ?? latestInstitution ?? '',
    roles: [...new Set(appearances.map(({ role }) => role))].sort(),
    nameKeys: [...new Set(names.map(createNameKey))],
    institutionKeys: [...new Set([correction, ...appearances].flatMap(createInstitutionKeys))],
    ...buildSearchFields(names),
  };
}

/** Derives the rows of `personIds` from their appearances, and deletes those left without any. */
export async function refreshPeople(client, personIds) {
  const appearances = await findPeopleAppearances(client, personIds);
  const corrections = await findCorrections(client, personIds);
  const people = groupItems(appearances, ({ personId }) => personId).map((group) =>
    derivePerson(group, corrections),
  );
  await savePeople(client, people);

  const remainingIds = new Set(people.map(({ id }) => id));
  const orphanedIds = personIds.filter((id) => !remainingIds.has(id));
  await deletePeople(client, orphanedIds);
}
