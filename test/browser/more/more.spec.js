import { readFileSync } from 'node:fs';
import { formatNumber } from '../../../domain/display.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { signInPage } from '../support/session.js';

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));
const MALFORMED_PAGE = { items: [{ id: '1', text: {}, title: {} }], total: 1, page: 1, size: 30 };

test("More shows the library's size and the version", async ({ page, backend }) => {
  const { body: summary } = await backend.request('GET', '/library/summary');
  await page.goto('/more');
  await expect(page.getByTestId('library-size')).toContainText(formatNumber(summary.motionCount));
  await expect(page.getByText(version, { exact: true })).toBeVisible();
});

test('More offers moderation only to a moderator', async ({ page, backend }) => {
  const link = page.getByRole('link', { name: 'Review tabs' });
  await page.goto('/more');
  await page.getByRole('link', { name: 'Correct or remove a record' }).waitFor();
  await expect(link).toBeHidden();
  await signInPage(page, await createSignedInUser(backend, { isModerator: true }));
  await page.reload();
  await expect(link).toBeVisible();
});

test('the local push raises a test notification', async ({ page }) => {
  await page.goto('/more');
  await page.getByRole('switch', { name: 'New motions digest' }).click();
  await page.getByRole('button', { name: 'Send a test notification' }).click();
  await expect(page.getByTestId('new-motions-banner')).toContainText('new motions from');
});

test('the digest stays off, and says why, when switched on offline', async ({ page }) => {
  await page.route('**/api/new-motions/digest', (route) => route.abort());
  await page.goto('/more');
  await page.getByRole('switch').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(page.getByRole('switch')).not.toBeChecked();
});

// These use a page of their own, because the `page` fixture fails on the error that React logs.
for (const [scope, path, apiPath, cardTestId] of [
  ['one screen', '/videos', 'videos', 'video-card'],
  ['the whole app', '/', 'motions', 'motion-card'],
]) {
  test(`an error in ${scope} is recovered from without losing the round`, async ({ context }) => {
    const page = await context.newPage();
    await page.goto('/practice');
    await page.getByRole('button', { name: 'Start', exact: true }).click();
    await page.getByTestId('clock-card').waitFor();

    const fulfillMalformed = (route) => route.fulfill({ json: MALFORMED_PAGE });
    await page.route(`**/api/${apiPath}?*`, fulfillMalformed, { times: 1 });
    await page.goto(path);
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByTestId(cardTestId).first()).toBeVisible();
    await expect(page.getByRole('button', { name: 'Round in progress' })).toBeVisible();
  });
}

test('More and the pages it opens pass axe', async ({ page }) => {
  const headingsByLink = {
    'Sources and credits': 'Written for Crossbench',
    'Privacy policy': 'Deleting your data',
    'Terms of use': 'AI output',
  };
  await page.goto('/more');
  await page.getByRole('switch', { disabled: false }).waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);
  for (const [link, heading] of Object.entries(headingsByLink)) {
    await page.getByRole('link', { name: link }).click();
    await page.getByRole('heading', { name: heading }).first().waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
