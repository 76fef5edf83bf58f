import { useEffect, useState } from 'react';
import { useRoundStore } from '../../context/PracticeContext';
import { getCurrentSlot } from '../../domain/timer/round.js';

const CUE_DURATION_MS = 3000;

/** Returns the latest cue of `round`'s current slot for a few seconds, and null otherwise. */
export default function useVisibleCue(round) {
  const store = useRoundStore();
  const [cue, setCue] = useState(null);

  useEffect(() => store.subscribeToCues(setCue), [store]);
  useEffect(() => {
    if (!cue) return undefined;
    const timeout = setTimeout(() => setCue(null), CUE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [cue]);
  return cue?.slotName === getCurrentSlot(round).name ? cue : null;
}
