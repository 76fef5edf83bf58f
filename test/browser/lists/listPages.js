import { createSignedInUser } from '../../support/features/accounts.js';
import { buildList, buildMotion, getMotionIds, syncLists } from '../../support/features/lists.js';
import { expect } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { signInPage } from '../support/session.js';

export function getListCard(page, name) {
  return page.getByRole('link', { name }).and(page.getByTestId('list-card'));
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function createList(page, name) {
  await getButton(page, 'New list').click();
  await page.getByRole('textbox', { name: 'List name' }).fill(name);
  await getButton(page, 'Create').click();
}

/** Saves the unsaved motion at `index` of the Motions feed. */
export async function saveFeedMotion(page, listName, index = 0) {
  await getButton(page.getByTestId('motion-feed'), 'Save to list').nth(index).click();
  await page.getByRole('checkbox', { name: listName }).click();
}

/** Signs `page` in to a new account that holds one list, built from `listFields`. */
export async function signInWithList(page, backend, listFields) {
  const user = await createSignedInUser(backend);
  const [list] = await syncLists(backend, user, [buildList(listFields)]);
  await signInPage(page, user);
  return { user, list };
}

export async function fetchServerMotionIds(backend, user) {
  return (await syncLists(backend, user)).flatMap(getMotionIds);
}

export function expectListedMotions(page, motionIds) {
  const cards = page.getByTestId('list-contents').getByTestId('motion-card');
  return expect(cards).toHaveText(motionIds.map((id) => new RegExp(buildMotion(id).text)));
}
