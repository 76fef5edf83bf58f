import { CODE_LIFETIME_MINUTES } from '../../../domain/schemas/accounts.js';
import { consumeRateLimit, refundRateLimit } from '../rateLimits.js';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
// A whole class can share one IP address.
const USERS_PER_NETWORK = 40;

export const SIGN_INS_PER_NETWORK = {
  name: 'sign-ins',
  points: 15 * USERS_PER_NETWORK,
  durationSeconds: 15 * MINUTE,
  message: 'Too many sign-in attempts have come from this network. Try again in 15 minutes.',
};

export const PASSWORD_GUESSES = {
  name: 'password-guesses',
  points: 10,
  durationSeconds: 15 * MINUTE,
  message: 'Too many wrong passwords. Try again in 15 minutes, or reset your password now.',
};

export const CODES_PER_NETWORK = {
  name: 'network-codes',
  points: 4 * USERS_PER_NETWORK,
  durationSeconds: HOUR,
  message: 'Too many codes have been requested from this network. Try again in an hour.',
};

export const CODES_PER_EMAIL = {
  name: 'email-codes',
  points: 20,
  durationSeconds: DAY,
  message: 'Too many codes have been sent to that address. Try again tomorrow.',
};

export const UNUSED_CODES_PER_EMAIL = {
  name: 'unused-codes',
  points: 5,
  durationSeconds: CODE_LIFETIME_MINUTES * MINUTE,
};

export const CODE_GUESSES_PER_NETWORK = {
  name: 'network-code-guesses',
  points: 10 * USERS_PER_NETWORK,
  durationSeconds: HOUR,
  message: 'Too many codes have been tried from this network. Try again in an hour.',
};

export const CODE_GUESSES_PER_EMAIL = {
  name: 'email-code-guesses',
  points: 20,
  durationSeconds: DAY,
  message: 'Too many wrong codes have been tried for that address. Try again tomorrow.',
};

/**
 * Consumes every [limit, key] of `entries`, or none. Refused attempts on one account therefore
 * do not exhaust the limit of the network that others share.
 */
export async function consumeAllLimits(pool, entries) {
  const consumedEntries = [];
  try {
    for (const [limit, key] of entries) {
      await consumeRateLimit(pool, limit, key);
      consumedEntries.push([limit, key]);
    }
  } catch (error) {
    for (const [limit, key] of consumedEntries) await refundRateLimit(pool, limit, key);
    throw error;
  }
}
