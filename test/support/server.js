import { EventEmitter, once } from 'node:events';
import { runOnce } from 'graphile-worker';
import { createApp } from '../../backend/app.js';
import { createLogger } from '../../backend/config/logger.js';
import { parseSettings } from '../../backend/config/settings.js';
import { createDependencies } from '../../backend/dependencies.js';
import { startHttpServer } from '../../backend/httpServer.js';
import { buildWorkerOptions } from '../../backend/jobs/jobRunner.js';
import { startLibraryWatcher } from '../../backend/services/library/libraryWatcher.js';
import { createTestDatabase } from './database.js';
import { createApiRequester } from './httpClient.js';
import { waitUntil } from './waitUntil.js';

async function runJobs(dependencies) {
  const events = new EventEmitter();
  const [[{ workerPool }]] = await Promise.all([
    once(events, 'pool:create'),
    runOnce({ ...buildWorkerOptions(dependencies), events }),
  ]);
  // graphile-worker records a job's outcome after runOnce has resolved.
  await waitUntil(async () => {
    const { rowCount } = await dependencies.pool.query(
      'SELECT FROM graphile_worker.jobs WHERE locked_by = $1',
      [workerPool.id],
    );
    return rowCount === 0;
  });
}

/**
 * Starts the real app in this process, on a new database unless `environment` has DATABASE_URL.
 * The result is also a `dependencies` object. Queued jobs run only when `runJobs` is called.
 */
export async function startTestServer({ environment = {}, createClients } = {}) {
  const database = environment.DATABASE_URL ? null : await createTestDatabase();
  const settings = parseSettings({
    DATABASE_URL: database?.url,
    LOG_LEVEL: 'debug',
    ...environment,
  });
  const logLines = [];
  const logger = createLogger(settings, { write: (line) => logLines.push(line) });
  const dependencies = createDependencies(settings, logger, createClients?.(settings));
  const library = await startLibraryWatcher(dependencies);
  const app = createApp({ ...dependencies, library });
  const server = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${server.port}`;

  return {
    ...dependencies,
    library,
    url,
    logLines,
    request: createApiRequester(url),
    runJobs: () => runJobs(dependencies),
    async close() {
      await server.close();
      await library.stop();
      await dependencies.pool.end();
      await database?.drop();
    },
  };
}
