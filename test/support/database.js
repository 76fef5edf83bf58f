import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { resolveDatabaseUrl } from '../../backend/config/localDatabase.js';
import { createLogger } from '../../backend/config/logger.js';
import { loadEnvironment } from '../../backend/config/settings.js';
import { createDatabase, migrateDatabase } from '../../backend/models/schema.js';

async function dropDatabase(databaseUrl) {
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = maintenanceUrl.pathname.slice(1);
  maintenanceUrl.pathname = '/postgres';
  const client = new pg.Client(maintenanceUrl.href);
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName}`).finally(() => client.end());
}

/** Creates a new database on the configured server. The configured database is never opened. */
export async function createTestDatabase({ migrate = true } = {}) {
  const url = new URL(resolveDatabaseUrl(loadEnvironment()));
  url.pathname = `/crossbench_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(url.href);
  if (migrate) await migrateDatabase(url.href, createLogger({ LOG_LEVEL: 'silent' }));
  return { url: url.href, drop: () => dropDatabase(url.href) };
}
