export const setAudioModeAsync = jest.fn(async () => {});
export const createAudioPlayer = jest.fn(() => ({
  play: playAudio,
  seekTo: jest.fn(async () => {}),
}));

/** The `play` method of every mock player. */
export const playAudio = jest.fn();
