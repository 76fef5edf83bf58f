import {
  deleteDebaterAppearances,
  deleteSourceAppearances,
} from '../../models/people/appearances.js';
import { refreshPeople } from './refreshPeople.js';

/** Deletes a tournament's speakers, and the people known only from it. Its judges remain. */
export async function deleteTournamentSpeakers(client, tournamentId) {
  await refreshPeople(client, await deleteDebaterAppearances(client, tournamentId));
}

/** Deletes what a source says of people. Call it before deleting the source or its tournaments. */
export async function deleteSourcePeople(client, sourceId) {
  await refreshPeople(client, await deleteSourceAppearances(client, sourceId));
}
