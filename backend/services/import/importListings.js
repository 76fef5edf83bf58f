import { cleanLine } from '../../importers/records/text.js';
import { lockLibrary } from '../../models/library/libraryVersion.js';
import { findTournamentMotions } from '../../models/library/motions.js';
import { findSourceByName } from '../../models/library/sources.js';
import { findCandidateTournaments } from '../../models/library/tournaments.js';
import { planImport } from './merge/planImport.js';
import { MIN_SHARED_SIGNATURE_COUNT } from './merge/tournamentIndex.js';
import { savePlan } from './savePlan.js';

async function loadCandidateTournaments(client, { listings, sourceId, tournamentId }) {
  const rows = await findCandidateTournaments(client, {
    tournamentId,
    nameKeys: listings.map((listing) => listing.nameKey),
    signatures: listings.flatMap((listing) => listing.signatures),
    minSharedCount: MIN_SHARED_SIGNATURE_COUNT,
  });
  const tournamentsById = new Map(rows.map((row) => [row.id, { ...row, motions: [] }]));
  for (const motion of await findTournamentMotions(client, [...tournamentsById.keys()], sourceId)) {
    motion.tournament = tournamentsById.get(motion.tournamentId);
    motion.tournament.motions.push(motion);
  }
  return tournamentsById;
}

function hasChanges(plan, storedSource, credit) {
  const hasNewCredit = Boolean(storedSource && credit && credit !== storedSource.credit);
  return hasNewCredit || plan.changedTournaments.size > 0 || plan.changedMotions.size > 0;
}

/**
 * Merges `listings` into the library inside the caller's transaction, and returns the saved plan.
 * `defaults` ({ format, level, region }) fill what listings lack. `tournamentId` overrides tournament
 * matching, which never joins one of `excludedTournamentIds`.
 */
export async function importListings(
  client,
  listings,
  { sourceName, credit, defaults = {}, tournamentId, excludedTournamentIds = [], onProgress },
) {
  const source = { name: cleanLine(sourceName), credit: cleanLine(credit) || null };
  await lockLibrary(client);
  const storedSource = await findSourceByName(client, source.name);
  const sourceId = storedSource?.id;
  const tournamentsById = await loadCandidateTournaments(client, {
    listings,
    sourceId,
    tournamentId,
  });
  const plan = planImport({
    listings,
    tournaments: [...tournamentsById.values()].filter(
      ({ id }) => !excludedTournamentIds.includes(id),
    ),
    pinnedTournament: tournamentsById.get(tournamentId),
    sourceId,
    defaults,
  });
  if (hasChanges(plan, storedSource, source.credit)) {
    await savePlan(client, plan, { source, onProgress });
  }
  return plan;
}
