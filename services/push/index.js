import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  defineBackgroundCheck,
  startBackgroundChecks,
  stopBackgroundChecks,
} from './backgroundCheck';
import { presentDigest, subscribeToDigests } from './digestDelivery';
import {
  advanceRegistration,
  disableRegistration,
  enableRegistration,
  readRegistration,
} from './registration';

function logCheckFailure(error) {
  // The cursor has not moved, so the next check covers the same imports.
  if (!error.isOffline) console.warn('Checking for new motions failed:', error);
}

/**
 * The push interface (see docs/notifications.md), which polls our own backend. Call it while the
 * entry module loads: a background launch runs the task without rendering the app.
 * - `register(formats)` starts digests or changes their formats. Starting needs a connection.
 * - `unregister()` stops them.
 * - `onReceive(handler)` calls `handler({ digest, isOpened })`, and returns an unsubscribe function.
 */
export function createPush(api) {
  const fetchDigest = (query) => api.request('GET', '/new-motions/digest', { query });

  async function checkForNewMotions() {
    const registration = await readRegistration();
    if (registration.cursor === null) return;
    const digest = await fetchDigest({ after: registration.cursor, format: registration.formats });
    // Stored before presenting, so that neither a crash nor a concurrent check repeats a digest.
    const hasAdvanced = await advanceRegistration(registration, digest.until);
    if (hasAdvanced && digest.motionCount > 0) await presentDigest(digest);
  }

  async function register(formats) {
    const initialCursor = (await readRegistration()).cursor ?? (await fetchDigest()).until;
    await startBackgroundChecks();
    await enableRegistration(formats, initialCursor);
  }

  async function unregister() {
    await disableRegistration();
    await stopBackgroundChecks();
  }

  function onReceive(handler) {
    const runCheck = () => checkForNewMotions().catch(logCheckFailure);
    const unsubscribeFunctions = [
      subscribeToDigests(handler),
      focusManager.subscribe((isFocused) => isFocused && runCheck()),
      onlineManager.subscribe((isOnline) => isOnline && runCheck()),
    ];
    runCheck();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  defineBackgroundCheck(checkForNewMotions);
  return { register, unregister, onReceive };
}
