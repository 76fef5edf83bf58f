import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { UNDEFINED_DATABASE } from '../errors/databaseErrors.js';
import { CONNECTION_TIMEOUT_MS } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migrations';
const UNDEFINED_TABLE = '42P01';
// A concurrent CREATE DATABASE fails with duplicate_database or unique_violation.
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

async function runWithConnection(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Runs `buildStatement(quotedDatabaseName)` on the maintenance database of the same server. */
function runMaintenanceStatement(databaseUrl, buildStatement) {
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = '/postgres';
  return runWithConnection(maintenanceUrl.href, (client) =>
    client.query(buildStatement(pg.escapeIdentifier(databaseName))),
  );
}

export async function createDatabase(databaseUrl) {
  try {
    await runMaintenanceStatement(
      databaseUrl,
      (name) => `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
    );
  } catch (error) {
    if (!DUPLICATE_DATABASE_CODES.includes(error.code)) throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithConnection(databaseUrl, () => {});
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) throw error;
    await createDatabase(databaseUrl);
  }
}

async function hasPendingMigrations(client) {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  try {
    const { rows } = await client.query(`SELECT name FROM public.${MIGRATIONS_TABLE}`);
    return fileNames.some((fileName) => !rows.some(({ name }) => fileName === `${name}.sql`));
  } catch (error) {
    if (error.code !== UNDEFINED_TABLE) throw error;
    return true;
  }
}

async function applyMigrations(client, databaseUrl, logger) {
  // Loaded on demand, because they take as long to load as the rest of a command.
  const { Logger, runMigrations: runJobQueueMigrations } = await import('graphile-worker');
  const { runner: runSqlMigrations } = await import('node-pg-migrate');
  const logMessage = (message) => logger.debug(message);

  // Serialises processes that start together.
  await client.query("SELECT pg_advisory_lock(hashtext('crossbench migrations'))");
  await runJobQueueMigrations({
    connectionString: databaseUrl,
    logger: new Logger(() => (level, message) => logMessage(message)),
  });
  await runSqlMigrations({
    dbClient: client,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    noLock: true,
    log: logMessage,
  });
}

/** Applies pending migrations. After an upgrade of graphile-worker alone, its runner applies its own. */
export async function migrateDatabase(databaseUrl, logger) {
  await runWithConnection(databaseUrl, async (client) => {
    if (await hasPendingMigrations(client)) await applyMigrations(client, databaseUrl, logger);
  });
}
