import { DAY_MS, HOUR_MS } from '../../../domain/timeUnits.js';
import { createNotConfiguredError } from '../../errors/apiError.js';
import {
  markPurchaseReplaced,
  updateSubscriptionState,
} from '../../models/entitlement/subscriptions.js';
import { enqueueJob } from '../../models/jobQueue.js';
import { createHashKey } from '../hashKey.js';

export const ACKNOWLEDGE_JOB_NAME = 'acknowledge_purchase';
export const CHECK_INTERVAL_MS = DAY_MS;
const OVERDUE_CHECK_INTERVAL_MS = HOUR_MS;

export function createPurchaseKey({ store, environment, purchaseId }) {
  return createHashKey(store, environment, purchaseId);
}

export function getStoreClient({ appStore, googlePlay }, store) {
  const client = store === 'AppStore' ? appStore : googlePlay;
  if (!client) throw createNotConfiguredError('Buying through this store');
  return client;
}

/** Asks the store. The answer is dated from the request, so a slow one cannot undo a newer one. */
export async function fetchSubscriptionState(clients, purchase) {
  const answeredAt = new Date();
  const state = await getStoreClient(clients, purchase.store).readSubscription(purchase);
  return { ...state, answeredAt };
}

function getNextCheckDate({ isActive, isFinal, expiresAt }) {
  if (isFinal) return null;
  const now = Date.now();
  if (!isActive) return new Date(now + CHECK_INTERVAL_MS);
  if (expiresAt <= now) return new Date(now + OVERDUE_CHECK_INTERVAL_MS);
  return new Date(Math.min(expiresAt, now + CHECK_INTERVAL_MS));
}

/** Stores `state` and what follows from it. `client` is in a transaction. */
export async function saveSubscriptionState(client, purchase, state) {
  const purchaseKey = createPurchaseKey(purchase);
  const nextCheckAt = getNextCheckDate(state);
  await updateSubscriptionState(client, purchaseKey, { ...state, nextCheckAt });
  if (state.replacedPurchase) {
    await markPurchaseReplaced(client, createPurchaseKey(state.replacedPurchase), purchaseKey);
  }
  if (state.unacknowledgedProductId) {
    const jobKey = `${ACKNOWLEDGE_JOB_NAME}:${purchaseKey}`;
    await enqueueJob(client, ACKNOWLEDGE_JOB_NAME, { purchaseKey }, { jobKey });
  }
}
