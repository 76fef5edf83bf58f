import { randomUUID } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { getBearerToken } from '../../../../backend/middleware/authentication.js';
import { startLoopbackServer } from '../loopbackServer.js';
import { generateApiKey } from './apiKey.js';
import { APP_IDENTIFIER, getPeriodEndTime, MONTHLY_PRODUCT_ID } from './products.js';

const CLIENT_EMAIL = 'billing@crossbench.test';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_IDENTIFIER}/purchases`;

// A refunded subscription reads EXPIRED, like one that ran out.
const STATES_BY_RESULT = {
  success: 'ACTIVE',
  cancel: 'CANCELED',
  expiry: 'EXPIRED',
  refund: 'EXPIRED',
};

function buildSubscription({ productId = MONTHLY_PRODUCT_ID, result = 'success' }) {
  const state = STATES_BY_RESULT[result];
  const expiryDate = new Date(state === 'EXPIRED' ? Date.now() : getPeriodEndTime(productId));
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId, expiryTime: expiryDate.toISOString() }],
    testPurchase: {},
  };
}

function sendError(response, code, reason) {
  response.status(code).json({ error: { code, message: reason, errors: [{ reason }] } });
}

async function isValidGrant({ grant_type: grantType, assertion }, publicKey, tokenUrl) {
  const options = {
    algorithms: ['RS256'],
    issuer: CLIENT_EMAIL,
    audience: tokenUrl,
    maxTokenAge: '1h',
  };
  const token = await jwtVerify(assertion, publicKey, options).catch(() => null);
  return (
    grantType === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    token?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
  );
}

/** Google's token endpoint and Play Developer API. `applyFault` is middleware. */
export async function startGooglePlayStandIn(applyFault) {
  const apiKey = await generateApiKey('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const subscriptions = new Map();
  const router = express.Router();
  const server = await startLoopbackServer(applyFault, router);
  const tokenUrl = `${server.url}/token`;

  router.post('/token', express.urlencoded(), async (request, response) => {
    if (!(await isValidGrant(request.body, apiKey.publicKey, tokenUrl))) {
      return response.status(400).json({ error: 'invalid_grant' });
    }
    response.json({ access_token: accessToken, expires_in: 3599, token_type: 'Bearer' });
  });

  function loadSubscription(request, response, next) {
    if (getBearerToken(request) !== accessToken) return sendError(response, 401, 'authError');
    response.locals.subscription = subscriptions.get(request.params.token);
    if (!response.locals.subscription) return sendError(response, 404, 'notFound');
    next();
  }
  router.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    loadSubscription,
    (request, response) => {
      response.json(response.locals.subscription);
    },
  );
  router.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    loadSubscription,
    (request, response) => {
      response.locals.subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.status(204).end();
    },
  );

  /** Creates or replaces a subscription. `overrides` are fields in Google's own terms. */
  function saveSubscription(order = {}, overrides = {}) {
    const { purchaseId = randomUUID() } = order;
    subscriptions.set(purchaseId, { ...buildSubscription(order), ...overrides });
    return { purchaseId, receipt: { store: 'GooglePlay', token: purchaseId } };
  }

  return {
    environment: {
      GOOGLE_PLAY_PACKAGE_NAME: APP_IDENTIFIER,
      GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
      GOOGLE_PLAY_PRIVATE_KEY: apiKey.privateKeyPem,
    },
    endpoints: { tokenUrl, apiUrl: server.url },
    subscriptions,
    saveSubscription,
    close: server.close,
  };
}
