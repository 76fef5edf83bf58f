// A phone runs one instance of the app, so nothing else writes to its storage.
export function subscribeToExternalWrites() {
  return () => {};
}
