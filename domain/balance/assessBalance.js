import { sumNumbers } from '../numbers.js';
import { BP_POSITIONS } from '../positions.js';
import { computeBinomialPValue, computeChiSquaredPValue } from './distributions.js';

export const MIN_ROOM_COUNT = 10;
export const SIGNIFICANCE_LEVEL = 0.05;

const POINTS_BY_RANK = [3, 2, 1, 0];
const POINTS_BY_ADVANCEMENT = [1, 0];

/**
 * Tests whether the four positions score alike, given that each room shares out the same points.
 * With points for ranks this statistic is Friedman's, and with points for advancing it is
 * Cochran's Q. Both allow for the four results of one room not being independent.
 */
function testPositions(positions, points) {
  const countRows = BP_POSITIONS.map((position) => positions[position] ?? []);
  const sumOverTeams = (counts, getValue) =>
    sumNumbers(counts.map((count, index) => count * getValue(points[index])));
  const teamCounts = countRows.map(sumNumbers);
  const averageOverAllTeams = (getValue) =>
    sumNumbers(countRows.map((counts) => sumOverTeams(counts, getValue))) / sumNumbers(teamCounts);

  const mean = averageOverAllTeams((value) => value);
  const variance = averageOverAllTeams((value) => (value - mean) ** 2);
  const zScores = countRows.map((counts, index) => {
    const standardError = Math.sqrt(teamCounts[index] * variance);
    return standardError > 0 ? sumOverTeams(counts, (value) => value - mean) / standardError : 0;
  });
  const dependenceFactor = (BP_POSITIONS.length - 1) / BP_POSITIONS.length;
  return {
    roomCount: Math.max(...teamCounts),
    pValue: computeChiSquaredPValue(dependenceFactor * sumNumbers(zScores.map((z) => z ** 2))),
    bestPosition: BP_POSITIONS[zScores.indexOf(Math.max(...zScores))],
  };
}

function testWins({ governmentWins, oppositionWins }) {
  const roomCount = governmentWins + oppositionWins;
  return {
    roomCount,
    pValue: computeBinomialPValue(governmentWins, roomCount),
    bestPosition: governmentWins > oppositionWins ? 'Government' : 'Opposition',
  };
}

const TESTS_BY_KIND = {
  wins: { testName: 'exact binomial test', runTest: testWins },
  ranks: {
    testName: 'Friedman test',
    runTest: ({ positions }) => testPositions(positions, POINTS_BY_RANK),
  },
  advancing: {
    testName: 'Cochran’s Q test',
    runTest: ({ positions }) => testPositions(positions, POINTS_BY_ADVANCEMENT),
  },
};

function getVerdict(roomCount, pValue) {
  if (roomCount < MIN_ROOM_COUNT) return 'tooFewRooms';
  return pValue < SIGNIFICANCE_LEVEL ? 'skewed' : 'balanced';
}

/**
 * Returns a motion's `results` with `{ roomCount, verdict, testName, pValue, favouredPosition }`,
 * or null without results. `pValue` is null with too few rooms, and `favouredPosition` is null
 * unless the motion is skewed.
 */
export function assessBalance(results) {
  // A device's download may hold a kind of results that a later server added.
  const test = TESTS_BY_KIND[results?.kind];
  if (!test) return null;
  const { roomCount, pValue, bestPosition } = test.runTest(results);
  const verdict = getVerdict(roomCount, pValue);
  return {
    ...results,
    roomCount,
    verdict,
    testName: test.testName,
    pValue: verdict === 'tooFewRooms' ? null : Number(pValue.toFixed(6)),
    favouredPosition: verdict === 'skewed' ? bestPosition : null,
  };
}
