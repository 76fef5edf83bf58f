import cluster from 'node:cluster';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../errors/operatorError.js';

const MIN_RESTART_DELAY_MS = 250;
const MAX_RESTART_DELAY_MS = 8000;
// Longer than the time that an API process gives its running requests.
const KILL_TIMEOUT_MS = 15_000;

/**
 * Keeps the module at `moduleUrl` running as a cluster worker. The module sends one message once it
 * has started; `ready` resolves to the first, or rejects if the first worker exits without it.
 */
export function superviseProcess({ role, moduleUrl, nodeFlags = [] }, logger) {
  let worker;
  let restartTimer;
  let restartDelayMs = MIN_RESTART_DELAY_MS;

  function handleReady() {
    restartDelayMs = MIN_RESTART_DELAY_MS;
    logger.info({ role, workerPid: worker.process.pid }, 'Process started');
  }

  function scheduleRestart(exitCode, signal) {
    logger.error({ role, workerPid: worker.process.pid, exitCode, signal }, 'Process exited');
    restartTimer = setTimeout(forkWorker, restartDelayMs);
    restartDelayMs = Math.min(2 * restartDelayMs, MAX_RESTART_DELAY_MS);
  }

  function forkWorker() {
    cluster.setupPrimary({
      exec: fileURLToPath(moduleUrl),
      execArgv: [...nodeFlags, ...process.execArgv],
    });
    worker = cluster
      .fork()
      .once('message', handleReady)
      .once('exit', scheduleRestart)
      // Handing a connection to a worker that has just been killed raises EPIPE.
      .on('error', (error) => logger.warn({ role, err: error }, 'Process unreachable'));
  }

  async function stop() {
    clearTimeout(restartTimer);
    if (worker.isDead()) return;
    worker.off('exit', scheduleRestart);
    worker.process.kill('SIGTERM');
    const killTimer = setTimeout(() => worker.process.kill('SIGKILL'), KILL_TIMEOUT_MS);
    await once(worker, 'exit');
    clearTimeout(killTimer);
  }

  forkWorker();
  const ready = new Promise((resolve, reject) => {
    worker.once('message', resolve);
    worker.once('exit', () => reject(new OperatorError(`The ${role} process failed to start.`)));
  });
  return { ready, stop };
}
