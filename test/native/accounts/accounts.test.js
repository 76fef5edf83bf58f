import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDeviceId } from '../../../services/account/deviceId';
import { readStoredSession } from '../../../services/account/sessionStorage';
import { createApiClient } from '../../../services/apiClient';
import { renderApp } from '../support/renderApp';
import { storeSession, TEST_USER } from '../support/session';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async () => 'digest',
  randomUUID: () => 'random-uuid',
}));

const SESSION = { token: 'issued-token', user: TEST_USER };

function createUnauthorizedReply(message) {
  return { status: 401, error: { code: 'unauthenticated', message } };
}

async function submitSignIn(handleSignIn) {
  await renderApp({ path: 'more', routes: { 'POST /auth/sign-in': handleSignIn } });
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('Email address'), TEST_USER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'point of information');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
}

async function submitNewPassword(code) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  fireEvent.changeText(screen.getByLabelText('New password'), 'point of information');
  fireEvent(screen.getByLabelText('New password'), 'submitEditing');
}

test('signing in stores the session and returns to More', async () => {
  await submitSignIn(() => SESSION);
  await screen.findByRole('button', { name: 'Sign out' });
  expect(await readStoredSession()).toEqual(SESSION);
});

test("signing in sends the device's id", async () => {
  const handleSignIn = jest.fn(() => SESSION);
  await submitSignIn(handleSignIn);
  await screen.findByRole('button', { name: 'Sign out' });
  expect(handleSignIn.mock.calls[0][0].body.deviceId).toBe('random-uuid');
});

test("a refused sign-in shows the server's message", async () => {
  await submitSignIn(() => createUnauthorizedReply('No match.'));
  expect(await screen.findByText('No match.')).toBeOnTheScreen();
});

test('an offline sign-in says so and keeps what was typed', async () => {
  await submitSignIn();
  await screen.findByText(/You're offline/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('point of information');
});

test('a forgotten password is reset after a mistyped code', async () => {
  const error = { code: 'invalid_code', message: 'Wrong code.', field: 'code' };
  const routes = {
    'POST /auth/code': () => ({}),
    'POST /auth/password': ({ body }) =>
      body.code === '123456' ? SESSION : { status: 400, error },
  };
  await renderApp({ path: 'sign-in', routes });
  fireEvent.press(await screen.findByRole('button', { name: 'Forgot password?' }));
  const requestButton = await screen.findByRole('button', { name: 'Email me a code' });
  fireEvent.changeText(screen.getByLabelText('Email address'), TEST_USER.email);
  fireEvent.press(requestButton);
  await submitNewPassword('654321');
  await screen.findByText('Wrong code.');
  await submitNewPassword('123456');
  await screen.findByText('Password changed');
  expect(await readStoredSession()).toEqual(SESSION);
});

test('signing out revokes the token', async () => {
  const handleSignOut = jest.fn(() => null);
  await storeSession();
  await renderApp({ path: 'more', routes: { 'POST /auth/sign-out': handleSignOut } });
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText("You're not signed in");
  expect(handleSignOut).toHaveBeenCalled();
});

test('an offline sign-out leaves only a hash of the token on the device', async () => {
  await storeSession({ token: SESSION.token });
  await renderApp({ path: 'more' });
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText("You're not signed in");
  const storedText = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
  expect(storedText).toContain('pendingRevocation:digest');
  expect(storedText).not.toContain(SESSION.token);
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

test('a 401 for a mistyped password does not end the session', async () => {
  const reply = JSON.stringify({ error: { code: 'invalid_credentials', message: 'No match.' } });
  globalThis.fetch = async () => ({ ok: false, status: 401, text: async () => reply });
  const onUnauthorized = jest.fn();
  const api = createApiClient('');
  api.setSession({ token: SESSION.token, onUnauthorized });
  await expect(api.request('POST', '/auth/sign-in')).rejects.toThrow('No match.');
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a signed-in user is not offered the sign-in form', async () => {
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

test('the code step shows the whole address that the code went to', async () => {
  await storeSession();
  await renderApp({ path: 'reset-password' });
  fireEvent.press(await screen.findByRole('button', { name: 'I already have a code' }));
  expect(await screen.findByText(`sent to ${TEST_USER.email}`, { exact: false })).toBeOnTheScreen();
});

describe('device storage', () => {
  test.each(['{"formatVersion":1,"val', '{"formatVersion":1,"value":{"token":7}}'])(
    'the damaged session %j launches the app signed out',
    async (text) => {
      await AsyncStorage.setItem('session', text);
      await renderApp({ path: 'more' });
      expect(await screen.findByText("You're not signed in")).toBeOnTheScreen();
    },
  );

  test('a damaged device id is replaced', async () => {
    await AsyncStorage.setItem('deviceId', 'damaged text');
    expect(await getDeviceId()).toBe('random-uuid');
  });

  test('a sign-in with full storage warns that it will not be remembered', async () => {
    const rejectWrite = () => Promise.reject(new Error('No space left on device'));
    await AsyncStorage.setItem.withImplementation(rejectWrite, async () => {
      await submitSignIn(() => SESSION);
      await screen.findByRole('button', { name: 'Sign out' });
    });
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});
