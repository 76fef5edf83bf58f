import { MIN_BITSET_DENSITY } from '../rowSets/rowSets.js';
import { computeRowWeights } from './rowWeights.js';

export const CANDIDATE_COUNT = 40;
// The rows of a term above this density, such as "would", are looked up in its Bitset, not visited.
const MAX_RARE_TERM_DENSITY = 4 * MIN_BITSET_DENSITY;

/** Never more than `sharedWeight`, because a row shares at most its own `totalWeight`. */
function computeScore(sharedWeight, totalWeight) {
  return (sharedWeight * sharedWeight) / totalWeight;
}

/** The CANDIDATE_COUNT best rows so far. Add the rows that have one text in ascending order. */
function createRanking(termTexts) {
  const ranking = { candidates: [], minScore: 0, addRow };

  function addRow(index, score) {
    const { candidates } = ranking;
    if (score < ranking.minScore) return;
    const hasSameText = (other) =>
      other.score === score && termTexts[other.index] === termTexts[index];
    if (candidates.some(hasSameText)) return;

    const isBetter = (other) =>
      other.score > score || (other.score === score && other.index < index);
    candidates.splice(candidates.findLastIndex(isBetter) + 1, 0, { index, score });
    if (candidates.length > CANDIDATE_COUNT) ranking.minScore = candidates.pop().score;
  }

  return ranking;
}

/**
 * Resolves to a function from [{ term, weight }] to the indexes of the rows that score highest on
 * those terms, one row for each text. As in the MaxScore algorithm, it gives what scoring every
 * row would, but skips a row whose upper bound is too low.
 */
export async function buildCandidateSearch({ textIndex, computeWeight }, slicer) {
  const { rowCount, termTexts, findTerm, findRowSet } = textIndex;
  const { totalWeights, buckets } = await computeRowWeights({ textIndex, computeWeight }, slicer);
  // The weight of the rare terms that each row shares. It is all zeros between searches.
  const rareWeights = new Int32Array(rowCount);

  /** Adds `rareTerms` to rareWeights, and returns the indexes of the rows that hold any of them. */
  function addRareWeights(rareTerms) {
    const indexes = [];
    for (const { term, weight } of rareTerms) {
      for (const index of findTerm(term)) {
        if (rareWeights[index] === 0) indexes.push(index);
        rareWeights[index] += weight;
      }
    }
    return indexes;
  }

  const isRare = ({ term }) => findTerm(term).length <= rowCount * MAX_RARE_TERM_DENSITY;

  return function findCandidates(weightedTerms) {
    const commonTerms = weightedTerms
      .filter((weightedTerm) => !isRare(weightedTerm))
      .map(({ term, weight }) => ({ rowSet: findRowSet(term), weight }));
    const commonWeight = commonTerms.reduce((sum, { weight }) => sum + weight, 0);
    const ranking = createRanking(termTexts);

    function scoreRow(index) {
      const totalWeight = totalWeights[index];
      let sharedWeight = rareWeights[index];
      if (computeScore(sharedWeight + commonWeight, totalWeight) < ranking.minScore) return;
      for (const { rowSet, weight } of commonTerms) {
        if (rowSet.has(index)) sharedWeight += weight;
      }
      if (sharedWeight > 0) ranking.addRow(index, computeScore(sharedWeight, totalWeight));
    }

    const rareIndexes = addRareWeights(weightedTerms.filter(isRare));
    rareIndexes.forEach(scoreRow);
    // The other rows share only common terms, so only the lightest can score high enough.
    for (const { minWeight, indexes } of buckets) {
      const maxScore = computeScore(commonWeight, Math.max(minWeight, commonWeight));
      if (commonWeight === 0 || maxScore < ranking.minScore) break;
      indexes.filter((index) => rareWeights[index] === 0).forEach(scoreRow);
    }
    for (const index of rareIndexes) rareWeights[index] = 0;
    return ranking.candidates.map(({ index }) => index);
  };
}
