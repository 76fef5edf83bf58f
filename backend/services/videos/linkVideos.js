import { findUnlinkedVideos, saveVideos } from '../../models/videos/videos.js';
import { writeInBatches } from '../import/writeInBatches.js';
import { findLinks } from './findLinks.js';
import { buildSearchTerms } from './searchVideos.js';

function applyLink(video, link = {}) {
  const { tournament, motion } = link;
  return { ...video, tournamentId: tournament?.id ?? null, motionId: motion?.id ?? null, link };
}

function createVideoRow({ link: { tournament, motion }, ...video }) {
  const ownTexts = [
    video.title,
    video.tournamentName,
    video.year,
    video.roundLabel,
    video.motionText,
  ];
  const linkedTexts = [tournament?.name, tournament?.year, motion?.roundLabel, motion?.text];
  return Object.assign(video, {
    sortYear: tournament?.year ?? video.year,
    searchTerms: buildSearchTerms([...ownTexts, ...linkedTexts]),
  });
}

/** Returns `videos` with the ids of their tournaments and motions. `options` are findLinks'. */
export async function linkVideos(client, videos, options) {
  const links = await findLinks(client, videos, options);
  return videos.map((video, index) => applyLink(video, links[index]));
}

export function hasVideoChanged(video, storedVideo) {
  return Object.keys(storedVideo).some((field) => video[field] !== storedVideo[field]);
}

export function saveLinkedVideos(client, videos) {
  return writeInBatches(videos, (rows) => saveVideos(client, rows), createVideoRow);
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
