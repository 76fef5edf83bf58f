import { getCurrentPeriod, getElapsedMs } from './round.js';
import { stopClock } from './transitions.js';

const UNDO_WINDOW_MS = 60_000;
const MAX_UNDO_DEPTH = 20;

/**
 * Returns `nextRound` with an undo entry that restores `round`. The stack expires once the clock
 * has run for UNDO_WINDOW_MS, so that an undo can never discard a speech that is well under way.
 */
export function pushUndoEntry(round, nextRound, action, now) {
  const { results, slotIndex, runningSince, isHeld, isFinished, poiEndElapsedMs } = round;
  const snapshot = { results, slotIndex, runningSince, isHeld, isFinished, poiEndElapsedMs };
  const undoStack = [...round.undoStack, { action, time: now, snapshot }].slice(-MAX_UNDO_DEPTH);
  return setUndoStack(nextRound, undoStack, now);
}

function setUndoStack(round, undoStack, now) {
  return { ...round, undoStack, undoExpiryElapsedMs: getElapsedMs(round, now) + UNDO_WINDOW_MS };
}

export function clearUndoStack(round) {
  return { ...round, undoStack: [], undoExpiryElapsedMs: null };
}

/** Returns the name of the action that "undo" would revert, or undefined. */
export function getUndoableAction(round) {
  return round.undoStack.at(-1)?.action;
}

/**
 * Within UNDO_WINDOW_MS the speaker is assumed to have continued, so the time since the action
 * counts. After it, the slot is restored paused, with the time that it had at the action.
 * A slot that is restored in overtime is held, or it could advance again at once.
 */
export function undoLastAction(round, now) {
  const entry = round.undoStack.at(-1);
  if (!entry) return round;
  const snapshotRound = { ...round, ...entry.snapshot };
  const isRecent = now - entry.time <= UNDO_WINDOW_MS;
  const restoredRound = isRecent ? snapshotRound : stopClock(snapshotRound, entry.time);
  const isInOvertime = getCurrentPeriod(restoredRound, now) === 'overtime';
  return setUndoStack(
    { ...restoredRound, isHeld: restoredRound.isHeld || isInOvertime },
    round.undoStack.slice(0, -1),
    now,
  );
}
