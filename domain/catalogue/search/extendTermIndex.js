import { buildTermIndex, createTermIndexFromLists } from './termIndex.js';

/** Resolves to the index in `rows` of each previous row, or to null if a text was removed. */
async function mapPreviousRows({ rows, getText, findRowIndex, previousRows }, slicer) {
  const newIndexes = new Int32Array(previousRows.length);
  let hasEveryText = true;
  await slicer.forEach(previousRows, (previousRow, previousIndex) => {
    const index = findRowIndex(previousRow.id);
    const text = getText(previousRow);
    if (index === undefined || (text && text !== getText(rows[index]))) hasEveryText = false;
    else newIndexes[previousIndex] = index;
  });
  return hasEveryText ? newIndexes : null;
}

/**
 * Resolves to an index that answers as buildTermIndex's would. `previousTermIndex` is that of
 * `previousRows`. When texts were only added since, as by an import, only those are tokenized.
 */
export async function extendTermIndex(options, slicer) {
  const { rows, getText, previousTermIndex } = options;
  const newIndexes = await mapPreviousRows(options, slicer);
  if (!newIndexes) return buildTermIndex(rows, getText, slicer);

  const termTexts = Array(rows.length).fill('');
  await slicer.forEach(previousTermIndex.termTexts, (termText, previousIndex) => {
    termTexts[newIndexes[previousIndex]] = termText;
  });

  const addedIndexes = [];
  await slicer.forEach(rows, (row, index) => {
    if (!termTexts[index] && getText(row)) addedIndexes.push(index);
  });
  const addedRows = addedIndexes.map((index) => rows[index]);
  const addedTermIndex = await buildTermIndex(addedRows, getText, slicer);
  await slicer.forEach(addedTermIndex.termTexts, (termText, addedIndex) => {
    termTexts[addedIndexes[addedIndex]] = termText;
  });

  const { vocabulary } = addedTermIndex;
  await slicer.forEach(previousTermIndex.vocabulary.listEntries(), vocabulary.mergeEntry);

  const rowIndexesByTerm = new Map();
  function mergeTermRows({ term }) {
    if (rowIndexesByTerm.has(term)) return;
    const keptList = previousTermIndex.findTerm(term).map((index) => newIndexes[index]);
    const addedList = addedTermIndex.findTerm(term).map((index) => addedIndexes[index]);
    const rowIndexes = keptList.concat(addedList).sort((left, right) => left - right);
    rowIndexesByTerm.set(term, rowIndexes);
  }
  await slicer.forEach(vocabulary.listEntries(), mergeTermRows, { itemsPerClockRead: 1 });
  return createTermIndexFromLists({ termTexts, vocabulary, rowIndexesByTerm });
}
