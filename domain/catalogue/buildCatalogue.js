import { assessBalance } from '../balance/assessBalance.js';
import { createTextKey } from '../text/terms.js';
import { buildFacetIndex } from './facetIndex.js';
import { buildMotionTable } from './motionTable.js';
import { createMotionSearch } from './search/motionSearch.js';
import { buildRandomOrder } from './search/randomOrder.js';
import { buildTermIndex } from './search/termIndex.js';
import { exportTermIndex, importTermIndex } from './search/termIndexParts.js';
import { checkDraft, findSimilarMotions } from './similarity/draftCheck.js';
import { buildSimilarityIndex } from './similarity/similarityIndex.js';
import { createTimeSlicer } from './timeSlices.js';
import { buildTournamentIndex } from './tournamentIndex.js';

/**
 * Builds the read-only catalogue of `snapshot`, whose rows are already in result order.
 * It resolves once motion texts can be searched. The infoslide and similarity indexes are built
 * afterwards, and the methods that need them wait, so no result depends on when it was asked for.
 * `textIndexParts` is what exportTextIndex gave for the same snapshot, and saves most of the time.
 * Builds that share one WeakMap as `tokensByRow` tokenize a row object that they share only once.
 */
export async function buildCatalogue(
  snapshot,
  { slicer = createTimeSlicer(), textIndexParts, tokensByRow } = {},
) {
  const { rows, motions, allRows, findMotionIndex, findTournamentIndex } = await buildMotionTable(
    snapshot,
    slicer,
  );
  const textIndex = textIndexParts
    ? await importTermIndex(textIndexParts, slicer)
    : await buildTermIndex({ rows, getText: (row) => row.text, tokensByRow }, slicer);
  const facetIndex = await buildFacetIndex({ rows, motions, textIndex }, slicer);
  const tournamentIndex = await buildTournamentIndex(
    { snapshot, motions, findTournamentIndex },
    slicer,
  );
  const randomOrder = await buildRandomOrder(motions, slicer);

  const similarityIndexPromise = buildSimilarityIndex({ motions, textIndex }, slicer);
  const infoslideIndexPromise = similarityIndexPromise.then(() =>
    buildTermIndex({ rows, getText: (row) => row.infoslide }, slicer),
  );

  async function getMotionDetail(id) {
    const index = findMotionIndex(id);
    if (index === undefined) return null;
    const textKey = createTextKey(motions[index].text);
    const similarityIndex = await similarityIndexPromise;
    return {
      ...motions[index],
      alsoSetAt: similarityIndex.findMotionsByTextKey(textKey).filter((other) => other.id !== id),
      similar: findSimilarMotions(textKey, similarityIndex),
      balance: assessBalance(rows[index].results),
      videoId: rows[index].videoId,
    };
  }

  async function checkDrafts(texts) {
    const similarityIndex = await similarityIndexPromise;
    const items = [];
    for (const text of texts) {
      items.push(checkDraft(text.trim(), similarityIndex));
      await slicer.yieldIfDue();
    }
    return { items, motionCount: motions.length, updatedAt: snapshot.updatedAt };
  }

  async function hasMotionText(text) {
    const similarityIndex = await similarityIndexPromise;
    return similarityIndex.findMotionsByTextKey(createTextKey(text)).length > 0;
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
      allRows,
      textIndex,
      infoslideIndexPromise,
      facetIndex,
      tournamentIndex,
      randomOrder,
    }),
    searchTournaments: tournamentIndex.searchTournaments,
    listRounds: tournamentIndex.listRounds,
    getMotion: (id) => motions[findMotionIndex(id)] ?? null,
    getSnapshot: () => snapshot,
    getSnapshotRow: (id) => rows[findMotionIndex(id)],
    exportTextIndex: () => exportTermIndex(textIndex, slicer),
    hasMotionText,
    getMotionDetail,
    checkDrafts,
    getSummary,
    waitUntilIndexed,
  };
}
