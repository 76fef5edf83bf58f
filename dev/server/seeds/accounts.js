import { setModerator, upsertUser } from '../../../backend/models/accounts/users.js';
import { grantAccess } from '../../../backend/models/entitlement/entitlements.js';
import { hashSecret } from '../../../backend/services/accounts/secretHashes.js';
import { TEST_LOGINS } from '../testLogins.js';

const GRANT_DAYS = 365;

export async function seedAccounts({ pool }, { password }) {
  const passwordHash = await hashSecret(password);
  await upsertUser(pool, { email: TEST_LOGINS.free, passwordHash });
  const subscriber = await upsertUser(pool, { email: TEST_LOGINS.subscriber, passwordHash });
  await grantAccess(pool, subscriber.id, GRANT_DAYS);
  const moderator = await upsertUser(pool, { email: TEST_LOGINS.moderator, passwordHash });
  await setModerator(pool, moderator.id, true);
}
