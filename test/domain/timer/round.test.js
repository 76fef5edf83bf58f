import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findDueCue, listCues } from '../../../domain/timer/cues.js';
import {
  getCurrentPeriod,
  getCurrentSlot,
  getElapsedSeconds,
  getGraceSecondsLeft,
  getPoiSecondsLeft,
  getRoundState,
} from '../../../domain/timer/round.js';
import {
  calculateTotals,
  createRoundSummary,
  describeSlotResult,
} from '../../../domain/timer/summary.js';
import { advanceRound } from '../../../domain/timer/timeline.js';
import { getUndoableAction } from '../../../domain/timer/undo.js';
import { createTestRound, runRound } from './fixtures/rounds.js';

const MANUAL = { mode: 'manual' };

/** Returns [slot name, elapsed seconds, state] of `round` at `seconds`. */
function readClock(round, seconds) {
  const advancedRound = advanceRound(round, seconds * 1000).round;
  return [
    getCurrentSlot(advancedRound).name,
    getElapsedSeconds(advancedRound, seconds * 1000),
    getRoundState(advancedRound),
  ];
}

function describeResults(round) {
  return createRoundSummary(round).slotResults.map(describeSlotResult);
}

describe('auto mode', () => {
  test('a slot runs on through its grace period', () => {
    assert.deepEqual(readClock(createTestRound(), 434), ['Prime Minister', 434, 'Running']);
  });
  test('the next slot starts when the grace period ends', () => {
    assert.deepEqual(readClock(createTestRound(), 435), ['Leader of the Opposition', 0, 'Running']);
  });
  test('the grace period counts down from full time', () => {
    const secondsLeft = [419, 420, 434].map((seconds) =>
      getGraceSecondsLeft(createTestRound(), seconds * 1000),
    );
    assert.deepEqual(secondsLeft, [null, 15, 1]);
  });
  test('a held slot does not advance', () => {
    assert.deepEqual(readClock(runRound([[425, 'hold']]), 900), ['Prime Minister', 900, 'Running']);
  });
  test('a hold applies to one slot only', () => {
    const round = runRound([
      [425, 'hold'],
      [500, 'next'],
    ]);
    assert.deepEqual(readClock(round, 935), ['Deputy Prime Minister', 0, 'Running']);
  });
  test('prep comes before the first speech', () => {
    const round = createTestRound({ prepSeconds: 900 });
    assert.deepEqual(readClock(round, 10), ['Prep time', 10, 'Prep']);
    assert.deepEqual(readClock(round, 915), ['Prime Minister', 0, 'Running']);
  });
  test('a slot that is re-entered in overtime does not advance again', () => {
    const round = runRound([
      [440, 'previous'],
      [440, 'resume'],
    ]);
    assert.deepEqual(readClock(round, 450), ['Prime Minister', 445, 'Running']);
  });
});

describe('manual mode', () => {
  test('overtime counts until "next"', () => {
    assert.deepEqual(readClock(runRound([[0, 'resume']], MANUAL), 900), [
      'Prime Minister',
      900,
      'Running',
    ]);
  });
  test('the next speech waits for "resume"', () => {
    const round = runRound(
      [
        [0, 'resume'],
        [400, 'next'],
      ],
      MANUAL,
    );
    assert.deepEqual(readClock(round, 500), ['Leader of the Opposition', 0, 'Ready']);
  });
});

describe('repeated taps', () => {
  test('a double tap on "next" passes one speaker', () => {
    const round = runRound([
      [100, 'next'],
      [100.3, 'next'],
    ]);
    assert.equal(getCurrentSlot(round).name, 'Leader of the Opposition');
  });
  test('"next" just after an automatic advance does not pass the new speaker', () => {
    assert.equal(getCurrentSlot(runRound([[435.3, 'next']])).name, 'Leader of the Opposition');
  });
  test('"next" just after the start of the round does not pass the first speaker', () => {
    assert.equal(getCurrentSlot(runRound([[0.3, 'next']])).name, 'Prime Minister');
  });
  test('each of two quick skips passes a speaker', () => {
    const round = runRound([
      [100, 'skip'],
      [100.1, 'skip'],
    ]);
    assert.equal(getCurrentSlot(round).name, 'Deputy Prime Minister');
  });
});

describe('cues', () => {
  test('a BP speech has one bell at each protected-time boundary and two at the end', () => {
    const cues = listCues(createTestRound(), 0, 435_000).map(({ time, ringCount }) => [
      time / 1000,
      ringCount,
    ]);
    assert.deepEqual(cues, [
      [60, 1],
      [360, 1],
      [420, 2],
      [435, 0],
    ]);
  });
  test('pausing exactly on a bell does not repeat it', () => {
    const round = runRound([
      [60, 'pause'],
      [70, 'resume'],
    ]);
    assert.equal(listCues(round, 0)[0].type, 'poisClose');
  });
  test('of several overdue bells, only the latest is signalled', () => {
    assert.equal(findDueCue(createTestRound(), 0, 421_000).type, 'timeUp');
  });
  test('a point of information that ends just after a bell does not displace it', () => {
    assert.equal(findDueCue(runRound([[345.002, 'startPoi']]), 359_002, 360_004).type, 'poisClose');
  });
  test('a paused round has no cues', () => {
    assert.deepEqual(listCues(runRound([[30, 'pause']]), 30_000), []);
  });
  test('points of information are open between the single bells', () => {
    const periods = [59, 60, 359, 360, 420].map((seconds) =>
      getCurrentPeriod(createTestRound(), seconds * 1000),
    );
    assert.deepEqual(periods, [
      'protectedStart',
      'poisOpen',
      'poisOpen',
      'protectedEnd',
      'overtime',
    ]);
  });
  test('a point of information ends after 15 seconds', () => {
    const [{ type, time }] = listCues(runRound([[100, 'startPoi']]), 100_000);
    assert.deepEqual([type, time], ['poiEnd', 115_000]);
  });
  test('a point of information pauses with the speech', () => {
    assert.equal(
      getPoiSecondsLeft(
        runRound([
          [100, 'startPoi'],
          [105, 'pause'],
        ]),
        200_000,
      ),
      10,
    );
  });
});

describe('undo', () => {
  for (const action of ['next', 'skip', 'previous', 'reset', 'finish']) {
    test(`a prompt undo of "${action}" leaves the clock as if it had never stopped`, () => {
      const round = runRound([
        [400, 'next'],
        [500, action],
        [505, 'undo'],
      ]);
      assert.deepEqual(readClock(round, 505), ['Leader of the Opposition', 105, 'Running']);
    });
  }
  test('an undo returns to a slot whose grace period has ended since', () => {
    const round = runRound([
      [430, 'next'],
      [440, 'undo'],
    ]);
    assert.deepEqual(readClock(round, 440), ['Prime Minister', 440, 'Running']);
  });
  test('a late undo restores the slot paused at the time of the action', () => {
    const round = runRound([
      [100, 'reset'],
      [1000, 'undo'],
    ]);
    assert.deepEqual(readClock(round, 1000), ['Prime Minister', 100, 'Paused']);
  });
  test('an undo expires a minute into the next speech', () => {
    const round = runRound([[100, 'skip']]);
    const actions = [159, 160].map((seconds) =>
      getUndoableAction(advanceRound(round, seconds * 1000).round),
    );
    assert.deepEqual(actions, ['skip', undefined]);
  });
});

describe('summary', () => {
  const overtimeCases = [
    [
      'manual',
      [
        [0, 'resume'],
        [440.9, 'next'],
        [440.9, 'finish'],
      ],
    ],
    [
      'auto',
      [
        [425, 'hold'],
        [440.9, 'next'],
        [440.9, 'finish'],
      ],
    ],
  ];
  for (const [mode, steps] of overtimeCases) {
    test(`overtime in ${mode} mode is recorded as the clock showed it`, () => {
      const totals = calculateTotals(createRoundSummary(runRound(steps, { mode })));
      assert.deepEqual(totals, { completedCount: 1, usedSeconds: 440, overtimeSeconds: 20 });
    });
  }
  test('a slot that advanced by itself is marked, with its grace as overtime', () => {
    const [firstResult] = describeResults(advanceRound(createTestRound(), Infinity).round);
    assert.equal(firstResult, 'Prime Minister: 7:15 of 7:00 · 0:15 over · Moved on by itself');
  });
  test('a skipped slot keeps its time', () => {
    const [firstResult] = describeResults(
      runRound([
        [30, 'skip'],
        [40, 'finish'],
      ]),
    );
    assert.equal(firstResult, 'Prime Minister: 0:30 of 7:00 · Skipped');
  });
  test('a slot that was never reached is skipped', () => {
    assert.equal(
      describeResults(runRound([[40, 'finish']])).at(-1),
      'Opposition Whip: 0:00 of 7:00 · Skipped',
    );
  });
  test('prep is recorded apart from the speeches', () => {
    const { prepResult, slotResults } = createRoundSummary(
      runRound([[40, 'finish']], { prepSeconds: 900 }),
    );
    assert.deepEqual([prepResult.usedSeconds, slotResults.length], [40, 8]);
  });
});
