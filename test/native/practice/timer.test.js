import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { mockAppState, setAppState } from '../support/appState';
import { renderApp } from '../support/renderApp';
import { resizeWindow, restoreWindow } from '../support/window';
import {
  advanceSeconds,
  backgroundApp,
  countPlayedSounds,
  listScheduledNotifications,
  mockNativeAnimations,
  pressButton,
  relaunchApp,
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

const LANDSCAPE_PHONE = { width: 568, height: 320, fontScale: 2 };

const getClock = () => screen.getByRole('timer');

beforeEach(() => {
  mockAppState();
  mockNativeAnimations();
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    listScheduledNotifications(),
  );
});

afterEach(restoreWindow);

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
    expect(screen.getByText('POIs now open')).toBeOnTheScreen();
  });

  test('bells play in silent mode', async () => {
    await startRound();
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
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

  test('a bell rings and shows on another tab', async () => {
    await startRound();
    await pressButton('Back');
    fireEvent.press(screen.getByText('Saved'));
    await advanceSeconds(60);
    expect(countPlayedSounds()).toBe(1);
    expect(
      await screen.findByLabelText(/Round in progress: Prime Minister, POIs/),
    ).toBeOnTheScreen();
  });

  test('a bell shows while the clock is scrolled out of view', async () => {
    await startRound();
    const clockCard = screen.getByTestId('clock-card');
    fireEvent(clockCard, 'layout', { nativeEvent: { layout: { height: 300 } } });
    fireEvent.scroll(clockCard, { nativeEvent: { contentOffset: { y: 400 } } });
    await advanceSeconds(60);
    expect(screen.getByLabelText(/Round in progress.*POIs now open/)).toBeOnTheScreen();
  });

  // Android's timeouts follow monotonic time.
  if (Platform.OS === 'ios') {
    test('a bell is on time after a clock change delays the pending timeout', async () => {
      await startRound();
      const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
      await advanceSeconds(1);
      setTimeoutSpy.mockRestore();
      await advanceSeconds(59);
      expect(getClock()).toHaveTextContent('6:00');
      expect(countPlayedSounds()).toBe(1);
    });
  }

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

  test('bells are scheduled in the app switcher, and not rescheduled in the background', async () => {
    await startRound({ isManual: true });
    await setAppState('inactive');
    expect(listScheduledNotifications()).toHaveLength(3);
    await setAppState('background');
    expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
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

test('"Keep going" counts overtime in the negative, and the summary records it', async () => {
  await startRound();
  await backgroundApp(418);
  for (const expected of ['0:01', '0:00', '-0:01']) {
    await advanceSeconds(1);
    expect(getClock()).toHaveTextContent(expected);
  }
  await pressButton('Keep going');
  await advanceSeconds(19);
  expect(screen.getByTestId('clock-card')).toHaveTextContent(/-0:20.*Overtime/);
  await pressButton('Next');
  await pressButton('End round');
  expect(
    await screen.findByLabelText('Prime Minister: 7:20 of 7:00 · 0:20 over'),
  ).toBeOnTheScreen();
});

test('Back, Reset and Skip in the third speech lose no time', async () => {
  await startRound();
  for (const seconds of [400, 410]) {
    await backgroundApp(seconds);
    await pressButton('Next');
  }
  await backgroundApp(250);
  for (const label of ['Back', /Round in progress/, 'Reset']) await pressButton(label);
  expect(getClock()).toHaveTextContent('7:00');
  for (const label of ['Skip', 'Undo skip', 'Undo reset']) await pressButton(label);
  expect(getClock()).toHaveTextContent('2:50');
  await pressButton('End round');
  const slotResults = await screen.findAllByTestId('slot-result');
  [/6:40 of 7:00/, /6:50 of 7:00/, /4:10 of 7:00/, /Skipped/].forEach((expected, index) =>
    expect(slotResults[index]).toHaveTextContent(expected),
  );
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

test('a round in which no time was used is not listed under Practice', async () => {
  await startRound();
  await pressButton('End round');
  screen.unmount();
  await renderApp({ path: 'practice' });
  expect(await screen.findByText('No rounds yet')).toBeOnTheScreen();
});

test('starting with full storage warns that the round may not be kept', async () => {
  await renderApp({ path: 'practice' });
  await screen.findByTestId('practice-motion');
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('Storage is full'));
  await pressButton('Start');
  AsyncStorage.setItem.mockImplementation(setItem);
  expect(screen.getByText(/this round may not be kept/)).toBeOnTheScreen();
});

test('a damaged stored round is ignored', async () => {
  await AsyncStorage.setItem('practice:currentRound', '{"formatVersion":1,"value":{"round":{}}}');
  await renderApp({ path: 'practice/timer' });
  expect(await screen.findByText('No round in progress')).toBeOnTheScreen();
});

test('an enlarged motion that overflows its landscape panel shrinks, to normal size at most', async () => {
  resizeWindow(LANDSCAPE_PHONE);
  await renderApp({ path: 'practice' });
  await screen.findByTestId('practice-motion');
  await pressButton('Start');
  const motion = screen.getByTestId('practice-motion');
  fireEvent(motion, 'layout', { nativeEvent: { layout: { height: 900 } } });
  expect(motion).toHaveProp('maxFontSizeMultiplier', 1);
});

test('the question about replacing a round survives a rotation', async () => {
  await startRound();
  await pressButton('Back');
  await pressButton('New round');
  resizeWindow(LANDSCAPE_PHONE);
  expect(screen.getByText('End the round in progress?')).toBeOnTheScreen();
});
