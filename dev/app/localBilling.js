export function createLocalBilling() {
  return null;
}
