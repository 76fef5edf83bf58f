import { CODE_LIFETIME_MINUTES } from '../../../domain/schemas/accounts.js';
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from '../../../domain/timeUnits.js';

// A whole class can share one IP address.
const USERS_PER_NETWORK = 40;
const CODE_GUESS_MESSAGE =
  'Too many codes have been tried. Enter the long code from the same email instead.';

export const SIGN_INS_PER_NETWORK = {
  name: 'sign-ins',
  points: 15 * USERS_PER_NETWORK,
  durationSeconds: 15 * MINUTE_SECONDS,
  message: 'Too many sign-in attempts. Try again in 15 minutes, or reset your password now.',
};

export const SIGN_INS_FROM_KNOWN_DEVICES = {
  ...SIGN_INS_PER_NETWORK,
  name: 'known-device-sign-ins',
};

export const PASSWORD_GUESSES_PER_DEVICE = {
  name: 'device-password-guesses',
  points: 10,
  durationSeconds: 15 * MINUTE_SECONDS,
  message: 'Too many wrong passwords. Try again in 15 minutes, or reset your password now.',
};

// A client chooses its own deviceId, so this limit bounds one that keeps changing it.
export const PASSWORD_GUESSES_PER_NETWORK = {
  ...PASSWORD_GUESSES_PER_DEVICE,
  name: 'network-password-guesses',
  points: 50,
};

export const CODES_PER_NETWORK = {
  name: 'network-codes',
  points: 4 * USERS_PER_NETWORK,
  durationSeconds: HOUR_SECONDS,
};

export const CODES_PER_EMAIL = {
  name: 'email-codes',
  points: 20,
  durationSeconds: DAY_SECONDS,
};

export const UNUSED_CODES_PER_EMAIL = {
  name: 'unused-codes',
  points: 5,
  durationSeconds: CODE_LIFETIME_MINUTES * MINUTE_SECONDS,
};

// Past the three limits above, which a stranger can exhaust, an account still gets a valid code.
export const RESERVED_CODES_PER_EMAIL = {
  ...UNUSED_CODES_PER_EMAIL,
  name: 'reserved-codes',
  points: 1,
};

export const CODE_GUESSES_PER_NETWORK = {
  name: 'network-code-guesses',
  points: 10 * USERS_PER_NETWORK,
  durationSeconds: HOUR_SECONDS,
  message: CODE_GUESS_MESSAGE,
};

export const CODE_GUESSES_PER_EMAIL = {
  name: 'email-code-guesses',
  points: 20,
  durationSeconds: DAY_SECONDS,
  message: CODE_GUESS_MESSAGE,
};
