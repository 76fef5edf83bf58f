import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assessBalance } from '../../../domain/balance/assessBalance.js';
import { computeChiSquaredPValue } from '../../../domain/balance/distributions.js';
import { shuffleFirst } from '../../../domain/catalogue/shuffle.js';

const POSITIONS = ['OG', 'OO', 'CG', 'CO'];

const assessWins = (governmentWins, oppositionWins) =>
  assessBalance({ kind: 'wins', governmentWins, oppositionWins });
const assessPositions = (kind, [OG, OO, CG, CO]) =>
  assessBalance({ kind, positions: { OG, OO, CG, CO } });

function assertClose(actual, expected) {
  assert.ok(Math.abs(actual - expected) < 1e-5, `${actual} is not close to ${expected}`);
}

test('a motion without results has no balance', () => {
  assert.equal(assessBalance(null), null);
});

test('5 wins to 15 is skewed towards Opposition', () => {
  assert.deepEqual(assessWins(5, 15), {
    kind: 'wins',
    governmentWins: 5,
    oppositionWins: 15,
    roomCount: 20,
    verdict: 'skewed',
    testName: 'exact binomial test',
    pValue: 0.041389,
    favouredPosition: 'Opposition',
  });
});

test('14 wins to 6 could be chance, so no side is favoured', () => {
  const { verdict, favouredPosition } = assessWins(14, 6);
  assert.deepEqual([verdict, favouredPosition], ['balanced', null]);
});

test('nine rooms are too few, even for a clean sweep', () => {
  assert.equal(assessWins(9, 0).verdict, 'tooFewRooms');
});

test('an even split of thousands of rooms has a p-value of 1', () => {
  assert.equal(assessWins(1500, 1500).pValue, 1);
});

test('chi-squared p-values agree with the published critical values', () => {
  assertClose(computeChiSquaredPValue(0), 1);
  assertClose(computeChiSquaredPValue(7.8147), 0.05);
  assertClose(computeChiSquaredPValue(16.266), 0.001);
});

test('ranks are tested with Friedman’s statistic', () => {
  const counts = [
    [1, 1, 2, 8],
    [7, 3, 1, 1],
    [2, 4, 4, 2],
    [2, 4, 5, 1],
  ];
  // 12 / (n k (k + 1)) × the sum of squared rank sums − 3 n (k + 1), for n = 12 and k = 4.
  const statistic = (41 ** 2 + 20 ** 2 + 30 ** 2 + 29 ** 2) / 20 - 180;
  const { pValue, favouredPosition } = assessPositions('ranks', counts);
  assertClose(pValue, computeChiSquaredPValue(statistic));
  assert.equal(favouredPosition, 'OO');
});

test('advancing is tested with Cochran’s Q', () => {
  const { pValue } = assessPositions('advancing', [
    [13, 3],
    [8, 8],
    [7, 9],
    [4, 12],
  ]);
  // k (k − 1) × the squared deviations from 8, over n × 2 × (k − 2), for n = 16 and k = 4.
  assertClose(pValue, computeChiSquaredPValue((12 * (25 + 0 + 1 + 16)) / 64));
});

test('about one fair BP motion in twenty is called skewed', () => {
  const verdicts = Array.from({ length: 2000 }, (_, motionIndex) => {
    const counts = POSITIONS.map(() => [0, 0, 0, 0]);
    for (let roomIndex = 0; roomIndex < 20; roomIndex += 1) {
      shuffleFirst(counts, 4, `${motionIndex} ${roomIndex}`).forEach((rankCounts, rankIndex) => {
        rankCounts[rankIndex] += 1;
      });
    }
    return assessPositions('ranks', counts).verdict;
  });
  const skewedShare = verdicts.filter((verdict) => verdict === 'skewed').length / verdicts.length;
  assert.ok(skewedShare > 0.035 && skewedShare < 0.065, `skewedShare=${skewedShare}`);
});
