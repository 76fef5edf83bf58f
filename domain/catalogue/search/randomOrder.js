import { createRandomRanker, createSeed } from '../shuffle.js';

const SEED_WITH_MAX_ID = /^\d+-upto-(\d+)$/;

/**
 * Orders rows by a hash of the seed and the motion's id, so an import does not reorder them. A seed
 * from createFeedSeed also excludes later motions, which would push others onto the next page.
 */
export async function buildRandomOrder(motions, slicer) {
  const ids = new Float64Array(motions.length);
  let maxId = 0;
  await slicer.forEach(motions, ({ id }, index) => {
    ids[index] = Number(id);
    maxId = Math.max(maxId, ids[index]);
  });

  function createFeedSeed() {
    return `${createSeed()}-upto-${maxId}`;
  }

  function excludeLaterMotions(rowSet, seed) {
    const seedMaxId = Number(SEED_WITH_MAX_ID.exec(seed)?.[1] ?? maxId);
    return seedMaxId < maxId ? rowSet.filter((index) => ids[index] <= seedMaxId) : rowSet;
  }

  /** Returns at least the first `count` indexes of `rowSet` in the order of `seed`. */
  function selectFirst(rowSet, count, seed) {
    const getRank = createRandomRanker(seed);
    // Ranks are uniform in [0, 1), so only the few below a threshold need sorting.
    for (let maxRank = (2 * count) / rowSet.length; ; maxRank *= 2) {
      const selectedIndexes = rowSet.filter((index) => getRank(ids[index]) < maxRank);
      if (selectedIndexes.length >= count || maxRank >= 1) {
        return selectedIndexes.sort((left, right) => getRank(ids[left]) - getRank(ids[right]));
      }
    }
  }

  return { createFeedSeed, excludeLaterMotions, selectFirst };
}
