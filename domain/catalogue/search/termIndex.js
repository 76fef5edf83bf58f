import { Index } from 'flexsearch';
import { extractWords } from '../../text/terms.js';
import { mergeIndexes } from './sortedIndexes.js';
import { createVocabulary } from './vocabulary.js';

const ROWS_PER_BATCH = 200;
const VALUES_PER_PART = 5000;

/** FlexSearch's encoder. `content` is a row's terms, or the one term that is looked up. */
function listTerms(content) {
  return Array.isArray(content) ? content : [content];
}

function serializeInParts(key, values) {
  const parts = [];
  for (let start = 0; start < values.length; start += VALUES_PER_PART) {
    parts.push({ key, json: JSON.stringify(values.slice(start, start + VALUES_PER_PART)) });
  }
  return parts;
}

/**
 * An index of one field, filled once by addRows or importParts. Lookups return ascending row
 * indexes, because with `resolution: 1` FlexSearch keeps a term's rows in the order of insertion.
 */
function createTermIndex() {
  const vocabulary = createVocabulary();
  const termTexts = [];
  const index = new Index({ resolution: 1, encode: listTerms });

  // Tokenizing a whole batch first is measurably faster than alternating with FlexSearch.
  function addTexts(texts) {
    const termLists = texts.map((text) => (text ? extractWords(text).map(vocabulary.addWord) : []));
    for (const terms of termLists) {
      index.add(termTexts.length, terms);
      termTexts.push(terms.join(' '));
    }
  }

  async function addRows(rows, getText, slicer) {
    for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
      addTexts(rows.slice(start, start + ROWS_PER_BATCH).map(getText));
      await slicer.yieldIfDue();
    }
  }

  /** Resolves to the index as [{ key, json }], which importParts reads without tokenizing. */
  async function exportParts(slicer) {
    const parts = serializeInParts('termTexts', termTexts);
    await slicer.yieldIfDue();
    parts.push(...serializeInParts('words', vocabulary.listEntries()));
    await index.export((key, json) => {
      parts.push({ key, json });
      return slicer.yieldIfDue();
    });
    return parts;
  }

  async function importParts(parts, slicer) {
    for (const { key, json } of parts) {
      if (key === 'termTexts') termTexts.push(...JSON.parse(json));
      else if (key === 'words') JSON.parse(json).forEach(vocabulary.addEntry);
      else index.import(key, json);
      await slicer.yieldIfDue();
    }
  }

  // One term a call: FlexSearch's own intersection visits every row of every term.
  function findTerm(term) {
    return index.search(term, termTexts.length);
  }

  function findAnyTerm(terms) {
    return mergeIndexes(terms.map(findTerm));
  }

  /** `phraseText` is terms joined by spaces. */
  function hasPhrase(rowIndex, phraseText) {
    return ` ${termTexts[rowIndex]} `.includes(` ${phraseText} `);
  }

  return {
    termTexts,
    vocabulary,
    addRows,
    exportParts,
    importParts,
    findTerm,
    findAnyTerm,
    hasPhrase,
  };
}

/** Indexes `getText(row)` for each of `rows`. */
export async function buildTermIndex(rows, getText, slicer) {
  const termIndex = createTermIndex();
  await termIndex.addRows(rows, getText, slicer);
  return termIndex;
}

export async function importTermIndex(parts, slicer) {
  const termIndex = createTermIndex();
  await termIndex.importParts(parts, slicer);
  return termIndex;
}
