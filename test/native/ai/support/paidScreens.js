import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { storeSession } from '../../support/session';

export const ACTIVE = {
  entitlement: 'Active',
  entitlementExpiresAt: '2100-01-01T00:00:00Z',
  source: 'AppStore',
};
export const RESET_AT = '2100-01-01T00:00:00Z';
export const QUOTA = { limit: 20, remaining: 18, resetAt: RESET_AT };
export const GENERATED_MOTION = {
  id: '0b6a7c1e-2f3d-4a5b-8c9d-0e1f2a3b4c5d',
  text: 'This House would auction mooring rights',
  infoslide: 'A mooring right lets one boat stay at a harbour berth.',
  topicAreas: ['Economics'],
  format: 'BP',
  level: 'Open',
  createdAt: '2026-03-01T12:00:00Z',
};
export const PLAN = { id: 'monthly', name: 'Monthly', price: '€4.49', period: 'month' };
export const RECEIPT = { store: 'AppStore', token: 'signed-transaction' };

export function buildArgumentSet({ body: { side } }) {
  const argument = {
    title: `${side} claim`,
    mechanism: `${side} mechanism`,
    impact: `${side} impact`,
  };
  return { id: side, side, burden: `${side} burden`, arguments: [argument] };
}

/** Launches the app at `path` as a subscriber, unless `routes` answer otherwise. */
export async function renderSignedIn(path, routes, billing) {
  await storeSession();
  await renderApp({
    path,
    services: { billing: { getPlans: async () => [PLAN], ...billing } },
    routes: {
      'GET /entitlement': () => ACTIVE,
      'GET /ai/quota': () => QUOTA,
      'POST /ai/arguments': buildArgumentSet,
      ...routes,
    },
  });
}

export function renderArguments(routes, billing) {
  return renderSignedIn('arguments/1', routes, billing);
}

export function renderPaywall(billing) {
  const routes = {
    'GET /entitlement': () => ({ entitlement: 'None' }),
    'POST /entitlement/verify': () => ACTIVE,
  };
  return renderArguments(routes, billing);
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function generateMotions(routes) {
  await renderSignedIn('automotion', routes);
  fireEvent.press(await screen.findByText('Economics'));
  await pressButton('Generate');
}
