import { ApiError } from './apiError.js';

export function createSubscriptionRequiredError() {
  return new ApiError(402, 'subscription_required', 'This needs a Crossbench subscription.');
}

export function createInvalidReceiptError() {
  const message = 'The store does not recognise that as a Crossbench purchase.';
  return new ApiError(400, 'invalid_receipt', message);
}

export function createPurchasePendingError() {
  const message = 'The store is still waiting for your payment. Restore purchases once it is made.';
  return new ApiError(409, 'purchase_pending', message);
}

export function createStoreUnavailableError() {
  const message = "The store can't confirm your purchase just now. You won't be charged again.";
  return new ApiError(503, 'store_unavailable', message);
}
