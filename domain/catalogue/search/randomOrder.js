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

  function getSeedMaxId(seed) {
    return Number(SEED_WITH_MAX_ID.exec(seed)?.[1] ?? maxId);
  }

  function countFeedRows(rowSet, seed) {
    const seedMaxId = getSeedMaxId(seed);
    if (seedMaxId >= maxId) return rowSet.length;
    return rowSet.length - rowSet.filter((index) => ids[index] > seedMaxId).length;
  }

  /** Returns at least the first `count` indexes of `rowSet` in the order of `seed`. */
  function selectFirst(rowSet, count, seed) {
    const seedMaxId = getSeedMaxId(seed);
    const getRank = createRandomRanker(seed);
    const selectBelowRank = (maxRank) =>
      rowSet.filter((index) => getRank(ids[index]) < maxRank && ids[index] <= seedMaxId);

    // Ranks are uniform in [0, 1), so only the few below a threshold need sorting.
    for (let maxRank = (2 * count) / rowSet.length; ; maxRank *= 2) {
      const indexes = selectBelowRank(maxRank);
      if (indexes.length >= count || maxRank >= 1) {
        return indexes.sort((left, right) => getRank(ids[left]) - getRank(ids[right]));
      }
    }
  }

  return { createFeedSeed, countFeedRows, selectFirst };
}
