import cluster from 'node:cluster';
import { once } from 'node:events';
import { logUnconfiguredClients } from '../dependencies.js';
import { OperatorError } from '../errors/operatorError.js';
import { startJobRunner } from '../jobs/jobRunner.js';
import { migrateDatabase } from '../models/schema.js';

const RESTART_DELAY_MS = 1000;
// By default V8 lets the heap reach four times its live size, so replaced catalogues pile up.
// `node --v8-options` describes both flags.
const WORKER_HEAP_FLAGS = ['--max-semi-space-size=4', '--heap-growing-percent=15'];

function startWorker() {
  return new Promise((resolve, reject) => {
    cluster
      .fork()
      .once('listening', resolve)
      .once('exit', () => reject(new OperatorError('An API process failed to start.')));
  });
}

async function stopWorker(worker) {
  if (worker.isDead()) return;
  worker.process.kill('SIGTERM');
  await once(worker, 'exit');
}

/** Migrates, runs the jobs and supervises the API processes. Returns the function that stops it. */
export async function startPrimaryProcess(dependencies) {
  const { settings, logger } = dependencies;
  await migrateDatabase(settings.DATABASE_URL, logger);
  logUnconfiguredClients(dependencies);

  cluster.setupPrimary({ execArgv: [...WORKER_HEAP_FLAGS, ...process.execArgv] });
  const [{ port }] = await Promise.all(
    Array.from({ length: settings.WEB_CONCURRENCY }, startWorker),
  );
  const jobRunner = await startJobRunner(dependencies);

  let isStopping = false;
  cluster.on('exit', (worker, exitCode, signal) => {
    if (isStopping) return;
    logger.error({ workerPid: worker.process.pid, exitCode, signal }, 'API process exited');
    setTimeout(() => {
      if (!isStopping) cluster.fork();
    }, RESTART_DELAY_MS);
  });
  logger.info({ port, processCount: settings.WEB_CONCURRENCY }, 'Server listening');

  return async function stopPrimaryProcess() {
    isStopping = true;
    await Promise.all([jobRunner.stop(), ...Object.values(cluster.workers).map(stopWorker)]);
    logger.info('Server stopped');
  };
}
