import { Algorithm, hash, verify } from '@node-rs/argon2';
import { createHashKey } from '../hashKey.js';

// OWASP's recommended Argon2id parameters: 19 MiB, two iterations, one lane.
const ARGON2_OPTIONS = {
  algorithm: Algorithm.Argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
};

// Keyboards encode the same accented character in different ways.
function normalizeSecret(secret) {
  return secret.normalize('NFKC');
}

export function hashSecret(secret) {
  return hash(normalizeSecret(secret), ARGON2_OPTIONS);
}

/** Does the same work when `secretHash` is undefined, so timing does not reveal a missing user. */
export async function verifySecret(secretHash, secret) {
  if (secretHash) return verify(secretHash, normalizeSecret(secret));
  await hashSecret(secret);
  return false;
}

/**
 * The codes of one `email` share a salt, so that a guess costs one hash however many are stored.
 * Otherwise timing would reveal their number, which is higher for an address with an account.
 */
export function hashShortCode(email, code) {
  return hash(code, { ...ARGON2_OPTIONS, salt: Buffer.from(createHashKey(email)) });
}

/** A long code has 66 bits, so a fast hash protects it. */
export function hashLongCode(email, code) {
  return createHashKey(email, code);
}
