export function createMailClient() {
  return null;
}
