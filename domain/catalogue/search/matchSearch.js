import { convertToTerm } from '../../text/terms.js';
import { convertIfDense, intersectRowSets, mergeRowSets } from '../rowSets/rowSets.js';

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
  const respelledTerms = prefixTerms.filter((term) => !term.startsWith(prefix)).sort();
  return { phrases: [...phrases, ...respelledTerms.map((term) => [term])], prefix };
}

/** Returns the set of the rows that hold any of `terms` in any of `termIndexes`. */
export function findAnyTerm(terms, termIndexes) {
  const rowSets = [];
  for (const termIndex of termIndexes) {
    for (const term of terms) rowSets.push(termIndex.findRowSet(term));
  }
  return mergeRowSets(rowSets, termIndexes[0].rowCount);
}

function filterByWordOrder(rowSet, phrases, termIndexes) {
  const phraseTexts = phrases.filter((terms) => terms.length > 1).map((terms) => terms.join(' '));
  if (phraseTexts.length === 0) return rowSet;
  let remainingRows = rowSet;
  for (const phraseText of new Set(phraseTexts)) {
    remainingRows = remainingRows.filter((index) =>
      termIndexes.some((termIndex) => termIndex.hasPhrase(index, phraseText)),
    );
  }
  return convertIfDense(remainingRows, termIndexes[0].rowCount);
}

/**
 * Returns the `rowSet` of the rows that hold each part of a parsed `search` in at least one of
 * `termIndexes`, and the `highlight` that markMatches takes.
 */
export function matchSearch(search, termIndexes) {
  const { phrases, prefix } = resolveLastWord(search, termIndexes);
  const prefixTerms = prefix === null ? [] : expandPrefix(prefix, termIndexes);

  const rowSets = [...new Set(phrases.flat())].map((term) => findAnyTerm([term], termIndexes));
  if (prefix !== null) rowSets.push(findAnyTerm(prefixTerms, termIndexes));
  return {
    rowSet: filterByWordOrder(intersectRowSets(rowSets), phrases, termIndexes),
    highlight: createHighlight(phrases, prefix, prefixTerms),
  };
}
