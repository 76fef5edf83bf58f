import { formatDuration } from '../timer/durations.js';
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from '../timeUnits.js';

const MAX_DURATION_SECONDS = DAY_SECONDS;

// "3.725" is excluded, since it is 3,725 seconds in some locales.
const SECONDS = /^(?!\d{1,2}\.\d{3}$)\d+(\.\d+)?$/;
const CLOCK = /^(?:(\d+):(?=[0-5]?\d:))?(\d+):([0-5]\d)(?:\.\d+)?$/;
// As in "1h 2m 5s", "62 min" and ISO 8601's "PT1H2M5S".
const UNITS = /^(?:PT)?(?=\d)(?:(\d+) ?h ?)?(?:(\d+) ?m(?:in)? ?)?(?:(\d+) ?s)?$/i;

function convertToSeconds(text) {
  if (SECONDS.test(text)) return Math.round(Number(text));
  const match = text.match(CLOCK) ?? text.match(UNITS);
  if (!match) return null;
  const [hours, minutes, seconds] = match.slice(1).map((digits) => Number(digits ?? 0));
  return hours * HOUR_SECONDS + minutes * MINUTE_SECONDS + seconds;
}

/** Returns whole seconds, or null when `text` is not a duration of at most 24 hours. */
export function parseDuration(text) {
  const seconds = convertToSeconds(text);
  return seconds > MAX_DURATION_SECONDS ? null : seconds;
}

/** formatVideoDuration(3725) is "1:02:05", and formatVideoDuration(125) is "2:05". */
export function formatVideoDuration(seconds) {
  const hours = Math.floor(seconds / HOUR_SECONDS);
  const remainder = formatDuration(seconds % HOUR_SECONDS);
  return hours > 0 ? `${hours}:${remainder.padStart(5, '0')}` : remainder;
}
