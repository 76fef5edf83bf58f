export async function startStoreStandIn() {
  return {};
}
