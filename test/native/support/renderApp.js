import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../App';
import { createApiClient } from '../../../services/apiClient';
import { UNAVAILABLE_BILLING } from '../../../services/billing';
import { createPush } from '../../../services/push';
import { FIXED_LIBRARY_ROUTES } from './fixedMotionPages';

const API_BASE_URL = 'https://crossbench.test/api';

/** Mocks fetch with `routes`. A handler returns a body, or `{ status, error }` for an HTTP error. */
function mockFetch(routes) {
  globalThis.fetch = jest.fn(async (url, { method = 'GET', body } = {}) => {
    const { pathname, searchParams } = new URL(url);
    const handler = routes[`${method} ${pathname.replace('/api', '')}`];
    if (!handler) throw new TypeError('Network request failed');
    const reply = await handler({
      query: Object.fromEntries(searchParams),
      body: body && JSON.parse(body),
    });
    const status = reply?.error ? reply.status : 200;
    return { ok: status === 200, status, text: async () => JSON.stringify(reply) };
  });
}

/** Launches the whole app at `path`. A request with no handler fails with a network error. */
export async function renderApp({ path = '', routes, services } = {}) {
  mockFetch({ ...FIXED_LIBRARY_ROUTES, ...routes });
  Linking.getInitialURL.mockResolvedValue(`crossbench://${path}`);
  const api = createApiClient(API_BASE_URL);
  render(
    <App services={{ api, billing: UNAVAILABLE_BILLING, push: createPush(api), ...services }} />,
  );
  await screen.findAllByRole('heading');
}
