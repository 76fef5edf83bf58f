import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FIXED_MOTIONS } from '../support/fixedMotionPages';
import { renderApp } from '../support/renderApp';
import { advanceSeconds, enterText, mockNativeAnimations, pressButton } from './timerApp';

beforeEach(mockNativeAnimations);

test.each([
  ['truncated', '{"formatVersion":1,"val'],
  ['wrongly typed', '{"formatVersion":1,"value":{"formatId":7,"mode":7,"text":7}}'],
])('%s stored settings are replaced by their defaults', async (_, text) => {
  const keys = ['settings:theme', 'settings:practice', 'practice:formats', 'practice:chosenMotion'];
  await AsyncStorage.multiSet(keys.map((key) => [key, text]));
  await renderApp({ path: 'practice' });
  for (const name of ['Random', 'BP', /^Auto/]) {
    expect(await screen.findByRole('radio', { name })).toBeChecked();
  }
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

test('Setup offers no other motion when only one matches', async () => {
  const page = { items: [FIXED_MOTIONS[0]], total: 1, page: 1, size: 30 };
  await renderApp({ path: 'practice', routes: { 'GET /motions/random': () => page } });
  await screen.findByTestId('practice-motion');
  expect(screen.queryByLabelText('Another')).toBeNull();
});

test('a typed motion, prep and a drawn side reach the timer', async () => {
  await renderApp({ path: 'practice' });
  fireEvent.press(await screen.findByText('Type'));
  await enterText('Your motion', 'THW give every village a library');
  fireEvent.press(screen.getByText('Prep time'));
  await screen.findByText('Prep length');
  await pressButton('Draw a side');
  await pressButton('Start');
  expect(screen.getByTestId('clock-card')).toHaveTextContent(
    /You are (Opening|Closing).*Prep time/,
  );
  expect(screen.getByTestId('practice-motion')).toHaveTextContent(
    'THW give every village a library',
  );
});

test('a saved list supplies the motion', async () => {
  await renderApp({ path: 'motions/2' });
  await pressButton('Save to list');
  await enterText('List name', 'Week 1');
  await pressButton('Create and save');
  await screen.findByText('Saved to Week 1');
  screen.unmount();
  await renderApp({ path: 'practice' });
  fireEvent.press(await screen.findByText('My lists'));
  await screen.findByLabelText('Saved list');
  expect(screen.getByTestId('practice-motion')).toHaveTextContent(FIXED_MOTIONS[1].text);
});

describe('format editor', () => {
  async function submitFirstSpeechMinutes(minutes) {
    fireEvent.press(await screen.findByText('Prime Minister'));
    await enterText('Length, minutes', minutes);
    await pressButton('Done');
  }

  test('the speech form renders no string outside a Text, which only the web allows', async () => {
    await renderApp({ path: 'practice/formats/BP' });
    await pressButton('Add a speech');
    const stringParents = screen.root.findAll(({ children }) =>
      children.some((child) => typeof child === 'string'),
    );
    expect(new Set(stringParents.map(({ type }) => type))).toEqual(new Set(['Text']));
  });

  test('a speech over 20 minutes is refused', async () => {
    await renderApp({ path: 'practice/formats/BP' });
    await submitFirstSpeechMinutes('21');
    expect(await screen.findByText('A speech lasts from 0:30 to 20:00.')).toBeOnTheScreen();
  });

  test('lengthening a speech clears the error on its protected time', async () => {
    await renderApp({ path: 'practice/formats/BP' });
    await submitFirstSpeechMinutes('2');
    await screen.findByText(/Protected time must leave/);
    await enterText('Length, minutes', '3');
    expect(screen.queryByText(/Protected time must leave/)).toBeNull();
  });

  test('closing an edited speech asks first, and "Keep editing" keeps the edit', async () => {
    await renderApp({ path: 'practice/formats/BP' });
    await pressButton('Add a speech');
    await enterText('Speech name', 'Floor speech');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Floor speech')).toBeOnTheScreen();
  });

  test('a double tap on "Save as new" saves one format', async () => {
    await renderApp({ path: 'practice/formats' });
    await pressButton('Edit BP');
    await pressButton('Save as new');
    await advanceSeconds(0);
    await act(async () => screen.UNSAFE_getByProps({ label: 'Save as new' }).props.onPress());
    await advanceSeconds(1);
    expect(screen.getAllByText('BP (copy)')).toHaveLength(1);
  });

  test('Restore defaults reverts an edited format', async () => {
    await renderApp({ path: 'practice/formats' });
    await pressButton('Edit BP');
    await submitFirstSpeechMinutes('9');
    await pressButton('Save');
    await screen.findByText(/1 × 9:00/);
    await pressButton('Restore defaults');
    await pressButton('Restore');
    await advanceSeconds(0);
    expect(screen.queryByText(/1 × 9:00/)).toBeNull();
  });
});
