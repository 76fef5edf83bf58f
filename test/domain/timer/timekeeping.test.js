import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { applyAction } from '../../../domain/timer/actions.js';
import { listCues } from '../../../domain/timer/cues.js';
import { createOpenSlot } from '../../../domain/timer/formats/slots.js';
import { isClockRunning } from '../../../domain/timer/round.js';
import { createRoundClock } from '../../../domain/timer/roundClock.js';
import { calculateTotals, createRoundSummary } from '../../../domain/timer/summary.js';
import { advanceRound, getNextTickDelayMs } from '../../../domain/timer/timeline.js';
import { HOUR_MS } from '../../../domain/timeUnits.js';
import { assertProperty } from '../../support/properties.js';
import { createReferenceTimer } from './fixtures/referenceTimer.js';
import { createTestRound } from './fixtures/rounds.js';

const ACTIONS = [
  'pause',
  'resume',
  'next',
  'skip',
  'previous',
  'reset',
  'finish',
  'hold',
  'startPoi',
  'undo',
];

const createDevice = () => ({ monotonicTime: 500, wallTime: Date.UTC(2026, 2, 1) });

function launchClock(device, checkpoint) {
  const sources = {
    readMonotonicTime: () => device.monotonicTime,
    readWallTime: () => device.wallTime,
  };
  const clock = createRoundClock(sources, checkpoint);
  clock.setForeground(true);
  return clock;
}

describe('round clock', () => {
  for (const shiftMs of [-HOUR_MS, HOUR_MS]) {
    test(`a wall-time shift of ${shiftMs} ms in the foreground is ignored`, () => {
      const device = createDevice();
      const clock = launchClock(device);
      device.wallTime += shiftMs;
      device.monotonicTime += 1000;
      assert.equal(clock.readTime(), 1000);
    });
  }
  test('time asleep in the background counts', () => {
    const device = createDevice();
    const clock = launchClock(device);
    clock.setForeground(false);
    device.wallTime += 120_000;
    assert.equal(clock.readTime(), 120_000);
  });
  test('wall time that moved back between launches never reverses the clock', () => {
    const device = createDevice();
    const clock = launchClock(device, { time: 30_000, wallTime: device.wallTime + HOUR_MS });
    assert.equal(clock.readTime(), 30_000);
  });
});

const slotMinutesArbitrary = fc.array(fc.constantFrom(0.5, 1, 3, 7), {
  minLength: 1,
  maxLength: 12,
});
const modeArbitrary = fc.constantFrom('auto', 'manual');
const stepArbitrary = fc.record({
  appState: fc.constantFrom('foreground', 'background', 'killed'),
  seconds: fc.oneof(fc.nat(10), fc.nat(120)),
  wallShiftMs: fc.constantFrom(0, HOUR_MS, -HOUR_MS),
  action: fc.oneof(fc.constantFrom(...ACTIONS), fc.constantFrom('resume', 'undo', 'skip')),
});

function createRoundOfSlots(slotMinutes, mode) {
  const protectedTime = { protectedStart: 10, protectedEnd: 10 };
  const slots = slotMinutes.map((minutes) =>
    createOpenSlot('Speech', 'Government', minutes, protectedTime),
  );
  return createTestRound({ format: { slots }, mode });
}

/** Shifts the wall time, spends `step.seconds` in `step.appState`, then applies `step.action`. */
function runStep({ device, clock, round }, { appState, seconds, wallShiftMs, action }) {
  device.wallTime += wallShiftMs;
  clock.setForeground(appState === 'foreground');
  const stored = JSON.parse(JSON.stringify({ round, checkpoint: clock.createCheckpoint() }));

  device.wallTime += seconds * 1000;
  if (appState === 'foreground') device.monotonicTime += seconds * 1000;
  if (appState === 'killed') device.monotonicTime = 0;

  const nextClock = appState === 'killed' ? launchClock(device, stored.checkpoint) : clock;
  nextClock.setForeground(true);
  const nextRound = applyAction(
    appState === 'killed' ? stored.round : round,
    action,
    nextClock.readTime(),
  );
  return { device, clock: nextClock, round: nextRound };
}

test('time used adds up under random pauses, skips, undos, relaunches and clock changes', () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.property(
    slotMinutesArbitrary,
    modeArbitrary,
    stepsArbitrary,
    (slotMinutes, mode, steps) => {
      const device = createDevice();
      const initialState = {
        device,
        clock: launchClock(device),
        round: createRoundOfSlots(slotMinutes, mode),
      };
      const { clock, round } = steps.reduce(runStep, initialState);
      const summary = createRoundSummary(applyAction(round, 'finish', clock.readTime()));

      const referenceTimer = createReferenceTimer(
        slotMinutes.map((minutes) => minutes * 60),
        mode,
      );
      for (const { seconds, action } of steps) {
        referenceTimer.advanceSeconds(seconds);
        referenceTimer.applyAction(action);
      }
      const expected = referenceTimer.getState();
      const totalSeconds = steps.reduce((total, { seconds }) => total + seconds, 0);
      assert.deepEqual(
        summary.slotResults.map(({ usedSeconds }) => usedSeconds),
        expected.usedSeconds,
      );
      assert.equal(calculateTotals(summary).usedSeconds + expected.uncountedSeconds, totalSeconds);
    },
  );
  assertProperty(property, { numRuns: 1000 });
});

test('ticks meet every cue exactly once, at its exact time', () => {
  const property = fc.property(
    slotMinutesArbitrary,
    fc.nat(44_000),
    (slotMinutes, poiStartTime) => {
      let round = applyAction(createRoundOfSlots(slotMinutes, 'auto'), 'startPoi', poiStartTime);
      let now = poiStartTime;
      const expectedCues = listCues(round, now);
      const signalledCues = [];
      while (isClockRunning(round)) {
        const tickTime = now + getNextTickDelayMs(round, now);
        signalledCues.push(
          ...listCues(round, now, tickTime).map((cue) => ({ ...cue, time: tickTime })),
        );
        round = advanceRound(round, tickTime).round;
        now = tickTime;
      }
      assert.deepEqual(signalledCues, expectedCues);
    },
  );
  assertProperty(property, { numRuns: 30 });
});
