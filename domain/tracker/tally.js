import { sumNumbers } from '../numbers.js';
import { BP_POINTS, isLoss, isWin, RESULTS } from './results.js';

/** Rounds half up in integers, because (75.35).toFixed(1) is 75.3. Null for no `values`. */
export function calculateAverage(values, decimalCount) {
  if (values.length === 0) return null;
  const totalHundredths = sumNumbers(values.map((value) => Math.round(value * 100)));
  const scale = 10 ** decimalCount;
  return Math.round((totalHundredths * scale) / (100 * values.length)) / scale;
}

function countEntries(entries, field, value) {
  return entries.filter((entry) => entry[field] === value).length;
}

/** Totals a speaker's `entries`. Results are the team's, whether or not the person spoke. */
export function tallyDebates(entries) {
  const scores = entries.map(({ speaks }) => speaks).filter((speaks) => speaks !== null);
  const points = entries
    .filter(({ result }) => BP_POINTS.has(result))
    .map(({ result }) => BP_POINTS.get(result));
  const hasPlacings = points.length > 0;
  return {
    roundsDebated: countEntries(entries, 'hasParticipated', true),
    speeches: scores.length,
    avgSpeaks: calculateAverage(scores, 1),
    bestSpeaks: scores.length > 0 ? Math.max(...scores) : null,
    wins: entries.filter(isWin).length,
    losses: entries.filter(isLoss).length,
    teamPoints: hasPlacings ? sumNumbers(points) : null,
    pointsPerRound: calculateAverage(points, 2),
    placings: hasPlacings
      ? [...BP_POINTS.keys()].map((placing) => countEntries(entries, 'result', placing))
      : null,
    outroundsAdvanced: countEntries(entries, 'result', RESULTS.advanced),
    outroundsEliminated: countEntries(entries, 'result', RESULTS.eliminated),
  };
}

export function tallyJudging(entries) {
  return {
    chair: countEntries(entries, 'role', 'Chair'),
    panellist: countEntries(entries, 'role', 'Panellist'),
    trainee: countEntries(entries, 'role', 'Trainee'),
  };
}
