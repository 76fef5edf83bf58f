export function createModelClient() {
  return null;
}
