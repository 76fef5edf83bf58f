export function createStoreClients() {
  return { appStore: null, googlePlay: null };
}
