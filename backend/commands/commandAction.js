import { resolveDatabaseUrl } from '../config/localDatabase.js';
import { createLogger } from '../config/logger.js';
import { loadEnvironment, parseSettings } from '../config/settings.js';
import { createPool } from '../models/database.js';
import { createDatabaseIfMissing, migrateDatabase } from '../models/schema.js';

/** Builds a commander action that calls `handler({ settings, logger, pool }, ...arguments)`. */
export function createCommandAction(handler) {
  return async (...commandArguments) => {
    const environment = loadEnvironment();
    const settings = parseSettings({
      ...environment,
      DATABASE_URL: resolveDatabaseUrl(environment),
    });
    const logger = createLogger(settings, process.stderr);
    // A mistyped DATABASE_URL must fail instead of creating a second database.
    if (!environment.DATABASE_URL) await createDatabaseIfMissing(settings.DATABASE_URL);
    await migrateDatabase(settings.DATABASE_URL, logger);

    const pool = createPool(settings.DATABASE_URL, logger);
    try {
      await handler({ settings, logger, pool }, ...commandArguments);
    } finally {
      await pool.end();
    }
  };
}
