import { listSlotBells } from './formats/slots.js';
import {
  getCurrentSlot,
  getElapsedMs,
  getNextSlot,
  GRACE_SECONDS,
  isClockRunning,
  willAutoAdvance,
} from './round.js';
import { endSlot } from './transitions.js';
import { clearUndoStack } from './undo.js';

/** Returns the current slot's events since its clock last started, each { type, time, slot, nextSlot }. */
function listSlotEvents(round) {
  if (!isClockRunning(round)) return [];
  const slot = getCurrentSlot(round);
  const startElapsedMs = getElapsedMs(round, round.runningSince);
  const advanceElapsedMs = willAutoAdvance(round) ? (slot.seconds + GRACE_SECONDS) * 1000 : null;
  const isReachable = ({ elapsedMs }) =>
    elapsedMs !== null && elapsedMs > startElapsedMs && elapsedMs <= (advanceElapsedMs ?? Infinity);

  const eventsWithinSlot = [
    { type: 'undoExpiry', elapsedMs: round.undoExpiryElapsedMs },
    { type: 'poiEnd', elapsedMs: round.poiEndElapsedMs },
    ...listSlotBells(slot).map((bell) => ({
      type: bell.type,
      elapsedMs: bell.elapsedSeconds * 1000,
    })),
  ].sort((left, right) => left.elapsedMs - right.elapsedMs);

  return [...eventsWithinSlot, { type: 'autoAdvance', elapsedMs: advanceElapsedMs }]
    .filter(isReachable)
    .map(({ type, elapsedMs }) => ({
      type,
      time: round.runningSince + elapsedMs - startElapsedMs,
      slot,
      nextSlot: getNextSlot(round),
    }));
}

function applyEvent(round, { type, time }) {
  if (type === 'autoAdvance') return clearUndoStack(endSlot(round, time, 'autoAdvanced'));
  if (type === 'undoExpiry') return clearUndoStack(round);
  if (type === 'poiEnd') return { ...round, poiEndElapsedMs: null };
  return round;
}

/**
 * Returns the `round` as it stands at `now`, and the `events` since its clock last started.
 * The round is the same however often this is called, and the same object if nothing changed.
 */
export function advanceRound(round, now) {
  const events = listSlotEvents(round).filter((event) => event.time <= now);
  const nextRound = events.reduce(applyEvent, round);
  if (nextRound.slotIndex === round.slotIndex) return { round: nextRound, events };
  const remainder = advanceRound(nextRound, now);
  return { round: remainder.round, events: [...events, ...remainder.events] };
}

/** Returns the delay until a displayed second changes. Every cue falls on such a change. */
export function getNextTickDelayMs(round, now) {
  const elapsedMs = getElapsedMs(round, now);
  const clockDelayMs = 1000 - (elapsedMs % 1000);
  if (round.poiEndElapsedMs === null) return clockDelayMs;
  const poiDelayMs = (round.poiEndElapsedMs - elapsedMs) % 1000 || 1000;
  return Math.min(clockDelayMs, poiDelayMs);
}
