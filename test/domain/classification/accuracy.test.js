import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { mapTopicLabels } from '../../../domain/classification/topicLabels.js';
import { classifyTopics } from '../../../domain/classification/topics.js';
import { inferTournamentFacets } from '../../../domain/classification/tournamentFacets.js';
import { NEEDS_REFERENCE_DATA } from '../../support/referenceData.js';
import { readMotionbotEvents, readOutlineEvents } from './fixtures/referenceEvents.js';
import { isInTuningHalf, readHelloMotions } from './fixtures/referenceMotions.js';

const ENGLISH_WORDING = /\b(this house|TH(W|BT?|R|S|O|P)?|that|should|would)\b/i;

/** Prints and returns the share of `items` that satisfy `predicate`. */
function reportShare(context, description, items, predicate) {
  const count = items.filter(predicate).length;
  const share = count / items.length;
  context.diagnostic(`${description}: ${(100 * share).toFixed(1)}% (${count} of ${items.length})`);
  return share;
}

function agreesWithLabels({ text, infoslide, labels }) {
  return mapTopicLabels(labels).includes(classifyTopics(text, infoslide)[0]);
}

describe('topics of the Hello Motions collection', NEEDS_REFERENCE_DATA, () => {
  let motions;
  before(() => {
    motions = readHelloMotions();
  });

  test('90% of English motions get a topic', (context) => {
    const englishMotions = motions.filter(({ text }) => ENGLISH_WORDING.test(text));
    const hasTopic = ({ text, infoslide }) => classifyTopics(text, infoslide).length > 0;
    assert.ok(reportShare(context, 'coverage', englishMotions, hasTopic) >= 0.9);
  });

  for (const [halfName, isTuningHalf] of [
    ['tuning', true],
    ['held-out', false],
  ]) {
    test(`the first topic agrees with a label on 80% of the ${halfName} half`, (context) => {
      const half = motions.filter(
        ({ text, labels }) => labels.length > 0 && isInTuningHalf(text) === isTuningHalf,
      );
      assert.ok(reportShare(context, 'agreement', half, agreesWithLabels) >= 0.8);
    });
  }
});

describe('facets of labelled tournaments', NEEDS_REFERENCE_DATA, () => {
  let eventsBySubset;
  before(() => {
    const motionbot = readMotionbotEvents();
    const outlines = readOutlineEvents();
    const all = [...motionbot, ...outlines];
    const heldOut = all.filter(
      ({ tournament }) => !isInTuningHalf(tournament.series ?? tournament.name),
    );
    eventsBySubset = { all, heldOut, motionbot, outlines };
  });

  for (const facet of ['format', 'level', 'region']) {
    test(`95% of inferred ${facet}s are right`, (context) => {
      const precisionBySubset = {};
      for (const [subset, events] of Object.entries(eventsBySubset)) {
        const outcomes = events
          .filter(({ accepted }) => accepted[facet].length > 0)
          .map(({ tournament, accepted }) => {
            const value = inferTournamentFacets(tournament)[facet];
            return { isInferred: value !== null, isCorrect: accepted[facet].includes(value) };
          });
        if (outcomes.length === 0) continue;
        const inferred = outcomes.filter(({ isInferred }) => isInferred);
        reportShare(context, `${subset} coverage`, outcomes, ({ isInferred }) => isInferred);
        precisionBySubset[subset] = reportShare(
          context,
          `${subset} precision`,
          inferred,
          ({ isCorrect }) => isCorrect,
        );
      }
      assert.ok(precisionBySubset.all >= 0.95);
    });
  }
});
