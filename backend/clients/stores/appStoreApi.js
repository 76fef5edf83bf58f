import { SignJWT } from 'jose';
import { z } from 'zod';
import { requestJson, UpstreamUnavailableError } from '../jsonRequest.js';
import { parseStoreResponse, PurchaseRejectedError } from './storeAnswers.js';

const INVALID_TRANSACTION_ID_CODE = 4000006;
const TRANSACTION_NOT_FOUND_CODES = [4040005, 4040010];

export const APPLE_STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

const statusEntrySchema = z.object({
  status: z.literal(Object.values(APPLE_STATUS)),
  originalTransactionId: z.string(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string().optional(),
});
const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusEntrySchema) })),
});

function signBearerToken(settings) {
  return new SignJWT({ bid: settings.APPLE_BUNDLE_ID })
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID, typ: 'JWT' })
    .setIssuer(settings.APPLE_ISSUER_ID)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.APPLE_PRIVATE_KEY);
}

async function requestStatuses(settings, environment, transactionId) {
  const baseUrl =
    environment === 'Production' ? settings.APPLE_PRODUCTION_URL : settings.APPLE_SANDBOX_URL;
  const path = `/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
  const response = await requestJson(new URL(path, baseUrl), {
    headers: { Authorization: `Bearer ${await signBearerToken(settings)}` },
    timeoutMs: settings.STORE_TIMEOUT_MS,
  });
  return { ...response, environment };
}

// Production answers 401 until the app's first release, and App Review buys in the sandbox.
function shouldAskSandbox({ status, body }) {
  return status === 401 || TRANSACTION_NOT_FOUND_CODES.includes(body?.errorCode);
}

/** Resolves to the status entry of `originalTransactionId`, and the `environment` that holds it. */
export async function fetchStatusEntry(settings, originalTransactionId) {
  let response = await requestStatuses(settings, 'Production', originalTransactionId);
  if (shouldAskSandbox(response)) {
    response = await requestStatuses(settings, 'Sandbox', originalTransactionId);
  }

  if (response.body?.errorCode === INVALID_TRANSACTION_ID_CODE) {
    throw new PurchaseRejectedError('App Store reports an invalid transaction id');
  }
  if (response.status === 429) {
    // Apple's Retry-After is an epoch time in milliseconds.
    const retryAt = new Date(Number(response.headers.get('Retry-After')));
    throw new UpstreamUnavailableError('App Store answered HTTP 429', { retryAt });
  }
  const entry = parseStoreResponse('App Store', response, statusResponseSchema)
    .data.flatMap((group) => group.lastTransactions)
    .find((candidate) => candidate.originalTransactionId === originalTransactionId);
  if (!entry) throw new UpstreamUnavailableError('App Store answer lacks the subscription');
  return { ...entry, environment: response.environment };
}
