import { createLogger } from '../config/logger.js';
import { loadEnvironment, parseSettings } from '../config/settings.js';
import { exitWithError } from '../errors/exitWithError.js';
import { stopOnSignal } from './shutdown.js';

/** Calls `startProcess(settings, logger)`, and on a signal the stop function that it returns. */
export async function runProcess(startProcess) {
  try {
    const settings = parseSettings(loadEnvironment());
    const logger = createLogger(settings);
    process.on('uncaughtException', (error) => {
      logger.fatal({ err: error }, 'Uncaught error');
      process.exit(1);
    });
    const stopProcess = await startProcess(settings, logger);
    stopOnSignal(() => {
      logger.info('Process stopping');
      return stopProcess();
    });
  } catch (error) {
    exitWithError(error);
  }
}
