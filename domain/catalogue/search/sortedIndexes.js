// Set operations on ascending arrays of row indexes. None changes its arguments, which may be
// FlexSearch's own arrays, and a result may be one of the arguments.

// The few terms in this share of all rows, such as "would", get one flag a row for lookups.
const MIN_DENSITY_FOR_FLAGS = 1 / 16;
const flagsByList = new WeakMap();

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

function createFlags(lists) {
  const maxIndex = lists.reduce((max, list) => Math.max(max, list.at(-1)), 0);
  const flags = new Uint8Array(maxIndex + 1);
  for (const list of lists) {
    for (const index of list) flags[index] = 1;
  }
  return flags;
}

/** Returns a test for membership of `indexes`, which must be called with ascending values. */
function createMembershipTest(indexes) {
  if (indexes.length > indexes.at(-1) * MIN_DENSITY_FOR_FLAGS) {
    if (!flagsByList.has(indexes)) flagsByList.set(indexes, createFlags([indexes]));
    const flags = flagsByList.get(indexes);
    return (index) => index < flags.length && flags[index] === 1;
  }
  let position = 0;
  return (index) => {
    position = findLowerBound(indexes, index, position);
    return position < indexes.length && indexes[position] === index;
  };
}

function filterByMembership(indexes, otherIndexes, isMemberKept) {
  const isMember = createMembershipTest(otherIndexes);
  // Growing a long array, as filter does, costs several times as much as the tests do.
  const keptIndexes = indexes.slice();
  let keptCount = 0;
  for (const index of indexes) {
    if (isMember(index) === isMemberKept) {
      keptIndexes[keptCount] = index;
      keptCount += 1;
    }
  }
  keptIndexes.length = keptCount;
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

  const flags = createFlags(nonEmptyLists);
  const merged = [];
  for (let index = flags.indexOf(1); index !== -1; index = flags.indexOf(1, index + 1)) {
    merged.push(index);
  }
  return merged;
}
