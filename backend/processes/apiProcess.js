import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createApp } from '../app.js';
import { createDependencies } from '../dependencies.js';
import { startHttpServer } from '../httpServer.js';
import { startLibraryWatcher } from '../services/library/libraryWatcher.js';
import { runProcess } from './runProcess.js';

const WEB_DIRECTORY = fileURLToPath(new URL('../../dist', import.meta.url));

async function startApiProcess(settings, logger) {
  const dependencies = createDependencies(settings, logger);
  const library = await startLibraryWatcher(dependencies);
  const webDirectory = existsSync(WEB_DIRECTORY) ? WEB_DIRECTORY : undefined;
  const app = createApp({ ...dependencies, library }, { webDirectory });
  const server = await startHttpServer(app, { port: settings.PORT, host: settings.LISTEN_HOST });
  process.send({ port: server.port });

  return async function stopApiProcess() {
    await server.close();
    await library.stop();
    await dependencies.pool.end();
  };
}

await runProcess(startApiProcess);
