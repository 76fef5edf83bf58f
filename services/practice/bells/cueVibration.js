import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';
import { getVibrationPattern } from './vibrationPatterns';

/** A haptic tap is too short to notice on a table, so a full vibration follows it. */
export async function vibrateForCue({ ringCount }) {
  // Awaited because on Android a later tap would cancel the vibration. It may lack the hardware.
  await impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
  Vibration.vibrate(getVibrationPattern(ringCount));
}
