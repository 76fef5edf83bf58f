import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { FIXED_MOTIONS } from '../support/fixedMotionPages';
import { renderApp } from '../support/renderApp';
import { storeSession, TEST_USER } from '../support/session';
import {
  ACTIVE,
  buildArgumentSet,
  GENERATED_MOTION,
  generateMotions,
  PLAN,
  pressButton,
  QUOTA,
  RECEIPT,
  renderArguments,
  renderPaywall,
  renderSignedIn,
  RESET_AT,
} from './support/paidScreens';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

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

test('Restore works while the plans cannot be loaded', async () => {
  const getPlans = () => Promise.reject(new Error('Store request failed'));
  await renderPaywall({ getPlans, restore: async () => RECEIPT });
  await pressButton('Restore purchases');
  expect(await screen.findByText('Opp claim')).toBeOnTheScreen();
});

test('a subscriber who signs in on Subscribe is not asked to pay again', async () => {
  const purchase = jest.fn();
  await renderApp({
    path: 'automotion',
    services: { billing: { getPlans: async () => [PLAN], purchase } },
    routes: {
      'POST /auth/sign-in': () => ({ token: 'issued-token', user: TEST_USER }),
      'GET /entitlement': () => ACTIVE,
    },
  });
  await pressButton('Subscribe');
  fireEvent.changeText(await screen.findByLabelText('Email address'), TEST_USER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'point of information');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await screen.findByText('Generate');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(purchase).not.toHaveBeenCalled();
});

test('a 402 replaces the open screen with the Paywall', async () => {
  const getEntitlement = jest.fn(() => ACTIVE);
  function refuseAsExpired() {
    getEntitlement.mockReturnValue({ entitlement: 'Expired' });
    return { status: 402, error: { code: 'subscription_required', message: 'Subscribe first.' } };
  }
  await generateMotions({
    'GET /entitlement': getEntitlement,
    'POST /ai/motions': refuseAsExpired,
  });
  expect(await screen.findByText('Subscribe')).toBeOnTheScreen();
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

test('AutoMotion says so when it falls short of the count', async () => {
  await generateMotions({
    'POST /ai/motions': () => ({ items: [GENERATED_MOTION], requestedCount: 3 }),
  });
  expect(await screen.findByText(/only 1 of the 3 new motions/)).toBeOnTheScreen();
});

test('Options returns from the results to the same choices', async () => {
  await generateMotions({ 'POST /ai/motions': () => ({ items: [GENERATED_MOTION] }) });
  await screen.findByText(GENERATED_MOTION.text);
  await pressButton('Options');
  expect(screen.getByRole('checkbox', { name: 'Economics' })).toBeChecked();
});

test('a generated motion links to the library motion that it resembles', async () => {
  const items = [{ ...GENERATED_MOTION, closeMatch: FIXED_MOTIONS[0] }];
  await generateMotions({ 'POST /ai/motions': () => ({ items, requestedCount: 1 }) });
  fireEvent.press(await screen.findByText('Close to a motion already set'));
  await screen.findByText('Set at');
  expect(screen.getByText(FIXED_MOTIONS[0].text)).toBeOnTheScreen();
});

test('AutoMotion offers the history after a dropped connection', async () => {
  await generateMotions();
  expect(await screen.findByText('Open history')).toBeOnTheScreen();
});

test('a generated motion stays readable after expiry', async () => {
  await renderSignedIn('automotion/history', {
    'GET /entitlement': () => ({ entitlement: 'Expired' }),
    'GET /ai/motions': () => ({ items: [GENERATED_MOTION], total: 1, page: 1, size: 30 }),
    [`GET /ai/motions/${GENERATED_MOTION.id}`]: () => GENERATED_MOTION,
  });
  fireEvent.press(await screen.findByText(GENERATED_MOTION.text));
  expect(await screen.findByText(GENERATED_MOTION.infoslide)).toBeOnTheScreen();
});

test('a motion in the loaded history opens offline', async () => {
  await renderSignedIn('automotion/history', {
    'GET /ai/motions': () => ({ items: [GENERATED_MOTION], total: 1, page: 1, size: 30 }),
  });
  fireEvent.press(await screen.findByText(GENERATED_MOTION.text));
  expect(await screen.findByText(GENERATED_MOTION.infoslide)).toBeOnTheScreen();
});

test("another account's generated motion is explained instead of showing the Paywall", async () => {
  await renderSignedIn(`arguments/${GENERATED_MOTION.id}`, {
    'GET /entitlement': () => ({ entitlement: 'None' }),
    [`GET /ai/motions/${GENERATED_MOTION.id}`]: () => ({
      status: 404,
      error: { code: 'not_found' },
    }),
  });
  expect(await screen.findByText(/Only the account that generated/)).toBeOnTheScreen();
});

async function regenerateProposition() {
  let remaining = 18;
  function answerArguments(request) {
    if (!request.body.regenerate) return buildArgumentSet(request);
    remaining -= 1;
    return { ...buildArgumentSet(request), arguments: [{ title: 'New claim' }] };
  }
  await renderArguments({
    'GET /ai/quota': () => ({ ...QUOTA, remaining }),
    'POST /ai/arguments': answerArguments,
  });
  await screen.findByText('Prop claim');
  fireEvent.press(screen.getAllByText('Regenerate (uses 1 request)')[0]);
  await screen.findByText('New claim');
}

test('Regenerate replaces only its own side', async () => {
  await regenerateProposition();
  expect(screen.queryByText('Prop claim')).toBeNull();
  expect(screen.getByText('Opp claim')).toBeOnTheScreen();
});

test('Regenerate decrements the remaining requests', async () => {
  await regenerateProposition();
  expect(await screen.findByText(/^17 of 20 AI requests left/)).toBeOnTheScreen();
});

test('a double tap on Regenerate sends one request', async () => {
  const answerArguments = jest.fn(buildArgumentSet);
  await renderArguments({ 'POST /ai/arguments': answerArguments });
  await screen.findByText('Opp claim');
  answerArguments.mockClear();
  const [regenerateButton] = screen.getAllByText(/^Regenerate/);
  fireEvent.press(regenerateButton);
  fireEvent.press(regenerateButton);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(answerArguments).toHaveBeenCalledTimes(1);
});

test("a report sends the set's id, the reason and the note", async () => {
  const handleReport = jest.fn(() => null);
  await renderArguments({ 'POST /ai/reports': handleReport });
  fireEvent.press(await screen.findByLabelText('Report Opposition arguments'));
  fireEvent.press(await screen.findByText('False or misleading'));
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Made up.');
  fireEvent.press(screen.getByText('Send report'));
  await screen.findByText(/Report sent/);
  expect(handleReport.mock.calls[0][0].body).toEqual({
    outputId: 'Opp',
    reason: 'Inaccurate',
    note: 'Made up.',
  });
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
