// A row set is an ascending array of row indexes, or a Bitset. No function here changes its
// arguments, which may be FlexSearch's own arrays, and a result may be one of the arguments.
import { Bitset } from './bitset.js';

// With more than this share of all rows in an array, visiting a Bitset's words takes less time.
export const MIN_BITSET_DENSITY = 1 / 128;

/** Exponential search for the first position from `start` whose entry is at least `value`. */
function findLowerBound(indexes, value, start) {
  let low = start;
  let high = start;
  for (let step = 1; high < indexes.length && indexes[high] < value; step *= 2) {
    low = high + 1;
    high = Math.min(high + step, indexes.length);
  }
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (indexes[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a test for membership of `rowSet`, which must be called with ascending indexes. */
function createMembershipTest(rowSet) {
  if (rowSet instanceof Bitset) return (index) => rowSet.has(index);
  let position = 0;
  return (index) => {
    position = findLowerBound(rowSet, index, position);
    return position < rowSet.length && rowSet[position] === index;
  };
}

function intersectPair(rowSet, otherSet) {
  if (rowSet instanceof Bitset && otherSet instanceof Bitset) return rowSet.intersection(otherSet);
  return rowSet.filter(createMembershipTest(otherSet));
}

/** Starts from the smallest set, so a common word beside a rare one costs almost nothing. */
export function intersectRowSets(rowSets) {
  if (rowSets.length <= 1) return rowSets[0] ?? [];
  return [...rowSets].sort((left, right) => left.length - right.length).reduce(intersectPair);
}

export function subtractRowSet(rowSet, otherSet) {
  if (rowSet instanceof Bitset && otherSet instanceof Bitset) return rowSet.difference(otherSet);
  const isExcluded = createMembershipTest(otherSet);
  return rowSet.filter((index) => !isExcluded(index));
}

export function createUnionBitset(rowSets, rowCount) {
  const union = new Bitset(rowCount);
  for (const rowSet of rowSets) {
    if (rowSet instanceof Bitset) union.addAll(rowSet);
    else rowSet.forEach((index) => union.add(index));
  }
  return union;
}

export function mergeRowSets(rowSets, rowCount) {
  const nonEmptySets = rowSets.filter((rowSet) => rowSet.length > 0);
  if (nonEmptySets.length <= 1) return nonEmptySets[0] ?? [];
  return createUnionBitset(nonEmptySets, rowCount);
}

/** Returns `rowSet` as a Bitset if it holds enough of all `rowCount` rows, or else unchanged. */
export function convertIfDense(rowSet, rowCount) {
  const isDense = rowSet.length > rowCount * MIN_BITSET_DENSITY;
  return isDense ? createUnionBitset([rowSet], rowCount) : rowSet;
}
