import { locateTerms, splitIntoSegments } from './tokens.js';

/**
 * Splits `text` into [{ text, isMatch }]. `highlight` comes with a search's results: null, or
 * `{ phrases, prefix }`, where a phrase is a list of one or more terms and `prefix` may be null.
 */
export function markMatches(text, highlight) {
  if (!highlight) return [{ text, isMatch: false }];
  const { phrases, prefix } = highlight;
  const { terms, tokens } = locateTerms(text);
  const termMarks = terms.map((term) => prefix !== null && term.startsWith(prefix));
  for (const phrase of phrases) {
    for (let start = 0; start + phrase.length <= terms.length; start += 1) {
      if (phrase.every((term, offset) => terms[start + offset] === term)) {
        termMarks.fill(true, start, start + phrase.length);
      }
    }
  }
  return splitIntoSegments(text, tokens, termMarks);
}
