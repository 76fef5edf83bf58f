import { formatDuration } from '../timer/durations.js';

const MAX_DURATION_SECONDS = 24 * 3600;

// "3.725" is excluded, since it is 3,725 seconds in some locales.
const SECONDS = /^(?!\d{1,2}\.\d{3}$)\d+(\.\d+)?$/;
const CLOCK = /^(?:(\d+):(?=[0-5]?\d:))?(\d+):([0-5]\d)$/;
// As in "1h 2m 5s", "62 min" and ISO 8601's "PT1H2M5S".
const UNITS = /^(?:PT)?(?=\d)(?:(\d+) ?h ?)?(?:(\d+) ?m(?:in)? ?)?(?:(\d+) ?s)?$/i;

function convertToSeconds(text) {
  if (SECONDS.test(text)) return Math.round(Number(text));
  const match = text.match(CLOCK) ?? text.match(UNITS);
  if (!match) return null;
  const [hours, minutes, seconds] = match.slice(1).map((digits) => Number(digits ?? 0));
  return hours * 3600 + minutes * 60 + seconds;
}

/** Returns whole seconds, or null when `text` is not a duration of at most 24 hours. */
export function parseDuration(text) {
  const seconds = convertToSeconds(text);
  return seconds > MAX_DURATION_SECONDS ? null : seconds;
}

/** formatVideoDuration(3725) is "1:02:05", and formatVideoDuration(125) is "2:05". */
export function formatVideoDuration(seconds) {
  const hours = Math.floor(seconds / 3600);
  const remainder = formatDuration(seconds % 3600);
  return hours > 0 ? `${hours}:${remainder.padStart(5, '0')}` : remainder;
}
