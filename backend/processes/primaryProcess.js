import { migrateDatabase } from '../models/schema.js';
import { superviseProcess } from './superviseProcess.js';

// `node --v8-options` describes these flags.
const API_PROCESS_FLAGS = [
  // By default V8 lets the heap reach four times its live size, so replaced catalogues pile up.
  '--heap-growing-percent=20',
  '--max-semi-space-size=4',
  // There is one API process a core, so collector threads would only compete with other processes.
  '--single-threaded-gc',
  // At the default, the optimizing compiler takes a third of the CPU time of the first requests.
  '--max-inlined-bytecode-size-cumulative=200',
];

const API_PROCESS = {
  role: 'API',
  moduleUrl: new URL('apiProcess.js', import.meta.url),
  nodeFlags: API_PROCESS_FLAGS,
};
const JOB_PROCESS = { role: 'job', moduleUrl: new URL('jobProcess.js', import.meta.url) };

/** Migrates, then supervises the API and job processes. Returns the function that stops them. */
export async function startPrimaryProcess(settings, logger) {
  await migrateDatabase(settings.DATABASE_URL, logger);

  const definitions = [...Array(settings.WEB_CONCURRENCY).fill(API_PROCESS), JOB_PROCESS];
  const children = definitions.map((definition) => superviseProcess(definition, logger));
  const [{ port }] = await Promise.all(children.map((child) => child.ready));
  logger.info({ port, processCount: settings.WEB_CONCURRENCY }, 'Server listening');

  return async function stopPrimaryProcess() {
    await Promise.all(children.map((child) => child.stop()));
    logger.info('Server stopped');
  };
}
