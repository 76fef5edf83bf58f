import { groupItems } from '../../multimap.js';
import { convertToStem } from '../../text/stems.js';
import { foldText } from '../../text/terms.js';
import { locateTerms } from '../../text/tokens.js';
import { compareByFrequency } from './vocabulary.js';

const MAX_RELATED_FORMS = 4;
// Beside a form with this many results, one with a single result is usually a typing mistake.
const COMMON_FORM_COUNT = 10;
// Each candidate costs a search, so these three bound the work for a long `q`.
const MAX_WORDS_FOR_RELATED_FORMS = 6;
const MAX_CORRECTED_WORDS = 3;
const MAX_CORRECTIONS_PER_WORD = 3;
const MIN_WORD_LENGTH = 3;

function listReplaceableWords(q) {
  const { terms, tokens } = locateTerms(q);
  return tokens
    .filter((token) => token.termEnd - token.termStart === 1)
    .map(({ start, end, termStart }) => {
      return { start, end, text: foldText(q.slice(start, end)), term: terms[termStart] };
    })
    .filter(({ text }) => text.length >= MIN_WORD_LENGTH);
}

function replaceWord(q, { start, end }, replacement) {
  return q.slice(0, start) + replacement + q.slice(end);
}

/** Returns the commonest word of each other term that has the stem of `term`. */
function findWordsWithSameStem(term, vocabulary) {
  const stem = convertToStem(term);
  const entries = vocabulary
    .findByPrefix(stem.replace(/e$/, ''))
    .filter((entry) => entry.term !== term && convertToStem(entry.term) === stem)
    .sort(compareByFrequency);
  return groupItems(entries, (entry) => entry.term).map(([commonest]) => commonest.word);
}

/** Returns [{ word, q, count }]: the searches with results that differ from `q` in one suffix. */
export function findRelatedForms(q, { textIndex, countResults, prefix }) {
  const queryWords = listReplaceableWords(q);
  if (queryWords.length > MAX_WORDS_FOR_RELATED_FORMS) return [];
  const forms = queryWords
    .flatMap((queryWord) =>
      findWordsWithSameStem(queryWord.term, textIndex.vocabulary)
        .filter((word) => prefix === null || !word.startsWith(prefix))
        .map((word) => ({ word, q: replaceWord(q, queryWord, word).trim() })),
    )
    .map((form) => ({ ...form, count: countResults(form.q) }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
  return forms
    .filter(({ count }) => count > 1 || forms[0].count < COMMON_FORM_COUNT)
    .slice(0, MAX_RELATED_FORMS);
}

/** Returns `q` with its unknown words respelled so that it has results, or null. */
export function findCorrectedSearch(q, { textIndex, countResults, prefix }) {
  const unknownWords = listReplaceableWords(q).filter(
    ({ term }) => textIndex.findTerm(term).length === 0,
  );
  if (unknownWords.length > MAX_CORRECTED_WORDS) return null;

  // From right to left, so that a replacement leaves the earlier offsets valid.
  let candidates = [q];
  for (const queryWord of unknownWords.reverse()) {
    const replacements = textIndex.vocabulary
      .findCorrections(queryWord.text)
      .filter((word) => word.length >= MIN_WORD_LENGTH)
      .slice(0, MAX_CORRECTIONS_PER_WORD);
    if (queryWord.text === prefix) replacements.unshift(prefix);
    candidates = candidates.flatMap((candidate) =>
      replacements.map((replacement) => replaceWord(candidate, queryWord, replacement)),
    );
  }
  return candidates.find((candidate) => countResults(candidate) > 0)?.trim() ?? null;
}
