import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

function isPrivateKey(pem, keyType) {
  try {
    return createPrivateKey(pem).asymmetricKeyType === keyType;
  } catch {
    return false;
  }
}

/** A PEM key, whose line breaks may be written as \n. */
function createPrivateKeySetting(keyType, message) {
  return z
    .string()
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine((pem) => isPrivateKey(pem, keyType), message)
    .transform((pem) => createPrivateKey(pem))
    .optional();
}

const httpUrl = z.url({ protocol: /^https?$/ });

export const STORE_SETTINGS = {
  STORE_PRODUCT_IDS: z
    .string()
    .transform((list) => list.split(',').map((productId) => productId.trim()))
    .optional(),
  STORE_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(10_000),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_APP_ID: z.coerce.number({ error: "must be the app's numeric Apple ID" }).int().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: createPrivateKeySetting('ec', 'must be the contents of the .p8 key file'),
  APPLE_PRODUCTION_URL: httpUrl.default('https://api.storekit.apple.com'),
  APPLE_SANDBOX_URL: httpUrl.default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.string().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: createPrivateKeySetting(
    'rsa',
    "must be the private_key of the service account's JSON file",
  ),
};
