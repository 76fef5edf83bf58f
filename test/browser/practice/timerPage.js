import { expect } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
export const getClock = (page) => page.getByRole('timer');
export const getClockCard = (page) => page.getByTestId('clock-card');
export const getMotion = (page) => page.getByTestId('practice-motion').filter({ visible: true });
export const getSlotResults = (page) => page.getByTestId('slot-result');

/** Resolves to the { vibrations, sounds } since the page last loaded. */
export const readSignals = (page) => page.evaluate(() => window.recordedSignals);

/** Opens `path` with a controllable clock, and records vibrations and sounds. */
export async function openWithFakeClock(page, path = '/practice') {
  await page.addInitScript(() => {
    window.recordedSignals = { vibrations: [], sounds: [] };
    navigator.vibrate = (pattern) => window.recordedSignals.vibrations.push(pattern);
    HTMLMediaElement.prototype.play = async function recordSound() {
      window.recordedSignals.sounds.push(this.src.match(/bell_([a-z]+)/)[1]);
    };
  });
  await page.clock.install();
  await page.goto(path);
}

/** Starts the round that Setup shows. From then on, only the test advances time. */
export async function startRound(page) {
  await expect(getButton(page, 'Start')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 600_000);
  await getButton(page, 'Start').click();
  await expect(getClockCard(page)).toBeVisible();
}

/** Jumps forward and runs each due timer once. */
export async function advanceSeconds(page, seconds) {
  await page.clock.fastForward(seconds * 1000);
}

/** Runs zero-delay timers, which deliver query results, until `locator` is visible. */
export async function flushTimersUntilVisible(page, locator) {
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await locator.isVisible()).toBe(true);
  }).toPass({ intervals: [20], timeout: 20_000 });
}

/** Moves wall time only, as a sleeping device or a change of its date does. */
export async function shiftWallTime(page, seconds) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export async function backgroundApp(page, seconds) {
  await setVisibility(page, 'hidden');
  await shiftWallTime(page, seconds);
  await setVisibility(page, 'visible');
}

export async function relaunchApp(page, seconds) {
  await page.goto('about:blank');
  await advanceSeconds(page, seconds);
  await page.goto('/practice/timer');
  await flushTimersUntilVisible(page, getClockCard(page));
}
