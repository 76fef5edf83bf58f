import { createHash } from 'node:crypto';

/** Returns a short key that is equal for equal `parts` and does not reveal them. */
export function createHashKey(...parts) {
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}
