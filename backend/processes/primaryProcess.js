import { migrateDatabase } from '../models/schema.js';
import { superviseProcess } from './superviseProcess.js';

// By default V8 lets the heap reach four times its live size, so replaced catalogues pile up.
// There is one API process a core, so collector threads would only compete with other processes.
// `node --v8-options` describes the flags.
const WORKER_HEAP_FLAGS = [
  '--max-semi-space-size=4',
  '--heap-growing-percent=30',
  '--single-threaded-gc',
];

const API_PROCESS = {
  role: 'API',
  moduleUrl: new URL('apiProcess.js', import.meta.url),
  nodeFlags: WORKER_HEAP_FLAGS,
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
