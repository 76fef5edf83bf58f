import { SignJWT } from 'jose';
import { z } from 'zod';
import { requestJson } from '../jsonRequest.js';
import { parseStoreResponse } from './storeAnswers.js';

const GOOGLE_ENDPOINTS = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://androidpublisher.googleapis.com',
};
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function fetchAccessToken(settings, tokenUrl) {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(settings.GOOGLE_PLAY_CLIENT_EMAIL)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(settings.GOOGLE_PLAY_PRIVATE_KEY);
  const response = await requestJson(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    timeoutMs: settings.STORE_TIMEOUT_MS,
  });
  const body = parseStoreResponse('Google token endpoint', response, tokenResponseSchema);
  const lifetimeMs = (body.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS) * 1000;
  return { value: body.access_token, expiryTime: Date.now() + lifetimeMs };
}

/** Returns `requestPurchases(method, path)`, which calls the app's purchases resource. */
export function createGooglePlayApi(settings, { tokenUrl, apiUrl } = GOOGLE_ENDPOINTS) {
  const applicationUrl = `${apiUrl}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE_NAME}`;
  let accessToken = null;

  return async function requestPurchases(method, path) {
    if (!accessToken || accessToken.expiryTime <= Date.now()) {
      accessToken = await fetchAccessToken(settings, tokenUrl);
    }
    const response = await requestJson(`${applicationUrl}/purchases${path}`, {
      method,
      headers: { Authorization: `Bearer ${accessToken.value}` },
      timeoutMs: settings.STORE_TIMEOUT_MS,
    });
    if (response.status === 401) accessToken = null;
    return response;
  };
}
