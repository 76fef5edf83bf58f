import { appendValue } from '../../../../domain/multimap.js';
import { isSameRound } from '../../../../domain/rounds/roundLabel.js';
import { extractTerms } from '../../../../domain/text/terms.js';
import { createSignatures } from './fingerprints.js';

// Unrelated tournaments often share a motion or two.
export const MIN_MATCH_COUNT = 3;
const MIN_SHARED_TERM_RATIO = 0.7;
// Beyond these sizes a "tournament" is a bare list, and comparing every pair would be quadratic.
const MAX_SCANNED_MOTION_COUNT = 300;
const MAX_MOTIONS_PER_SIGNATURE = 20;

const termSets = new WeakMap();
const signatureIndexes = new WeakMap();

function getTermSet(motion) {
  if (!termSets.has(motion)) termSets.set(motion, new Set(extractTerms(motion.text)));
  return termSets.get(motion);
}

/** Returns the shared terms as a ratio of both motions' terms, and of the shorter motion's. */
function compareTerms(leftTerms, rightTerms) {
  let sharedCount = 0;
  for (const term of leftTerms) if (rightTerms.has(term)) sharedCount += 1;
  return {
    similarity: sharedCount / (leftTerms.size + rightTerms.size - sharedCount),
    containment: sharedCount / Math.min(leftTerms.size, rightTerms.size),
  };
}

function createIndexKeys(motion) {
  const terms = extractTerms(motion.text);
  return [terms.join(' '), ...createSignatures(terms)];
}

// A tournament's motions are only ever appended to, so its index catches up instead of rebuilding.
function getSignatureIndex(motions) {
  const index = signatureIndexes.get(motions) ?? { motionsByKey: new Map(), indexedCount: 0 };
  for (const motion of motions.slice(index.indexedCount)) {
    for (const key of createIndexKeys(motion)) appendValue(index.motionsByKey, key, motion);
  }
  index.indexedCount = motions.length;
  signatureIndexes.set(motions, index);
  return index.motionsByKey;
}

function findCandidates(listedMotion, libraryMotions) {
  if (libraryMotions.length <= MAX_SCANNED_MOTION_COUNT) return libraryMotions;
  const motionsByKey = getSignatureIndex(libraryMotions);
  return new Set(
    createIndexKeys(listedMotion).flatMap(
      (key) => motionsByKey.get(key)?.slice(0, MAX_MOTIONS_PER_SIGNATURE) ?? [],
    ),
  );
}

function findOverlappingPairs(listedMotions, libraryMotions) {
  const pairs = [];
  for (const listed of listedMotions) {
    for (const stored of findCandidates(listed, libraryMotions)) {
      const { similarity, containment } = compareTerms(getTermSet(listed), getTermSet(stored));
      if (containment < MIN_SHARED_TERM_RATIO) continue;
      const sharesRound = isSameRound(listed.roundLabel, stored.roundLabel);
      pairs.push({ listed, stored, similarity, sharesRound });
    }
  }
  return pairs;
}

function isSimilar({ similarity }) {
  return similarity >= MIN_SHARED_TERM_RATIO;
}

export function sharesLabelledRound({ stored, sharesRound }) {
  return sharesRound && stored.roundLabel !== '';
}

function isSimilarOrSameRound(pair) {
  return isSimilar(pair) || sharesLabelledRound(pair);
}

// A motion stored under "Quarterfinals / ESL Semifinals" stands for a row of each round.
function coversSeveralRows({ listed, stored, sharesRound }) {
  return sharesRound && stored.roundLabel.length > listed.roundLabel.length;
}

// Each library motion is taken once, so that similar options in one round stay apart.
function assignPairs(pairs) {
  const matches = new Map();
  const takenMotions = new Set();
  pairs.sort(
    (left, right) =>
      isSimilar(right) - isSimilar(left) ||
      right.sharesRound - left.sharesRound ||
      right.similarity - left.similarity,
  );
  for (const pair of pairs) {
    if (matches.has(pair.listed)) continue;
    if (takenMotions.has(pair.stored) && !(isSimilar(pair) && coversSeveralRows(pair))) continue;
    matches.set(pair.listed, pair.stored);
    takenMotions.add(pair.stored);
  }
  return matches;
}

export function countMatchingMotions(listedMotions, libraryMotions) {
  return assignPairs(findOverlappingPairs(listedMotions, libraryMotions).filter(isSimilar)).size;
}

/**
 * Returns a Map from listed motions to the motions of the same tournament that they repeat, among the
 * pairs that `isAllowed`. Once several motions match, a shortened or reworded one matches in its round.
 */
export function matchMotions(listedMotions, libraryMotions, isAllowed) {
  const pairs = findOverlappingPairs(listedMotions, libraryMotions).filter(isAllowed);
  const matches = assignPairs(pairs.filter(isSimilar));
  if (matches.size < MIN_MATCH_COUNT) return matches;
  return assignPairs(pairs.filter(isSimilarOrSameRound));
}

/** Returns the motion of one tournament that `listedMotion` repeats, or shortens in its own round. */
export function findRepeatedMotion(listedMotion, libraryMotions) {
  const pairs = findOverlappingPairs([listedMotion], libraryMotions);
  return assignPairs(pairs.filter(isSimilarOrSameRound)).get(listedMotion);
}
