import { expect, test } from '../support/fixtures.js';
import { downloadLibrary, searchMotions } from '../support/motions.js';

const LIBRARY_ROUTES = /\/api\/(motions|tournaments)/;

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await downloadLibrary(page);
});

test('with the library downloaded, drafts never leave the device', async ({ page }) => {
  const postedUrls = [];
  page.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()));
  await page.goto('/check');
  await page.getByRole('textbox', { name: 'Draft motions' }).fill('THW abolish private schools');
  await page.getByRole('button', { name: 'Check drafts' }).click();

  await expect(page.getByTestId('draft-result')).toContainText('Set before');
  expect(postedUrls).toEqual([]);
});

test('a refresh that is cut off leaves the old copy whole', async ({ page, backend }) => {
  const text = await (await fetch(`${backend.url}/api/library`)).text();
  await page.route('**/api/library', (route) =>
    route.fulfill({ body: text.slice(0, text.length / 2), headers: { ETag: '"newer"' } }),
  );
  const isDownload = (response) =>
    response.url().endsWith('/api/library') && response.request().method() === 'GET';
  await Promise.all([page.waitForResponse(isDownload), page.reload()]);

  await page.route(LIBRARY_ROUTES, (route) => route.abort());
  await page.reload();
  const { items } = await searchMotions(page, backend, 'feminism');
  await expect(page.getByTestId('motion-card').first()).toContainText(items[0].text);
});

test('removing the copy returns searches to the server', async ({ page }) => {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Remove the downloaded library' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByRole('button', { name: /Download the library/ })).toBeVisible();

  await page.route(LIBRARY_ROUTES, (route) => route.abort());
  await page.getByRole('tab', { name: 'Motions' }).click();
  await page.getByRole('searchbox').fill('feminism');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
});

test('two tabs that refresh at once leave a whole copy', async ({ page, context, backend }) => {
  const body = await (await fetch(`${backend.url}/api/library`)).text();
  const heldRoutes = [];
  await context.route('**/api/library', (route) =>
    route.request().method() === 'GET' ? heldRoutes.push(route) : route.continue(),
  );
  const otherPage = await context.newPage();
  await Promise.all([page.reload(), otherPage.goto('/')]);
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.fulfill({ body, headers: { ETag: 'newer' } })));
  const isRefreshComplete = async () =>
    localStorage.getItem('library:manifest').includes('newer') &&
    (await navigator.locks.query()).held.every(({ name }) => name !== 'crossbench-library');
  await expect.poll(() => page.evaluate(isRefreshComplete)).toBe(true);

  await page.route(LIBRARY_ROUTES, (route) => route.abort());
  await page.goto('/?q=feminism');
  await expect(page.getByTestId('marked-text').first()).toHaveText(/^feminism$/i);
});

test('Practice draws a motion from the copy', async ({ page }) => {
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/practice');
  await expect(page.getByTestId('practice-motion')).not.toBeEmpty();
});
