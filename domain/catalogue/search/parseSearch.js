import { HOUSE_TERM } from '../../text/houseForms.js';
import { convertToTerm, extractTerms, extractWords, foldText } from '../../text/terms.js';
import { UNSPACED_RUN } from '../../text/wordPatterns.js';
import { isSearchable } from '../limits.js';

const PHRASE = new RegExp(`("[^"]*"|${UNSPACED_RUN.source})`, 'u');
const UNFINISHED_THIS_HOUSE = /\bthis\s+h(?:o|ou|ous)?\s*$/;

/**
 * Parses `q` into `{ phrases, lastWord }`, or null when it is too short to be a search. Each phrase
 * is a list of terms that must occur in order; an unquoted word is a phrase of one term. `lastWord`
 * is the unquoted word that ends `q`, if any. It may be unfinished, so `phrases` leaves it out.
 */
export function parseSearch(q = '') {
  if (!isSearchable(q)) return null;
  const parts = foldText(q).replace(UNFINISHED_THIS_HOUSE, HOUSE_TERM).split(PHRASE);
  const trailingWords = extractWords(parts.pop());
  const lastWord = trailingWords.pop() ?? null;

  // split() puts the captured phrases at the odd indexes.
  const phrases = parts.flatMap((part, index) => {
    const terms = extractTerms(part);
    return index % 2 === 1 && terms.length > 0 ? [terms] : terms.map((term) => [term]);
  });
  for (const term of new Set(trailingWords.map(convertToTerm))) phrases.push([term]);
  return { phrases, lastWord };
}
