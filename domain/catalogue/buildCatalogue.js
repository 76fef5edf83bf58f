import { assessBalance } from '../balance/assessBalance.js';
import { createTextKey } from '../text/terms.js';
import { buildFacetIndex } from './facetIndex.js';
import { buildMotionTable } from './motionTable.js';
import { createMotionSearch } from './search/motionSearch.js';
import { buildTermIndex } from './search/termIndex.js';
import { checkDraft, findSimilarMotions } from './similarity/draftCheck.js';
import { buildSimilarityIndex } from './similarity/similarityIndex.js';
import { createTimeSlicer } from './timeSlices.js';
import { buildTournamentIndex } from './tournamentIndex.js';

/**
 * Builds the read-only catalogue of `snapshot`, whose rows are already in result order.
 * It resolves once motion texts can be searched. The infoslide and similarity indexes are built
 * afterwards, and the methods that need them wait, so no result depends on when it was asked for.
 */
export async function buildCatalogue(snapshot, { sliceDurationMs } = {}) {
  const slicer = createTimeSlicer(sliceDurationMs);
  const table = await buildMotionTable(snapshot, slicer);
  const { rows, motions, textIndex, indexesById, indexesByTextKey } = table;
  const facetIndex = await buildFacetIndex(table, slicer);
  const tournamentIndex = await buildTournamentIndex({ snapshot, motions }, slicer);

  const similarityIndexPromise = buildSimilarityIndex(table, slicer);
  const infoslideIndexPromise = similarityIndexPromise.then(() =>
    buildTermIndex(rows, (row) => row.infoslide, slicer),
  );

  async function getMotionDetail(id) {
    const index = indexesById.get(id);
    if (index === undefined) return null;
    const textKey = createTextKey(motions[index].text);
    const otherIndexes = indexesByTextKey.get(textKey).filter((other) => other !== index);
    return {
      ...motions[index],
      alsoSetAt: otherIndexes.map((otherIndex) => motions[otherIndex]),
      similar: findSimilarMotions(textKey, table, await similarityIndexPromise),
      balance: assessBalance(rows[index].results),
      videoId: rows[index].videoId,
    };
  }

  async function checkDrafts(texts) {
    const similarityIndex = await similarityIndexPromise;
    const items = [];
    await createTimeSlicer(sliceDurationMs).forEach(texts, (text) => {
      items.push(checkDraft(text.trim(), table, similarityIndex));
    });
    return { items, motionCount: motions.length, updatedAt: snapshot.updatedAt };
  }

  function getSummary() {
    return {
      version: snapshot.version,
      updatedAt: snapshot.updatedAt,
      motionCount: motions.length,
      tournamentCount: snapshot.tournaments.length,
      sources: snapshot.sources,
    };
  }

  async function waitUntilIndexed() {
    await infoslideIndexPromise;
  }

  return {
    ...createMotionSearch({
      motions,
      textIndex,
      infoslideIndexPromise,
      facetIndex,
      tournamentIndex,
    }),
    searchTournaments: tournamentIndex.searchTournaments,
    listRounds: tournamentIndex.listRounds,
    getMotion: (id) => motions[indexesById.get(id)] ?? null,
    hasMotionText: (text) => indexesByTextKey.has(createTextKey(text)),
    getSnapshot: () => snapshot,
    getMotionDetail,
    checkDrafts,
    getSummary,
    waitUntilIndexed,
  };
}
