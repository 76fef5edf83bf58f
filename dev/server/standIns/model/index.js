export async function startModelStandIn() {
  return {};
}
