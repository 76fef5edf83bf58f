export async function startVideoHostStandIn() {
  return {};
}
