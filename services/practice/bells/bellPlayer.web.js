import { Asset } from 'expo-asset';
import { BELL_ASSETS } from './bellAssets';

// A browser rejects play() until the page has been tapped, as after a reload. expo-audio leaves
// that rejection unhandled, so this twin drives the audio elements itself.
export function createBellPlayer() {
  const elements = BELL_ASSETS.map((asset) => new Audio(Asset.fromModule(asset).uri));
  elements.forEach((element) => element.load());

  function playBells(ringCount) {
    const element = elements[ringCount - 1];
    element.currentTime = 0;
    element.play().catch((error) => console.warn('Bell audio failed:', error));
  }
  return { playBells, release: () => elements.forEach((element) => element.pause()) };
}
