import { matchNamesakes } from '../../../domain/tracker/identity.js';
import { createInstitutionKeys } from '../../../domain/tracker/names.js';
import { reserveIds } from '../../models/library/ids.js';
import { findPeopleAppearances, findPersonIdsByNameKeys } from '../../models/people/appearances.js';
import { appendValue, groupItems } from '../import/merge/multimap.js';
import { excludeRemovedPeople } from './removals.js';

function indexUniqueItems(items, getKey) {
  const uniqueGroups = groupItems(items, getKey).filter((group) => group.length === 1);
  return new Map(uniqueGroups.map(([item]) => [getKey(item), item]));
}

/** Pairs items whose key is unique on both sides, and returns the rest as `unpaired`. */
function pairByKey({ participants, appearances }, getKey) {
  const appearancesByKey = indexUniqueItems(appearances, getKey);
  const pairs = [...indexUniqueItems(participants, getKey)]
    .filter(([key]) => appearancesByKey.has(key))
    .map(([key, participant]) => [participant, appearancesByKey.get(key)]);
  const pairedItems = new Set(pairs.flat());
  const isUnpaired = (item) => !pairedItems.has(item);
  return {
    pairs,
    unpaired: {
      participants: participants.filter(isUnpaired),
      appearances: appearances.filter(isUnpaired),
    },
  };
}

/**
 * Pairs a tab's `participants` with the tournament's stored `appearances`, and omits removed people.
 * Returns { pairs: [[participant, appearance]], unpaired: { participants, appearances } }.
 */
export async function matchStoredAppearances(client, { tournamentId, participants, appearances }) {
  const exactMatch = pairByKey({ participants, appearances }, (item) => item.participantKey);
  const allowedParticipants = await excludeRemovedPeople(
    client,
    exactMatch.unpaired.participants,
    tournamentId,
  );
  // A team or institution can be renamed between two imports.
  const nameMatch = pairByKey(
    { participants: allowedParticipants, appearances: exactMatch.unpaired.appearances },
    ({ role, nameKey }) => `${role}|${nameKey}`,
  );
  return { pairs: [...exactMatch.pairs, ...nameMatch.pairs], unpaired: nameMatch.unpaired };
}

/** Returns a Map from name key to the people of that name who are not yet in the tournament. */
async function loadCandidatePeople(client, nameKeys, tournamentId) {
  const personIds = await findPersonIdsByNameKeys(client, nameKeys);
  const appearances = await findPeopleAppearances(client, personIds);
  const peopleByNameKey = new Map();
  for (const career of groupItems(appearances, ({ personId }) => personId)) {
    if (career.some((appearance) => appearance.tournamentId === tournamentId)) continue;
    const person = {
      id: career[0].personId,
      institutionKeys: career.flatMap(createInstitutionKeys),
    };
    for (const nameKey of new Set(career.map((appearance) => appearance.nameKey))) {
      appendValue(peopleByNameKey, nameKey, person);
    }
  }
  return peopleByNameKey;
}

/** Returns new `participants` as appearances, each with an `id` and a known or new `personId`. */
export async function identifyParticipants(client, participants, tournamentId) {
  const nameKeys = participants.map(({ nameKey }) => nameKey);
  const peopleByNameKey = await loadCandidatePeople(client, nameKeys, tournamentId);
  const matches = groupItems(participants, ({ nameKey }) => nameKey).flatMap((namesakes) => {
    const people = matchNamesakes(
      namesakes.map((namesake) => ({ institutionKeys: createInstitutionKeys(namesake) })),
      peopleByNameKey.get(namesakes[0].nameKey) ?? [],
    );
    return namesakes.map((participant, index) => ({ participant, person: people[index] }));
  });

  const appearanceIds = await reserveIds(client, 'appearances', matches.length);
  const newPersonCount = matches.filter(({ person }) => !person).length;
  const newPersonIds = await reserveIds(client, 'people', newPersonCount);
  return matches.map(({ participant, person }, index) => ({
    ...participant,
    id: appearanceIds[index],
    personId: person?.id ?? newPersonIds.shift(),
  }));
}
