import { randomInt, randomUUID } from 'node:crypto';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import { getBearerToken } from '../../../../backend/middleware/authentication.js';
import { startLoopbackServer } from '../loopbackServer.js';
import { generateApiKey } from './apiKey.js';
import { createCertificateChain, signPayload } from './certificateChain.js';
import { APP_IDENTIFIER, getPeriodEndTime, MONTHLY_PRODUCT_ID } from './products.js';

const APP_FIELDS = { bundleId: APP_IDENTIFIER, appAppleId: 1234567890 };
const ISSUER_ID = randomUUID();
const KEY_ID = 'STANDIN001';
const MAX_TOKEN_LIFETIME_SECONDS = 3600;

function buildSubscription({ productId = MONTHLY_PRODUCT_ID, result = 'success' }) {
  const fieldsByResult = {
    success: { status: 1 },
    cancel: { status: 1, autoRenewStatus: 0 },
    expiry: { status: 2, expiresDate: Date.now() },
    refund: { status: 5, revocationDate: Date.now() },
  };
  return {
    bundleId: APP_IDENTIFIER,
    environment: 'Sandbox',
    productId,
    expiresDate: getPeriodEndTime(productId),
    ...fieldsByResult[result],
  };
}

async function isAuthorized(request, publicKey) {
  const options = {
    algorithms: ['ES256'],
    typ: 'JWT',
    issuer: ISSUER_ID,
    audience: 'appstoreconnect-v1',
  };
  const token = await jwtVerify(getBearerToken(request), publicKey, options).catch(() => null);
  return (
    token?.protectedHeader.kid === KEY_ID &&
    token.payload.bid === APP_IDENTIFIER &&
    token.payload.exp - token.payload.iat <= MAX_TOKEN_LIFETIME_SECONDS
  );
}

async function signSubscription(chain, subscription) {
  const { status, autoRenewStatus = 1, gracePeriodExpiresDate, ...transaction } = subscription;
  const { originalTransactionId, environment, productId } = transaction;
  const renewalInfo = {
    originalTransactionId,
    environment,
    productId,
    autoRenewStatus,
    gracePeriodExpiresDate,
  };
  return {
    status,
    signedTransactionInfo: await signPayload(chain, transaction),
    signedRenewalInfo: await signPayload(chain, renewalInfo),
  };
}

/** The production and sandbox hosts of the App Store Server API. `applyFault` is middleware. */
export async function startAppStoreStandIn(applyFault) {
  const chain = await createCertificateChain();
  const apiKey = await generateApiKey('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map();

  function createStatusRouter(environment) {
    return Router().get('/inApps/v1/subscriptions/:transactionId', async (request, response) => {
      if (!(await isAuthorized(request, apiKey.publicKey))) return response.sendStatus(401);
      const originalTransactionId = request.params.transactionId;
      const subscription = subscriptions.get(originalTransactionId);
      if (subscription?.environment !== environment) {
        const error = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };
        return response.status(404).json(error);
      }
      const entry = { originalTransactionId, ...(await signSubscription(chain, subscription)) };
      const group = { subscriptionGroupIdentifier: '1', lastTransactions: [entry] };
      response.json({ ...APP_FIELDS, environment, data: [group] });
    });
  }
  const production = await startLoopbackServer(applyFault, createStatusRouter('Production'));
  const sandbox = await startLoopbackServer(applyFault, createStatusRouter('Sandbox'));

  /** Creates or replaces a subscription. `overrides` are fields in Apple's own terms. */
  async function saveSubscription(order = {}, overrides = {}) {
    const { purchaseId = String(randomInt(2 ** 47)) } = order;
    const ids = { originalTransactionId: purchaseId, transactionId: purchaseId };
    subscriptions.set(purchaseId, { ...ids, ...buildSubscription(order), ...overrides });
    const { signedTransactionInfo } = await signSubscription(chain, subscriptions.get(purchaseId));
    return { purchaseId, receipt: { store: 'AppStore', token: signedTransactionInfo } };
  }

  /** Returns the body of a version 2 notification. */
  async function createNotification(purchaseId, notificationType, dataOverrides) {
    const subscription = subscriptions.get(purchaseId);
    const data = {
      ...APP_FIELDS,
      environment: subscription.environment,
      ...(await signSubscription(chain, subscription)),
      ...dataOverrides,
    };
    const payload = { notificationType, notificationUUID: randomUUID(), version: '2.0', data };
    return { signedPayload: await signPayload(chain, payload) };
  }

  return {
    environment: {
      APPLE_BUNDLE_ID: APP_FIELDS.bundleId,
      APPLE_APP_ID: String(APP_FIELDS.appAppleId),
      APPLE_ISSUER_ID: ISSUER_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: apiKey.privateKeyPem,
      APPLE_PRODUCTION_URL: production.url,
      APPLE_SANDBOX_URL: sandbox.url,
    },
    chain,
    saveSubscription,
    createNotification,
    close: () => Promise.all([production.close(), sandbox.close()]),
  };
}
