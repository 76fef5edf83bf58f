import { joinDetails } from '../display.js';

/** formatDuration(440) is "7:20", and formatDuration(-20) is "-0:20". */
export function formatDuration(seconds) {
  const absoluteSeconds = Math.abs(seconds);
  const secondsText = String(absoluteSeconds % 60).padStart(2, '0');
  return `${seconds < 0 ? '-' : ''}${Math.floor(absoluteSeconds / 60)}:${secondsText}`;
}

/** Returns the slots' lengths with their counts, such as "6 × 7:00 + 2 × 4:00". */
export function describeSlotLengths(slots) {
  const slotCounts = new Map();
  for (const { seconds } of slots) slotCounts.set(seconds, (slotCounts.get(seconds) ?? 0) + 1);
  return [...slotCounts]
    .map(([seconds, slotCount]) => `${slotCount} × ${formatDuration(seconds)}`)
    .join(' + ');
}

export function describeFormat({ slots, prepSeconds }) {
  return joinDetails([
    describeSlotLengths(slots),
    prepSeconds > 0 && `${formatDuration(prepSeconds)} prep`,
  ]);
}

/** Returns a slot's length and bells, such as "7:00 · POIs 1:00–6:00". */
export function describeSlot({
  seconds,
  allowsPois,
  protectedStart,
  protectedEnd,
  warningSeconds,
}) {
  const bellDetails = allowsPois
    ? [`POIs ${formatDuration(protectedStart)}–${formatDuration(seconds - protectedEnd)}`]
    : ['no POIs', warningSeconds > 0 && `bell at ${formatDuration(seconds - warningSeconds)}`];
  return joinDetails([formatDuration(seconds), ...bellDetails]);
}
