import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const WAKE_LOCK_TAG = 'practice-timer';

// A browser may refuse the lock, and releasing a lock that was refused rejects too.
function ignoreRefusal() {}

/** Keeps the screen on while the clock runs. */
export default function useScreenWakeLock(isTiming) {
  useEffect(() => {
    if (!isTiming) return undefined;
    const acquireLock = () => activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(ignoreRefusal);
    acquireLock();
    // A browser releases the lock whenever the page is hidden.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') acquireLock();
    });
    return () => {
      subscription.remove();
      deactivateKeepAwake(WAKE_LOCK_TAG).catch(ignoreRefusal);
    };
  }, [isTiming]);
}
