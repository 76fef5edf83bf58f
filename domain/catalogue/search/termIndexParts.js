import { createTermIndexFromLists } from './termIndex.js';
import { createVocabulary } from './vocabulary.js';

// FlexSearch's own export is one string of megabytes, and parsing that would block the screen.
const PART_LENGTH = 500_000;

async function serializeInParts(key, values, slicer) {
  const parts = [];
  let batch = [];
  let batchLength = 0;
  function serializeValue(value, index) {
    const json = JSON.stringify(value);
    batch.push(json);
    batchLength += json.length;
    if (batchLength < PART_LENGTH && index < values.length - 1) return;
    parts.push({ key, json: `[${batch.join()}]` });
    batch = [];
    batchLength = 0;
  }
  await slicer.forEach(values, serializeValue, { itemsPerClockRead: 1 });
  return parts;
}

/** Resolves to a term index as [{ key, json }], which importTermIndex reads without tokenizing. */
export async function exportTermIndex({ termTexts, vocabulary, findTerm }, slicer) {
  const words = vocabulary.listEntries();
  const rowIndexesByTerm = new Map();
  await slicer.forEach(words, ({ term }) => rowIndexesByTerm.set(term, findTerm(term)));
  return [
    ...(await serializeInParts('termTexts', termTexts, slicer)),
    ...(await serializeInParts('words', words, slicer)),
    ...(await serializeInParts('postings', [...rowIndexesByTerm], slicer)),
  ];
}

/** `parts` is an iterable or async iterable of what exportTermIndex gave, in the same order. */
export async function importTermIndex(parts, slicer) {
  const termTexts = [];
  const vocabulary = createVocabulary();
  const rowIndexesByTerm = new Map();
  const readersByKey = {
    termTexts: (termText) => termTexts.push(termText),
    words: vocabulary.addEntry,
    postings: ([term, rowIndexes]) => rowIndexesByTerm.set(term, rowIndexes),
  };
  for await (const { key, json } of parts) {
    await slicer.forEach(JSON.parse(json), readersByKey[key]);
  }
  return createTermIndexFromLists({ termTexts, vocabulary, rowIndexesByTerm });
}
