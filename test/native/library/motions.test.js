import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import useSearchText from '../../../hooks/useSearchText';
import { FIXED_MOTIONS } from '../support/fixedMotionPages';
import { renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const [MOTION] = FIXED_MOTIONS;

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

test('a launch without a network shows the cached page and the offline banner', async () => {
  await renderApp();
  await screen.findByText(MOTION.text);
  screen.unmount();

  await renderApp({ routes: { 'GET /motions': undefined } });
  expect(await screen.findByText(MOTION.text)).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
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
