import { getElapsedMs, POI_SECONDS } from './round.js';
import { advanceRound } from './timeline.js';
import {
  endSlot,
  enterSlot,
  finishRound,
  startClock,
  stopClock,
  updateCurrentResult,
} from './transitions.js';
import { pushUndoEntry, undoLastAction } from './undo.js';

function returnToPreviousSlot(round, now) {
  return round.slotIndex === 0 ? round : enterSlot(stopClock(round, now), round.slotIndex - 1, now);
}

function resetSlot(round, now) {
  const clearedRound = updateCurrentResult(stopClock(round, now), { usedMs: 0 });
  return { ...clearedRound, isHeld: false, poiEndElapsedMs: null };
}

const ACTION_HANDLERS = {
  pause: stopClock,
  resume: startClock,
  next: (round, now) => endSlot(round, now, 'completed'),
  skip: (round, now) => endSlot(round, now, 'skipped'),
  previous: returnToPreviousSlot,
  reset: resetSlot,
  finish: finishRound,
  hold: (round) => ({ ...round, isHeld: true }),
  startPoi: (round, now) => ({
    ...round,
    poiEndElapsedMs: getElapsedMs(round, now) + POI_SECONDS * 1000,
  }),
  stopPoi: (round) => ({ ...round, poiEndElapsedMs: null }),
  undo: undoLastAction,
};

const UNDOABLE_ACTIONS = ['next', 'skip', 'previous', 'reset', 'finish'];
// An earlier 'next' targets the slot before: a double tap, or a tap as the grace period ended.
const NEXT_DEBOUNCE_MS = 500;

/** Returns the round after the user's `action`, a key of ACTION_HANDLERS, at time `now`. */
export function applyAction(round, action, now) {
  const currentRound = advanceRound(round, now).round;
  if (currentRound.isFinished && action !== 'undo') return currentRound;
  if (action === 'next' && now - currentRound.slotEntryTime < NEXT_DEBOUNCE_MS) return currentRound;

  const nextRound = ACTION_HANDLERS[action](currentRound, now);
  if (UNDOABLE_ACTIONS.includes(action) && nextRound !== currentRound) {
    return pushUndoEntry(currentRound, nextRound, action, now);
  }
  // An undo can restore a point of information that has ended since.
  return advanceRound(nextRound, now).round;
}
