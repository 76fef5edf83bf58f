import { expect, test } from '../support/fixtures.js';

const REQUEST_TIMEOUT_MS = 15_000;
const isMotionPageCached = () =>
  Object.keys(localStorage).includes('pageCache:page:/motions?page=1');

test('a call that stalls shows the skeleton, then the cached page with the offline banner', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/');
  const firstCardText = await page.getByTestId('motion-card').first().textContent();
  await page.waitForFunction(isMotionPageCached);

  await page.route('**/api/motions?*', () => {});
  await Promise.all([page.waitForRequest('**/api/motions?*'), page.reload()]);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByTestId('motion-card').first()).toHaveText(firstCardText);
});

test('a search that is not cached says so offline, and loads on reconnecting', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await page.getByTestId('motion-card').first().waitFor();
  await context.setOffline(true);
  await page.getByRole('searchbox').fill('nuclear');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByTestId('motion-card').first()).toContainText('nuclear');
});
