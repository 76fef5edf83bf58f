import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { listStoredKeys, removeStoredValues, writeStoredValue } from '../storage/deviceStorage';

const PENDING_KEY_PREFIX = 'pendingRevocation:';

// The hash can revoke the token but cannot authenticate, so it is safe to leave on a shared device.
async function storePendingRevocation(token) {
  const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  await writeStoredValue(PENDING_KEY_PREFIX + tokenHash, true);
}

/** Revokes `token`, which `api` must still hold, now or at the next sendPendingRevocations. */
export async function revokeToken(api, token) {
  try {
    await api.request('POST', '/auth/sign-out');
  } catch {
    // If this fails too, the token expires unused.
    await storePendingRevocation(token).catch(() => {});
  }
}

export async function sendPendingRevocations(api) {
  try {
    for (const key of await listStoredKeys(PENDING_KEY_PREFIX)) {
      const tokenHash = key.slice(PENDING_KEY_PREFIX.length);
      await api.request('POST', '/auth/revoke', { body: { tokenHash } });
      await removeStoredValues([key]);
    }
  } catch {
    // The next launch or reconnection tries again.
  }
}
