import {
  listStoredKeys,
  readStoredValueOrDefault,
  removeStoredValues,
  writeStoredValue,
} from '../storage/deviceStorage';

export const MAX_PAST_ROUND_COUNT = 500;
export const CURRENT_ROUND_KEY = 'practice:currentRound';
const PAST_ROUND_KEY_PREFIX = 'practice:pastRound:';

/** Returns an id that is unique on this device and sorts by creation time. */
export function createRoundId() {
  return `${Date.now()}-${Math.random().toString(36).slice(2, 6)}`;
}

function isValidCurrentRound({ round, checkpoint }) {
  return (
    Number.isFinite(checkpoint.time + checkpoint.wallTime) &&
    round.slotIndex in round.slots &&
    round.results.length === round.slots.length &&
    Array.isArray(round.undoStack)
  );
}

/** Resolves to { round, checkpoint }, or null when no round is stored. */
export function readCurrentRound() {
  return readStoredValueOrDefault(CURRENT_ROUND_KEY, null, isValidCurrentRound);
}

export function writeCurrentRound(round, checkpoint) {
  if (!round) return removeStoredValues([CURRENT_ROUND_KEY]);
  return writeStoredValue(CURRENT_ROUND_KEY, { round, checkpoint });
}

/** Resolves to the keys of past rounds, newest first. */
async function listPastRoundKeys() {
  return (await listStoredKeys(PAST_ROUND_KEY_PREFIX)).sort().reverse();
}

function readSummary(key) {
  return readStoredValueOrDefault(key, null, (summary) => Array.isArray(summary.slotResults));
}

/** Resolves to the summary of the round `roundId`, or null. */
export function readPastRound(roundId) {
  return readSummary(PAST_ROUND_KEY_PREFIX + roundId);
}

/** Resolves to the newest `limit` summaries. */
export async function readPastRounds(limit) {
  const keys = (await listPastRoundKeys()).slice(0, limit);
  return (await Promise.all(keys.map(readSummary))).filter(Boolean);
}

export async function writePastRound(summary) {
  await writeStoredValue(PAST_ROUND_KEY_PREFIX + summary.id, summary);
  await removeStoredValues((await listPastRoundKeys()).slice(MAX_PAST_ROUND_COUNT));
}

export function removePastRound(roundId) {
  return removeStoredValues([PAST_ROUND_KEY_PREFIX + roundId]);
}
