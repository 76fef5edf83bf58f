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

/** Counts one use of `limit` by `key`. Past the limit, throws a 429 with the limit's message. */
export async function consumeRateLimit(pool, limit, key) {
  const { isAllowed, resetAt } = await tryConsumeRateLimit(pool, limit, key);
  if (!isAllowed) throw createRateLimitError(limit.message, resetAt.toISOString());
}

export async function refundRateLimit(pool, limit, key) {
  await createLimiter(pool, limit).reward(createHashKey(key));
}

export async function resetRateLimit(pool, limit, key) {
  await createLimiter(pool, limit).delete(createHashKey(key));
}
