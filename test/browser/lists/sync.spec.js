import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { signInPage } from '../support/session.js';
import {
  createList,
  expectListedMotions,
  fetchServerMotionIds,
  getListCard,
  openTab,
  saveFeedMotion,
  signInWithList,
} from './listPages.js';

async function loadAndDisconnect(page, backend) {
  await page.goto(`${backend.url}/saved`);
  await page.getByText('Synced with your account').waitFor();
  await openTab(page, 'Motions');
  await page.getByTestId('motion-card').first().waitFor();
  await page.context().setOffline(true);
}

async function openList(page, name) {
  await openTab(page, 'Saved');
  await getListCard(page, name).click();
  return page.getByTestId('list-contents').getByTestId('motion-card');
}

test('two browsers edit one account offline, reconnect and agree', async ({
  page,
  browser,
  backend,
}) => {
  const { user, list } = await signInWithList(page, backend, { motionIds: ['90001', '90002'] });
  const otherPage = await browser.newPage();
  await signInPage(otherPage, user);
  await Promise.all([page, otherPage].map((device) => loadAndDisconnect(device, backend)));

  await saveFeedMotion(page, list.name, 0);
  const cards = await openList(page, list.name);
  await getButton(page, 'Remove from list').first().click();

  await saveFeedMotion(otherPage, list.name, 1);
  const otherCards = await openList(otherPage, list.name);
  await getButton(otherPage, 'Reorder list').click();
  await getButton(otherPage, 'Move down').first().click();
  await getButton(otherPage, 'Done').click();

  await page.context().setOffline(false);
  await expect.poll(() => fetchServerMotionIds(backend, user)).not.toContain('90001');
  await page.context().setOffline(true);
  await otherPage.context().setOffline(false);
  await expect(otherCards.filter({ hasText: 'proposal 90001' })).toHaveCount(0);
  await page.context().setOffline(false);

  await expect(cards).toHaveCount(3);
  await expect(otherCards).toHaveText(await cards.allTextContents());
  await otherPage.close();
});

test("two tabs of one browser keep each other's edits to a list", async ({
  page,
  context,
  backend,
}) => {
  const { list } = await signInWithList(page, backend, { motionIds: ['1', '2', '3'] });
  const otherTab = await context.newPage();
  for (const tab of [page, otherTab]) {
    await tab.goto(`/saved/${list.id}`);
    await expectListedMotions(tab, ['1', '2', '3']);
  }
  await context.setOffline(true);
  await Promise.all([
    getButton(page, 'Remove from list').first().click(),
    getButton(otherTab, 'Remove from list').last().click(),
  ]);
  for (const tab of [page, otherTab]) await expectListedMotions(tab, ['2']);
});

test('a full IndexedDB is reported, and Retry stores the change once there is room', async ({
  page,
}) => {
  await page.goto('/saved');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.restoreStorage = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = function abortTransaction() {
      this.transaction.abort();
    };
  });
  await createList(page, 'Week 1');
  const banner = page.getByText("Your latest changes aren't stored");
  await expect(banner).toBeVisible();

  await getButton(page, 'Retry').evaluate((button) => {
    window.restoreStorage();
    button.click();
  });
  await expect(banner).toBeHidden();
  await page.reload();
  await expect(getListCard(page, 'Week 1')).toBeVisible();
});
