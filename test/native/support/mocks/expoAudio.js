export const setAudioModeAsync = jest.fn(async () => {});
export const createAudioPlayer = jest.fn(() => ({
  play: jest.fn(),
  seekTo: jest.fn(async () => {}),
  release: jest.fn(),
}));
