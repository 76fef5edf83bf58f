import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createPool(databaseUrl, logger, { queryTimeoutMs } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // Without listeners on idle and checked-out clients, a PostgreSQL restart crashes the process.
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database client discarded'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  return pool;
}

/** Runs `callback(client)` in one transaction and returns its result. */
export async function runInTransaction(pool, callback, { readOnlySnapshot = false } = {}) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query(
      readOnlySnapshot ? 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY' : 'BEGIN',
    );
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((failure) => {
      rollbackError = failure;
    });
    throw error;
  } finally {
    client.release(rollbackError);
  }
}

export async function pingDatabase(database) {
  await database.query('SELECT 1');
}
