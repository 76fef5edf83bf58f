import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { BELL_ASSETS } from './bellAssets';

// Mixing leaves a call or a recording of the round running.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

function logAudioError(error) {
  console.warn('Bell audio failed:', error);
}

/** Loads the bell sounds ahead of their use. Call `release` once the round is over. */
export function createBellPlayer() {
  setAudioModeAsync(AUDIO_MODE).catch(logAudioError);
  const players = BELL_ASSETS.map((asset) => createAudioPlayer(asset));

  function playBells(ringCount) {
    const player = players[ringCount - 1];
    player
      .seekTo(0)
      .then(() => player.play())
      .catch(logAudioError);
  }
  return { playBells, release: () => players.forEach((player) => player.release()) };
}
