export async function startTabSiteStandIn() {
  return {};
}
