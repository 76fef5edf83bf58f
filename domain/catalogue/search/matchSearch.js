import { convertToTerm } from '../../text/terms.js';
import { intersectIndexes, mergeIndexes } from './sortedIndexes.js';

function resolveLastWord({ phrases, lastWord }, termIndexes) {
  if (lastWord === null) return { phrases, prefix: null };
  const term = convertToTerm(lastWord);
  const isKnown = termIndexes.some((termIndex) => termIndex.findTerm(term).length > 0);
  return isKnown ? { phrases: [...phrases, [term]], prefix: null } : { phrases, prefix: lastWord };
}

export function expandPrefix(prefix, termIndexes) {
  const entries = termIndexes.flatMap(({ vocabulary }) => vocabulary.findByPrefix(prefix));
  return [...new Set(entries.map(({ term }) => term))];
}

/**
 * Returns the `indexes` of the rows that hold each part of a parsed `search` in at least one of
 * `termIndexes`, and the `highlight` that markMatches takes.
 */
export function matchSearch(search, termIndexes) {
  const { phrases, prefix } = resolveLastWord(search, termIndexes);
  const lists = phrases.map((phrase) =>
    mergeIndexes(termIndexes.map((termIndex) => termIndex.findPhrase(phrase))),
  );
  if (prefix === null) return { indexes: intersectIndexes(lists), highlight: { phrases, prefix } };

  const prefixTerms = expandPrefix(prefix, termIndexes);
  lists.push(mergeIndexes(termIndexes.map((termIndex) => termIndex.findAnyTerm(prefixTerms))));
  // "legalis" matches the term "legalize", which the prefix alone would leave unmarked.
  const respelledTerms = prefixTerms.filter((term) => !term.startsWith(prefix));
  return {
    indexes: intersectIndexes(lists),
    highlight: { phrases: [...phrases, ...respelledTerms.map((term) => [term])], prefix },
  };
}
