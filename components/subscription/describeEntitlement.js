import { formatDate } from '../../domain/display.js';

/** Returns one line on where the user's subscription stands. */
export default function describeEntitlement({ entitlement, entitlementExpiresAt }) {
  if (entitlement === 'None') return 'Get AI arguments, AutoMotion and more';
  const hasExpiryPassed = entitlementExpiresAt && Date.parse(entitlementExpiresAt) <= Date.now();
  if (entitlement === 'Expired') {
    return hasExpiryPassed ? `Ended on ${formatDate(entitlementExpiresAt)}` : 'Ended';
  }
  return hasExpiryPassed
    ? 'Waiting for the store to confirm the renewal'
    : `Runs until ${formatDate(entitlementExpiresAt)}`;
}
