import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { mockAppState, setAppState } from '../support/appState';
import { FIXED_MOTIONS } from '../support/fixedMotionPages';
import { renderApp } from '../support/renderApp';

const GRANTED = { granted: true, canAskAgain: true };
const REQUESTABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const NEW_MOTION = { ...FIXED_MOTIONS[0], id: '90', text: 'THW elect harbour masters' };
const DIGEST = { after: 5, until: 6, formats: ['BP'], motionCount: 14, tournamentCount: 2 };
const DIGEST_NOTIFICATION = { request: { content: { data: { digest: DIGEST } } } };
const WRITE_DELAY_MS = 1000;

let libraryVersion;
const routes = {
  'GET /new-motions/digest': jest.fn(({ query }) =>
    query.after < libraryVersion ? DIGEST : { ...DIGEST, until: libraryVersion, motionCount: 0 },
  ),
  'GET /new-motions': jest.fn(() => ({ items: [NEW_MOTION], total: 1, page: 1, size: 30 })),
};

beforeEach(() => {
  libraryVersion = DIGEST.after;
  mockAppState();
  Notifications.getPermissionsAsync.mockResolvedValue(REQUESTABLE);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
});

async function pressToggle() {
  const toggle = await screen.findByRole('switch', { name: /New motions digest/, disabled: false });
  await act(async () => fireEvent.press(toggle));
}

/** Switches the digest on, after which an import arrives. */
async function enableDigestBeforeImport() {
  await renderApp({ path: 'more', routes });
  await pressToggle();
  await screen.findByRole('switch', { checked: true });
  await waitFor(() => expect(registerTaskAsync).toHaveBeenCalled());
  libraryVersion = DIGEST.until;
}

function runBackgroundTask() {
  const [, runTask] = defineTask.mock.lastCall;
  return runTask();
}

function delayNextStorageWrite() {
  AsyncStorage.setItem.mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
    await AsyncStorage.setItem(key, value);
  });
}

function listNotificationBodies() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.body);
}

test('permission is asked only when the toggle goes on, with a channel on Android', async () => {
  await renderApp({ path: 'more', routes });
  await screen.findByRole('switch', { disabled: false });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await pressToggle();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('after a final refusal the toggle leads to the system settings', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue(BLOCKED);
  await renderApp({ path: 'more', routes });
  await pressToggle();
  fireEvent.press(await screen.findByText('Enable in system settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(registerTaskAsync).not.toHaveBeenCalled();
});

test('returning to the app announces an import once', async () => {
  await enableDigestBeforeImport();
  for (const appState of ['background', 'active', 'background', 'active']) {
    await setAppState(appState);
  }
  expect(listNotificationBodies()).toEqual(['14 new BP motions from 2 tournaments']);
});

test('overlapping background checks announce an import once, with no screen mounted', async () => {
  await enableDigestBeforeImport();
  screen.unmount();
  await Promise.all([runBackgroundTask(), runBackgroundTask()]);
  expect(listNotificationBodies()).toHaveLength(1);
});

test('a failed check leaves the import for the next one', async () => {
  await enableDigestBeforeImport();
  routes['GET /new-motions/digest'].mockRejectedValueOnce(new TypeError('Network request failed'));
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed);
  await runBackgroundTask();
  expect(listNotificationBodies()).toHaveLength(1);
});

test('switching the digest off stops the checks', async () => {
  await enableDigestBeforeImport();
  await pressToggle();
  await waitFor(() => expect(unregisterTaskAsync).toHaveBeenCalled());
  await runBackgroundTask();
  expect(listNotificationBodies()).toEqual([]);
});

test("a tap asks the server for that digest's motions", async () => {
  await renderApp({ routes });
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => handleResponse({ notification: DIGEST_NOTIFICATION }));
  await screen.findByText(NEW_MOTION.text);
  expect(routes['GET /new-motions']).toHaveBeenCalledWith({
    query: { after: '5', until: '6', format: 'BP', page: '1' },
  });
});

test('a tap that launches the app opens the motions', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: DIGEST_NOTIFICATION,
  });
  await renderApp({ routes });
  expect(await screen.findByText(NEW_MOTION.text)).toBeOnTheScreen();
});

test('in the foreground a digest shows and a timer bell does not', async () => {
  await renderApp({ routes });
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const bellNotification = { request: { content: { data: null } } };
  expect((await handleNotification(DIGEST_NOTIFICATION)).shouldShowBanner).toBe(true);
  expect((await handleNotification(bellNotification)).shouldShowBanner).toBe(false);
});

test('a check that runs while the digest is being switched off leaves it off', async () => {
  await enableDigestBeforeImport();
  libraryVersion = DIGEST.after;
  delayNextStorageWrite();
  await pressToggle();
  runBackgroundTask();
  await act(() => jest.advanceTimersByTimeAsync(WRITE_DELAY_MS));

  libraryVersion = DIGEST.until;
  await runBackgroundTask();
  expect(listNotificationBodies()).toEqual([]);
});

test('the chosen formats are remembered while the digest is off', async () => {
  await enableDigestBeforeImport();
  fireEvent.press(screen.getByRole('checkbox', { name: 'CP' }));
  await screen.findByRole('checkbox', { name: 'CP', checked: false });
  await pressToggle();
  await screen.findByRole('switch', { checked: false });
  await pressToggle();
  expect(await screen.findByRole('checkbox', { name: 'CP' })).not.toBeChecked();
});

test('the toggle is off when the stored registration is damaged', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  await AsyncStorage.setItem('push:registration', '{"formatVers');
  await renderApp({ path: 'more', routes });
  expect(await screen.findByRole('switch', { disabled: false })).not.toBeChecked();
});
