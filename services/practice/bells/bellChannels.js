import { getVibrationPattern } from './vibrationPatterns';

/** Notification channels, indexed by ring count. app.config.js bundles their sounds. */
export const BELL_CHANNELS = [
  // iOS ties a notification's vibration to its sound, so this channel plays silence.
  { id: 'practice-vibration', name: 'Timer: vibration only', sound: 'bell_silent.wav' },
  { id: 'practice-single-bell', name: 'Timer: single bell', sound: 'bell_single.wav' },
  { id: 'practice-double-bell', name: 'Timer: double bell', sound: 'bell_double.wav' },
].map((channel, ringCount) => ({
  ...channel,
  importance: 'HIGH',
  enableVibrate: true,
  vibrationPattern: getVibrationPattern(ringCount),
}));
