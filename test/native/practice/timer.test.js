import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { FIXED_MOTIONS } from '../support/fixedMotionPages';
import { renderApp } from '../support/renderApp';
import {
  advanceSeconds,
  backgroundApp,
  countPlayedSounds,
  listScheduledNotifications,
  mockAppState,
  pressButton,
  relaunchApp,
  setAppState,
  shiftWallTime,
  startRound,
} from './timerApp';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Heavy: 'heavy' },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const getClock = () => screen.getByRole('timer');

beforeEach(() => {
  mockAppState();
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    listScheduledNotifications(),
  );
});

describe.each([
  ['in the background', backgroundApp],
  ['killed', relaunchApp],
])('after 120 s %s', (_, leaveApp) => {
  test('6:30 has become 4:30', async () => {
    await startRound();
    await advanceSeconds(30);
    await leaveApp(120);
    expect(getClock()).toHaveTextContent('4:30');
  });

  test('a paused 6:30 is unchanged', async () => {
    await startRound();
    await advanceSeconds(30);
    await pressButton('Pause');
    await leaveApp(120);
    expect(getClock()).toHaveTextContent('6:30');
  });
});

describe('bells in the foreground', () => {
  test('a bell is one haptic tap, one vibration, one sound and a visible cue', async () => {
    await startRound();
    await advanceSeconds(61);
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(Vibration.vibrate.mock.calls).toEqual([[Platform.OS === 'ios' ? [0] : [0, 400]]]);
    expect(countPlayedSounds()).toBe(1);
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
    expect(screen.getByText('POIs now open')).toBeOnTheScreen();
  });

  test('a muted bell still vibrates and shows', async () => {
    await startRound();
    await pressButton('Mute bells');
    await advanceSeconds(1);
    await advanceSeconds(360);
    expect(countPlayedSounds()).toBe(0);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(2);
    expect(screen.getByText('POIs now closed')).toBeOnTheScreen();
  });

  test('mute is remembered after a relaunch', async () => {
    await startRound();
    await pressButton('Mute bells');
    await relaunchApp(0);
    expect(await screen.findByLabelText('Unmute bells')).toBeOnTheScreen();
  });
});

describe('bells in the background', () => {
  test('locking at 0:50 schedules the remaining bells with their sounds', async () => {
    await startRound({ isManual: true });
    const startTime = Date.now();
    await advanceSeconds(50);
    await setAppState('background');
    const bells = listScheduledNotifications().map(({ content, trigger }) => [
      (trigger.date - startTime) / 1000,
      content.sound,
      trigger.channelId,
    ]);
    expect(bells).toEqual([
      [60, 'bell_single.wav', 'practice-single-bell'],
      [360, 'bell_single.wav', 'practice-single-bell'],
      [420, 'bell_double.wav', 'practice-double-bell'],
    ]);
  });

  test('unlocking at 6:30 cancels the scheduled bells and replays none', async () => {
    await startRound({ isManual: true });
    await advanceSeconds(50);
    await backgroundApp(340);
    await advanceSeconds(1);
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledTimes(3);
    expect(Vibration.vibrate).not.toHaveBeenCalled();
    expect(countPlayedSounds()).toBe(0);
  });

  test('timers that run on in the background do not double a scheduled bell', async () => {
    await startRound();
    await advanceSeconds(58);
    await setAppState('background');
    await advanceSeconds(3);
    expect(countPlayedSounds()).toBe(0);
  });

  test('Setup says that bells need the screen on when notifications are denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    await renderApp({ path: 'practice' });
    expect(
      await screen.findByText(/Bells need the screen on.*Enable in system settings/),
    ).toBeOnTheScreen();
  });

  test('Start asks for permission, with channels created on Android', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    await renderApp({ path: 'practice' });
    await screen.findByLabelText('Allow');
    await pressButton('Start');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 3 : 0,
    );
  });
});

test('Manual counts overtime until Next, and the summary records it', async () => {
  await startRound({ isManual: true });
  await backgroundApp(440);
  expect(getClock()).toHaveTextContent('-0:20');
  await pressButton('Next');
  await pressButton('End round');
  expect(
    await screen.findByLabelText('Prime Minister: 7:20 of 7:00 · 0:20 over'),
  ).toBeOnTheScreen();
});

test('the screen stays awake only while the clock runs', async () => {
  await startRound();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await pressButton('Pause');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the point-of-information clock runs beside the speech clock', async () => {
  await startRound();
  await advanceSeconds(70);
  await pressButton('Time a POI (15 s)');
  await advanceSeconds(5);
  expect(screen.getByText('POI: 10 s left')).toBeOnTheScreen();
  expect(getClock()).toHaveTextContent('5:45');
});

test('a tick renders only the clock and its progress bar', async () => {
  await startRound();
  await advanceSeconds(5);
  const listHostProps = (root) =>
    root.findAll(({ type }) => typeof type === 'string').map(({ props }) => props);
  const propsBefore = new Set(listHostProps(screen.root));
  await advanceSeconds(1);
  const renderedCount = listHostProps(screen.root).filter(
    (props) => !propsBefore.has(props),
  ).length;
  const clockProps = [getClock(), screen.getByTestId('slot-progress')].flatMap(listHostProps);
  expect(renderedCount).toBe(clockProps.length);
});

test('the clock can count up', async () => {
  await startRound();
  fireEvent.press(screen.getByText('Count up'));
  await advanceSeconds(30);
  expect(getClock()).toHaveTextContent('0:30');
});

test('ending the round can be undone from the summary', async () => {
  await startRound();
  await advanceSeconds(30);
  await pressButton('End round');
  await pressButton('Undo');
  expect(getClock()).toHaveTextContent('6:30');
});

test('a round that finished while the app was killed is listed under Practice', async () => {
  await startRound();
  screen.unmount();
  shiftWallTime(7200);
  await renderApp({ path: 'practice' });
  expect(await screen.findByText(/8 of 8 speeches/)).toBeOnTheScreen();
});

test('a damaged stored round is ignored', async () => {
  await AsyncStorage.setItem('practice:currentRound', '{"formatVersion":1,"value":{"round":{}}}');
  await renderApp({ path: 'practice/timer' });
  expect(await screen.findByText('No round in progress')).toBeOnTheScreen();
});

test('Setup draws from a cached page when offline', async () => {
  await renderApp();
  await screen.findByText(FIXED_MOTIONS[0].text);
  screen.unmount();
  await renderApp({
    path: 'practice',
    routes: { 'GET /motions': undefined, 'GET /motions/random': undefined },
  });
  expect(await screen.findByTestId('practice-motion')).toHaveTextContent(
    /nuclear reactors|village shop/,
  );
});
