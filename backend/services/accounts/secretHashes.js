import { Algorithm, hash, verify } from '@node-rs/argon2';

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

/** Hashes a password or an email code. */
export function hashSecret(secret) {
  return hash(normalizeSecret(secret), ARGON2_OPTIONS);
}

/** Does the same work when `secretHash` is undefined, so timing does not reveal a missing user. */
export async function verifySecret(secretHash, secret) {
  if (secretHash) return verify(secretHash, normalizeSecret(secret));
  await hashSecret(secret);
  return false;
}
