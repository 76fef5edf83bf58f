import { Vibration } from 'react-native';
import { getVibrationPattern } from './vibrationPatterns';

// In a browser expo-haptics uses the same navigator.vibrate, so there is no separate tap.
export function vibrateForCue({ ringCount }) {
  Vibration.vibrate(getVibrationPattern(ringCount));
}
