/**
 * The billing interface, which an entry point hands to the app (see docs/subscriptions.md).
 * - `getPlans()` resolves to [{ id, name, price, period, offer }]: the store's product id and title,
 *   its formatted price, a period such as "month", and optionally the terms of a trial.
 * - `purchase(planId, { accountId })` resolves to a receipt, or to null when the user cancels.
 * - `restore()` resolves to the receipt of the store account's latest subscription, or to null.
 *
 * A receipt is { store: 'AppStore' | 'GooglePlay', token }. Each method rejects when the store fails.
 */

/** This build has no store adapter. */
export class BillingUnavailableError extends Error {
  name = 'BillingUnavailableError';
}

async function rejectAsUnavailable() {
  throw new BillingUnavailableError('No billing adapter was passed to App');
}

export const UNAVAILABLE_BILLING = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
