export async function startMailStandIn() {
  return {};
}
