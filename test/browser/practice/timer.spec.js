import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import {
  advanceSeconds,
  backgroundApp,
  flushTimersUntilVisible,
  getClock,
  getClockCard,
  getHeading,
  getSlotResults,
  openWithFakeClock,
  readSignals,
  relaunchApp,
  shiftWallTime,
  startRound,
} from './timerPage.js';

const NO_SIGNALS = { vibrations: [], sounds: [] };

test.beforeEach(({ page }) => openWithFakeClock(page));

test(
  'a BP slot rings, vibrates and moves on, and the summary lists 8 slots',
  { tag: '@acceptance' },
  async ({ page }) => {
    await startRound(page);
    await expect(getHeading(page, 'Prime Minister')).toBeVisible();
    await expect(getClock(page)).toHaveText('7:00');
    for (const seconds of [60, 300, 60]) await advanceSeconds(page, seconds);
    await expect(getClockCard(page)).toContainText('Next: Leader of the Opposition in 15 s');
    await advanceSeconds(page, 15);
    await expect(getHeading(page, 'Leader of the Opposition')).toBeVisible();
    await expect
      .poll(() => readSignals(page))
      .toEqual({
        vibrations: [[400], [400], [400, 200, 400], [400]],
        sounds: ['single', 'single', 'double'],
      });

    await advanceSeconds(page, 7 * 435);
    await expect(getSlotResults(page)).toHaveCount(8);
    await expect(getSlotResults(page).first()).toContainText('Moved on by itself');
  },
);

test(
  'a paused timer is unchanged after 30 s in the background',
  { tag: '@acceptance' },
  async ({ page }) => {
    await startRound(page);
    await advanceSeconds(page, 30);
    await getButton(page, 'Pause').click();
    await backgroundApp(page, 30);
    await expect(getClock(page)).toHaveText('6:30');
    await getButton(page, 'Resume').click();
    await advanceSeconds(page, 1);
    await expect(getClock(page)).toHaveText('6:29');
  },
);

test('time in the background and between launches counts, and replays no bell', async ({
  page,
}) => {
  await startRound(page);
  await advanceSeconds(page, 30);
  await backgroundApp(page, 120);
  await expect(getClock(page)).toHaveText('4:30');
  expect(await readSignals(page)).toEqual(NO_SIGNALS);

  await relaunchApp(page, 240);
  await expect(getClock(page)).toHaveText('0:30');
  expect(await readSignals(page)).toEqual(NO_SIGNALS);
});

test("changing the device's time zone or clock moves no time and rings no bell", async ({
  page,
  context,
}) => {
  await startRound(page);
  await advanceSeconds(page, 120);
  const signalsBefore = await readSignals(page);
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  for (const [shiftSeconds, expected] of [
    [0, '4:59'],
    [-3600, '4:58'],
    [7200, '4:57'],
  ]) {
    await shiftWallTime(page, shiftSeconds);
    await advanceSeconds(page, 1);
    await expect(getClock(page)).toHaveText(expected);
  }
  expect(await readSignals(page)).toEqual(signalsBefore);
});

test('the clock keeps its position and size as its digits change', async ({ page }) => {
  const measureLastDigit = () => getClock(page).locator('> *').last().boundingBox();
  await startRound(page);
  const initialBox = await measureLastDigit();
  await advanceSeconds(page, 349);
  await expect(getClock(page)).toHaveText('1:11');
  expect(await measureLastDigit()).toEqual(initialBox);
});

test('a round timed offline is listed under Practice', async ({ page, context }) => {
  await expect(getButton(page, 'Start')).toBeVisible();
  await context.setOffline(true);
  await startRound(page);
  await advanceSeconds(page, 95);
  await getButton(page, 'End round').click();
  await getButton(page, 'Back to Practice').click();
  const pastRound = page.getByRole('button', { name: /1 of 8 speeches · 1:35 spoken/ });
  await flushTimersUntilVisible(page, pastRound);
  await pastRound.click();
  await expect(getSlotResults(page).first()).toContainText('1:35 of 7:00');
});
