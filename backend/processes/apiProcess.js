import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createApp } from '../app.js';
import { startHttpServer } from '../httpServer.js';
import { startLibraryWatcher } from '../services/library/libraryWatcher.js';

const WEB_DIRECTORY = fileURLToPath(new URL('../../dist', import.meta.url));

/** Serves HTTP from one cluster worker. Returns the function that stops it. */
export async function startApiProcess(dependencies) {
  const library = await startLibraryWatcher(dependencies);
  const webDirectory = existsSync(WEB_DIRECTORY) ? WEB_DIRECTORY : undefined;
  const app = createApp({ ...dependencies, library }, { webDirectory });
  const server = await startHttpServer(app, { port: dependencies.settings.PORT });

  return async function stopApiProcess() {
    await server.close();
    await library.stop();
  };
}
