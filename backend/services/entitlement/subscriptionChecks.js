import pLimit from 'p-limit';
import { MINUTE_MS } from '../../../domain/timeUnits.js';
import { PurchaseRejectedError } from '../../clients/stores/storeAnswers.js';
import { runInTransaction } from '../../models/database.js';
import {
  claimDuePurchases,
  findPurchase,
  setNextCheck,
} from '../../models/entitlement/subscriptions.js';
import { enqueueJob } from '../../models/jobQueue.js';
import {
  CHECK_INTERVAL_MS,
  createPurchaseKey,
  fetchSubscriptionState,
  saveSubscriptionState,
} from './subscriptionState.js';

export const CHECK_JOB_NAME = 'check_subscription';
const BATCH_SIZE = 100;
const CHECK_CONCURRENCY = 20;
const RETRY_DELAY_MS = 15 * MINUTE_MS;

async function refreshSubscription({ pool, clients }, purchase) {
  const state = await fetchSubscriptionState(clients, purchase);
  await runInTransaction(pool, (client) => saveSubscriptionState(client, purchase, state));
}

function getRetryDate(error) {
  const latestDate = new Date(Date.now() + CHECK_INTERVAL_MS);
  if (error instanceof PurchaseRejectedError) return latestDate;
  if (error.retryAt > new Date()) return new Date(Math.min(error.retryAt, latestDate));
  return new Date(Date.now() + RETRY_DELAY_MS);
}

/** Reads again the subscriptions that have reached their expiry or their daily check. */
export async function checkDueSubscriptions(dependencies) {
  const { pool, logger } = dependencies;
  const retryAt = new Date(Date.now() + RETRY_DELAY_MS);
  const purchases = await claimDuePurchases(pool, { limit: BATCH_SIZE, retryAt });
  await pLimit(CHECK_CONCURRENCY).map(purchases, async (purchase) => {
    try {
      await refreshSubscription(dependencies, purchase);
    } catch (error) {
      logger.warn({ store: purchase.store, reason: error.message }, 'Subscription check failed');
      await setNextCheck(pool, createPurchaseKey(purchase), getRetryDate(error));
    }
  });
}

export async function enqueueSubscriptionCheck(pool, purchase) {
  const purchaseKey = createPurchaseKey(purchase);
  const jobKey = `${CHECK_JOB_NAME}:${purchaseKey}`;
  await enqueueJob(pool, CHECK_JOB_NAME, { purchaseKey }, { jobKey });
}

/** Reads one subscription again. A store outage throws, so that the job is retried. */
export async function checkSubscription(dependencies, { purchaseKey }) {
  const purchase = await findPurchase(dependencies.pool, purchaseKey);
  if (purchase) await refreshSubscription(dependencies, purchase);
}

/** Google refunds a purchase that is not acknowledged within three days. */
export async function acknowledgePurchase({ pool, clients }, { purchaseKey }) {
  const purchase = await findPurchase(pool, purchaseKey);
  if (!purchase) return;
  const { unacknowledgedProductId } = await fetchSubscriptionState(clients, purchase);
  if (!unacknowledgedProductId) return;
  await clients.googlePlay.acknowledgePurchase(purchase, unacknowledgedProductId);
}
