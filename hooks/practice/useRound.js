import { useSyncExternalStore } from 'react';
import { useRoundStore } from '../../context/PracticeContext';

/**
 * Returns `selector(round, now)`, or null without a round. The component renders again only when
 * that value changes, so `selector` must return a primitive or a part of the round.
 */
export function useRoundValue(selector) {
  const store = useRoundStore();
  return useSyncExternalStore(store.subscribe, () => {
    const { round, now } = store.getSnapshot();
    return round && selector(round, now);
  });
}

/** Returns the current round, or null. A tick does not change it. */
export function useRound() {
  return useRoundValue((round) => round);
}

export function useIsRoundLoaded() {
  const store = useRoundStore();
  return useSyncExternalStore(store.subscribe, () => store.getSnapshot().isLoaded);
}
