import { createSignedInUser, generateEmail } from '../../support/features/accounts.js';
import { receiveCode } from '../../support/features/mail.js';
import { getListCard, signInWithList } from '../lists/listPages.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField } from '../support/locators.js';

const NEW_PASSWORD = 'point of information';

async function getTokenStatus(backend, { token }) {
  return (await backend.request('GET', '/me', { token })).status;
}

/** Finds the fields as a password manager does. */
async function signInByKeyboard(page, { email, password }) {
  const form = page.locator('form');
  await form.locator('[autocomplete="username"]').fill(email);
  await page.keyboard.press('Enter');
  await expect(form.locator('[type="password"][autocomplete="current-password"]')).toBeFocused();
  await page.keyboard.insertText(password);
  await page.keyboard.press('Enter');
}

async function submitNewPassword(page, code) {
  await getField(page, 'Code').fill(code);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await page.keyboard.press('Enter');
}

async function submitDeletion(page, password) {
  await expect(getButton(page, 'Delete my account')).toBeVisible();
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();
}

test('creating an account returns to the screen that asked for it', async ({ page, backend }) => {
  const email = generateEmail();
  await page.goto('/more');
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email address').fill(email);
  await getButton(page, 'Create account').click();
  await getButton(page, 'Email me a code').click();
  await submitNewPassword(page, await receiveCode(backend.standIns.mail, email));
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(page).toHaveURL('/more');
});

test('an offline sign-out clears every tab, and revokes the token on reconnecting', async ({
  page,
  context,
  backend,
}) => {
  const { user, list } = await signInWithList(page, backend);
  await page.goto('/more');
  const otherTab = await context.newPage();
  await otherTab.goto('/saved');
  await getListCard(otherTab, list.name).waitFor();
  await getButton(page, 'Sign out').waitFor();

  await context.setOffline(true);
  await getButton(page, 'Sign out').click();
  await expect(otherTab.getByRole('heading', { name: 'Create your first list' })).toBeVisible();
  await expect(otherTab.getByText(/Not synced yet|Your lists will sync/)).toBeHidden();
  await context.setOffline(false);
  await expect.poll(() => getTokenStatus(backend, user)).toBe(401);
});

test('the deletion page works by its address alone', async ({ page, backend }) => {
  const user = await createSignedInUser(backend);
  await page.goto('/delete-account');
  await expect(page.getByText(/goes on billing you until you cancel/)).toBeVisible();
  await getButton(page, 'Sign in').click();
  await signInByKeyboard(page, user);
  await submitDeletion(page, user.password);
  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  expect(await getTokenStatus(backend, user)).toBe(401);
});

test('the account screens have no serious accessibility violation', async ({ page }) => {
  await page.goto('/delete-account');
  await getButton(page, 'Sign in').waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email address').fill(generateEmail());
  expect(await findSeriousViolations(page)).toEqual([]);
  await getButton(page, 'Create account').click();
  await getButton(page, 'I already have a code').click();
  await getField(page, 'Code').waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('Sign in keeps the focus after a refusal', async ({ page }) => {
  await page.goto('/sign-in');
  await getField(page, 'Email address').fill(generateEmail());
  await getField(page, 'Password').fill('wrong password');
  await getButton(page, 'Sign in').press('Enter');
  await page.getByText("don't match").waitFor();
  await expect(getButton(page, 'Sign in')).toBeFocused();
});
