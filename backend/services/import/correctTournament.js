import { isDeepStrictEqual } from 'node:util';
import { parseTournamentName } from '../../importers/records/tournamentNames.js';
import { incrementLibraryVersion, lockLibrary } from '../../models/library/libraryVersion.js';
import {
  findTournament,
  insertListings,
  saveTournaments,
} from '../../models/library/tournaments.js';
import { deleteTournamentSpeakers } from '../people/deleteTabPeople.js';
import { linkStoredVideos } from '../videos/linkVideos.js';

function applyCorrections(tournament, { name = tournament.name, ...values }) {
  const corrections = Object.entries(values).filter(([, value]) => value !== undefined);
  // A date from the wrong year would still sort the tournament by it.
  if (values.year !== undefined && values.year !== tournament.year) {
    corrections.push(['heldOn', null]);
  }

  const origins = corrections.map(([field]) => [field, 'operator']);
  return {
    ...tournament,
    ...Object.fromEntries(corrections),
    name,
    otherNames: [tournament.name, ...tournament.otherNames].filter((other) => other !== name),
    fieldOrigins: { ...tournament.fieldOrigins, ...Object.fromEntries(origins) },
  };
}

/**
 * Overwrites any of { name, year, format, level, region }, where null means unknown, so that no
 * later import changes them. Returns the tournament, or null when there is none with that id.
 */
export async function correctTournament(client, tournamentId, corrections) {
  await lockLibrary(client);
  const storedTournament = await findTournament(client, tournamentId);
  if (!storedTournament) return null;
  const tournament = applyCorrections(storedTournament, corrections);
  if (isDeepStrictEqual(tournament, storedTournament)) return tournament;

  await incrementLibraryVersion(client);
  await saveTournaments(client, [tournament]);
  const { name, year, level } = tournament;
  await insertListings(client, [{ ...parseTournamentName(name), tournamentId, year }]);
  await linkStoredVideos(client, [tournamentId]);
  // Speakers are kept only where they are known not to be school pupils.
  if (level === 'School' || level === null) await deleteTournamentSpeakers(client, tournamentId);
  return tournament;
}
