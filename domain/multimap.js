/** Appends `value` to the array that `map` holds under `key`. */
export function appendValue(map, key, value) {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Returns a Map from each `getKey(item)` to the array of the `items` that have it. */
export function indexItems(items, getKey) {
  const groups = new Map();
  for (const item of items) appendValue(groups, getKey(item), item);
  return groups;
}

/** Returns the arrays of `items` that have an equal `getKey(item)`, in order of first appearance. */
export function groupItems(items, getKey) {
  return [...indexItems(items, getKey).values()];
}
