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

function createHighlight(phrases, prefix, prefixTerms) {
  // "legalis" matches the term "legalize", which the prefix alone would leave unmarked.
  const respelledTerms = prefixTerms.filter((term) => !term.startsWith(prefix));
  return { phrases: [...phrases, ...respelledTerms.map((term) => [term])], prefix };
}

function filterByWordOrder(indexes, phrases, termIndexes) {
  const phraseTexts = phrases.filter((terms) => terms.length > 1).map((terms) => terms.join(' '));
  let remainingIndexes = indexes;
  for (const phraseText of new Set(phraseTexts)) {
    remainingIndexes = remainingIndexes.filter((index) =>
      termIndexes.some((termIndex) => termIndex.hasPhrase(index, phraseText)),
    );
  }
  return remainingIndexes;
}

/**
 * Returns the `indexes` of the rows that hold each part of a parsed `search` in at least one of
 * `termIndexes`, and the `highlight` that markMatches takes.
 */
export function matchSearch(search, termIndexes) {
  const findInAnyIndex = (terms) =>
    mergeIndexes(termIndexes.map((termIndex) => termIndex.findAnyTerm(terms)));
  const { phrases, prefix } = resolveLastWord(search, termIndexes);
  const prefixTerms = prefix === null ? [] : expandPrefix(prefix, termIndexes);

  const lists = [...new Set(phrases.flat())].map((term) => findInAnyIndex([term]));
  if (prefix !== null) lists.push(findInAnyIndex(prefixTerms));
  return {
    indexes: filterByWordOrder(intersectIndexes(lists), phrases, termIndexes),
    highlight: createHighlight(phrases, prefix, prefixTerms),
  };
}
