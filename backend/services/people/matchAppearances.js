import { groupItems, indexItems } from '../../../domain/multimap.js';
import { matchNamesakes } from '../../../domain/tracker/identity.js';
import { createInstitutionKeys } from '../../../domain/tracker/names.js';
import { reserveIds } from '../../models/library/ids.js';
import { findCandidatePeople } from '../../models/people/people.js';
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

/** Returns new `participants` as appearances, each with an `id` and a known or new `personId`. */
export async function identifyParticipants(client, participants, tournamentId) {
  const namesakeGroups = groupItems(participants, ({ nameKey }) => nameKey);
  const nameKeys = namesakeGroups.map(([{ nameKey }]) => nameKey);
  const candidates = await findCandidatePeople(client, nameKeys, tournamentId);
  // A merged person who matches two differently spelt participants could be either of them.
  const unambiguousCandidates = indexUniqueItems(candidates, ({ id }) => id).values();
  const candidatesByNameKey = indexItems(unambiguousCandidates, ({ nameKey }) => nameKey);
  const matches = namesakeGroups.flatMap((namesakes) => {
    const people = matchNamesakes(
      namesakes.map((namesake) => ({ institutionKeys: createInstitutionKeys(namesake) })),
      candidatesByNameKey.get(namesakes[0].nameKey) ?? [],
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
