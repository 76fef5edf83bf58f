import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { Circle } from 'react-native-svg';
import { MAX_NAME_MATCH_COUNT } from '../../../domain/tracker/nameSearch.js';
import { buildPersonStats } from '../../../domain/tracker/personStats.js';
import { FIXED_MOTIONS } from '../support/fixedMotionPages';
import { renderApp } from '../support/renderApp';
import { storeSession } from '../support/session';

function createStats(id, name, scores) {
  const entries = scores.map((speaks, index) => ({
    appearanceId: id,
    tournamentId: '1',
    roundLabel: `Round ${index + 1}`,
    role: 'Speaker',
    position: 'Government',
    result: 'Win',
    speaks,
    hasParticipated: true,
    motionId: null,
    topics: [],
  }));
  const tournament = { tournamentId: '1', tournamentName: 'Heron Cup', format: 'AsiansAustrals' };
  return {
    ...buildPersonStats(id, [{ id, ...tournament, role: 'Debater', team: 'Northby 1', entries }]),
    person: { id, name, institution: '', roles: ['Debater'], tournamentCount: 1 },
    namesakes: [],
  };
}

async function renderTracker(path, routes) {
  await storeSession({ id: 'user-1', email: 'debater@example.com' });
  await renderApp({
    path,
    routes: {
      'GET /entitlement': () => ({ entitlement: 'Active' }),
      'GET /people/1/stats': () => createStats('1', 'Odile', [75, 76, 78]),
      'GET /people/2/stats': () => createStats('2', 'Pascal', [75]),
      'GET /people/3/stats': () => createStats('3', 'Renzo', [null]),
      'GET /people/1/meetings/2': () => ({ items: [] }),
      ...routes,
    },
  });
}

/** Opens a profile, then pulls to refresh it, which `handleRefresh` answers. */
async function refreshProfile(handleRefresh) {
  const getStats = jest.fn(handleRefresh).mockReturnValueOnce(createStats('1', 'Odile', [75]));
  await renderTracker('people/1', { 'GET /people/1/stats': getStats });
  const profile = await screen.findByTestId('person-profile');
  await act(() => profile.findByType(RefreshControl).props.onRefresh());
}

test('a profile stays on screen when a refresh fails offline', async () => {
  await refreshProfile(() => Promise.reject(new TypeError('Network request failed')));
  await screen.findByText(/You're offline/);
  expect(screen.getByText('Odile')).toBeOnTheScreen();
});

test('a profile disappears when a refresh finds the person removed', async () => {
  await refreshProfile(() => ({ status: 404, error: { code: 'not_found' } }));
  await screen.findByText('Not found');
  expect(screen.queryByText('Odile')).toBeNull();
});

test('a search at the match limit says that there are more people', async () => {
  const { person } = createStats('1', 'Odile', []);
  const items = [{ ...person, institution: 'Northby' }];
  await renderTracker('tracker?q=od', {
    'GET /people': () => ({ items, total: MAX_NAME_MATCH_COUNT, page: 1, size: 30 }),
  });
  expect(await screen.findByText(/^\d+\+ people/)).toBeOnTheScreen();
});

test('the speaks chart draws each speech and states it in text', async () => {
  await renderTracker('people/1');
  const chart = await screen.findByLabelText(
    'Speaks over time: Round 1, 75; Round 2, 76; Round 3, 78',
  );
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(chart.findAllByType(Circle)).toHaveLength(3);
});

test('a profile without scores shows a dash for its average', async () => {
  await renderTracker('people/3');
  expect(await screen.findByTestId('headline-stat')).toHaveTextContent(/–No scored speeches/);
});

test('a round whose motion is unknown opens that round of the tournament', async () => {
  await renderTracker('people/1');
  fireEvent.press(await screen.findByText('Round 1 · Government'));
  expect(await screen.findByText(FIXED_MOTIONS[0].text)).toBeOnTheScreen();
});

test('Compare tells a screen reader which value is higher', async () => {
  await renderTracker('people/1/compare/2');
  expect(
    await screen.findByLabelText('Average speaks: Odile 76.3, higher; Pascal 75.0'),
  ).toBeOnTheScreen();
});

test('a platform that the server hides has neither the Tracker nor its tab', async () => {
  await renderTracker('tracker', {
    'GET /tracker/availability': () => ({ hiddenPlatforms: [Platform.OS] }),
  });
  expect(await screen.findByText('Not available on this device')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Tracker' })).toBeNull();
});
