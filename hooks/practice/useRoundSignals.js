import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { isRoundActive } from '../../domain/timer/round.js';
import { createBellPlayer } from '../../services/practice/bellPlayer';
import { vibrateForCue } from '../../services/practice/cueVibration';
import usePracticeSettings from './usePracticeSettings';

/** Vibrates for each cue, announces it to screen readers and, unless muted, rings its bells. */
export default function useRoundSignals(store) {
  const { isMuted } = usePracticeSettings().settings;
  const isActive = useSyncExternalStore(store.subscribe, () =>
    isRoundActive(store.getSnapshot().round),
  );

  useEffect(
    () =>
      store.subscribeToCues((cue) => {
        vibrateForCue(cue);
        AccessibilityInfo.announceForAccessibility(`${cue.slotName}: ${cue.message}`);
      }),
    [store],
  );

  useEffect(() => {
    if (!isActive || isMuted) return undefined;
    const player = createBellPlayer();
    const unsubscribe = store.subscribeToCues(({ ringCount }) => {
      if (ringCount > 0) player.playBells(ringCount);
    });
    return () => {
      unsubscribe();
      player.release();
    };
  }, [store, isActive, isMuted]);
}
