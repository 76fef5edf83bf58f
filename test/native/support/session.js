import { writeStoredSession } from '../../../services/account/sessionStorage';

export const TEST_USER = {
  id: '6f1c2a34-5b7d-4e89-9a01-23456789abcd',
  email: 'coach@crossbench.test',
  isModerator: false,
};

/** Stores a session for TEST_USER with `overrides`. Await it before renderApp. */
export function storeSession({ token = 'test-token', ...overrides } = {}) {
  return writeStoredSession({ token, user: { ...TEST_USER, ...overrides } });
}
