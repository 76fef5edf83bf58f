import { extractNameWords } from './names.js';
import { createQueryTypoKeys, createStoredTypoKeys } from './typoKeys.js';

/** A name search returns and counts at most this many people. */
export const MAX_NAME_MATCH_COUNT = 150;

const MAX_QUERY_WORD_COUNT = 8;
const MIN_TYPO_QUERY_LENGTH = 3;
const SHORT_LATIN_WORD = /^[a-z\d]{1,2}$/;

/** Returns what is stored so that a person can be found under any of `names`. */
export function buildSearchFields(names) {
  const wordsByName = [...new Set(names)].map(extractNameWords);
  const words = [...new Set(wordsByName.flat())];
  const unspacedNames = wordsByName.map((nameWords) => nameWords.join(''));
  return {
    searchText: ` ${words.join(' ')} `,
    typoKeys: [...new Set([...words.flatMap(createStoredTypoKeys), ...unspacedNames])],
  };
}

/**
 * Returns one { word, substring, typoKeys } for each word of `query`. A person matches a word when
 * their search text contains `substring`, or they share one of `typoKeys`.
 */
export function parseNameQuery(query) {
  const words = extractNameWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  const unspacedQuery = words.join('');
  return words.map((word) => {
    const allowsTypo = word.length > 1 && unspacedQuery.length >= MIN_TYPO_QUERY_LENGTH;
    return {
      word,
      // One or two letters occur inside most names, so they match only the start of a word.
      substring: SHORT_LATIN_WORD.test(word) ? ` ${word}` : word,
      typoKeys: [unspacedQuery, ...(allowsTypo ? createQueryTypoKeys(word) : [])],
    };
  });
}
