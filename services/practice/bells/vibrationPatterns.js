import { Platform } from 'react-native';

const PULSE_MS = 400;
const GAP_MS = 200;

// Android alternates delays and pulses; iOS takes the delay before each pulse of a fixed length;
// a browser alternates pulses and delays.
const PATTERNS = Platform.select({
  android: { single: [0, PULSE_MS], double: [0, PULSE_MS, GAP_MS, PULSE_MS] },
  ios: { single: [0], double: [0, PULSE_MS + GAP_MS] },
  web: { single: [PULSE_MS], double: [PULSE_MS, GAP_MS, PULSE_MS] },
});

export function getVibrationPattern(ringCount) {
  return ringCount === 2 ? PATTERNS.double : PATTERNS.single;
}
