import cluster from 'node:cluster';
import { createLogger } from './config/logger.js';
import { loadEnvironment, parseSettings } from './config/settings.js';
import { createDependencies } from './dependencies.js';
import { exitWithError } from './errors/exitWithError.js';
import { startApiProcess } from './processes/apiProcess.js';
import { startPrimaryProcess } from './processes/primaryProcess.js';
import { stopOnSignal } from './processes/shutdown.js';

try {
  const settings = parseSettings(loadEnvironment());
  const dependencies = createDependencies(settings, createLogger(settings));
  const startProcess = cluster.isPrimary ? startPrimaryProcess : startApiProcess;
  const stopProcess = await startProcess(dependencies);
  stopOnSignal(async () => {
    await stopProcess();
    await dependencies.pool.end();
  });
} catch (error) {
  exitWithError(error);
}
