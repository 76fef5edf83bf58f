import { findUnlinkedVideos, saveVideos } from '../../models/videos/videos.js';
import { splitIntoBatches } from '../import/batches.js';
import { findLinks } from './findLinks.js';
import { buildSearchTerms } from './searchVideos.js';

function applyLink(video, { tournament, motion } = {}) {
  return {
    ...video,
    tournamentId: tournament?.id ?? null,
    motionId: motion?.id ?? null,
    sortYear: tournament?.year ?? video.year,
    searchTexts: [
      ...[video.title, video.tournamentName, video.year, video.roundLabel, video.motionText],
      ...[tournament?.name, tournament?.year, motion?.roundLabel, motion?.text],
    ],
  };
}

/** Returns `videos` with the ids of their tournaments and motions. `options` are findLinks'. */
export async function linkVideos(client, videos, options) {
  const links = await findLinks(client, videos, options);
  return videos.map((video, index) => applyLink(video, links[index]));
}

export function hasVideoChanged(video, storedVideo) {
  return Object.keys(storedVideo).some((field) => video[field] !== storedVideo[field]);
}

export async function saveLinkedVideos(client, videos) {
  for (const batch of splitIntoBatches(videos)) {
    const rows = batch.map(({ searchTexts, ...video }) => ({
      ...video,
      searchTerms: buildSearchTerms(searchTexts),
    }));
    await saveVideos(client, rows);
  }
}

/** Links earlier videos to `tournamentIds`, in a transaction that increments the library version. */
export async function linkStoredVideos(client, tournamentIds) {
  const storedVideos = await findUnlinkedVideos(client, tournamentIds);
  if (storedVideos.length === 0) return;
  const videos = await linkVideos(client, storedVideos, { searchesAllMotions: false });
  await saveLinkedVideos(
    client,
    videos.filter((video, index) => hasVideoChanged(video, storedVideos[index])),
  );
}
