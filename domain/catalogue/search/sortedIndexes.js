// Set operations on ascending arrays of row indexes. None changes its arguments, which may be
// FlexSearch's own arrays, and a result may be one of the arguments.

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

function filterByMembership(indexes, otherIndexes, isMemberKept) {
  const keptIndexes = [];
  let position = 0;
  for (const index of indexes) {
    position = findLowerBound(otherIndexes, index, position);
    const isMember = position < otherIndexes.length && otherIndexes[position] === index;
    if (isMember) position += 1;
    if (isMember === isMemberKept) keptIndexes.push(index);
  }
  return keptIndexes;
}

/** Starts from the shortest list, so a common word beside a rare one costs almost nothing. */
export function intersectIndexes(lists) {
  if (lists.length === 0) return [];
  return [...lists]
    .sort((left, right) => left.length - right.length)
    .reduce((shared, list) => filterByMembership(shared, list, true));
}

export function subtractIndexes(indexes, excludedIndexes) {
  return filterByMembership(indexes, excludedIndexes, false);
}

export function mergeIndexes(lists) {
  const nonEmptyLists = lists.filter((list) => list.length > 0);
  if (nonEmptyLists.length <= 1) return nonEmptyLists[0] ?? [];

  const maxIndex = nonEmptyLists.reduce((max, list) => Math.max(max, list.at(-1)), 0);
  const flags = new Uint8Array(maxIndex + 1);
  for (const list of nonEmptyLists) {
    for (const index of list) flags[index] = 1;
  }
  const merged = [];
  for (let index = flags.indexOf(1); index !== -1; index = flags.indexOf(1, index + 1)) {
    merged.push(index);
  }
  return merged;
}
