import { createPrepSlot, getSlotPeriod } from './formats/slots.js';

export const GRACE_SECONDS = 15;
export const POI_SECONDS = 15;

/** Returns the fields of `motion` that Practice stores, without its related motions and results. */
export function selectPracticeFields({ id, text, infoslide, tournamentName, roundLabel, year }) {
  return { id, text, infoslide, tournamentName, roundLabel, year };
}

/**
 * Returns a new round: plain JSON, whose timestamps (such as `now`) come from the round clock.
 * `mode` is 'auto' or 'manual'. In 'manual', every speech waits for a "resume" action.
 */
export function createRound({ id, startedAt, format, prepSeconds, mode, motion, side }, now) {
  const hasPrep = prepSeconds > 0;
  const slots = hasPrep ? [createPrepSlot(prepSeconds), ...format.slots] : format.slots;
  return {
    id,
    startedAt,
    format: format.family,
    formatName: format.name,
    mode,
    motion: motion && selectPracticeFields(motion),
    side,
    slots,
    // For the current slot, usedMs excludes the time since runningSince.
    results: slots.map(() => ({ usedMs: 0, outcome: null })),
    slotIndex: 0,
    slotEntryTime: now,
    runningSince: hasPrep || mode === 'auto' ? now : null,
    isHeld: false,
    isFinished: false,
    poiEndElapsedMs: null,
    undoStack: [],
    undoExpiryElapsedMs: null,
  };
}

export function isRoundActive(round) {
  return round !== null && !round.isFinished;
}

export function isClockRunning(round) {
  return round.runningSince !== null;
}

export function getCurrentSlot(round) {
  return round.slots[round.slotIndex];
}

/** Returns undefined during the last slot. */
export function getNextSlot(round) {
  return round.slots[round.slotIndex + 1];
}

export function getElapsedMs(round, now) {
  const { usedMs } = round.results[round.slotIndex];
  return isClockRunning(round) ? usedMs + now - round.runningSince : usedMs;
}

/** The one rounding rule, so that the Summary records what the clock showed. */
export function floorToSeconds(durationMs) {
  return Math.floor(durationMs / 1000);
}

export function getElapsedSeconds(round, now) {
  return floorToSeconds(getElapsedMs(round, now));
}

export function getCurrentPeriod(round, now) {
  return getSlotPeriod(getCurrentSlot(round), getElapsedSeconds(round, now));
}

/** Returns 'Prep', 'Running', 'Paused', 'Finished', or 'Ready' for a slot that has not started. */
export function getRoundState(round) {
  if (round.isFinished) return 'Finished';
  if (isClockRunning(round)) return getCurrentSlot(round).isPrep ? 'Prep' : 'Running';
  return round.results[round.slotIndex].usedMs === 0 ? 'Ready' : 'Paused';
}

export function willAutoAdvance(round) {
  return round.mode === 'auto' && !round.isHeld;
}

/** Returns the seconds until the round advances by itself, or null outside the grace period. */
export function getGraceSecondsLeft(round, now) {
  const overtimeSeconds = getElapsedSeconds(round, now) - getCurrentSlot(round).seconds;
  return willAutoAdvance(round) && overtimeSeconds >= 0 ? GRACE_SECONDS - overtimeSeconds : null;
}

/** Returns null unless a point of information is being timed. */
export function getPoiSecondsLeft(round, now) {
  if (round.poiEndElapsedMs === null) return null;
  return Math.ceil((round.poiEndElapsedMs - getElapsedMs(round, now)) / 1000);
}
