import { cleanField } from './text.js';

/** Returns a memoized `parse` of a cleaned field. Names, dates and labels repeat on many rows. */
export function createFieldParser(parse) {
  const results = new Map();
  return (value) => {
    if (!results.has(value)) results.set(value, parse(cleanField(value)));
    return results.get(value);
  };
}
