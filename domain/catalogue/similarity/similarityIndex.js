import { appendValue } from '../../multimap.js';
import { createTextKey } from '../../text/terms.js';
import { intersectRowSets } from '../rowSets/rowSets.js';
import { buildCandidateSearch } from './candidateSearch.js';
import { convertToConcept, isFramingTerm } from './concepts.js';

const CONTENT_TERM_SCALE = 100;
const FRAMING_TERM_SCALE = 30;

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

export async function buildSimilarityIndex({ motions, textIndex }, slicer) {
  /** Inverse document frequency, as an integer because Math.log's last digit differs by engine. */
  function computeWeight(term) {
    const scale = isFramingTerm(term) ? FRAMING_TERM_SCALE : CONTENT_TERM_SCALE;
    const matchCount = Math.max(textIndex.findTerm(term).length, 1);
    return Math.round(scale * Math.log(1 + motions.length / matchCount));
  }

  const findCandidates = await buildCandidateSearch({ textIndex, computeWeight }, slicer);

  // A text's key is its joined terms, so the text index finds every text that has a term.
  const termlessIndexesByKey = new Map();
  await slicer.forEach(textIndex.termTexts, (termText, index) => {
    if (!termText) appendValue(termlessIndexesByKey, createTextKey(motions[index].text), index);
  });

  function findIndexesByTerms(termText) {
    const rowSet = intersectRowSets(listDistinctTerms(termText).map(textIndex.findRowSet));
    return rowSet.filter((index) => textIndex.termTexts[index] === termText);
  }

  /** Returns the motions whose text has `textKey`, newest first. */
  function findMotionsByTextKey(textKey) {
    const indexes = termlessIndexesByKey.get(textKey) ?? findIndexesByTerms(textKey);
    return indexes.map((index) => motions[index]);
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
    return listDistinctTerms(textKey).map(getFeature);
  }

  /** Returns the library's distinct texts nearest to `textKey`, as [{ textKey, similarity }]. */
  function findNearestTexts(textKey) {
    const features = listFeatures(textKey);
    return findCandidates(features)
      .map((index) => textIndex.termTexts[index])
      .map((nearKey) => ({
        textKey: nearKey,
        similarity: measureSimilarity(features, listFeatures(nearKey)),
      }))
      .sort((left, right) => right.similarity - left.similarity);
  }

  return { findNearestTexts, findMotionsByTextKey };
}
