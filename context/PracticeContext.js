import { useQueryClient } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import { isClockRunning, isRoundActive } from '../domain/timer/round.js';
import useRoundLifecycle from '../hooks/practice/useRoundLifecycle';
import useRoundSignals from '../hooks/practice/useRoundSignals';
import useScreenWakeLock from '../hooks/practice/useScreenWakeLock';
import useTickWatchdog from '../hooks/practice/useTickWatchdog';
import { createRoundStore } from '../services/practice/roundStore';
import createRequiredContext from './createRequiredContext';
import { useShowSnackbar } from './SnackbarContext';

export const PAST_ROUNDS_QUERY_KEY = ['pastRounds'];

const WRITE_ERROR_MESSAGE = "This device's storage is full, so this round may not be kept.";

const [PracticeContext, useRoundStore] = createRequiredContext('Practice');
export { useRoundStore };

/** Holds the round above the navigator, so that it keeps running and ringing on every screen. */
export function PracticeProvider({ children }) {
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  const [store] = useState(() =>
    createRoundStore({
      onPastRoundsChange: () => queryClient.invalidateQueries({ queryKey: PAST_ROUNDS_QUERY_KEY }),
      onWriteError: () => showSnackbar({ tone: 'error', message: WRITE_ERROR_MESSAGE }),
    }),
  );
  const isActive = useSyncExternalStore(store.subscribe, () =>
    isRoundActive(store.getSnapshot().round),
  );
  const isTiming = useSyncExternalStore(store.subscribe, () => {
    const { round } = store.getSnapshot();
    return round !== null && isClockRunning(round);
  });
  useRoundLifecycle(store, isActive);
  useRoundSignals(store, isActive);
  useTickWatchdog(store, isTiming);
  useScreenWakeLock(isTiming);
  return <PracticeContext value={store}>{children}</PracticeContext>;
}
