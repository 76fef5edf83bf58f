export function createGuardedHttpClient() {
  return null;
}
