import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { subscribeToExternalWrites } from '../../services/practice/externalWrites';
import { CURRENT_ROUND_KEY } from '../../services/practice/roundStorage';
import { clearScheduledBells, scheduleBells } from '../../services/practice/bells/scheduledBells';
import { blockUpdateReload } from '../../services/serviceWorker';
import usePracticeSettings from './usePracticeSettings';

/** Restores the stored round, and hands its bells to the system while the app is in the background. */
export default function useRoundLifecycle(store, isActive) {
  const { settings, isLoaded: areSettingsLoaded } = usePracticeSettings();
  const { isMuted } = settings;
  const isRoundLoaded = useSyncExternalStore(store.subscribe, () => store.getSnapshot().isLoaded);

  useEffect(() => {
    store.loadRound();
    return store.stopTicking;
  }, [store]);
  useEffect(() => subscribeToExternalWrites(CURRENT_ROUND_KEY, store.loadRound), [store]);
  useEffect(() => (isActive ? blockUpdateReload() : undefined), [isActive]);

  useEffect(() => {
    if (!isRoundLoaded || !areSettingsLoaded) return undefined;

    function applyAppState(appState) {
      // On iOS, timers still run in the "inactive" state, as under Control Centre.
      const isForeground = appState !== 'background';
      store.setForeground(isForeground);
      if (isForeground) clearScheduledBells();
      else scheduleBells(store.listUpcomingCues(), { isMuted });
    }
    // A background task can launch the app without bringing it to the foreground.
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => subscription.remove();
  }, [store, isRoundLoaded, areSettingsLoaded, isMuted]);
}
