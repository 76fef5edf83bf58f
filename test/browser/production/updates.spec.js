import { expect, waitForServiceWorker } from '../support/productionFixtures.js';
import { test } from '../support/releaseFixtures.js';

// One worker, so that the next release is built once.
test.describe.configure({ mode: 'default' });

/** Hides the page as a switch to another app would. Resolves to whether that started a reload. */
function hidePage(page) {
  return page.evaluate(() => {
    let isReloading = false;
    window.navigation.addEventListener('navigate', () => (isReloading = true));
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    return isReloading;
  });
}

/** Deploys the next release and reconnects, then waits until its worker controls `page`. */
async function installNextRelease(page, deployment) {
  await waitForServiceWorker(page);
  const previousWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  deployment.deployNextRelease();
  await page.waitForFunction(
    (worker) => {
      window.dispatchEvent(new Event('online'));
      return navigator.serviceWorker.controller !== worker;
    },
    previousWorker,
    { polling: 250 },
  );
}

function expectNextRelease(page) {
  return expect(page.locator('body')).toHaveAttribute('data-release', 'next');
}

test('a launch picks up a new release', async ({ page, deployment }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  deployment.deployNextRelease();
  await page.reload();
  await expectNextRelease(page);
});

test('a page in use picks up a new release once it is hidden', async ({ page, deployment }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Practice' }).click();
  await installNextRelease(page, deployment);
  expect(await hidePage(page)).toBe(true);
  await expectNextRelease(page);
});

test('a new release does not reload a half-typed form', async ({ page, deployment }) => {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email address' }).fill('coach@');
  await installNextRelease(page, deployment);
  expect(await hidePage(page)).toBe(false);
  await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue('coach@');
});

test('a new release does not reload a tab while a round is running', async ({
  page,
  deployment,
}) => {
  await page.goto('/practice');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page).toHaveURL('/practice');
  await installNextRelease(page, deployment);
  expect(await hidePage(page)).toBe(false);
});
