import { isSameRound } from '../../../../domain/rounds/roundLabel.js';
import { extractTerms } from '../../../../domain/text/terms.js';
import { createSignatures } from './fingerprints.js';
import { appendValue } from './multimap.js';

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

/** Returns the share of their combined terms that both motions hold. */
function measureSimilarity(leftMotion, rightMotion) {
  if (leftMotion.text === rightMotion.text) return 1;
  const leftTerms = getTermSet(leftMotion);
  const rightTerms = getTermSet(rightMotion);
  let sharedCount = 0;
  for (const term of leftTerms) if (rightTerms.has(term)) sharedCount += 1;
  return sharedCount / (leftTerms.size + rightTerms.size - sharedCount);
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

/** Returns every pair that could be one motion: those of one round first, then the most similar. */
function findSimilarPairs(listedMotions, libraryMotions) {
  const pairs = [];
  for (const listed of listedMotions) {
    for (const stored of findCandidates(listed, libraryMotions)) {
      const similarity = measureSimilarity(listed, stored);
      if (similarity < MIN_SHARED_TERM_RATIO) continue;
      const sharesRound = isSameRound(listed.roundLabel, stored.roundLabel);
      pairs.push({ listed, stored, similarity, sharesRound });
    }
  }
  return pairs.sort(
    (left, right) => right.sharesRound - left.sharesRound || right.similarity - left.similarity,
  );
}

// A motion stored under "Quarterfinals / ESL Semifinals" stands for a row of each round.
function coversSeveralRows({ listed, stored, sharesRound }) {
  return sharesRound && stored.roundLabel.length > listed.roundLabel.length;
}

/**
 * Returns a Map from listed motions to the library motions that they repeat. Each library motion is
 * taken once, so that similar options in one round stay apart. `isAllowed(pair)` may veto a pair.
 */
export function matchMotions(listedMotions, libraryMotions, isAllowed = () => true) {
  const matches = new Map();
  const takenMotions = new Set();
  for (const pair of findSimilarPairs(listedMotions, libraryMotions).filter(isAllowed)) {
    if (matches.has(pair.listed)) continue;
    if (takenMotions.has(pair.stored) && !coversSeveralRows(pair)) continue;
    matches.set(pair.listed, pair.stored);
    takenMotions.add(pair.stored);
  }
  return matches;
}
