import { formatDate, joinDetails } from '../display.js';
import { formatDuration } from './durations.js';
import { floorToSeconds } from './round.js';

export const OUTCOME_LABELS = { skipped: 'Skipped', autoAdvanced: 'Moved on by itself' };

function createSlotResult({ name, side, seconds }, { usedMs, outcome }) {
  const usedSeconds = floorToSeconds(usedMs);
  return {
    name,
    side,
    seconds,
    usedSeconds,
    outcome: usedSeconds === 0 ? 'skipped' : (outcome ?? 'completed'),
  };
}

export function hasUsedTime(round) {
  return round.results.some(({ usedMs }) => floorToSeconds(usedMs) > 0);
}

/** Returns what is kept of a finished round. `prepResult` is null for a round without prep. */
export function createRoundSummary(round) {
  const { id, startedAt, format, formatName, motion, side, slots } = round;
  const results = slots.map((slot, index) => createSlotResult(slot, round.results[index]));
  return {
    id,
    startedAt,
    format,
    formatName,
    motion,
    side,
    prepResult: slots[0].isPrep ? results[0] : null,
    slotResults: slots[0].isPrep ? results.slice(1) : results,
  };
}

export function getOvertimeSeconds({ seconds, usedSeconds }) {
  return Math.max(usedSeconds - seconds, 0);
}

export function calculateTotals({ slotResults }) {
  return {
    completedCount: slotResults.filter(({ outcome }) => outcome !== 'skipped').length,
    usedSeconds: slotResults.reduce((total, result) => total + result.usedSeconds, 0),
    overtimeSeconds: slotResults.reduce((total, result) => total + getOvertimeSeconds(result), 0),
  };
}

/** Returns one line, such as "Prime Minister: 7:20 of 7:00 · 0:20 over". */
export function describeSlotResult(result) {
  const overtimeSeconds = getOvertimeSeconds(result);
  return joinDetails([
    `${result.name}: ${formatDuration(result.usedSeconds)} of ${formatDuration(result.seconds)}`,
    overtimeSeconds > 0 && `${formatDuration(overtimeSeconds)} over`,
    OUTCOME_LABELS[result.outcome],
  ]);
}

export function formatSummaryForCopy({ formatName, startedAt, motion, slotResults }) {
  const heading = joinDetails([formatName, formatDate(startedAt), motion?.text]);
  return [heading, '', ...slotResults.map(describeSlotResult)].join('\n');
}
