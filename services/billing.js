export const UNAVAILABLE_BILLING = null;
