import { grantAccess } from '../../../backend/models/entitlement/entitlements.js';
import { createSignedInUser } from './accounts.js';

const GRANT_DAYS = 30;

/** As createSignedInUser, with an Active entitlement. */
export async function createSubscriber(server, options) {
  const user = await createSignedInUser(server, options);
  await grantAccess(server.pool, user.id, GRANT_DAYS);
  return user;
}
