import { Index } from 'flexsearch';
import { extractWords } from '../../text/terms.js';
import { convertIfDense } from '../rowSets/rowSets.js';
import { createVocabulary } from './vocabulary.js';

// Tokenizing a whole batch first is measurably faster than alternating with FlexSearch. A batch
// does not yield, and a larger one of infoslides would block a phone's screen.
const ROWS_PER_BATCH = 32;

/** FlexSearch's encoder. `content` is a row's terms, or the one term that is looked up. */
function listTerms(content) {
  return Array.isArray(content) ? content : [content];
}

/** `termTexts` holds each row's joined terms, and `findTerm` returns ascending row indexes. */
function createTermIndex({ termTexts, vocabulary, findTerm }) {
  const rowCount = termTexts.length;
  const bitsetsByTerm = new Map();

  /** Returns the rows that hold `term`: a Bitset for a common term, and otherwise an array. */
  function findRowSet(term) {
    if (bitsetsByTerm.has(term)) return bitsetsByTerm.get(term);
    const rowSet = convertIfDense(findTerm(term), rowCount);
    if (!Array.isArray(rowSet)) bitsetsByTerm.set(term, rowSet);
    return rowSet;
  }

  /** `phraseText` is terms joined by spaces. */
  function hasPhrase(rowIndex, phraseText) {
    const termText = termTexts[rowIndex];
    // The first test builds no string, and most rows fail it.
    return termText.includes(phraseText) && ` ${termText} `.includes(` ${phraseText} `);
  }

  return { rowCount, termTexts, vocabulary, findTerm, findRowSet, hasPhrase };
}

export function createTermIndexFromLists({ termTexts, vocabulary, rowIndexesByTerm }) {
  const findTerm = (term) => rowIndexesByTerm.get(term) ?? [];
  return createTermIndex({ termTexts, vocabulary, findTerm });
}

/** Indexes `getText(row)` for each of `rows`. */
export async function buildTermIndex(rows, getText, slicer) {
  const vocabulary = createVocabulary();
  const termTexts = [];
  // With `resolution: 1`, FlexSearch keeps each term's rows in the order they were added.
  const index = new Index({ resolution: 1, encode: listTerms });

  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
    const texts = rows.slice(start, start + ROWS_PER_BATCH).map(getText);
    const termLists = texts.map((text) => (text ? extractWords(text).map(vocabulary.addWord) : []));
    for (const terms of termLists) {
      index.add(termTexts.length, terms);
      termTexts.push(terms.join(' '));
    }
    await slicer.yieldIfDue();
  }

  // One term a call: FlexSearch's own intersection visits every row of every term.
  const findTerm = (term) => index.search(term, rows.length);
  return createTermIndex({ termTexts, vocabulary, findTerm });
}
