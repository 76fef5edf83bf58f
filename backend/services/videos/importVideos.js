import { cleanLine } from '../../importers/records/text.js';
import { normalizeVideoRecords } from '../../importers/videos/normalizeVideos.js';
import { incrementLibraryVersion, lockLibrary } from '../../models/library/libraryVersion.js';
import { findVideosByStreamKeys } from '../../models/videos/videos.js';
import { hasVideoChanged, linkVideos, saveLinkedVideos } from './linkVideos.js';

const DEFAULT_TITLE = 'Recorded round';

// A later row corrects the details that it gives. The first address and source stay.
function mergeVideo(earlierVideo, { streamUrl, sourceName, ...details }) {
  const givenDetails = Object.entries(details).filter(([, value]) => value !== null);
  return {
    ...(earlierVideo ?? { streamUrl, sourceName, ...details, title: DEFAULT_TITLE }),
    ...Object.fromEntries(givenDetails),
  };
}

/**
 * Adds `records` ({ row, address, title, tournament, year, round, motion, duration }) inside the
 * caller's transaction. `defaults` ({ tournament, year }) fill what records lack.
 * Returns { addedCount, existingCount, linkedCount, skipped }.
 */
export async function importVideos(client, { sourceName, records, defaults = {} }) {
  const { entries, skipped } = normalizeVideoRecords(records, defaults);
  await lockLibrary(client);
  const streamKeys = entries.map((entry) => entry.streamKey);
  const storedVideos = await findVideosByStreamKeys(client, streamKeys);
  const storedVideosByKey = new Map(storedVideos.map((video) => [video.streamKey, video]));

  const videosByKey = new Map();
  for (const entry of entries) {
    const earlierVideo = videosByKey.get(entry.streamKey) ?? storedVideosByKey.get(entry.streamKey);
    const video = mergeVideo(earlierVideo, { ...entry, sourceName: cleanLine(sourceName) });
    videosByKey.set(entry.streamKey, video);
  }

  const videos = await linkVideos(client, [...videosByKey.values()], { searchesAllMotions: true });
  const changedVideos = videos.filter((video) => {
    const storedVideo = storedVideosByKey.get(video.streamKey);
    return !storedVideo || hasVideoChanged(video, storedVideo);
  });
  if (changedVideos.length > 0) {
    await incrementLibraryVersion(client);
    await saveLinkedVideos(client, changedVideos);
  }

  const addedCount = videos.length - storedVideos.length;
  const linkedCount = videos.filter((video) => video.motionId).length;
  return { addedCount, existingCount: entries.length - addedCount, linkedCount, skipped };
}
