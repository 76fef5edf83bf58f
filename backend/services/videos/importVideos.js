import { cleanLine } from '../../importers/records/text.js';
import { normalizeVideoRecords } from '../../importers/videos/normalizeVideos.js';
import { incrementLibraryVersion, lockLibrary } from '../../models/library/libraryVersion.js';
import { findVideosByStreamKeys } from '../../models/videos/videos.js';
import { hasVideoChanged, linkVideos, saveLinkedVideos } from './linkVideos.js';

const DEFAULT_TITLE = 'Recorded round';

// A later row corrects the details that it gives. The first address and source stay.
function mergeVideo(earlierVideo, entry) {
  const video = { ...earlierVideo };
  for (const field of Object.keys(entry)) {
    if (field !== 'streamUrl' && entry[field] !== null) video[field] = entry[field];
  }
  return video;
}

/** Returns one video for each stream of `entries`, merged with the stored one. */
function mergeEntries(entries, storedVideosByKey, sourceName) {
  const videosByKey = new Map();
  for (const entry of entries) {
    const earlierVideo = videosByKey.get(entry.streamKey) ?? storedVideosByKey.get(entry.streamKey);
    const video = earlierVideo
      ? mergeVideo(earlierVideo, entry)
      : { sourceName, ...entry, title: entry.title ?? DEFAULT_TITLE };
    videosByKey.set(entry.streamKey, video);
  }
  return [...videosByKey.values()];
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
  const videos = mergeEntries(entries, storedVideosByKey, cleanLine(sourceName));
  const isChanged = (video) => {
    const storedVideo = storedVideosByKey.get(video.streamKey);
    return !storedVideo || hasVideoChanged(video, storedVideo);
  };

  // An unchanged video keeps the motion that it has.
  const videosToLink = videos.filter((video) => !video.motionId || isChanged(video));
  const linkedVideos = await linkVideos(client, videosToLink, { searchesAllMotions: true });
  const changedVideos = linkedVideos.filter(isChanged);
  if (changedVideos.length > 0) {
    await incrementLibraryVersion(client);
    await saveLinkedVideos(client, changedVideos);
  }

  const addedCount = videos.length - storedVideos.length;
  const linkedCount = videos.length - linkedVideos.filter((video) => !video.motionId).length;
  return { addedCount, existingCount: entries.length - addedCount, linkedCount, skipped };
}
