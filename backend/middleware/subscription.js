import { createSubscriptionRequiredError } from '../errors/entitlementErrors.js';
import { findEntitlement } from '../models/entitlement/entitlements.js';
import { requireUser } from './authentication.js';

/** As requireUser, and answers 402 unless the user's entitlement is Active. */
export function requireSubscriber(dependencies) {
  async function rejectNonSubscriber(request, response, next) {
    const { entitlement } = await findEntitlement(dependencies.pool, request.user.id);
    if (entitlement !== 'Active') throw createSubscriptionRequiredError();
    next();
  }
  return [requireUser(dependencies), rejectNonSubscriber];
}
