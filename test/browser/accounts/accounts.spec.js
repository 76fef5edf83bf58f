import { createSignedInUser, generateEmail } from '../../support/accounts.js';
import { getWrongCode, receiveCode } from '../../support/mail.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { signInPage } from '../support/session.js';

const NEW_PASSWORD = 'point of information';

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function getTokenStatus(backend, { token }) {
  return (await backend.request('GET', '/me', { token })).status;
}

async function signInByKeyboard(page, { email, password }) {
  await getField(page, 'Email address').fill(email);
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Password')).toBeFocused();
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

async function openSignedIn(page, backend, path) {
  const user = await createSignedInUser(backend);
  await signInPage(page, user);
  await page.goto(path);
  return user;
}

async function createUnsentList(page, backend) {
  await page.route('**/api/lists/sync', (route) => route.abort());
  const user = await openSignedIn(page, backend, '/saved');
  await getButton(page, 'New list').first().click();
  await getField(page, 'List name').fill('Novice term');
  await getButton(page, 'Create').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto('/more');
  return user;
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

test('a forgotten password is reset after a mistyped code', async ({ page, backend }) => {
  const { email } = await createSignedInUser(backend);
  await page.goto('/sign-in');
  await getField(page, 'Email address').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Email me a code').click();
  const code = await receiveCode(backend.standIns.mail, email);
  await submitNewPassword(page, getWrongCode(code));
  await expect(page.getByRole('alert')).toHaveText(/That code isn't right/);
  await submitNewPassword(page, code);
  await expect(page).toHaveURL('/');
  const body = { email, password: NEW_PASSWORD };
  expect((await backend.request('POST', '/auth/sign-in', { body })).status).toBe(200);
});

test('a sign-in survives a reload', async ({ page, backend }) => {
  await page.goto('/more');
  await getButton(page, 'Sign in').click();
  await signInByKeyboard(page, await createSignedInUser(backend));
  await expect(page).toHaveURL('/more');
  await page.reload();
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('an offline sign-in says so and keeps what was typed', async ({ page, context }) => {
  await page.goto('/sign-in');
  await getField(page, 'Password').waitFor();
  await context.setOffline(true);
  await signInByKeyboard(page, { email: generateEmail(), password: NEW_PASSWORD });
  await expect(page.getByRole('alert')).toHaveText(/You're offline/);
  await expect(getField(page, 'Password')).toHaveValue(NEW_PASSWORD);
});

test('password managers find the username and password in one form', async ({ page }) => {
  await page.goto('/sign-in');
  const form = page.locator('form:has([autocomplete="username"])');
  await expect(form.locator('[type="password"]')).toHaveAttribute(
    'autocomplete',
    'current-password',
  );
});

test('signing out revokes the token', async ({ page, backend }) => {
  const user = await openSignedIn(page, backend, '/more');
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => getTokenStatus(backend, user)).toBe(401);
});

test('signing out sends unsent lists first', async ({ page, backend }) => {
  const user = await createUnsentList(page, backend);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Stay signed in').click();
  await page.unrouteAll();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  const { token } = (await backend.request('POST', '/auth/sign-in', { body: user })).body;
  const { body } = await backend.request('POST', '/lists/sync', { token, body: { lists: [] } });
  expect(body.items).toMatchObject([{ name: 'Novice term' }]);
});

test('signing out anyway takes the lists and the token off the device', async ({
  page,
  backend,
}) => {
  const { token } = await createUnsentList(page, backend);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  const storedText = await page.evaluate(() => Object.values(localStorage).join());
  expect(storedText).not.toMatch(new RegExp(`Novice term|${token}`));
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

test('a mistyped password at deletion signs nobody out', async ({ page, backend }) => {
  await openSignedIn(page, backend, '/delete-account');
  await submitDeletion(page, 'mistyped');
  await expect(page.getByRole('alert')).toHaveText("That password isn't right.");
  await page.goto('/more');
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('the account screens have no serious accessibility violation', async ({ page, backend }) => {
  await page.goto('/sign-in');
  await getField(page, 'Email address').fill(generateEmail());
  expect(await findSeriousViolations(page)).toEqual([]);
  await getButton(page, 'Create account').click();
  await getButton(page, 'I already have a code').click();
  await getField(page, 'Code').waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);
  await openSignedIn(page, backend, '/delete-account');
  await getField(page, 'Password').waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);
});
