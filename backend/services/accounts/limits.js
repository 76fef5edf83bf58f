import { CODE_LIFETIME_MINUTES } from '../../../domain/schemas/accounts.js';
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from '../../../domain/timeUnits.js';
import { createRateLimitError } from '../../errors/apiError.js';
import { refundRateLimit, tryConsumeRateLimit } from '../rateLimits.js';

// A whole class can share one IP address.
const USERS_PER_NETWORK = 40;

export const SIGN_INS_PER_NETWORK = {
  name: 'sign-ins',
  points: 15 * USERS_PER_NETWORK,
  durationSeconds: 15 * MINUTE_SECONDS,
  message: 'Too many sign-in attempts have come from this network. Try again in 15 minutes.',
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

export const CODE_GUESSES_PER_NETWORK = {
  name: 'network-code-guesses',
  points: 10 * USERS_PER_NETWORK,
  durationSeconds: HOUR_SECONDS,
  message: 'Too many codes have been tried from this network. Try again in an hour.',
};

export const CODE_GUESSES_PER_EMAIL = {
  name: 'email-code-guesses',
  points: 20,
  durationSeconds: DAY_SECONDS,
  message: 'Too many wrong codes have been tried for that address. Try again tomorrow.',
};

/**
 * Consumes every [limit, key] of `entries`, or none, so that refused attempts do not exhaust a
 * limit that others share. Returns { isAllowed }, with `limit` and `resetAt` for a refusal.
 */
export async function tryConsumeAllLimits(pool, entries) {
  for (const [index, [limit, key]] of entries.entries()) {
    const { isAllowed, resetAt } = await tryConsumeRateLimit(pool, limit, key);
    if (!isAllowed) {
      for (const consumedEntry of entries.slice(0, index))
        await refundRateLimit(pool, ...consumedEntry);
      return { isAllowed, limit, resetAt };
    }
  }
  return { isAllowed: true };
}

/** As tryConsumeAllLimits, but throws a 429 with the exceeded limit's message. */
export async function consumeAllLimits(pool, entries) {
  const { isAllowed, limit, resetAt } = await tryConsumeAllLimits(pool, entries);
  if (!isAllowed) throw createRateLimitError(limit.message, resetAt.toISOString());
}
