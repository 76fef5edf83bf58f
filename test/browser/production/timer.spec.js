import { advanceSeconds, startRound } from '../practice/timerPage.js';
import { expect, test, waitForServiceWorker } from '../support/productionFixtures.js';

test('the bell sound plays after an offline launch', async ({ page, context }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function playAndRecord() {
      await play.call(this);
      window.playedSource = this.src;
    };
  });
  await page.clock.install();
  await page.goto('/');
  await waitForServiceWorker(page);
  await context.setOffline(true);

  await page.goto('/practice');
  await startRound(page);
  await advanceSeconds(page, 420);
  await expect.poll(() => page.evaluate(() => window.playedSource ?? '')).toContain('bell_double');
});
