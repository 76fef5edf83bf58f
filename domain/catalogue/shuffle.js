// FNV-1a.
function hashText(text) {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.codePointAt(0), 0x01000193);
  return hash;
}

/** Returns a SplitMix32 generator of numbers in [0, 1), the same for `seed` on every engine. */
export function createRandomGenerator(seed) {
  let state = hashText(String(seed));
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
}

export function createSeed() {
  return String(Math.floor(Math.random() * 2 ** 31));
}

/**
 * Returns a copy of `values` after the first `count` steps of a Fisher-Yates shuffle. A larger
 * `count` extends the same order, so pages never overlap.
 */
export function shuffleFirst(values, count, seed) {
  const getRandomNumber = createRandomGenerator(seed);
  const shuffled = values.slice();
  for (let index = 0; index < Math.min(count, shuffled.length); index += 1) {
    const otherIndex = index + Math.floor(getRandomNumber() * (shuffled.length - index));
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}
