import { DAY_MS } from '../../../../domain/timeUnits.js';

export const APP_IDENTIFIER = 'test.crossbench.app';
export const MONTHLY_PRODUCT_ID = 'stand_in.monthly';

const PERIOD_DAYS_BY_PRODUCT_ID = { [MONTHLY_PRODUCT_ID]: 30, 'stand_in.yearly': 365 };

export const PRODUCT_IDS = Object.keys(PERIOD_DAYS_BY_PRODUCT_ID);

/** Returns when a period of `productId` that starts now ends, in epoch milliseconds. */
export function getPeriodEndTime(productId) {
  return Date.now() + PERIOD_DAYS_BY_PRODUCT_ID[productId] * DAY_MS;
}
