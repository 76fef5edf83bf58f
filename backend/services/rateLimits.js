import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from '../errors/apiError.js';
import { createHashKey } from './hashKey.js';

// A `limit` is { name, points, durationSeconds, message }: `points` uses of a key in a fixed window.
// Keys are hashed, which bounds their length and keeps email and IP addresses out of the table.

function createLimiter(pool, { name, points, durationSeconds }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: durationSeconds,
  });
}

/** Counts one use of `limit` by `key`. Returns { isAllowed }, with `resetAt` past the limit. */
export async function tryConsumeRateLimit(pool, limit, key) {
  try {
    await createLimiter(pool, limit).consume(createHashKey(key));
    return { isAllowed: true };
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    return { isAllowed: false, resetAt: new Date(Date.now() + rejection.msBeforeNext) };
  }
}

export async function refundRateLimit(pool, limit, key) {
  await createLimiter(pool, limit).reward(createHashKey(key));
}

/**
 * Consumes every [limit, key] of `entries`, or none, so that refused attempts do not exhaust a
 * limit that others share. Returns { isAllowed }, with `limit` and `resetAt` for a refusal.
 */
export async function tryConsumeAllLimits(pool, entries) {
  const consumedEntries = [];
  for (const [limit, key] of entries) {
    const { isAllowed, resetAt } = await tryConsumeRateLimit(pool, limit, key);
    if (!isAllowed) {
      await Promise.all(consumedEntries.map((entry) => refundRateLimit(pool, ...entry)));
      return { isAllowed, limit, resetAt };
    }
    consumedEntries.push([limit, key]);
  }
  return { isAllowed: true };
}

/** As tryConsumeAllLimits, but throws a 429 with the exceeded limit's message. */
export async function consumeAllLimits(pool, entries) {
  const { isAllowed, limit, resetAt } = await tryConsumeAllLimits(pool, entries);
  if (!isAllowed) throw createRateLimitError(limit.message, resetAt.toISOString());
}

export function consumeRateLimit(pool, limit, key) {
  return consumeAllLimits(pool, [[limit, key]]);
}

export async function resetAllLimits(pool, entries) {
  await Promise.all(
    entries.map(([limit, key]) => createLimiter(pool, limit).delete(createHashKey(key))),
  );
}
