import { setModerator, upsertUser } from '../../../backend/models/accounts/users.js';
import { hashSecret } from '../../../backend/services/accounts/secretHashes.js';
import { TEST_LOGINS } from '../testLogins.js';

export async function seedAccounts({ pool }, { password }) {
  const passwordHash = await hashSecret(password);
  for (const email of Object.values(TEST_LOGINS)) {
    const user = await upsertUser(pool, { email, passwordHash });
    if (email === TEST_LOGINS.moderator) await setModerator(pool, user.id, true);
  }
}
