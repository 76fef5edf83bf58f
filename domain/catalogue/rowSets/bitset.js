const BITS_PER_WORD = 32;

/** The population count of a 32-bit `word`: it sums pairs of bits, then nibbles, then bytes. */
function countBits(word) {
  const pairCounts = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbleCounts = (pairCounts & 0x33333333) + ((pairCounts >>> 2) & 0x33333333);
  return Math.imul((nibbleCounts + (nibbleCounts >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Returns the row index of the lowest set bit of `word`. `word & (word - 1)` clears that bit. */
function getLowestIndex(word, wordIndex) {
  return wordIndex * BITS_PER_WORD + 31 - Math.clz32(word & -word);
}

/**
 * A set of row indexes below `rowCount`, with one bit a row. Its `length`, `slice` and `filter`
 * give what those of the ascending array of its indexes would.
 */
export class Bitset {
  constructor(rowCount) {
    this.rowCount = rowCount;
    this.words = new Int32Array(Math.ceil(rowCount / BITS_PER_WORD));
    this.length = 0;
  }

  has(index) {
    return (this.words[index >>> 5] & (1 << (index & 31))) !== 0;
  }

  add(index) {
    if (this.has(index)) return;
    this.words[index >>> 5] |= 1 << (index & 31);
    this.length += 1;
  }

  addAll({ words: otherWords }) {
    const { words } = this;
    for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
      this.addBits(wordIndex, otherWords[wordIndex] & ~words[wordIndex]);
    }
  }

  /** None of `bits` may be set already. */
  addBits(wordIndex, bits) {
    this.words[wordIndex] |= bits;
    this.length += countBits(bits);
  }

  intersection({ words: otherWords }) {
    const { words } = this;
    const result = new Bitset(this.rowCount);
    for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
      result.addBits(wordIndex, words[wordIndex] & otherWords[wordIndex]);
    }
    return result;
  }

  difference({ words: otherWords }) {
    const { words } = this;
    const result = new Bitset(this.rowCount);
    for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
      result.addBits(wordIndex, words[wordIndex] & ~otherWords[wordIndex]);
    }
    return result;
  }

  countSharedRows({ words: otherWords }) {
    const { words } = this;
    let count = 0;
    for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
      if (words[wordIndex] !== 0) count += countBits(words[wordIndex] & otherWords[wordIndex]);
    }
    return count;
  }

  slice(start, end) {
    const { words } = this;
    const indexes = [];
    for (let wordIndex = 0; wordIndex < words.length && indexes.length < end; wordIndex += 1) {
      for (let word = words[wordIndex]; word !== 0; word &= word - 1) {
        indexes.push(getLowestIndex(word, wordIndex));
      }
    }
    return indexes.slice(start, end);
  }

  filter(predicate) {
    const { words } = this;
    const indexes = [];
    for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
      for (let word = words[wordIndex]; word !== 0; word &= word - 1) {
        const index = getLowestIndex(word, wordIndex);
        if (predicate(index)) indexes.push(index);
      }
    }
    return indexes;
  }
}
