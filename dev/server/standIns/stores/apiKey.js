import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';

/** Creates the key that the backend signs its requests with. */
export async function generateApiKey(keyType, options) {
  const { publicKey, privateKey } = await promisify(generateKeyPair)(keyType, options);
  return { publicKey, privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}
