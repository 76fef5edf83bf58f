import { findUserByEmail } from '../../../backend/models/accounts/users.js';
import { grantAccess } from '../../../backend/models/entitlement/entitlements.js';
import { TEST_LOGINS } from '../testLogins.js';

const GRANT_DAYS = 365;

export async function seedSubscription({ pool }) {
  const subscriber = await findUserByEmail(pool, TEST_LOGINS.subscriber);
  await grantAccess(pool, subscriber.id, GRANT_DAYS);
}
