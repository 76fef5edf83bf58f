// expo-notifications cannot present anything on the web, so the app shows its own banner.
const handlers = new Set();

export async function presentDigest(digest) {
  for (const handler of handlers) handler({ digest, isOpened: false });
}

export function subscribeToDigests(handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}
