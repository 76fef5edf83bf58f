/** The sound of `ringCount` bells is at index `ringCount - 1`. */
export const BELL_ASSETS = [
  require('../../../assets/sounds/bell_single.wav'),
  require('../../../assets/sounds/bell_double.wav'),
];
