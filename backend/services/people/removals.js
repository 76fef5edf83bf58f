import { hasInstitutionConflict } from '../../../domain/tracker/identity.js';
import { createInstitutionKeys, createNameKey } from '../../../domain/tracker/names.js';
import { findPeopleAppearances } from '../../models/people/appearances.js';
import { deletePeople, findCorrections } from '../../models/people/people.js';
import { findRemovals, insertRemoval } from '../../models/people/removals.js';
import { createHashKey } from '../hashKey.js';

function hashName({ name }) {
  return createHashKey(createNameKey(name));
}

function hashInstitution(listing) {
  return createInstitutionKeys(listing).map((key) => createHashKey(key));
}

/** Deletes a person, and keeps them out of later imports. The caller holds the library lock. */
export async function removePerson(client, personId) {
  const appearances = await findPeopleAppearances(client, [personId]);
  const corrections = await findCorrections(client, [personId]);
  const listings = [...appearances, ...corrections.values()];
  await insertRemoval(client, {
    nameHashes: listings.filter(({ name }) => name).map(hashName),
    institutionHashes: [...new Set(listings.flatMap(hashInstitution))],
    tournamentIds: appearances.map(({ tournamentId }) => tournamentId),
  });
  await deletePeople(client, [personId]);
}

/** Returns the `participants` of a tournament who cannot be a removed person. */
export async function excludeRemovedPeople(database, participants, tournamentId) {
  const nameHashes = participants.map(hashName);
  const removals = await findRemovals(database, nameHashes);
  const isRemoved = (participant, nameHash) =>
    removals.some(
      (removal) =>
        removal.nameHash === nameHash &&
        (removal.tournamentIds.includes(tournamentId) ||
          !hasInstitutionConflict(removal.institutionHashes, hashInstitution(participant))),
    );
  return participants.filter((participant, index) => !isRemoved(participant, nameHashes[index]));
}
