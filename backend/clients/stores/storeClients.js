import { createAppStoreClient } from './appStore.js';
import { createGooglePlayClient } from './googlePlay.js';

const APPLE_SETTING_NAMES = [
  'APPLE_BUNDLE_ID',
  'APPLE_APP_ID',
  'APPLE_ISSUER_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
];
const GOOGLE_SETTING_NAMES = [
  'GOOGLE_PLAY_PACKAGE_NAME',
  'GOOGLE_PLAY_CLIENT_EMAIL',
  'GOOGLE_PLAY_PRIVATE_KEY',
];

function hasSettings(settings, settingNames) {
  return ['STORE_PRODUCT_IDS', ...settingNames].every((name) => settings[name]);
}

/**
 * Each client has these methods, which throw PurchaseRejectedError or UpstreamUnavailableError:
 * - `identifyPurchase(receiptToken)` gives a purchase, { store, purchaseId, environment }.
 * - `readSubscription(purchase)` gives its state, { isActive, isFinal, expiresAt }, and from Google
 *   also `unacknowledgedProductId` and `replacedPurchase` where they apply.
 *
 * Apple's root and Google's endpoints decide which receipts are trusted, so no setting changes them.
 */
export function createStoreClients(settings, { appleRootFingerprint, googleEndpoints } = {}) {
  return {
    appStore: hasSettings(settings, APPLE_SETTING_NAMES)
      ? createAppStoreClient(settings, appleRootFingerprint)
      : null,
    googlePlay: hasSettings(settings, GOOGLE_SETTING_NAMES)
      ? createGooglePlayClient(settings, googleEndpoints)
      : null,
  };
}
