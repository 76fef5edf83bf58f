import { randomBytes } from 'node:crypto';
import { resolveDatabaseUrl } from '../../backend/config/localDatabase.js';
import { createLogger } from '../../backend/config/logger.js';
import { loadEnvironment } from '../../backend/config/settings.js';
import { createDatabase, dropDatabase, migrateDatabase } from '../../backend/models/schema.js';

/** Creates a database of its own on the configured server. The configured one is never opened. */
export async function createTestDatabase({ migrate = true } = {}) {
  const url = new URL(resolveDatabaseUrl(loadEnvironment()));
  url.pathname = `/crossbench_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(url.href);
  if (migrate) await migrateDatabase(url.href, createLogger({ LOG_LEVEL: 'silent' }));
  return { url: url.href, drop: () => dropDatabase(url.href) };
}
