import { UpstreamUnavailableError } from '../jsonRequest.js';
import { verifySignedData } from './appleSignedData.js';
import { APPLE_STATUS, fetchStatusEntry } from './appStoreApi.js';
import { PurchaseRejectedError } from './storeAnswers.js';

// SHA-256 of Apple Root CA - G3, which is valid until 2039.
const APPLE_ROOT_FINGERPRINT = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';
const SIGNED_ENVIRONMENTS = ['Production', 'Sandbox'];

function assertField(payload, fieldName, allowedValues) {
  if (!allowedValues.includes(payload[fieldName])) {
    throw new PurchaseRejectedError(`Unexpected App Store ${fieldName}: ${payload[fieldName]}`);
  }
}

function buildSubscriptionState(status, transaction, renewalInfo) {
  const { revocationDate, expiresDate } = transaction;
  if (revocationDate || status === APPLE_STATUS.revoked) {
    return { isActive: false, isFinal: true, expiresAt: new Date(revocationDate ?? Date.now()) };
  }
  const expiryTime = renewalInfo ? renewalInfo.gracePeriodExpiresDate : expiresDate;
  if (!expiryTime) throw new UpstreamUnavailableError('App Store answer lacks an expiry date');
  const isPaid = status === APPLE_STATUS.active || status === APPLE_STATUS.gracePeriod;
  return {
    isActive: isPaid && expiryTime > Date.now(),
    isFinal: status === APPLE_STATUS.expired,
    expiresAt: new Date(expiryTime),
  };
}

export function createAppStoreClient(settings, rootFingerprint = APPLE_ROOT_FINGERPRINT) {
  async function verifyTransaction(jws, environments) {
    const transaction = await verifySignedData(jws, rootFingerprint);
    assertField(transaction, 'bundleId', [settings.APPLE_BUNDLE_ID]);
    assertField(transaction, 'productId', settings.STORE_PRODUCT_IDS);
    assertField(transaction, 'environment', environments);
    return transaction;
  }

  async function identifyPurchase(signedTransaction) {
    const transaction = await verifyTransaction(signedTransaction, SIGNED_ENVIRONMENTS);
    const { originalTransactionId, environment } = transaction;
    return { store: 'AppStore', purchaseId: originalTransactionId, environment };
  }

  async function readSubscription(purchase) {
    const entry = await fetchStatusEntry(settings, purchase.purchaseId);
    // A sandbox id can also be the id of another person's production subscription.
    assertField(entry, 'environment', [purchase.environment]);
    const transaction = await verifyTransaction(entry.signedTransactionInfo, [entry.environment]);
    const renewalInfo =
      entry.status === APPLE_STATUS.gracePeriod
        ? await verifySignedData(entry.signedRenewalInfo, rootFingerprint)
        : null;
    return buildSubscriptionState(entry.status, transaction, renewalInfo);
  }

  /** Resolves to the purchase that a notification is about, or null for one such as TEST. */
  async function identifyNotifiedPurchase(signedPayload) {
    const { data } = await verifySignedData(signedPayload, rootFingerprint);
    if (!data) return null;
    assertField(data, 'bundleId', [settings.APPLE_BUNDLE_ID]);
    assertField(data, 'environment', SIGNED_ENVIRONMENTS);
    if (data.environment === 'Production') assertField(data, 'appAppleId', [settings.APPLE_APP_ID]);
    return data.signedTransactionInfo ? identifyPurchase(data.signedTransactionInfo) : null;
  }

  return { identifyPurchase, readSubscription, identifyNotifiedPurchase };
}
