import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { scheduleNotificationAsync } from 'expo-notifications';
import { NativeModules } from 'react-native';
import { setAppState } from '../support/appState';
import { renderApp } from '../support/renderApp';

const FRAME_MS = 1000 / 60;

/** Makes a native timing animation last for its frames, instead of the preset's fixed 16 ms. */
export function mockNativeAnimations() {
  // Captured, so that a spy on the global setTimeout does not affect native animations.
  const setNativeTimeout = setTimeout;
  NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
    (animationId, nodeTag, { frames = [] }, onEnd) =>
      setNativeTimeout(() => onEnd({ finished: true }), frames.length * FRAME_MS),
  );
}

export function advanceSeconds(seconds) {
  return act(async () => jest.advanceTimersByTime(seconds * 1000));
}

/** Moves wall time only: neither timers nor monotonic time run while a phone sleeps. */
export function shiftWallTime(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

export async function backgroundApp(seconds) {
  await setAppState('background');
  shiftWallTime(seconds);
  await setAppState('active');
}

/** Kills the app without a background event, and launches it `seconds` later. */
export async function relaunchApp(seconds) {
  screen.unmount();
  shiftWallTime(seconds);
  await renderApp({ path: 'practice/timer' });
  await screen.findByTestId('clock-card');
}

export async function pressButton(label) {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Launches the app and starts the clock of a BP round without prep. */
export async function startRound({ isManual } = {}) {
  await renderApp({ path: 'practice' });
  if (isManual) {
    fireEvent.press(await screen.findByText(/Timing a room/));
    await advanceSeconds(0);
  }
  await pressButton('Start');
  if (isManual) await pressButton('Start');
}

export function countPlayedSounds() {
  return createAudioPlayer.mock.results.flatMap(({ value }) => value.play.mock.calls).length;
}

export function listScheduledNotifications() {
  return scheduleNotificationAsync.mock.calls.map(([request]) => request);
}
