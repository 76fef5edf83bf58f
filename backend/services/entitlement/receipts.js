import { MINUTE_SECONDS } from '../../../domain/timeUnits.js';
import { UpstreamUnavailableError } from '../../clients/jsonRequest.js';
import { PurchaseRejectedError } from '../../clients/stores/storeAnswers.js';
import {
  createInvalidReceiptError,
  createPurchasePendingError,
  createStoreUnavailableError,
} from '../../errors/entitlementErrors.js';
import { runInTransaction } from '../../models/database.js';
import { assignSubscription } from '../../models/entitlement/subscriptions.js';
import { consumeRateLimit } from '../rateLimits.js';
import { enqueueSubscriptionCheck } from './subscriptionChecks.js';
import {
  createPurchaseKey,
  fetchSubscriptionState,
  getStoreClient,
  saveSubscriptionState,
} from './subscriptionState.js';

// The stores' own request limits are shared by every user of this server.
const VERIFY_LIMIT = {
  name: 'verify_receipt',
  points: 30,
  durationSeconds: 15 * MINUTE_SECONDS,
  message: 'Too many purchase checks. Please try again in a few minutes.',
};

async function translateStoreErrors(logger, action) {
  try {
    return await action();
  } catch (error) {
    if (error instanceof PurchaseRejectedError) {
      logger.info({ reason: error.message }, 'Purchase rejected');
      throw error.isPending ? createPurchasePendingError() : createInvalidReceiptError();
    }
    if (error instanceof UpstreamUnavailableError) {
      logger.warn({ reason: error.message }, 'Store unavailable');
      throw createStoreUnavailableError();
    }
    throw error;
  }
}

/** Checks `receipt` with its store, and makes its subscription serve `userId` and nobody else. */
export async function verifyReceipt({ pool, clients, logger }, userId, receipt) {
  const storeClient = getStoreClient(clients, receipt.store);
  await consumeRateLimit(pool, VERIFY_LIMIT, userId);
  await translateStoreErrors(logger, async () => {
    const purchase = await storeClient.identifyPurchase(receipt.token);
    const state = await fetchSubscriptionState(clients, purchase);
    await runInTransaction(pool, async (client) => {
      await assignSubscription(client, createPurchaseKey(purchase), purchase, userId);
      await saveSubscriptionState(client, purchase, state);
    });
  });
}

/** A notification only triggers a status request, so a replayed or late one changes nothing. */
export async function acceptAppleNotification({ pool, clients, logger }, signedPayload) {
  const appStore = getStoreClient(clients, 'AppStore');
  const purchase = await translateStoreErrors(logger, () =>
    appStore.identifyNotifiedPurchase(signedPayload),
  );
  if (purchase) await enqueueSubscriptionCheck(pool, purchase);
}
