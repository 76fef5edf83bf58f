import { getElapsedMs, getNextSlot, isClockRunning } from './round.js';

export function updateCurrentResult(round, changes) {
  const results = round.results.map((result, index) =>
    index === round.slotIndex ? { ...result, ...changes } : result,
  );
  return { ...round, results };
}

export function stopClock(round, now) {
  return {
    ...updateCurrentResult(round, { usedMs: getElapsedMs(round, now) }),
    runningSince: null,
  };
}

export function startClock(round, now) {
  return { ...round, runningSince: round.runningSince ?? now };
}

/** Moves a stopped round to `slotIndex`, which keeps the time that it has already used. */
export function enterSlot(round, slotIndex, now) {
  // A slot that is re-entered in overtime is held, or it would advance again at once.
  const isHeld = round.results[slotIndex].usedMs >= round.slots[slotIndex].seconds * 1000;
  return updateCurrentResult(
    { ...round, slotIndex, slotEntryTime: now, isHeld, poiEndElapsedMs: null },
    { outcome: null },
  );
}

export function finishRound(round, now) {
  return { ...stopClock(round, now), isFinished: true, poiEndElapsedMs: null };
}

/** Ends the current slot with `outcome`, then enters the next one or finishes the round. */
export function endSlot(round, now, outcome) {
  const endedRound = updateCurrentResult(stopClock(round, now), { outcome });
  if (!getNextSlot(round)) return finishRound(endedRound, now);
  const nextRound = enterSlot(endedRound, round.slotIndex + 1, now);
  return round.mode === 'auto' && isClockRunning(round) ? startClock(nextRound, now) : nextRound;
}
