// FNV-1a.
function hashText(text) {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.codePointAt(0), 0x01000193);
  return hash;
}

// SplitMix32's output function, scaled to [0, 1).
function mixBits(state) {
  let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns a function from an integer `position` to that number of the sequence of `seed`. */
export function createRandomRanker(seed) {
  const initialState = hashText(String(seed));
  return (position) => mixBits((initialState + Math.imul(position, 0x9e3779b9)) | 0);
}

/** Returns a SplitMix32 generator of numbers in [0, 1), the same for `seed` on every engine. */
export function createRandomGenerator(seed) {
  const getRank = createRandomRanker(seed);
  let position = 0;
  return () => {
    position += 1;
    return getRank(position);
  };
}

export function createSeed() {
  return String(Math.floor(Math.random() * 2 ** 31));
}

/** Returns a copy of `values` after the first `count` steps of a Fisher-Yates shuffle. */
export function shuffleFirst(values, count, seed) {
  const getRandomNumber = createRandomGenerator(seed);
  const shuffled = values.slice();
  for (let index = 0; index < Math.min(count, shuffled.length); index += 1) {
    const otherIndex = index + Math.floor(getRandomNumber() * (shuffled.length - index));
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}
