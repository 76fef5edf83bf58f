import { appendValue } from '../../multimap.js';

const BUCKET_WIDTH = 100;

/**
 * Resolves to `totalWeights`, the sum of the weights of each row's distinct terms, and `buckets`:
 * the rows grouped by that sum as [{ minWeight, indexes }], lightest first.
 */
export async function computeRowWeights({ textIndex, computeWeight }, slicer) {
  const totalWeights = new Int32Array(textIndex.rowCount);
  const addedTerms = new Set();
  function addTermWeight({ term }) {
    if (addedTerms.has(term)) return;
    addedTerms.add(term);
    const weight = computeWeight(term);
    for (const index of textIndex.findTerm(term)) totalWeights[index] += weight;
  }
  await slicer.forEach(textIndex.vocabulary.listEntries(), addTermWeight, { itemsPerClockRead: 1 });

  const indexesByMinWeight = new Map();
  await slicer.forEach(totalWeights, (weight, index) => {
    appendValue(indexesByMinWeight, weight - (weight % BUCKET_WIDTH), index);
  });
  const buckets = Array.from(indexesByMinWeight, ([minWeight, indexes]) => ({
    minWeight,
    indexes,
  }));
  return { totalWeights, buckets: buckets.sort((left, right) => left.minWeight - right.minWeight) };
}
