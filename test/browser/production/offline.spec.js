import { expect, test, waitForServiceWorker } from '../support/productionFixtures.js';

test('the app relaunches offline into Practice, its fonts and cached motions', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  await page.waitForFunction(() => Object.values(localStorage).join().includes('roundLabel'));
  const session = await context.newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await context.setOffline(true);

  await page.goto('/practice');
  await page.getByRole('tab', { name: 'Motions' }).click();
  await expect(page.getByTestId('motion-card').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  const fontStatuses = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
  );
  expect(new Set(fontStatuses)).toEqual(new Set(['loaded']));
});

test('the service worker never answers for the API', async ({ page, context }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  const response = await page.goto('/api/motions');
  expect(await response.json()).toHaveProperty('items');

  const fetchMotions = () => page.evaluate(async () => (await fetch('/api/motions')).status);
  expect(await fetchMotions()).toBe(200);
  await context.setOffline(true);
  await expect(fetchMotions()).rejects.toThrow('Failed to fetch');
});

test('the manifest describes a standalone app whose icons exist', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect({ errors, display }).toEqual({ errors: [], display: 'standalone' });
  for (const { src } of icons) await expect(await page.request.get(src)).toBeOK();
});
