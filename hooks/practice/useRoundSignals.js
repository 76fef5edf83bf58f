import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { createBellPlayer } from '../../services/practice/bells/bellPlayer';
import { vibrateForCue } from '../../services/practice/bells/cueVibration';
import usePracticeSettings from './usePracticeSettings';

/** Vibrates for each cue, announces it to screen readers and, unless muted, rings its bells. */
export default function useRoundSignals(store, isActive) {
  const { isMuted } = usePracticeSettings().settings;
  const showSnackbar = useShowSnackbar();

  useEffect(
    () =>
      store.subscribeToCues((cue) => {
        vibrateForCue(cue);
        if (cue.endsRound) showSnackbar({ message: cue.message });
        else AccessibilityInfo.announceForAccessibility(`${cue.slotName}: ${cue.message}`);
      }),
    [store, showSnackbar],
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
