import { Index } from 'flexsearch';
import { extractWords } from '../../text/terms.js';
import { intersectIndexes, mergeIndexes } from './sortedIndexes.js';
import { createVocabulary } from './vocabulary.js';

/**
 * Indexes `getText(row)` for each of `rows`. Lookups return ascending row indexes, because with
 * `resolution: 1` FlexSearch keeps each term's rows in the order they were added.
 */
export async function buildTermIndex(rows, getText, slicer) {
  const index = new Index({ resolution: 1, encode: (termText) => termText.split(' ') });
  const vocabulary = createVocabulary();
  const termTexts = [];
  await slicer.forEach(rows, (row, rowIndex) => {
    const text = getText(row);
    const termText = text ? extractWords(text).map(vocabulary.addWord).join(' ') : '';
    termTexts.push(termText);
    index.add(rowIndex, termText);
  });

  // One term a call: FlexSearch's own intersection visits every row of every term.
  function findTerm(term) {
    return index.search(term, rows.length);
  }

  function findAnyTerm(terms) {
    return mergeIndexes(terms.map(findTerm));
  }

  function findPhrase(terms) {
    if (terms.length === 1) return findTerm(terms[0]);
    const paddedPhrase = ` ${terms.join(' ')} `;
    return intersectIndexes([...new Set(terms)].map(findTerm)).filter((rowIndex) =>
      ` ${termTexts[rowIndex]} `.includes(paddedPhrase),
    );
  }

  return { termTexts, vocabulary, findTerm, findAnyTerm, findPhrase };
}
