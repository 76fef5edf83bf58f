import { useState } from 'react';
import { listSides } from '../../../domain/timer/formats/formatList.js';
import usePracticeSettings from '../usePracticeSettings';

// Offered when prep is turned on for a format that has none.
const FALLBACK_PREP_SECONDS = 15 * 60;

/** The prep time and drawn side of the next round. Both reset when `format` changes. */
export default function useRoundOptions(format) {
  const { settings, updateSettings } = usePracticeSettings();
  const [storedOptions, setOptions] = useState(null);
  const options =
    storedOptions?.format === format
      ? storedOptions
      : { format, prepSeconds: format.prepSeconds, side: null };

  const setPrepSeconds = (prepSeconds) => setOptions({ ...options, prepSeconds });
  function setHasPrep(hasPrep) {
    updateSettings({ hasPrep });
    if (options.prepSeconds === 0) setPrepSeconds(FALLBACK_PREP_SECONDS);
  }
  function drawSide() {
    const sides = listSides(format);
    setOptions({ ...options, side: sides[Math.floor(Math.random() * sides.length)] });
  }
  return {
    prepSeconds: settings.hasPrep ? options.prepSeconds : 0,
    side: options.side,
    setHasPrep,
    setPrepSeconds,
    drawSide,
    clearSide: () => setOptions({ ...options, side: null }),
  };
}
