import { hasUnchangedIdentifyingPage } from '../../importers/tabbycat/pageReports.js';
import {
  deleteAppearances,
  findTournamentAppearances,
  saveAppearances,
} from '../../models/people/appearances.js';
import { deleteStaleEntries, saveRoundEntries } from '../../models/people/roundEntries.js';
import { deleteTournamentSpeakers } from './deleteTabPeople.js';
import { identifyParticipants, matchStoredAppearances } from './matchAppearances.js';
import { refreshPeople } from './refreshPeople.js';
import { buildParticipants } from './tabParticipants.js';

function updateAppearance(storedAppearance, participant, parts) {
  // Institutions come from several pages, so after a failure the tab may have only a code, or none.
  const statuses = [parts.participants, parts.institutions, ...Object.values(parts.results)];
  const keepsInstitution = storedAppearance.institution && statuses.includes('failed');
  const { institution, institutionCode } = keepsInstitution ? storedAppearance : participant;
  const { id, personId } = storedAppearance;
  return { ...participant, id, personId, institution, institutionCode };
}

// Two divisions of one tournament can have separate tabs, and neither lists the other's people.
function selectSourceAppearances(appearances, sourceId) {
  return appearances.filter((appearance) => appearance.sourceId === sourceId);
}

/**
 * Deletes what the tab no longer shows, and returns the number of appearances deleted. Only a page
 * that was read is evidence of a withdrawal.
 */
async function deleteWithdrawnData(
  client,
  { parts, absentAppearances, appearances = [], entries = [] },
) {
  const absentJudges = absentAppearances.filter(({ role }) => role === 'Judge');
  const withdrawnIds = await deleteStaleEntries(client, {
    appearanceIds: [...appearances, ...absentJudges].map(({ id }) => id),
    sequences: Object.keys(parts.results).filter((sequence) => parts.results[sequence] === 'read'),
    currentEntries: entries,
  });
  const redactedAppearances = absentAppearances.filter(({ id, role }) =>
    role === 'Judge' ? withdrawnIds.has(id) : parts.speakers === 'read',
  );
  await deleteAppearances(
    client,
    redactedAppearances.map(({ id }) => id),
  );
  return redactedAppearances.length;
}

/**
 * Deletes the people of `storedTab` whom `tab` no longer names, and returns their number. A site
 * may reuse an address each year, so it deletes nobody unless `tab` is still the same tournament.
 */
export async function deleteUnlistedPeople(client, storedTab, tab) {
  const { tournamentId, sourceId, reviewedDigests } = storedTab;
  const { pairs, unpaired } = await matchStoredAppearances(client, {
    tournamentId,
    participants: buildParticipants(tab, { motionIds: {}, includesSpeakers: true }),
    appearances: await findTournamentAppearances(client, tournamentId),
  });
  const absentAppearances = selectSourceAppearances(unpaired.appearances, sourceId);
  const isSameTournament =
    pairs.length > absentAppearances.length || hasUnchangedIdentifyingPage(tab, reviewedDigests);
  if (!isSameTournament) return 0;

  const deletedCount = await deleteWithdrawnData(client, { parts: tab.parts, absentAppearances });
  await refreshPeople(
    client,
    absentAppearances.map(({ personId }) => personId),
  );
  return deletedCount;
}

/**
 * Stores the people of `tab` inside an import's transaction, which holds the library lock.
 * `motionIds` maps a round's sequence to the ids of its motions. `confirmedLevel` is the level that
 * an operator or moderator chose, or null. Returns the { speakerCount, judgeCount } stored.
 */
export async function storeTabPeople(
  client,
  { tournamentId, sourceId, tab, motionIds, confirmedLevel },
) {
  const includesSpeakers = Boolean(confirmedLevel) && confirmedLevel !== 'School';
  if (!includesSpeakers) await deleteTournamentSpeakers(client, tournamentId);

  const { pairs, unpaired } = await matchStoredAppearances(client, {
    tournamentId,
    participants: buildParticipants(tab, { motionIds, includesSpeakers }),
    appearances: await findTournamentAppearances(client, tournamentId),
  });
  const appearances = [
    ...pairs.map(([participant, stored]) => updateAppearance(stored, participant, tab.parts)),
    ...(await identifyParticipants(client, unpaired.participants, tournamentId)),
  ];
  const entries = appearances.flatMap((appearance) =>
    appearance.entries.map((entry) => ({ ...entry, appearanceId: appearance.id })),
  );
  await saveAppearances(client, appearances, { tournamentId, sourceId });
  await saveRoundEntries(client, entries);

  const absentAppearances = selectSourceAppearances(unpaired.appearances, sourceId);
  await deleteWithdrawnData(client, { parts: tab.parts, appearances, absentAppearances, entries });
  await refreshPeople(
    client,
    [...appearances, ...absentAppearances].map(({ personId }) => personId),
  );

  const speakerCount = appearances.filter(({ role }) => role === 'Debater').length;
  return { speakerCount, judgeCount: appearances.length - speakerCount };
}
