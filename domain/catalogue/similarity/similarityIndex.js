import { appendValue } from '../../multimap.js';
import { createTextKey } from '../../text/terms.js';
import { convertToConcept, isFramingTerm } from './concepts.js';

const CANDIDATE_COUNT = 40;
const CONTENT_TERM_SCALE = 100;
const FRAMING_TERM_SCALE = 30;

function sumWeights(features) {
  return features.reduce((sum, { weight }) => sum + weight, 0);
}

function measureCoverage(features, otherFeatures) {
  const otherConcepts = new Set(otherFeatures.map(({ concept }) => concept));
  const sharedFeatures = features.filter(({ concept }) => otherConcepts.has(concept));
  return sumWeights(sharedFeatures) / sumWeights(features);
}

/** The geometric mean of the shares of each text's weight that the other covers: 0 to 1. */
function measureSimilarity(features, otherFeatures) {
  return Math.sqrt(
    measureCoverage(features, otherFeatures) * measureCoverage(otherFeatures, features),
  );
}

/** Returns those of `indexes` that score highest on shared terms alone, without concepts. */
function selectCandidates(indexes, sharedWeights, totalWeights) {
  const candidates = [];
  let minScore = 0;
  for (const index of indexes) {
    const score = (sharedWeights[index] * sharedWeights[index]) / totalWeights[index];
    if (score > minScore) {
      const position = candidates.findLastIndex((candidate) => candidate.score >= score) + 1;
      candidates.splice(position, 0, { index, score });
      if (candidates.length > CANDIDATE_COUNT) minScore = candidates.pop().score;
    }
  }
  return candidates.map(({ index }) => index);
}

export async function buildSimilarityIndex({ motions, textIndex }, slicer) {
  /** Inverse document frequency, as an integer because Math.log's last digit differs by engine. */
  function computeWeight(term) {
    const scale = isFramingTerm(term) ? FRAMING_TERM_SCALE : CONTENT_TERM_SCALE;
    const matchCount = Math.max(textIndex.findTerm(term).length, 1);
    return Math.round(scale * Math.log(1 + motions.length / matchCount));
  }

  function addTermWeight(weightsByMotion, term) {
    const weight = computeWeight(term);
    for (const index of textIndex.findTerm(term)) weightsByMotion[index] += weight;
  }

  const totalWeights = new Int32Array(motions.length);
  const weightedTerms = new Set();
  await slicer.forEach(textIndex.vocabulary.listEntries(), ({ term }) => {
    if (!weightedTerms.has(term)) addTermWeight(totalWeights, term);
    weightedTerms.add(term);
  });

  const indexesByTextKey = new Map();
  const distinctTextIndexes = [];
  await slicer.forEach(motions, ({ text }, index) => {
    // A text's key is its joined terms unless it has none, so it need not be extracted again.
    const textKey = textIndex.termTexts[index] || createTextKey(text);
    if (!indexesByTextKey.has(textKey)) distinctTextIndexes.push(index);
    appendValue(indexesByTextKey, textKey, index);
  });

  /** Returns the motions whose text has `textKey`, newest first. */
  function findMotionsByTextKey(textKey) {
    return (indexesByTextKey.get(textKey) ?? []).map((index) => motions[index]);
  }

  // Only the library's own terms are kept, which bounds the cache and keeps drafts out of it.
  const featuresByTerm = new Map();
  function getFeature(term) {
    if (featuresByTerm.has(term)) return featuresByTerm.get(term);
    const feature = { term, concept: convertToConcept(term), weight: computeWeight(term) };
    if (textIndex.findTerm(term).length > 0) featuresByTerm.set(term, feature);
    return feature;
  }

  function listFeatures(textKey) {
    return [...new Set(textKey.split(' '))].map(getFeature);
  }

  /** Returns the library's distinct texts nearest to `textKey`, as [{ textKey, similarity }]. */
  function findNearestTexts(textKey) {
    const features = listFeatures(textKey);
    const sharedWeights = new Int32Array(motions.length);
    for (const { term } of features) addTermWeight(sharedWeights, term);
    return selectCandidates(distinctTextIndexes, sharedWeights, totalWeights)
      .map((index) => textIndex.termTexts[index])
      .map((nearKey) => ({
        textKey: nearKey,
        similarity: measureSimilarity(features, listFeatures(nearKey)),
      }))
      .sort((left, right) => right.similarity - left.similarity);
  }

  return { findNearestTexts, findMotionsByTextKey };
}
