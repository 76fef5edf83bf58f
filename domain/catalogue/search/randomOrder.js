import { createRandomRanker, createSeed } from '../shuffle.js';

const SEED_WITH_MAX_ID = /^\d+-upto-(\d+)$/;

/**
 * Orders rows by a hash of the seed and the motion's id, so an import does not reorder them. A seed
 * from createFeedSeed also excludes later motions, which would push others onto the next page.
 */
export function createRandomOrder(motions) {
  const ids = motions.map(({ id }) => Number(id));

  function createFeedSeed() {
    return `${createSeed()}-upto-${ids.reduce((maxId, id) => Math.max(maxId, id), 0)}`;
  }

  function excludeLaterMotions(indexes, seed) {
    const maxId = Number(SEED_WITH_MAX_ID.exec(seed)?.[1] ?? Infinity);
    return indexes.filter((index) => ids[index] <= maxId);
  }

  /** Returns at least the first `count` of `indexes` in the order of `seed`. */
  function selectFirst(indexes, count, seed) {
    const getRank = createRandomRanker(seed);
    // Ranks are uniform in [0, 1), so only the few below a threshold need sorting.
    for (let maxRank = (2 * count) / indexes.length; ; maxRank *= 2) {
      const selectedIndexes = indexes.filter((index) => getRank(ids[index]) < maxRank);
      if (selectedIndexes.length >= count || maxRank >= 1) {
        return selectedIndexes.sort((left, right) => getRank(ids[left]) - getRank(ids[right]));
      }
    }
  }

  return { createFeedSeed, excludeLaterMotions, selectFirst };
}
