export function createPush() {
  return null;
}
