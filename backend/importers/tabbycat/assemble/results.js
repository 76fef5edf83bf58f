import { BP_POSITIONS } from '../../../../domain/positions.js';

const RANKS = ['first', 'second', 'third', 'fourth'];
const OUTROUND_RESULTS = ['advanced', 'eliminated'];
const PRELIMINARY_RESULTS_BY_SIDE_COUNT = { 2: ['win', 'loss'], 4: RANKS };

/** Returns the results that a team can have in a round, best first. */
function listPossibleResults(stage, sideCount) {
  if (stage === 'elimination') return OUTROUND_RESULTS;
  return PRELIMINARY_RESULTS_BY_SIDE_COUNT[sideCount] ?? [];
}

/** Returns the result that a cell's `resultCode` stands for, or null for none. */
export function decodeResult(resultCode, stage, sideCount) {
  const results = listPossibleResults(stage, sideCount);
  return results[results.length - resultCode] ?? null;
}

function countResults(round, teams, position) {
  const sideCount = round.sideLabels.length;
  const results = teams
    .filter((team) => team.position === position)
    .map(({ resultCode }) => decodeResult(resultCode, round.stage, sideCount));
  return listPossibleResults(round.stage, sideCount).map(
    (possibleResult) => results.filter((result) => result === possibleResult).length,
  );
}

function tallyDebates(round, debates) {
  const teams = debates.flatMap((debate) => debate.teams);
  if (!teams.some(({ position }) => position)) return null;
  if (round.sideLabels.length === 2) {
    const [governmentWins, oppositionWins] = countResults(round, teams, 'Government');
    return { kind: 'wins', governmentWins, oppositionWins };
  }
  const counts = BP_POSITIONS.map((position) => [position, countResults(round, teams, position)]);
  return {
    kind: round.stage === 'elimination' ? 'advancing' : 'ranks',
    positions: Object.fromEntries(counts),
  };
}

export function isDebateDecided({ teams }) {
  return teams.length > 1 && teams.every(({ resultCode }) => resultCode > 0);
}

/** Returns a motion's results by position in the shape of `motions.results`, or null. */
export function assembleMotionResults(round, motionIndex) {
  const debates = round.debates.filter(isDebateDecided);
  const motionDebates = debates.filter((debate) => debate.motionIndex === motionIndex);
  const results = round.motions[motionIndex].publishedResults ?? tallyDebates(round, motionDebates);
  const hasRoomCount = results?.kind === 'wins' && round.motions.length > 1 && debates.length > 0;
  return hasRoomCount ? { ...results, roundRoomCount: debates.length } : results;
}
