// Trigram similarity misses a typo in a short word: "jhon" and "john" share one trigram of nine.
// Instead, a stored word and a query word share a key exactly when at most one edit separates them.
const WILDCARD = '*';
const MAX_WORD_LENGTH = 40;

function spliceWord(characters, index, deleteCount, insertedText = '') {
  const suffix = characters.slice(index + deleteCount).join('');
  return characters.slice(0, index).join('') + insertedText + suffix;
}

export function createStoredTypoKeys(word) {
  const characters = Array.from(word);
  if (characters.length > MAX_WORD_LENGTH) return [word];
  return [word, ...characters.map((_, index) => spliceWord(characters, index, 1, WILDCARD))];
}

export function createQueryTypoKeys(word) {
  const characters = Array.from(word);
  if (characters.length > MAX_WORD_LENGTH) return [word];
  const edits = characters.flatMap((character, index) => {
    const substitution = spliceWord(characters, index, 1, WILDCARD);
    const insertion = spliceWord(characters, index, 0, WILDCARD);
    const deletion = spliceWord(characters, index, 1);
    const transposition = spliceWord(
      characters,
      index,
      2,
      (characters[index + 1] ?? '') + character,
    );
    return [substitution, insertion, deletion, transposition];
  });
  return [...new Set([word, word + WILDCARD, ...edits])];
}
