const MAX_ITEMS_PER_REQUEST = 100;

function splitIntoBatches(change) {
  const items = [...change.items].sort(
    (left, right) => Number(!left.removedAt) - Number(!right.removedAt),
  );
  const batchCount = Math.max(Math.ceil(items.length / MAX_ITEMS_PER_REQUEST), 1);
  return Array.from({ length: batchCount }, (_, index) => ({
    ...change,
    items: items.slice(index * MAX_ITEMS_PER_REQUEST, (index + 1) * MAX_ITEMS_PER_REQUEST),
  }));
}

/** Returns one change a request. Deletions and removals go first, since they free up quota. */
export function planBatches(changes) {
  return [...changes]
    .sort((left, right) => Number(!left.deletedAt) - Number(!right.deletedAt))
    .flatMap(splitIntoBatches);
}
