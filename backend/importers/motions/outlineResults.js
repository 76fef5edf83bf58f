import { BP_POSITIONS } from '../../../domain/positions.js';

const STATS_LINE = /\b(OG|OO|CG|CO|Balance|Veto) ?\$stats ?(\d{1,6}(?: ?, ?\d{1,6})+)$/i;

export function isStatsLine(text) {
  return text.includes('$stats');
}

// A motion set for two rounds has lines for each ("QF OG", "ESL SF OG"), whose counts add up.
function sumCountsByLabel(lines) {
  const totals = {};
  for (const line of lines) {
    const match = line.replace(/\s+/g, ' ').match(STATS_LINE);
    if (!match) continue;
    const label = match[1].toUpperCase();
    const counts = match[2].split(',').map(Number);
    totals[label] ??= counts.map(() => 0);
    if (totals[label].length !== counts.length) continue;
    totals[label] = totals[label].map((total, index) => total + counts[index]);
  }
  return totals;
}

function createPositionResults(totals) {
  const outcomeCount = totals.OG?.length;
  const kind = { 2: 'advancing', 4: 'ranks' }[outcomeCount];
  if (!kind || BP_POSITIONS.some((position) => totals[position]?.length !== outcomeCount))
    return null;
  return {
    kind,
    positions: Object.fromEntries(BP_POSITIONS.map((position) => [position, totals[position]])),
  };
}

function createWinResults({ BALANCE: balance, VETO: vetoes }) {
  if (!balance && !vetoes) return null;
  const [governmentWins, oppositionWins, roundRoomCount] = balance ?? [0, 0];
  return {
    kind: 'wins',
    governmentWins,
    oppositionWins,
    ...(roundRoomCount !== undefined && { roundRoomCount }),
    ...(vetoes && { governmentVetoes: vetoes[0], oppositionVetoes: vetoes[1] }),
  };
}

/** Returns the results that a motion's `$stats` lines hold, or null. */
export function parseStatsLines(lines) {
  const totals = sumCountsByLabel(lines);
  return createPositionResults(totals) ?? createWinResults(totals);
}
