import { applyAction } from '../../domain/timer/actions.js';
import { findDueCue, listCues } from '../../domain/timer/cues.js';
import { createRound, isClockRunning, isRoundActive } from '../../domain/timer/round.js';
import { createRoundClock } from '../../domain/timer/roundClock.js';
import { createRoundSummary, hasUsedTime } from '../../domain/timer/summary.js';
import { advanceRound, getNextTickDelayMs } from '../../domain/timer/timeline.js';
import {
  createRoundId,
  readCurrentRound,
  removePastRound,
  writeCurrentRound,
  writePastRound,
} from './roundStorage';
import { CAN_SCHEDULE_BELLS } from './bells/scheduledBells';

const TIME_SOURCES = { readMonotonicTime: () => performance.now(), readWallTime: () => Date.now() };
// Browsers run the timers of a hidden page about once a second.
const MAX_BACKGROUND_CUE_DELAY_MS = 2000;

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Runs the current round outside React: it ticks, emits cues and stores every change.
 * Its snapshot is { round, now, isLoaded }. A finished round stays current, so it can be undone.
 */
export function createRoundStore({ onPastRoundsChange, onWriteError }) {
  const snapshotListeners = new Set();
  const cueListeners = new Set();
  let snapshot = { round: null, now: 0, isLoaded: false };
  let clock = createRoundClock(TIME_SOURCES);
  let isForeground = false;
  // False once another browser tab has stored the round, which then rings in place of this one.
  let isLastWriter = false;
  let tickTimeout;

  async function updatePastRounds(previousRound, round) {
    if (previousRound?.id !== round?.id || previousRound.isFinished === round.isFinished) return;
    await (round.isFinished && hasUsedTime(round)
      ? writePastRound(createRoundSummary(round))
      : removePastRound(round.id));
    onPastRoundsChange();
  }

  function persistCurrentRound() {
    isLastWriter = true;
    writeCurrentRound(snapshot.round, clock.createCheckpoint()).catch(onWriteError);
  }

  function stopTicking() {
    clearTimeout(tickTimeout);
  }

  function publishRound(round, now) {
    const previousRound = snapshot.round;
    snapshot = { round, now, isLoaded: true };
    stopTicking();
    if (round && isClockRunning(round)) {
      tickTimeout = setTimeout(
        advanceToNow,
        now + getNextTickDelayMs(round, now) - clock.readTime(),
      );
    }
    if (round !== previousRound) {
      updatePastRounds(previousRound, round).catch(onWriteError);
      persistCurrentRound();
    }
    snapshotListeners.forEach((listener) => listener());
  }

  function shouldEmitCue(cue, now) {
    if (isForeground) return true;
    return !CAN_SCHEDULE_BELLS && isLastWriter && now - cue.time <= MAX_BACKGROUND_CUE_DELAY_MS;
  }

  function advanceToNow() {
    const now = clock.readTime();
    const { round } = snapshot;
    const cue = round && findDueCue(round, snapshot.now, now);
    if (cue && shouldEmitCue(cue, now)) cueListeners.forEach((listener) => listener(cue));
    publishRound(round && advanceRound(round, now).round, now);
  }

  async function loadRound() {
    const stored = await readCurrentRound();
    isLastWriter = false;
    if (stored) {
      clock = createRoundClock(TIME_SOURCES, stored.checkpoint);
      snapshot = { ...snapshot, round: stored.round, now: clock.readTime() };
    }
    clock.setForeground(isForeground);
    advanceToNow();
  }

  function dispatchAction(action) {
    advanceToNow();
    publishRound(applyAction(snapshot.round, action, snapshot.now), snapshot.now);
  }

  /** Starts a round from `setup`. A round in progress is finished first, which keeps its times. */
  function startRound(setup) {
    if (isRoundActive(snapshot.round)) dispatchAction('finish');
    const now = clock.readTime();
    const identity = { id: createRoundId(), startedAt: new Date().toISOString() };
    publishRound(createRound({ ...setup, ...identity }, now), now);
  }

  async function deleteRound(roundId) {
    if (snapshot.round?.id === roundId) publishRound(null, snapshot.now);
    await removePastRound(roundId).catch(onWriteError);
    onPastRoundsChange();
  }

  function setForeground(nextIsForeground) {
    // Advancing first consumes the cues of a background period without emitting them.
    advanceToNow();
    isForeground = nextIsForeground;
    clock.setForeground(isForeground);
    if (isRoundActive(snapshot.round)) persistCurrentRound();
  }

  /** Returns the remaining cues, each with the `wallTime` at which it is due. */
  function listUpcomingCues() {
    if (!snapshot.round) return [];
    const { time, wallTime } = clock.createCheckpoint();
    return listCues(snapshot.round, time).map((cue) => ({
      ...cue,
      wallTime: wallTime + cue.time - time,
    }));
  }

  return {
    getSnapshot: () => snapshot,
    subscribe: (listener) => addListener(snapshotListeners, listener),
    subscribeToCues: (listener) => addListener(cueListeners, listener),
    loadRound,
    advanceToNow,
    startRound,
    dispatchAction,
    deleteRound,
    setForeground,
    listUpcomingCues,
    stopTicking,
  };
}
