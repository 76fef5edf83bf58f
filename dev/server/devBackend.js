import cors from 'cors';
import express from 'express';
import { createApp } from '../../backend/app.js';
import { createLogger } from '../../backend/config/logger.js';
import { parseSettings } from '../../backend/config/settings.js';
import { createDependencies } from '../../backend/dependencies.js';
import { startHttpServer } from '../../backend/httpServer.js';
import { startJobRunner } from '../../backend/jobs/jobRunner.js';
import { createDatabaseIfMissing, migrateDatabase } from '../../backend/models/schema.js';
import { startLibraryWatcher } from '../../backend/services/library/libraryWatcher.js';
import { seedDatabase } from './seeds/seedDatabase.js';
import { startStandIns } from './standIns/standIns.js';

/**
 * Runs the real backend in one process against the stand-ins, on a migrated and seeded database.
 * `print` receives what the stand-ins show in the terminal, such as mail.
 */
export async function startDevBackend({ environment, password, print, host, webDirectory }) {
  // The database and the port come first, so that their failure is the only thing printed.
  const { DATABASE_URL, PORT, LOG_LEVEL } = parseSettings(environment);
  const logger = createLogger({ LOG_LEVEL });
  await createDatabaseIfMissing(DATABASE_URL);
  await migrateDatabase(DATABASE_URL, logger);
  const app = express().use(cors({ exposedHeaders: '*', maxAge: 7200 }));
  const server = await startHttpServer(app, { port: PORT, host });

  const standIns = await startStandIns({ environment, print });
  app.use('/dev', standIns.router);
  const settings = parseSettings({ ...environment, ...standIns.environment });
  const dependencies = createDependencies(settings, logger, standIns.createClients(settings));
  await seedDatabase(dependencies, {
    password,
    standIns: standIns.byName,
    host,
    port: server.port,
  });

  const library = await startLibraryWatcher(dependencies);
  app.use(createApp({ ...dependencies, library }, { webDirectory }));
  const jobRunner = await startJobRunner(dependencies);

  async function close() {
    await Promise.all([server.close(), jobRunner.stop(), library.stop()]);
    await Promise.all([standIns.close(), dependencies.pool.end()]);
  }
  return { ...dependencies, library, port: server.port, standIns: standIns.byName, close };
}
