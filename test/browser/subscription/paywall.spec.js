import { createSignedInUser } from '../../support/features/accounts.js';
import { runScript } from '../../support/processes.js';
import { APP_STAND_IN_MARKERS } from '../../support/standInMarkers.js';
import { DEV_WEB_DIRECTORY } from '../../support/webBuilds.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { signInPage } from '../support/session.js';

const getArguments = (page, side) =>
  page.getByRole('region', { name: side }).getByTestId('argument');

async function openAsFreeUser(page, backend, path) {
  await signInPage(page, await createSignedInUser(backend));
  await page.goto(path);
}

async function subscribeWithResult(page, resultLabel) {
  await getButton(page, 'Subscribe').click();
  await getButton(page, resultLabel).click();
}

async function subscribeAndSignIn(page, { email, password }) {
  await getButton(page, 'Subscribe').click();
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

test.afterEach(({ backend }) => backend.standIns.stores.setFault(null));

test(
  'AI arguments shows the Paywall, and both sides after a purchase',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    await openAsFreeUser(page, backend, '/motions/1');
    await getButton(page, 'AI arguments').click();
    await expect(page.getByRole('radio')).toHaveText([/£3.99 \/ month/, /£29.99 \/ year/]);
    await subscribeWithResult(page, 'Paid');
    await expect(getArguments(page, 'Proposition')).toHaveCount(3);
    await expect(getArguments(page, 'Opposition')).toHaveCount(3);
  },
);

test('a signed-out buyer signs in on Subscribe and lands where they asked', async ({
  page,
  backend,
}) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'AutoMotion' }).click();
  await page.getByRole('radio', { name: /Yearly/ }).click();
  await subscribeAndSignIn(page, await createSignedInUser(backend));

  await expect(page.getByRole('dialog')).toContainText('Yearly');
  await getButton(page, 'Paid').click();
  await expect(getButton(page, 'Generate')).toBeVisible();
});

test('a purchase made during a store outage is confirmed by Retry', async ({ page, backend }) => {
  await openAsFreeUser(page, backend, '/subscription');
  await subscribeWithResult(page, 'Paid, then the store goes down');
  await expect(page.getByRole('alert')).toContainText("can't confirm your purchase");
  backend.standIns.stores.setFault(null);
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('link', { name: 'Manage or cancel' })).toBeVisible();
});

test('a refunded subscription shows the Paywall, which passes axe', async ({ page, backend }) => {
  await openAsFreeUser(page, backend, '/subscription');
  await subscribeWithResult(page, 'Paid');
  await expect(page.getByRole('link', { name: 'Manage or cancel' })).toBeVisible();
  await getButton(page, 'Restore purchases').click();
  await getButton(page, 'Refunded').click();
  await expect(page.getByText('Your subscription has ended')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('the bundle check fails on the dev build, and finds each stand-in', async () => {
  const { exitCode, stderr } = await runScript('test/support/checkProductionBundles.js', [
    DEV_WEB_DIRECTORY,
  ]);
  expect(exitCode).toBe(1);
  for (const marker of APP_STAND_IN_MARKERS) expect(stderr).toContain(marker);
});
