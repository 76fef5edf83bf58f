import { expect, test } from '../support/fixtures.js';
import { collectCardTexts, expectResultCount, searchMotions } from '../support/motions.js';

const FORMAT_BADGE = /\n(BP|Asians\/Australs|World Schools|CP|Other format)(\n|$)/;

test.beforeEach(({ page }) => page.goto('/'));

test(
  'a search shows only motions with the word, each with a format badge',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    const { total } = await searchMotions(page, backend, 'nuclear');
    await expect(page.getByTestId('marked-text').first()).toHaveText(/^nuclear$/i);

    const cardTexts = await collectCardTexts(page, total);
    expect(cardTexts).toHaveLength(total);
    for (const cardText of cardTexts) {
      expect(cardText.split('\n')[0]).toMatch(/\bnuclear\b/i);
      expect(cardText).toMatch(FORMAT_BADGE);
    }
  },
);

test(
  'filters narrow every card, and Clear filters restores the list',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    const { body: filtered } = await backend.request(
      'GET',
      '/motions?format=WorldSchools&level=School',
    );
    const { body: unfiltered } = await backend.request('GET', '/motions');
    expect(filtered.total).toBeGreaterThan(0);

    await page.getByRole('button', { name: 'Format' }).click();
    await page.getByRole('checkbox', { name: /^World Schools/ }).click();
    await page.getByRole('checkbox', { name: `School, ${filtered.total}` }).click();
    await page.getByRole('button', { name: `Apply · ${filtered.total} motions` }).click();
    await expectResultCount(page, filtered.total);
    for (const cardText of await collectCardTexts(page, filtered.total)) {
      expect(cardText).toContain('\nWorld Schools\nSchool');
    }

    await page.getByRole('button', { name: 'Clear filters' }).click();
    await expectResultCount(page, unfiltered.total);
    await expect(page.getByTestId('motion-card').first()).toContainText(unfiltered.items[0].text);
  },
);

test('a small phone in landscape shows a motion without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await expect(page.getByTestId('motion-card').first()).toBeInViewport({ ratio: 0.5 });
});

test('a related form is one tap away', async ({ page, backend }) => {
  await searchMotions(page, backend, 'feminism');
  await page.getByRole('button', { name: /^feminist, \d+/ }).click();
  await expect(page.getByTestId('marked-text').first()).toHaveText(/^feminists?$/i);
});

test('matches in infoslides are one tap away', async ({ page, backend }) => {
  const { body } = await backend.request('GET', '/motions?q=nuclear&searchIn=infoslides');
  await searchMotions(page, backend, 'nuclear');
  await page.getByRole('button', { name: `${body.total} more in infoslides` }).click();
  await expect(page.getByTestId('motion-card').first()).toContainText(body.items[0].text);
  await expect(page.getByTestId('marked-text').first()).toHaveText(/^nuclear$/i);
});

test('a misspelt search offers the right word', async ({ page, backend }) => {
  await searchMotions(page, backend, 'nucelar');
  await expect(page.getByRole('heading', { name: 'No motions match' })).toBeVisible();
  await page.getByRole('button', { name: 'Did you mean “nuclear”?' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('nuclear');
});

test('a search that names a tournament offers it', async ({ page, backend }) => {
  await searchMotions(page, backend, 'harbourlight open 2025');
  await page.getByRole('link', { name: /Harbourlight Open 2025/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Harbourlight Open 2025 (sample)' }),
  ).toBeVisible();
});

test('the random feed gives a new sample on request', async ({ page }) => {
  const cards = page.getByTestId('motion-card');
  await page.goto('/?seed=1');
  await expect(page.getByRole('switch', { name: 'Random feed' })).toBeChecked();
  await cards.first().waitFor();
  const firstSample = (await cards.allInnerTexts()).slice(0, 3);

  await page.getByRole('button', { name: 'New sample' }).click();
  await expect(async () => {
    const nextSample = (await cards.allInnerTexts()).slice(0, 3);
    expect(nextSample).toHaveLength(3);
    expect(nextSample).not.toEqual(firstSample);
  }).toPass();
});

test('a reload keeps the search', async ({ page, backend }) => {
  const { total } = await searchMotions(page, backend, 'nuclear');
  await expect(page).toHaveURL(/q=nuclear/);
  await page.reload();
  await expectResultCount(page, total);
});

test('a reload keeps the selected motion', { tag: '@tablet' }, async ({ page, backend }) => {
  const { body } = await backend.request('GET', '/motions');
  await page.getByTestId('motion-feed').getByTestId('motion-card').nth(1).click();
  await expect(page).toHaveURL(/selectedId=/);
  await page.reload();
  await expect(page.getByTestId('motion-text')).toHaveText(body.items[1].text);
});

test('returning to the app does not fetch the scrolled pages again', async ({ page }) => {
  await collectCardTexts(page, 35);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.clock.setSystemTime(Date.now() + 60_000);
  // The download's size is refetched on every return, in the same pass as the pages would be.
  await Promise.all([
    page.waitForResponse('**/api/library'),
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
  ]);
  expect(requestedUrls.filter((url) => url.endsWith('/api/motions?page=1'))).toEqual([]);
});
