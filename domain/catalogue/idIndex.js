/**
 * Resolves to a function from an id to its index in `rows`, or to undefined. The keys are numbers:
 * V8 hashes a string of digits to its value, so consecutive ids as keys would fill one run of its
 * string table, and slow the lookup of every other string.
 */
export async function buildIdIndex(rows, slicer) {
  const indexesById = new Map();
  await slicer.forEach(rows, ({ id }, index) => indexesById.set(Number(id), index));

  return function findIndex(id) {
    const index = indexesById.get(Number(id));
    // "007" and "7e0" are also the number 7.
    return rows[index]?.id === id ? index : undefined;
  };
}
