import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTermIndex } from '../../../domain/catalogue/search/termIndex.js';
import { createRandomGenerator } from '../../../domain/catalogue/shuffle.js';
import {
  buildCandidateSearch,
  CANDIDATE_COUNT,
} from '../../../domain/catalogue/similarity/candidateSearch.js';
import { createTimeSlicer } from '../../../domain/catalogue/timeSlices.js';

const VOCABULARY_SIZE = 300;
const getRandomNumber = createRandomGenerator('candidates');

// Term frequencies follow Zipf's law, so that there are common terms, rare ones and repeated texts.
const generateTerm = () => `w${Math.floor(VOCABULARY_SIZE ** getRandomNumber())}`;
const computeWeight = (term) => Number(term.slice(1));
const sumWeights = (terms) => terms.reduce((sum, term) => sum + computeWeight(term), 0);

function generateTerms() {
  return [...new Set(Array.from({ length: 1 + 6 * getRandomNumber() }, generateTerm))];
}

const rows = Array.from({ length: 1500 }, generateTerms);
const texts = rows.map((terms) => terms.join(' '));
const distinctTextIndexes = [...new Set(texts)].map((text) => texts.indexOf(text));

function scoreEveryRow(draftTerms) {
  return distinctTextIndexes
    .map((index) => {
      const sharedWeight = sumWeights(rows[index].filter((term) => draftTerms.includes(term)));
      return { index, score: sharedWeight ** 2 / sumWeights(rows[index]) };
    })
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .slice(0, CANDIDATE_COUNT)
    .map(({ index }) => index);
}

test('the candidates for a draft are those that scoring every row gives', async () => {
  const slicer = createTimeSlicer();
  const textIndex = await buildTermIndex(texts, (text) => text, slicer);
  const findCandidates = await buildCandidateSearch({ textIndex, computeWeight }, slicer);

  for (const draftTerms of Array.from({ length: 200 }, generateTerms)) {
    const weightedTerms = draftTerms.map((term) => ({ term, weight: computeWeight(term) }));
    assert.deepEqual(
      findCandidates(weightedTerms),
      scoreEveryRow(draftTerms),
      draftTerms.join(' '),
    );
  }
});
