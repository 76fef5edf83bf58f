import { assessBalance } from '../balance/assessBalance.js';
import { createTextKey } from '../text/terms.js';
import { buildIndexes } from './buildIndexes.js';
import { createMotionSearch } from './search/motionSearch.js';
import { exportTermIndex } from './search/termIndexParts.js';
import { checkDraft, findSimilarMotions } from './similarity/draftCheck.js';
import { createTimeSlicer } from './timeSlices.js';

/**
 * Builds the read-only catalogue of `snapshot`, whose rows are already in result order.
 * It resolves once motion texts can be searched. The methods that need a later index wait for it,
 * so no result depends on when it was asked for.
 *
 * Either of two options saves most of the time and changes no result: `textIndexParts`, which
 * exportTextIndex gave for the same snapshot, or the `previousCatalogue` of an earlier snapshot.
 */
export async function buildCatalogue(
  snapshot,
  { slicer = createTimeSlicer(), textIndexParts, previousCatalogue } = {},
) {
  const previousIndexes = previousCatalogue?.getIndexes();
  const indexes = await buildIndexes(snapshot, { slicer, textIndexParts, previousIndexes });
  const { rows, motions, findMotionIndex, tournamentIndex, similarityIndexPromise } = indexes;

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
    await indexes.infoslideIndexPromise;
  }

  return {
    ...createMotionSearch(indexes),
    searchTournaments: tournamentIndex.searchTournaments,
    listRounds: tournamentIndex.listRounds,
    getMotion: (id) => motions[findMotionIndex(id)] ?? null,
    getSnapshot: () => snapshot,
    getSnapshotRow: (id) => rows[findMotionIndex(id)],
    getIndexes: () => indexes,
    exportTextIndex: () => exportTermIndex(indexes.textIndex, slicer),
    hasMotionText,
    getMotionDetail,
    checkDrafts,
    getSummary,
    waitUntilIndexed,
  };
}
