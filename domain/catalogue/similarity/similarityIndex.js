import { convertToConcept, isFramingTerm } from './concepts.js';

const CANDIDATE_COUNT = 40;
const CONTENT_TERM_SCALE = 100;
const FRAMING_TERM_SCALE = 30;

/** Inverse document frequency, as an integer because Math.log's last digit differs by engine. */
function computeWeight(term, matchingMotionCount, motionCount) {
  const scale = isFramingTerm(term) ? FRAMING_TERM_SCALE : CONTENT_TERM_SCALE;
  return Math.round(scale * Math.log(1 + motionCount / Math.max(matchingMotionCount, 1)));
}

function listDistinctTerms(textKey) {
  return [...new Set(textKey.split(' '))];
}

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

/** Returns the entries of `texts` that share the most weight for their length. */
function selectCandidates(texts, sharedWeights) {
  const candidates = [];
  let minScore = 0;
  for (const text of texts) {
    const score = sharedWeights[text.firstIndex] / text.norm;
    if (score <= minScore) continue;
    const position = candidates.findLastIndex((candidate) => candidate.score >= score) + 1;
    candidates.splice(position, 0, { text, score });
    if (candidates.length > CANDIDATE_COUNT) minScore = candidates.pop().score;
  }
  return candidates.map(({ text }) => text);
}

export async function buildSimilarityIndex({ motions, textIndex, indexesByTextKey }, slicer) {
  function createFeature(term) {
    const weight = computeWeight(term, textIndex.findTerm(term).length, motions.length);
    return { concept: convertToConcept(term), weight };
  }

  const featuresByTerm = new Map();
  const getFeature = (term) => featuresByTerm.get(term) ?? createFeature(term);
  const texts = [];
  await slicer.forEach(indexesByTextKey, ([textKey, [firstIndex]]) => {
    const terms = listDistinctTerms(textKey);
    for (const term of terms) {
      if (!featuresByTerm.has(term)) featuresByTerm.set(term, createFeature(term));
    }
    texts.push({ textKey, firstIndex, norm: Math.sqrt(sumWeights(terms.map(getFeature))) });
  });

  /** Returns the library's distinct texts nearest to `textKey`, as [{ textKey, similarity }]. */
  function findNearestTexts(textKey) {
    const terms = listDistinctTerms(textKey);
    const features = terms.map(getFeature);
    const sharedWeights = new Int32Array(motions.length);
    terms.forEach((term, termIndex) => {
      const { weight } = features[termIndex];
      for (const index of textIndex.findTerm(term)) sharedWeights[index] += weight;
    });
    return selectCandidates(texts, sharedWeights)
      .map((text) => ({
        textKey: text.textKey,
        similarity: measureSimilarity(features, listDistinctTerms(text.textKey).map(getFeature)),
      }))
      .sort((left, right) => right.similarity - left.similarity);
  }

  return { findNearestTexts };
}
