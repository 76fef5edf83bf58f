import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredSession } from '../../../services/sessionStorage';
import { renderApp } from '../support/renderApp';
import { storeSession, TEST_USER } from '../support/session';

const SESSION = { token: 'issued-token', user: TEST_USER };

function createUnauthorizedReply(message) {
  return { status: 401, error: { code: 'unauthenticated', message } };
}

async function submitSignIn(reply) {
  await renderApp({ path: 'more', routes: { 'POST /auth/sign-in': () => reply } });
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('Email address'), TEST_USER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'point of information');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
}

test('signing in stores the session and returns to More', async () => {
  await submitSignIn(SESSION);
  await screen.findByRole('button', { name: 'Sign out' });
  expect(await readStoredSession()).toEqual(SESSION);
});

test("a refused sign-in shows the server's message", async () => {
  await submitSignIn(createUnauthorizedReply('No match.'));
  expect(await screen.findByText('No match.')).toBeOnTheScreen();
});

test('a 401 clears the stored session', async () => {
  await storeSession();
  await renderApp({
    path: 'more',
    routes: { 'GET /me': () => createUnauthorizedReply('Expired.') },
  });
  await screen.findByText("You're not signed in");
  expect(await readStoredSession()).toBeNull();
});

test('a signed-in user is not offered the sign-in form, whose 401 would sign them out', async () => {
  await storeSession();
  await renderApp({ path: 'sign-in' });
  await screen.findByText("You're already signed in");
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test('a role granted since the last launch is shown and stored', async () => {
  await storeSession();
  await renderApp({
    path: 'more',
    routes: { 'GET /me': () => ({ ...TEST_USER, isModerator: true }) },
  });
  await screen.findByText('Signed in as a moderator');
  await waitFor(async () => expect((await readStoredSession()).user.isModerator).toBe(true));
});
