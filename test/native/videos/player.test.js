import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import WebVideoSurface from '../../../components/videos/VideoSurface.web';
import { PLAYBACK_ERROR_MESSAGE } from '../../../domain/videos/playerPage.js';
import { parseVideoAddress } from '../../../domain/videos/videoAddress.js';
import { FIXED_MOTIONS } from '../support/fixedMotionPages';
import { renderApp } from '../support/renderApp';
import { resizeWindow, restoreWindow } from '../support/window';

const [MOTION] = FIXED_MOTIONS;
const FILE_URL = 'https://media.example/round.mp4';
const YOUTUBE_URL = 'https://youtu.be/aB3_dE6-gH9';
const EMBED_URL = 'https://www.youtube-nocookie.com/embed/aB3_dE6-gH9';
const VIDEO = { ...MOTION, id: '7', title: 'Top room', streamUrl: FILE_URL, motionId: MOTION.id };

afterEach(restoreWindow);

/** Opens the player from its motion, and returns the WebView. */
async function openPlayer(streamUrl) {
  const video = { ...VIDEO, streamUrl };
  const routes = {
    'GET /motions/1': () => ({ ...MOTION, videoId: video.id }),
    'GET /videos/7': () => video,
  };
  await renderApp({ path: 'motions/1', routes });
  fireEvent.press(await screen.findByLabelText('Watch this round'));
  return screen.findByTestId('video-surface');
}

test('a YouTube video is embedded inline, with fullscreen and the Referer it needs', async () => {
  const { props } = await openPlayer(YOUTUBE_URL);
  expect(props).toMatchObject({
    source: { html: expect.stringContaining(EMBED_URL), baseUrl: 'https://app.crossbench/' },
    allowsFullscreenVideo: true,
    allowsInlineMediaPlayback: true,
  });
});

test('the player cannot be navigated elsewhere', async () => {
  const { props } = await openPlayer(YOUTUBE_URL);
  expect(props.onShouldStartLoadWithRequest({ url: EMBED_URL })).toBe(true);
  expect(props.onShouldStartLoadWithRequest({ url: 'https://other.example/' })).toBe(false);
});

test('the player stops when another screen covers it', async () => {
  await openPlayer(FILE_URL);
  fireEvent.press(screen.getByText("Every round's motion"));
  await waitFor(() =>
    expect(screen.queryByTestId('video-surface', { includeHiddenElements: true })).toBeNull(),
  );
});

test('a second tap on Watch this round opens no second player', async () => {
  await openPlayer(FILE_URL);
  await act(async () => screen.UNSAFE_getByProps({ label: 'Watch this round' }).props.onPress());
  expect(screen.getAllByText(VIDEO.title, { includeHiddenElements: true })).toHaveLength(1);
});

test('a video beside the list stays mounted when the window narrows to one pane', async () => {
  resizeWindow({ width: 900 });
  await renderApp({ path: 'videos?selectedId=7', routes: { 'GET /videos/7': () => VIDEO } });
  const webView = await screen.findByTestId('video-surface');
  resizeWindow({ width: 400 });
  expect(webView).toBeOnTheScreen();
});

test('a tablet does not prompt for a choice among no videos', async () => {
  resizeWindow({ width: 900, height: 1200 });
  const routes = { 'GET /videos': () => ({ items: [], total: 0, page: 1, size: 30 }) };
  await renderApp({ path: 'videos', routes });
  await screen.findByText('No recorded rounds yet');
  expect(screen.queryByText('Choose a round')).toBeNull();
});

test('All videos leaves a video that fills the only pane', async () => {
  await renderApp({ path: 'videos?selectedId=7', routes: { 'GET /videos/7': () => VIDEO } });
  await screen.findByTestId('video-surface');
  fireEvent.press(screen.getByLabelText('All videos'));
  expect(await screen.findByLabelText('Search videos')).toBeVisible();
});

test('a file that fails to play offers its source', async () => {
  Linking.openURL.mockResolvedValue();
  const webView = await openPlayer(FILE_URL);
  fireEvent(webView, 'message', { nativeEvent: { data: PLAYBACK_ERROR_MESSAGE } });
  await screen.findByText("This video won't play here");
  fireEvent.press(screen.getByLabelText('Open the source'));
  expect(Linking.openURL).toHaveBeenCalledWith(FILE_URL);
});

// Rendered here, because a browser would request the frame's address.
test('the web player sandboxes an embed and sends it a Referer', () => {
  render(<WebVideoSurface address={parseVideoAddress(YOUTUBE_URL)} title="Top room" />);
  expect(screen.toJSON().props).toMatchObject({
    src: expect.stringContaining(EMBED_URL),
    sandbox: 'allow-scripts allow-same-origin allow-presentation',
    referrerPolicy: 'strict-origin-when-cross-origin',
  });
});
