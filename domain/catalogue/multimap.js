export function addToMultimap(multimap, key, value) {
  const values = multimap.get(key);
  if (values) values.push(value);
  else multimap.set(key, [value]);
}
