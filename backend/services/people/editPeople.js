import { OperatorError } from '../../errors/operatorError.js';
import { reserveIds } from '../../models/library/ids.js';
import { lockLibrary } from '../../models/library/libraryVersion.js';
import { findPeopleAppearances, moveAppearances } from '../../models/people/appearances.js';
import {
  findCorrections,
  redirectPerson,
  resolvePersonId,
  saveCorrection,
} from '../../models/people/people.js';
import { refreshPeople } from './refreshPeople.js';

async function loadRecord(client, personId) {
  const id = await resolvePersonId(client, personId);
  if (!id) throw new OperatorError(`There is no person with the id ${personId}.`);
  const corrections = await findCorrections(client, [id]);
  const appearances = await findPeopleAppearances(client, [id]);
  return { id, appearances, correction: corrections.get(id) };
}

function listDebatedTournamentIds({ appearances }) {
  return appearances
    .filter(({ role }) => role === 'Debater')
    .map(({ tournamentId }) => tournamentId);
}

/** Moves the record `duplicateId` into `personId`, and returns the id that remains. */
export async function mergePeople(client, personId, duplicateId) {
  await lockLibrary(client);
  const record = await loadRecord(client, personId);
  const duplicate = await loadRecord(client, duplicateId);
  if (record.id === duplicate.id) {
    throw new OperatorError(`${personId} and ${duplicateId} are already one record.`);
  }
  const debatedIds = listDebatedTournamentIds(record);
  const sharedId = listDebatedTournamentIds(duplicate).find((id) => debatedIds.includes(id));
  if (sharedId) {
    throw new OperatorError(
      `${personId} and ${duplicateId} both debated at tournament ${sharedId}, so they are two people.`,
    );
  }

  const appearanceIds = duplicate.appearances.map(({ id }) => id);
  await moveAppearances(client, appearanceIds, record.id);
  await redirectPerson(client, duplicate.id, record.id);
  await saveCorrection(client, record.id, {
    name: record.correction.name ?? duplicate.correction.name,
    institution: record.correction.institution ?? duplicate.correction.institution,
  });
  await refreshPeople(client, [record.id, duplicate.id]);
  return record.id;
}

/** Moves the appearances of `personId` at `tournamentIds` to a new record, and returns its id. */
export async function splitPerson(client, personId, tournamentIds) {
  await lockLibrary(client);
  const record = await loadRecord(client, personId);
  const attendedIds = record.appearances.map(({ tournamentId }) => tournamentId);
  const unknownId = tournamentIds.find((id) => !attendedIds.includes(id));
  if (unknownId) throw new OperatorError(`Person ${personId} was not at tournament ${unknownId}.`);
  if (attendedIds.every((id) => tournamentIds.includes(id))) {
    throw new OperatorError(`Leave at least one tournament in the record of person ${personId}.`);
  }

  const appearanceIds = record.appearances
    .filter(({ tournamentId }) => tournamentIds.includes(tournamentId))
    .map(({ id }) => id);
  const [newPersonId] = await reserveIds(client, 'people', 1);
  await moveAppearances(client, appearanceIds, newPersonId);
  await refreshPeople(client, [record.id, newPersonId]);
  return newPersonId;
}
