import { formatNumber } from '../display.js';
import { BP_POINTS, RESULTS } from './results.js';
import { formatPoints, formatSpeaks, MISSING_VALUE } from './statText.js';

function calculateWinPercent({ wins, losses }) {
  return wins + losses > 0 ? Math.round((100 * wins) / (wins + losses)) : null;
}

const METRICS = [
  { label: 'Average speaks', getValue: (summary) => summary.avgSpeaks, formatValue: formatSpeaks },
  { label: 'Best speech', getValue: (summary) => summary.bestSpeaks },
  {
    label: 'Points a round',
    getValue: (summary) => summary.pointsPerRound,
    formatValue: formatPoints,
    needsPlacings: true,
  },
  { label: 'Firsts', getValue: (summary) => summary.placings?.[0] ?? null, needsPlacings: true },
  { label: 'Win rate', getValue: calculateWinPercent, formatValue: (percent) => `${percent}%` },
  { label: 'Wins', getValue: (summary) => summary.wins },
  { label: 'Breaks', getValue: (summary) => summary.breaks },
  { label: 'Outrounds won', getValue: (summary) => summary.outroundsAdvanced },
  { label: 'Rounds debated', getValue: (summary) => summary.roundsDebated },
  { label: 'Tournaments', getValue: (summary) => summary.tournaments },
];

const RESULT_SCORES = new Map([
  ...BP_POINTS,
  [RESULTS.win, 1],
  [RESULTS.loss, 0],
  [RESULTS.advanced, 1],
  [RESULTS.eliminated, 0],
]);

/** Returns 0 or 1, or null for a tie or a missing value. */
function findHigherIndex([left, right]) {
  if (left === null || right === null || left === right) return null;
  return left > right ? 0 : 1;
}

/** Returns a pair of summaries for each format that both debated, starting with the best evidenced. */
export function pairSharedFormats(stats, otherStats) {
  const getSmallerSampleSize = ([left, right]) => Math.min(left.speeches, right.speeches);
  return stats.formats
    .map((summary) => [summary, otherStats.formats.find(({ format }) => format === summary.format)])
    .filter(([, otherSummary]) => otherSummary)
    .sort((left, right) => getSmallerSampleSize(right) - getSmallerSampleSize(left));
}

/** Returns { label, texts, higherIndex } for each metric of two summaries of one format. */
export function compareSummaries(summaries) {
  const hasPlacings = summaries.some(({ placings }) => placings);
  return METRICS.filter(({ needsPlacings }) => hasPlacings || !needsPlacings).map(
    ({ label, getValue, formatValue = formatNumber }) => {
      const values = summaries.map(getValue);
      const texts = values.map((value) => (value === null ? MISSING_VALUE : formatValue(value)));
      return { label, texts, higherIndex: findHigherIndex(values) };
    },
  );
}

/** Returns the index of the side whose team finished ahead in a meeting, or null. */
export function findLeadingSide({ sides }) {
  return findHigherIndex(sides.map(({ result }) => RESULT_SCORES.get(result) ?? null));
}

/** Returns a row like those of compareSummaries, counting who finished ahead in `meetings`. */
export function compareMeetings(meetings) {
  const leadingSides = meetings.map(findLeadingSide);
  const counts = [0, 1].map((side) => leadingSides.filter((leader) => leader === side).length);
  return {
    label: 'Finished ahead',
    texts: counts.map(formatNumber),
    higherIndex: findHigherIndex(counts),
  };
}
