import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useSearchText from '../../../hooks/useSearchText';
import { downloadSnapshot } from '../../../services/library/downloadSnapshot';
import { FIXED_MOTIONS } from '../support/fixedMotionPages';
import { renderApp } from '../support/renderApp';
import { resizeWindow, restoreWindow } from '../support/window';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('../../../services/library/downloadSnapshot', () => ({
  downloadSnapshot: jest.fn(),
  fetchDownloadSize: async () => 3_000_000,
}));

const [MOTION] = FIXED_MOTIONS;

afterEach(restoreWindow);

test('a motion card opens the motion with its infoslide', async () => {
  await renderApp();
  fireEvent.press(await screen.findByText(MOTION.text));
  expect(await screen.findByText(MOTION.infoslide)).toBeOnTheScreen();
});

test('Copy puts the motion and its infoslide on the clipboard', async () => {
  await renderApp({ path: 'motions/1' });
  fireEvent.press(await screen.findByRole('button', { name: 'Copy' }));
  await screen.findByText('Motion and infoslide copied');
  expect(setStringAsync).toHaveBeenCalledWith(`${MOTION.text}\n\nInfoslide:\n${MOTION.infoslide}`);
});

test('a deep link opens a tournament with its rounds in order', async () => {
  await renderApp({ path: 'tournaments/1' });
  const headings = await screen.findAllByRole('heading', { name: /Round 1|Grand Final/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['Round 1', 'Grand Final']);
});

test('a tournament without motions says that none were published', async () => {
  const tournament = { id: '2', name: 'Fenland IV', format: 'BP', motionCount: 0 };
  await renderApp({
    path: 'tournaments/2',
    routes: { 'GET /tournaments/2/rounds': () => ({ tournament, items: [] }) },
  });
  expect(await screen.findByText('No motions published')).toBeOnTheScreen();
});

test('the Filter sheet sends the chosen facet to the server', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Format' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'CP' }));
  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
  await screen.findByRole('button', { name: 'Format, CP' });
  expect(fetch).toHaveBeenCalledWith(
    expect.stringContaining('/motions?format=CP'),
    expect.anything(),
  );
});

test('the Filter sheet stays above the home bar of a large phone in landscape', async () => {
  const insets = { top: 0, right: 47, bottom: 21, left: 47 };
  async function openFilterSheet() {
    resizeWindow({ width: 844, height: 390, fontScale: 1 });
    await renderApp();
    fireEvent.press(await screen.findByRole('button', { name: 'Format' }));
  }
  await useSafeAreaInsets.withImplementation(() => insets, openFilterSheet);
  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: insets.bottom });
});

test('a launch without a network shows the cached page and the offline banner', async () => {
  await renderApp();
  await screen.findByText(MOTION.text);
  screen.unmount();

  await renderApp({ routes: { 'GET /motions': undefined } });
  expect(await screen.findByText(MOTION.text)).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('a motion whose details fail to load says what is missing', async () => {
  await renderApp({ routes: { 'GET /motions/1': undefined } });
  fireEvent.press(await screen.findByText(MOTION.text));
  expect(await screen.findByText("Couldn't load results and similar motions.")).toBeOnTheScreen();
});

test('a download that fails during a search is reported after the search', async () => {
  let rejectDownload;
  downloadSnapshot.mockReturnValue(new Promise((_, reject) => (rejectDownload = reject)));
  await renderApp();
  fireEvent.press(await screen.findByText('Download'));
  fireEvent.changeText(screen.getByLabelText('Search motions'), 'nuclear');
  await waitFor(() => expect(screen.queryAllByLabelText('Library download').length).toBe(0));

  await act(async () => rejectDownload(new Error('The connection was closed')));
  fireEvent.changeText(screen.getByLabelText('Search motions'), '');
  expect(await screen.findByText(/didn't finish downloading/)).toBeOnTheScreen();
});

describe('a download in a newer format', () => {
  const MESSAGE = 'Update Crossbench to download the latest library.';

  beforeEach(async () => {
    downloadSnapshot.mockRejectedValue({ code: 'unsupported_version' });
    await renderApp();
    fireEvent.press(await screen.findByText('Download'));
    await screen.findByText(MESSAGE);
  });

  test('offers no Retry', () => {
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('announces its failure to the screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(MESSAGE);
  });
});

describe('a render error in Motions', () => {
  let motions;
  let consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    motions = [{ ...MOTION, tournamentName: 7 }];
    await renderApp({
      routes: { 'GET /motions': () => ({ items: motions, total: 1, page: 1, size: 30 }) },
    });
    await screen.findByText('Crossbench hit a problem');
  });
  afterEach(() => consoleError.mockRestore());

  test('leaves the tab bar on screen', () => {
    expect(screen.getByRole('tab', { name: 'Practice' })).toBeOnTheScreen();
  });

  test('is retried with a fresh reply', async () => {
    motions = [MOTION];
    fireEvent.press(screen.getByText('Try again'));
    expect(await screen.findByText(MOTION.text)).toBeOnTheScreen();
  });
});

test('a keystroke is kept when an earlier update of the address arrives after it', async () => {
  const navigation = { setParams: jest.fn() };
  let route = { params: {} };
  const wrapper = ({ children }) => (
    <NavigationContext value={navigation}>
      <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
    </NavigationContext>
  );
  const { result, rerender } = renderHook(useSearchText, { wrapper });
  act(() => result.current.setText('nuc'));
  await waitFor(() => expect(navigation.setParams).toHaveBeenCalledWith({ q: 'nuc' }));

  act(() => result.current.setText('nucl'));
  route = { params: { q: 'nuc' } };
  rerender();
  expect(result.current.text).toBe('nucl');
});
