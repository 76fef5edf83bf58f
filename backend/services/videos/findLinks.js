import { indexItems } from '../../../domain/multimap.js';
import { isSameRound } from '../../../domain/rounds/roundLabel.js';
import { createTextKey } from '../../../domain/text/terms.js';
import { findLinkableMotions, findListedTournaments } from '../../models/videos/linkTargets.js';
import { findRepeatedMotion } from '../import/merge/motionMatching.js';

// A wrong link is worse than none, so several candidates give no link.
function getOnlyItem(items) {
  return items.length === 1 ? items[0] : undefined;
}

function sharesRound(video, motion) {
  return video.roundLabel !== null && isSameRound(video.roundLabel, motion.roundLabel);
}

function findTournamentMotion(video, motions = []) {
  if (!video.motionText) return getOnlyItem(motions.filter((motion) => sharesRound(video, motion)));
  return findRepeatedMotion(
    { text: video.motionText, roundLabel: video.roundLabel ?? '' },
    motions,
  );
}

async function findLinksByTournamentName(client, videos) {
  const nameKeys = new Set(videos.map((video) => video.tournamentKey));
  const tournaments = await findListedTournaments(client, [...nameKeys]);
  const tournamentIds = tournaments.map(({ id }) => id);
  const motions = await findLinkableMotions(client, tournamentIds);
  const tournamentsByKey = indexItems(tournaments, ({ nameKey }) => nameKey);
  const motionsByTournamentId = indexItems(motions, ({ tournamentId }) => tournamentId);

  return videos.map((video) => {
    const links = (tournamentsByKey.get(video.tournamentKey) ?? [])
      .filter(({ year, listedYears }) => !video.year || [year, ...listedYears].includes(video.year))
      .map((tournament) => ({
        tournament,
        motion: findTournamentMotion(video, motionsByTournamentId.get(tournament.id)),
      }));
    // Every edition has the same rounds, so only a motion's text tells editions apart.
    return (
      getOnlyItem(links) ?? getOnlyItem(links.filter((link) => video.motionText && link.motion))
    );
  });
}

// Tournaments reuse motions, so an unknown tournament name needs the year and round to agree too.
function findLinkByText(video, motionsByTextKey) {
  const motion = getOnlyItem(
    (motionsByTextKey.get(createTextKey(video.motionText)) ?? []).filter((candidate) =>
      video.tournamentKey
        ? video.year && video.year === candidate.year && sharesRound(video, candidate)
        : !video.year || video.year === candidate.year,
    ),
  );
  if (!motion) return undefined;
  const { tournamentId: id, tournamentName: name, year } = motion;
  return { tournament: { id, name, year }, motion };
}

/**
 * Returns a { tournament, motion } or undefined for each of `videos`. With `searchesAllMotions`,
 * a video whose tournament is not found is looked up by its motion in the whole library.
 */
export async function findLinks(client, videos, { searchesAllMotions }) {
  const links = await findLinksByTournamentName(client, videos);
  const needsTextSearch = (video, index) => !links[index] && video.motionText;
  if (!searchesAllMotions || !videos.some(needsTextSearch)) return links;

  const motions = await findLinkableMotions(client, null);
  const motionsByTextKey = indexItems(motions, ({ text }) => createTextKey(text));
  return videos.map((video, index) =>
    needsTextSearch(video, index) ? findLinkByText(video, motionsByTextKey) : links[index],
  );
}
