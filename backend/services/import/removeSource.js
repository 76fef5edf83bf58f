import { OperatorError } from '../../errors/operatorError.js';
import { incrementLibraryVersion } from '../../models/library/libraryVersion.js';
import { deleteExclusiveMotions } from '../../models/library/motions.js';
import { deleteSource, findSourceByName } from '../../models/library/sources.js';
import { deleteEmptyTournaments } from '../../models/library/tournaments.js';
import { deleteSourcePeople } from '../people/deleteTabPeople.js';

/** Deletes a source and what only it supplied. Returns { motionCount, tournamentCount } deleted. */
export async function removeSource(client, sourceName) {
  await incrementLibraryVersion(client);
  const source = await findSourceByName(client, sourceName);
  if (!source) {
    throw new OperatorError(
      `There is no source "${sourceName}". List them with "npm run admin -- sources". ` +
        'For videos, use remove-video-source.',
    );
  }
  await deleteSourcePeople(client, source.id);
  const motionCount = await deleteExclusiveMotions(client, source.id);
  const tournamentCount = await deleteEmptyTournaments(client, source.id);
  await deleteSource(client, source.id);
  return { motionCount, tournamentCount };
}
