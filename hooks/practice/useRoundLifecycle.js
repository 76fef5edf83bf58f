import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { CURRENT_ROUND_KEY } from '../../services/practice/roundStorage';
import { clearScheduledBells, scheduleBells } from '../../services/practice/bells/scheduledBells';
import { blockUpdateReload } from '../../services/serviceWorker';
import { subscribeToStorageKey } from '../../services/storage/storageEvents';
import usePracticeSettings from './usePracticeSettings';

// An iOS app that is closed from the app switcher may run no code after the "inactive" event.
// Notifications are not presented in that state, so no bell rings twice.
const BELL_SCHEDULING_STATES = ['inactive', 'background'];

/** Restores the stored round, and hands its bells to the system while the app is in the background. */
export default function useRoundLifecycle(store, isActive) {
  const { settings, isLoaded: areSettingsLoaded } = usePracticeSettings();
  const { isMuted } = settings;
  const isRoundLoaded = useSyncExternalStore(store.subscribe, () => store.getSnapshot().isLoaded);

  useEffect(() => {
    store.loadRound();
    return store.stopTicking;
  }, [store]);
  useEffect(() => subscribeToStorageKey(CURRENT_ROUND_KEY, store.loadRound), [store]);
  useEffect(() => (isActive ? blockUpdateReload() : undefined), [isActive]);

  useEffect(() => {
    if (!isRoundLoaded || !areSettingsLoaded) return undefined;

    let areBellsScheduled = false;
    function applyAppState(appState) {
      // On iOS, timers still run in the "inactive" state, as under Control Centre.
      store.setForeground(appState !== 'background');
      const needsScheduledBells = BELL_SCHEDULING_STATES.includes(appState);
      if (!needsScheduledBells) clearScheduledBells();
      else if (!areBellsScheduled) scheduleBells(store.listUpcomingCues(), { isMuted });
      areBellsScheduled = needsScheduledBells;
    }
    // A background task can launch the app without bringing it to the foreground.
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => subscription.remove();
  }, [store, isRoundLoaded, areSettingsLoaded, isMuted]);
}
