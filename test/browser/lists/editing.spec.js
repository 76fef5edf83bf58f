import { readFile } from 'node:fs/promises';
import { buildMotionIds } from '../../support/features/lists.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { waitForServiceWorker } from '../support/productionFixtures.js';
import {
  createList,
  expectListedMotions,
  fetchServerMotionIds,
  getListCard,
  openTab,
  saveFeedMotion,
  signInWithList,
} from './listPages.js';

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test(
    'a list with two motions saved and one removed holds one after an offline relaunch',
    { tag: '@acceptance' },
    async ({ page, context }) => {
      await page.goto('/saved');
      await expect(page.getByRole('heading', { name: 'Create your first list' })).toBeVisible();
      await createList(page, 'Training Week 1');
      await getListCard(page, 'Training Week 1').click();
      await getButton(page, 'Browse motions').click();
      await saveFeedMotion(page, 'Training Week 1');
      await saveFeedMotion(page, 'Training Week 1');
      await openTab(page, 'Saved');
      await expect(getListCard(page, 'Training Week 1')).toContainText('2 motions');
      await getListCard(page, 'Training Week 1').click();
      await getButton(page, 'Remove from list').first().click();
      // The snackbar appears only once the removal is stored.
      await getButton(page, 'Undo').waitFor();
      await expect(
        page.getByTestId('list-contents').getByText('1 motion', { exact: true }),
      ).toBeVisible();

      await waitForServiceWorker(page);
      await context.setOffline(true);
      await page.close();
      const relaunchedPage = await context.newPage();
      await relaunchedPage.goto('/saved');
      const card = getListCard(relaunchedPage, 'Training Week 1');
      await expect(card.getByText('1 motion', { exact: true })).toBeVisible();
      await card.click();
      await relaunchedPage.getByTestId('list-contents').getByRole('link').click();
      await expect(getButton(relaunchedPage, 'Saved to list')).toBeVisible();
    },
  );
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('dragging a motion to the bottom edge scrolls it to the end of a long list', async ({
    page,
    context,
    backend,
  }) => {
    const motionIds = Array.from({ length: 25 }, (_, index) => String(index + 1));
    const { user, list } = await signInWithList(page, backend, { motionIds });
    await page.goto(`/saved/${list.id}/reorder`);
    const handle = await page.getByTestId('drag-handle').first().boundingBox();
    const session = await context.newCDPSession(page);
    const dispatchTouch = (type, y) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: y ? [{ x: handle.x + 20, y }] : [],
      });

    await dispatchTouch('touchStart', handle.y + 40);
    await dispatchTouch('touchMove', handle.y + 200);
    await dispatchTouch('touchMove', page.viewportSize().height - 10);
    await page.getByRole('group', { name: '25. THW adopt proposal 1' }).first().waitFor();
    await dispatchTouch('touchEnd');
    await expect
      .poll(() => fetchServerMotionIds(backend, user))
      .toEqual([...motionIds.slice(1), '1']);
  });
});

test('the focus returns to its button after a dialog with a text field closes', async ({
  page,
}) => {
  await page.goto('/saved');
  await getButton(page, 'New list').press('Enter');
  await getButton(page, 'Cancel').press('Enter');
  await expect(getButton(page, 'New list')).toBeFocused();
});

test('the question about discarding typed text takes the focus', async ({ page }) => {
  await page.goto('/saved');
  await getButton(page, 'New list').press('Enter');
  await page.getByRole('textbox', { name: 'List name' }).fill('Week 1');
  await getButton(page, 'Cancel').press('Enter');
  await expect(getButton(page, 'Keep editing')).toBeFocused();
});

test("a snackbar's Undo is inserted into the Tab order at the removed motion", async ({
  page,
  backend,
}) => {
  const { list } = await signInWithList(page, backend, { motionIds: buildMotionIds(15) });
  await page.goto(`/saved/${list.id}`);
  await getButton(page, 'Remove from list').nth(1).press('Enter');
  await getButton(page, 'Undo').waitFor();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Undo')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'THW adopt proposal 2' })).toBeFocused();
});

test('a snackbar does not cover Back', async ({ page, backend }) => {
  const { list } = await signInWithList(page, backend, { motionIds: ['1'] });
  await page.goto(`/saved/${list.id}`);
  await getButton(page, 'Remove from list').click();
  const snackbarBox = await page.getByRole('alert').boundingBox();
  const backBox = await getButton(page, 'Back').boundingBox();
  expect(snackbarBox.y).toBeGreaterThanOrEqual(backBox.y + backBox.height);
});

test('a motion that is moved by keyboard stays in view', async ({ page, backend }) => {
  const { list } = await signInWithList(page, backend, { motionIds: buildMotionIds(15) });
  await page.goto(`/saved/${list.id}/reorder`);
  await getButton(page, 'Move down').first().focus();
  for (let moveCount = 0; moveCount < 11; moveCount += 1) await page.keyboard.press('Enter');
  await expect(page.getByRole('group', { name: '12. THW adopt proposal 0' })).toBeInViewport();
});

test('a list downloads as CSV', async ({ page, backend }) => {
  const { list } = await signInWithList(page, backend, { motionIds: ['1'] });
  await page.goto(`/saved/${list.id}`);
  await getButton(page, 'Share list').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as CSV' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Term-plan.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('"THW adopt proposal 1"');
});

test('a share link offers a copy without an account until it is revoked', async ({
  page,
  browser,
  backend,
}) => {
  const { list } = await signInWithList(page, backend, { motionIds: ['1', '2'] });
  await page.goto(`/saved/${list.id}`);
  await getButton(page, 'Share list').click();
  await getButton(page, 'Create link').click();
  await getButton(page, 'Copy link').click();
  await page.getByText('Link copied').waitFor();
  const url = await page.evaluate(() => navigator.clipboard.readText());

  const visitorPage = await browser.newPage();
  await visitorPage.goto(url);
  await getButton(visitorPage, 'Save a copy').click();
  await expectListedMotions(visitorPage, ['1', '2']);
  await visitorPage.close();

  await getButton(page, 'Revoke link').click();
  await getButton(page, 'Revoke').click();
  await getButton(page, 'Create link').waitFor();
  const token = url.split('/').at(-1);
  expect((await backend.request('GET', `/shared-lists/${token}`)).status).toBe(404);
});

test('the Saved screens have no serious accessibility violations', async ({ page, backend }) => {
  await signInWithList(page, backend, { motionIds: ['1', '2'] });
  await page.goto('/saved');
  for (const nextControl of [
    getListCard(page, 'Term plan'),
    getButton(page, 'Reorder list'),
    getButton(page, 'Done'),
  ]) {
    await nextControl.waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
    await nextControl.click();
  }
});
