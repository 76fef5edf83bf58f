import { appendValue } from '../multimap.js';
import { convertToTerm, extractWords } from '../text/terms.js';
import { createPage } from './pages.js';
import { intersectRowSets } from './rowSets/rowSets.js';
import { expandPrefix, findAnyTerm, matchSearch } from './search/matchSearch.js';
import { buildTermIndex } from './search/termIndex.js';

const MAX_SUGGESTED_TOURNAMENTS = 3;

function getSearchText({ name, otherNames, year }) {
  return [name, ...otherNames, year].join(' ');
}

export async function buildTournamentIndex({ snapshot, motions, findTournamentIndex }, slicer) {
  const motionIndexesByTournament = new Map();
  await slicer.forEach(motions, ({ tournamentId }, index) => {
    appendValue(motionIndexesByTournament, findTournamentIndex(tournamentId), index);
  });
  const getMotionIndexes = (id) => motionIndexesByTournament.get(findTournamentIndex(id)) ?? [];

  const tournaments = [];
  const nameWordCounts = [];
  await slicer.forEach(snapshot.tournaments, ({ id, name, year, region, format, level }) => {
    const motionCount = getMotionIndexes(id).length;
    tournaments.push({ id, name, year, region, format, level, motionCount });
    nameWordCounts.push(name.split(/[ -]/).length);
  });
  const allIndexes = [...tournaments.keys()];
  const nameIndex = await buildTermIndex(snapshot.tournaments, getSearchText, slicer);

  /** Names are often shortened ("cam iv"), so every word also matches as a prefix. */
  function searchTournaments({ q = '', page } = {}) {
    if (q.trim() === '') return createPage(tournaments, allIndexes, page);
    const rowSets = [...new Set(extractWords(q))].map((word) =>
      findAnyTerm([convertToTerm(word), ...expandPrefix(word, [nameIndex])], [nameIndex]),
    );
    return createPage(tournaments, intersectRowSets(rowSets), page);
  }

  /** A search names tournaments when it matches no smaller a share of them than of the motions. */
  function suggestTournaments(search, motionMatch) {
    const { rowSet, highlight } = matchSearch(search, [nameIndex]);
    const matchingMotionCount = motionMatch.rowSet.length;
    const isWholeWordMatch = matchingMotionCount > 0 && motionMatch.highlight.prefix === null;
    // "UN" finds motions as a whole word, so it is not the start of "UNSW".
    if (isWholeWordMatch && highlight.prefix !== null) return [];
    if (rowSet.length / tournaments.length < matchingMotionCount / motions.length) return [];
    // More than one would push the matching motions off a small screen.
    const maxCount = matchingMotionCount > 0 ? 1 : MAX_SUGGESTED_TOURNAMENTS;
    return rowSet
      .slice(0, rowSet.length)
      .sort((left, right) => nameWordCounts[left] - nameWordCounts[right] || left - right)
      .slice(0, maxCount)
      .map((index) => tournaments[index]);
  }

  function listRounds(id) {
    const tournament = tournaments[findTournamentIndex(id)];
    if (!tournament) return null;
    const motionsByLabel = new Map();
    for (const index of getMotionIndexes(id)) {
      const motion = { ...motions[index], videoId: snapshot.motions[index].videoId };
      appendValue(motionsByLabel, motion.roundLabel, motion);
    }
    const items = Array.from(motionsByLabel, ([label, roundMotions]) => {
      return { label, motions: roundMotions };
    });
    return { tournament, items };
  }

  return { searchTournaments, suggestTournaments, listRounds };
}
