import { focusManager, onlineManager } from '@tanstack/react-query';
import { readStoredValueOrDefault } from '../deviceStorage';
import {
  defineBackgroundCheck,
  startBackgroundChecks,
  stopBackgroundChecks,
} from './backgroundCheck';
import { presentDigest, subscribeToDigests } from './digestDelivery';
import { DIGEST_SETTING } from './digestSetting';
import {
  advanceRegistration,
  readRegistration,
  removeRegistration,
  saveRegistration,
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
    if (!registration) return restoreRegistration();
    const digest = await fetchDigest({ after: registration.cursor, format: registration.formats });
    // Stored before presenting, so that neither a crash nor a concurrent check repeats a digest.
    const hasAdvanced = await advanceRegistration(registration, digest.until);
    if (hasAdvanced && digest.motionCount > 0) await presentDigest(digest);
  }

  async function register(formats) {
    const initialCursor = (await readRegistration())?.cursor ?? (await fetchDigest()).until;
    await startBackgroundChecks();
    await saveRegistration(formats, initialCursor);
  }

  // A damaged registration must not leave the setting switched on but silent.
  async function restoreRegistration() {
    const { key, defaultValue, isValid } = DIGEST_SETTING;
    const { isEnabled, formats } = await readStoredValueOrDefault(key, defaultValue, isValid);
    if (isEnabled) await register(formats);
  }

  async function unregister() {
    await stopBackgroundChecks();
    await removeRegistration();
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
