import { distance } from 'fastest-levenshtein';
import { appendValue } from '../../multimap.js';
import { convertToTerm } from '../../text/terms.js';

const MIN_LENGTH_FOR_TWO_EDITS = 6;
const BUCKET_KEY_LENGTH = 2;

function getBucketKey(word) {
  return word.slice(0, BUCKET_KEY_LENGTH);
}

function sortLetters(word) {
  return [...word].sort().join('');
}

function countEdits(word, otherWord) {
  const editCount = distance(word, otherWord);
  const isTransposition = editCount === 2 && sortLetters(word) === sortLetters(otherWord);
  return isTransposition ? 1 : editCount;
}

/** Commonest first, then by word, so that no result depends on the order of indexing. */
export function compareByFrequency(left, right) {
  return right.count - left.count || (left.word < right.word ? -1 : 1);
}

/** The words of one indexed field, each as { word, term, count }. */
export function createVocabulary() {
  const entriesByWord = new Map();
  const entriesByBucket = new Map();

  function addEntry(entry) {
    entriesByWord.set(entry.word, entry);
    const wordKey = getBucketKey(entry.word);
    const termKey = getBucketKey(entry.term);
    appendValue(entriesByBucket, wordKey, entry);
    if (termKey !== wordKey) appendValue(entriesByBucket, termKey, entry);
    return entry;
  }

  /** Counts one occurrence of `word` and returns its term. */
  function addWord(word) {
    const entry =
      entriesByWord.get(word) ?? addEntry({ word, term: convertToTerm(word), count: 0 });
    entry.count += 1;
    return entry.term;
  }

  /** Adds an entry of another vocabulary. Both may then share it, so addWord must not follow. */
  function mergeEntry(entry) {
    const ownEntry = entriesByWord.get(entry.word);
    if (ownEntry) ownEntry.count += entry.count;
    else addEntry(entry);
  }

  /** Returns the entries whose word or term starts with `prefix`. One may be listed twice. */
  function findByPrefix(prefix) {
    const bucketKeys =
      prefix.length < BUCKET_KEY_LENGTH
        ? [...entriesByBucket.keys()].filter((key) => key.startsWith(prefix))
        : [getBucketKey(prefix)];
    const hasPrefix = ({ word, term }) => word.startsWith(prefix) || term.startsWith(prefix);
    return bucketKeys.flatMap((key) => entriesByBucket.get(key)?.filter(hasPrefix) ?? []);
  }

  /** Returns the words that `word` may be a mistyping of: fewest edits, then commonest, first. */
  function findCorrections(word) {
    const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
    const corrections = [];
    for (const entry of entriesByWord.values()) {
      if (Math.abs(entry.word.length - word.length) > maxEditCount) continue;
      const editCount = countEdits(word, entry.word);
      if (editCount <= maxEditCount) corrections.push({ ...entry, editCount });
    }
    return corrections
      .sort((left, right) => left.editCount - right.editCount || compareByFrequency(left, right))
      .map((correction) => correction.word);
  }

  function listEntries() {
    return [...entriesByWord.values()];
  }

  return { addEntry, addWord, mergeEntry, listEntries, findByPrefix, findCorrections };
}
