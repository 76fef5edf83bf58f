export function createLocalPush() {
  return null;
}
