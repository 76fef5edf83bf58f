import {
  readStoredValueOrDefault,
  removeStoredValues,
  writeStoredValue,
} from '../storage/deviceStorage';
import { subscribeToStorageKey } from '../storage/storageEvents';

const SESSION_KEY = 'session';

function isSession(value) {
  return [value.token, value.user.id, value.user.email].every((field) => typeof field === 'string');
}

/** Resolves to { token, user }, or null. */
export function readStoredSession() {
  return readStoredValueOrDefault(SESSION_KEY, null, isSession);
}

/** Calls `listener` when another browser tab signs in or out. Returns the unsubscribe function. */
export function subscribeToStoredSession(listener) {
  return subscribeToStorageKey(SESSION_KEY, listener);
}

export function writeStoredSession(session) {
  return writeStoredValue(SESSION_KEY, session);
}

/** Keeps a session with a different token, which another browser tab has stored since. */
export async function removeStoredSession(token) {
  const storedSession = await readStoredSession();
  if (storedSession?.token === token) await removeStoredValues([SESSION_KEY]);
}
