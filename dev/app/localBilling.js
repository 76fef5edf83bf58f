import { Platform } from 'react-native';
import { readStoredValue, writeStoredValue } from '../../services/storage/deviceStorage';

// Plays the part of the store account: it outlasts a sign-out, so Restore works in another account.
const PURCHASE_KEY = 'standIn:purchase';

const PLANS = [
  { id: 'stand_in.monthly', name: 'Monthly', price: '£3.99', period: 'month' },
  { id: 'stand_in.yearly', name: 'Yearly', price: '£29.99', period: 'year' },
];

/** Sells through the stand-in stores. `chooseResult(title)` resolves to a result, or null to cancel. */
export function createLocalBilling(standInApi, chooseResult) {
  async function placeOrder(title, order) {
    const result = await chooseResult(title);
    if (!result) return null;
    const store = Platform.OS === 'android' ? 'GooglePlay' : 'AppStore';
    const { purchaseId, receipt } = await standInApi.request('POST', '/store/orders', {
      body: { ...order, store, result },
    });
    await writeStoredValue(PURCHASE_KEY, { productId: order.productId, purchaseId });
    return receipt;
  }

  function purchase(planId) {
    const { name, price, period } = PLANS.find(({ id }) => id === planId);
    return placeOrder(`${name}, ${price} a ${period}`, { productId: planId });
  }

  async function restore() {
    const lastPurchase = await readStoredValue(PURCHASE_KEY);
    return lastPurchase ? placeOrder('Restore the last purchase', lastPurchase) : null;
  }

  return { getPlans: async () => PLANS, purchase, restore };
}
