import { z } from 'zod';
import { UpstreamUnavailableError } from '../jsonRequest.js';
import { createGooglePlayApi } from './googlePlayApi.js';
import { parseStoreResponse, PurchaseRejectedError } from './storeAnswers.js';

const PAID_STATES = ['ACTIVE', 'IN_GRACE_PERIOD'];
const UNPAID_STATES = ['PENDING', 'PENDING_PURCHASE_CANCELED'];
const SUSPENDED_STATES = ['ON_HOLD', 'PAUSED'];
const STATES = [...PAID_STATES, ...UNPAID_STATES, ...SUSPENDED_STATES, 'CANCELED', 'EXPIRED'];

const subscriptionSchema = z.object({
  subscriptionState: z
    .string()
    .transform((state) => state.replace('SUBSCRIPTION_STATE_', ''))
    .pipe(z.enum(STATES)),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() }),
  ),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
});

function identifyPurchase(purchaseToken) {
  return { store: 'GooglePlay', purchaseId: purchaseToken, environment: null };
}

/** A deferred plan change lists two items, and the one that has not started has no expiryTime. */
function findLatestLineItem(lineItems, productIds) {
  return lineItems
    .filter((item) => productIds.includes(item.productId) && item.expiryTime)
    .sort((left, right) => Date.parse(right.expiryTime) - Date.parse(left.expiryTime))[0];
}

function buildSubscriptionState(subscription, productIds) {
  const { subscriptionState: state, acknowledgementState, linkedPurchaseToken } = subscription;
  if (UNPAID_STATES.includes(state)) {
    const isPending = state === 'PENDING';
    throw new PurchaseRejectedError(`Google Play purchase is ${state}`, { isPending });
  }
  const lineItem = findLatestLineItem(subscription.lineItems, productIds);
  if (!lineItem) throw new PurchaseRejectedError('Unexpected Google Play productId');

  const expiresAt = new Date(lineItem.expiryTime);
  // ACTIVE is trusted over the date: it lasts for a day or more after a failed renewal.
  const isActive = PAID_STATES.includes(state) || (state === 'CANCELED' && expiresAt > new Date());
  if (!isActive) return { isActive, isFinal: !SUSPENDED_STATES.includes(state), expiresAt };

  const isUnacknowledged = acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  return {
    isActive,
    isFinal: false,
    expiresAt,
    unacknowledgedProductId: isUnacknowledged ? lineItem.productId : undefined,
    replacedPurchase: linkedPurchaseToken ? identifyPurchase(linkedPurchaseToken) : undefined,
  };
}

export function createGooglePlayClient(settings, endpoints) {
  const requestPurchases = createGooglePlayApi(settings, endpoints);

  async function readSubscription({ purchaseId }) {
    const path = `/subscriptionsv2/tokens/${encodeURIComponent(purchaseId)}`;
    const response = await requestPurchases('GET', path);
    // Google deletes a token 60 days after its subscription expires.
    if (response.status === 410) return { isActive: false, isFinal: true, expiresAt: null };
    if (response.status === 400 || response.status === 404) {
      throw new PurchaseRejectedError(`Google Play answered HTTP ${response.status}`);
    }
    const subscription = parseStoreResponse('Google Play', response, subscriptionSchema);
    return buildSubscriptionState(subscription, settings.STORE_PRODUCT_IDS);
  }

  async function acknowledgePurchase({ purchaseId }, productId) {
    const path = `/subscriptions/${productId}/tokens/${encodeURIComponent(purchaseId)}:acknowledge`;
    const { status } = await requestPurchases('POST', path);
    if (status >= 300) throw new UpstreamUnavailableError(`Google Play answered HTTP ${status}`);
  }

  return { identifyPurchase, readSubscription, acknowledgePurchase };
}
