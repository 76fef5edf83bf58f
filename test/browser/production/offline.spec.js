import { expect, test, waitForServiceWorker } from '../support/productionFixtures.js';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
});

test('the app relaunches offline, with its fonts, at an address never visited', async ({
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.goto('/create-account');
  await expect(page.getByRole('heading', { name: 'Join Crossbench' })).toBeVisible();
  const fontStatuses = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
  );
  expect(new Set(fontStatuses)).toEqual(new Set(['loaded']));
});

test('cached motions show after an offline relaunch', async ({ page, context }) => {
  await page.waitForFunction(() => Object.values(localStorage).join().includes('roundLabel'));
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByTestId('motion-card').first()).toBeVisible();
});

test('a round starts after an offline relaunch', async ({ page, context }) => {
  await context.setOffline(true);
  await page.goto('/practice');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('timer')).toBeVisible();
});

test('an API reply is never served from the cache', async ({ page, context }) => {
  const fetchMotions = () => page.evaluate(async () => (await fetch('/api/motions')).status);
  expect(await fetchMotions()).toBe(200);
  await context.setOffline(true);
  await expect(fetchMotions()).rejects.toThrow('Failed to fetch');
});

test('a navigation to the API reaches the server', async ({ page }) => {
  const response = await page.goto('/api/motions');
  expect(await response.json()).toHaveProperty('items');
});

test('the manifest describes a standalone app whose icons exist', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect({ errors, display }).toEqual({ errors: [], display: 'standalone' });
  for (const { src } of icons) await expect(await page.request.get(src)).toBeOK();
});
