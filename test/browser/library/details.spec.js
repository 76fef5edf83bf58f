import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';

const DARK_PAGE_COLOR = 'rgb(11, 14, 30)';

async function fetchFirstMotion(backend, queryString) {
  const { body } = await backend.request('GET', `/motions?${queryString}`);
  return body.items[0];
}

test(
  'a tournament lists its rounds in order, with expandable infoslides',
  { tag: '@acceptance' },
  async ({ page }) => {
    await page.goto('/');
    await page.getByRole('link', { name: 'Tournaments', exact: true }).click();
    await page.getByRole('searchbox', { name: 'Search tournaments' }).fill('harbourlight 2025');
    await expect(page.getByTestId('tournament-card')).toHaveCount(1);
    await page.getByTestId('tournament-card').click();

    const rounds = page.getByTestId('tournament-rounds');
    await expect(rounds.getByRole('heading')).toHaveText([
      'Harbourlight Open 2025 (sample)',
      ...[1, 2, 3, 4, 5].map((number) => `Round ${number}`),
      'Quarterfinals',
      'Semifinals',
      'Grand Final',
    ]);
    await expect(rounds.getByTestId('infoslide-text')).toHaveCount(0);
    await rounds.getByRole('button', { name: 'Infoslide' }).first().click();
    await expect(rounds.getByTestId('infoslide-text')).toBeVisible();
  },
);

test('the Dark theme survives a relaunch', async ({ page }) => {
  await page.goto('/more');
  await expect(page.getByRole('main')).not.toHaveCSS('background-color', DARK_PAGE_COLOR);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAGE_COLOR);

  await page.goto('/tournaments');
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAGE_COLOR);
});

test(
  'Copy puts the motion and its infoslide on the clipboard',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    const motion = await fetchFirstMotion(backend, 'hasInfoslide=true');
    await page.goto('/?hasInfoslide=true');
    await page.getByTestId('motion-card').first().getByRole('link').click();
    await page.getByRole('button', { name: 'Copy' }).click();

    await expect(page.getByRole('alert')).toContainText('Motion and infoslide copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      `${motion.text}\n\nInfoslide:\n${motion.infoslide}`,
    );
  },
);

test('a motion that was set twice links to its other tournament', async ({ page, backend }) => {
  const { id } = await fetchFirstMotion(backend, 'q=rise+of+celebrity+feminism');
  const { body: motion } = await backend.request('GET', `/motions/${id}`);
  await page.goto(`/motions/${id}`);
  await page.getByRole('link', { name: motion.alsoSetAt[0].tournamentName }).first().click();
  await expect(page).toHaveURL(`/tournaments/${motion.alsoSetAt[0].tournamentId}`);
});

test('a draft check catches a rewording and marks what differs', async ({ page, backend }) => {
  const motion = await fetchFirstMotion(backend, 'q=nuclear+fusion+storage');
  await page.goto('/check');
  await page
    .getByRole('textbox', { name: 'Draft motions' })
    .fill(`${motion.text} across rural Patagonia\n\nTHW paint every bus purple`);
  await page.getByRole('button', { name: 'Check drafts' }).click();

  const results = page.getByTestId('draft-result');
  await expect(results).toHaveText([/Set before|Close to a past motion/, /No match/]);
  await expect(results.first()).toContainText(motion.tournamentName);
  await expect(results.first().getByTestId('marked-text')).toHaveText('across rural Patagonia');
});

test('a draft check scrolls its first verdict into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto('/check');
  await page.getByRole('textbox', { name: 'Draft motions' }).fill('THW abolish private schools');
  await page.getByRole('button', { name: 'Check drafts' }).click();
  await expect(page.getByTestId('draft-result')).toBeInViewport();
});

test('an unknown address leads back to the motions', async ({ page }) => {
  await page.goto('/no/such/screen');
  await page.getByRole('button', { name: 'Browse motions' }).click();
  await expect(page.getByRole('searchbox', { name: 'Search motions' })).toBeVisible();
});

test(
  'the library screens have no serious accessibility violation',
  { tag: '@tablet' },
  async ({ page }) => {
    await page.goto('/?q=nuclear');
    await page.getByTestId('motion-text').waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await page.goto('/tournaments');
    await page.getByRole('heading', { name: 'Round 1' }).waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
  },
);
