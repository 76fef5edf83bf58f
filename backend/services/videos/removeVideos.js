import { OperatorError } from '../../errors/operatorError.js';
import { runInTransaction } from '../../models/database.js';
import { incrementLibraryVersion } from '../../models/library/libraryVersion.js';
import { deleteVideos } from '../../models/videos/videos.js';

/** Deletes the videos with the `selector`'s videoId, streamKey or sourceName. Returns their number. */
export function removeVideos(pool, selector) {
  return runInTransaction(pool, async (client) => {
    await incrementLibraryVersion(client);
    const removedCount = await deleteVideos(client, selector);
    if (removedCount === 0) throw new OperatorError('No video matches, so nothing was removed.');
    return removedCount;
  });
}
