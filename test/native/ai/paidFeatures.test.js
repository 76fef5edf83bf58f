import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { FIXED_MOTIONS } from '../support/fixedMotionPages';
import { renderApp } from '../support/renderApp';
import { storeSession, TEST_USER } from '../support/session';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ACTIVE = {
  entitlement: 'Active',
  entitlementExpiresAt: '2100-01-01T00:00:00Z',
  source: 'AppStore',
};
const RESET_AT = '2100-01-01T00:00:00Z';
const PLAN = { id: 'monthly', name: 'Monthly', price: '€4.49', period: 'month' };
const RECEIPT = { store: 'AppStore', token: 'signed-transaction' };

function buildArgumentSet({ body: { side } }) {
  const argument = {
    title: `${side} claim`,
    mechanism: `${side} mechanism`,
    impact: `${side} impact`,
  };
  return { id: side, side, burden: `${side} burden`, arguments: [argument] };
}

async function renderArguments(routes, billing) {
  await storeSession();
  await renderApp({
    path: 'arguments/1',
    services: { billing: { getPlans: async () => [PLAN], ...billing } },
    routes: {
      'GET /entitlement': () => ACTIVE,
      'GET /ai/quota': () => ({ limit: 20, remaining: 18, resetAt: RESET_AT }),
      'POST /ai/arguments': buildArgumentSet,
      ...routes,
    },
  });
}

function renderPaywall(billing) {
  const routes = {
    'GET /entitlement': () => ({ entitlement: 'None' }),
    'POST /entitlement/verify': () => ACTIVE,
  };
  return renderArguments(routes, billing);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a build without a billing adapter says that it cannot sell', async () => {
  await renderApp({ path: 'subscription' });
  expect(await screen.findByText('This version cannot sell subscriptions')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('Subscribe buys the plan for the account and opens the arguments', async () => {
  const purchase = jest.fn(async () => RECEIPT);
  await renderPaywall({ purchase });
  await pressButton('Subscribe');
  expect(await screen.findByText('Opp claim')).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledWith(PLAN.id, { accountId: TEST_USER.id });
});

test('a cancelled purchase sends nothing to the server', async () => {
  const purchase = jest.fn(async () => null);
  await renderPaywall({ purchase });
  await pressButton('Subscribe');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(purchase).toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalledWith(expect.stringContaining('/verify'), expect.anything());
});

test('Restore says so when the store account has no subscription', async () => {
  await renderPaywall({ restore: async () => null });
  await pressButton('Restore purchases');
  expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
});

test('an unknown entitlement shows the offline state, not the Paywall', async () => {
  await renderArguments({ 'GET /entitlement': undefined });
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('AutoMotion says that it is offline before Generate is pressed', async () => {
  await storeSession();
  await renderApp({ path: 'automotion', routes: { 'GET /entitlement': () => ACTIVE } });
  await screen.findByRole('button', { name: 'Generate' });
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('Copy all copies the motion and both sides, marked as AI output', async () => {
  await renderArguments();
  await screen.findByText('Prop claim');
  await screen.findByText('Opp claim');
  await pressButton('Copy all');
  await screen.findByText('Arguments copied');
  expect(setStringAsync.mock.calls[0][0].split('\n\n')).toEqual([
    FIXED_MOTIONS[0].text,
    `Infoslide:\n${FIXED_MOTIONS[0].infoslide}`,
    'PROPOSITION\nBurden: Prop burden',
    '1. Prop claim\nWhy it is true: Prop mechanism\nWhy it matters: Prop impact',
    'OPPOSITION\nBurden: Opp burden',
    '1. Opp claim\nWhy it is true: Opp mechanism\nWhy it matters: Opp impact',
    expect.stringContaining('AI'),
  ]);
});

test('one side at the daily limit shows the reset time and leaves the other on screen', async () => {
  const error = { code: 'daily_limit', message: 'Limit reached.', resetAt: RESET_AT };
  await renderArguments({
    'POST /ai/arguments': (request) =>
      request.body.side === 'Opp' ? { status: 429, error } : buildArgumentSet(request),
  });
  expect(await screen.findByText(/^Limit reached\. Try again at \d/)).toBeOnTheScreen();
  expect(await screen.findByText('Prop claim')).toBeOnTheScreen();
});

test('the app waits 120 seconds for an answer, then says that it will be saved', async () => {
  await renderArguments();
  await screen.findByText('Prop claim');
  const [regenerateButton] = screen.getAllByRole('button', { name: /Regenerate/ });
  fetch.mockImplementationOnce(
    (url, { signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
  );
  fireEvent.press(regenerateButton);

  await act(() => jest.advanceTimersByTimeAsync(119_000));
  expect(screen.getByText('Writing new arguments…')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByText(/will be saved when it finishes/)).toBeOnTheScreen();
});
