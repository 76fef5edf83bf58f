import { Index } from 'flexsearch';
import { extractWords } from '../../text/terms.js';
import { mergeIndexes } from './sortedIndexes.js';
import { createVocabulary } from './vocabulary.js';

/**
 * Indexes `getText(row)` for each of `rows`. Lookups return ascending row indexes, because with
 * `resolution: 1` FlexSearch keeps each term's rows in the order they were added.
 */
export async function buildTermIndex(rows, getText, slicer) {
  const vocabulary = createVocabulary();
  const termTexts = [];
  let isComplete = false;

  // FlexSearch has one encoder: it gets whole texts while rows are added, and single terms after.
  function encode(content) {
    if (isComplete) return [content];
    const terms = extractWords(content).map(vocabulary.addWord);
    termTexts.push(terms.join(' '));
    return terms;
  }

  const index = new Index({ resolution: 1, encode });
  await slicer.forEach(rows, (row, rowIndex) => {
    const text = getText(row);
    if (text) index.add(rowIndex, text);
    else termTexts.push('');
  });
  isComplete = true;

  // One term a call: FlexSearch's own intersection visits every row of every term.
  function findTerm(term) {
    return index.search(term, rows.length);
  }

  function findAnyTerm(terms) {
    return mergeIndexes(terms.map(findTerm));
  }

  /** `phraseText` is terms joined by spaces. */
  function hasPhrase(rowIndex, phraseText) {
    return ` ${termTexts[rowIndex]} `.includes(` ${phraseText} `);
  }

  return { termTexts, vocabulary, findTerm, findAnyTerm, hasPhrase };
}
