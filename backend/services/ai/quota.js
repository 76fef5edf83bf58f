import { DAILY_REQUEST_LIMIT } from '../../../domain/ai/options.js';
import { createDailyLimitError, createRepeatedFailuresError } from '../../errors/aiErrors.js';
import { findCachedSet } from '../../models/ai/argumentSets.js';
import {
  hasPendingRequest,
  insertPendingRequest,
  lockKeys,
  readUsage,
} from '../../models/ai/requests.js';
import { runInTransaction } from '../../models/database.js';
import { listPurchaseKeys } from '../../models/entitlement/subscriptions.js';
import { createHashKey } from '../hashKey.js';

export const LEASE_SECONDS = 30;
const MAX_RECENT_FAILURES = 10;
const FAILURE_WINDOW_SECONDS = 10 * 60;

/** A request counts against the account and its subscriptions, so Restore brings no fresh quota. */
async function listQuotaKeys(database, userId) {
  return [createHashKey(userId), ...(await listPurchaseKeys(database, userId))];
}

export async function getQuota(pool, userId) {
  const usage = await readUsage(pool, await listQuotaKeys(pool, userId), FAILURE_WINDOW_SECONDS);
  const remaining = Math.max(DAILY_REQUEST_LIMIT - usage.answeredCount, 0);
  return { limit: DAILY_REQUEST_LIMIT, remaining, resetAt: usage.resetAt };
}

async function insertRequestWithinQuota(client, userId, cacheKey) {
  const quotaKeys = await listQuotaKeys(client, userId);
  await lockKeys(client, quotaKeys);
  const usage = await readUsage(client, quotaKeys, FAILURE_WINDOW_SECONDS);
  if (usage.answeredCount + usage.pendingCount >= DAILY_REQUEST_LIMIT) {
    throw createDailyLimitError(usage.resetAt);
  }
  if (usage.failureCount >= MAX_RECENT_FAILURES) {
    throw createRepeatedFailuresError(usage.failureResetAt);
  }
  return insertPendingRequest(client, { quotaKeys, cacheKey, leaseSeconds: LEASE_SECONDS });
}

/** Reserves one of the user's daily requests and returns its id, or throws a 429. */
export function reserveRequest(pool, userId) {
  return runInTransaction(pool, (client) => insertRequestWithinQuota(client, userId, null));
}

/**
 * As reserveRequest, for the one request that may fill `cacheKey`. Returns null when another
 * request is filling it, or has just done so.
 */
export function reserveCacheFill(pool, userId, cacheKey) {
  return runInTransaction(pool, async (client) => {
    await lockKeys(client, [cacheKey]);
    // In this order, a request that finishes between the two reads is seen by one of them.
    if (await hasPendingRequest(client, cacheKey)) return null;
    if (await findCachedSet(client, [cacheKey])) return null;
    return insertRequestWithinQuota(client, userId, cacheKey);
  });
}
