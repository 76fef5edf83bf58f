import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { lockWorkerPool } from '../models/jobQueue.js';

const RETRY_DELAY_MS = 1000;

async function holdLock(pool, workerPoolId, signal) {
  const client = await pool.connect();
  try {
    await lockWorkerPool(client, workerPoolId);
    await once(client, 'error', { signal });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

/** Marks `workerPoolId` as alive until `signal` aborts, reconnecting after a database outage. */
export async function keepWorkerPoolLocked({ pool, logger }, workerPoolId, signal) {
  while (!signal.aborted) {
    try {
      await holdLock(pool, workerPoolId, signal);
    } catch (error) {
      if (signal.aborted) return;
      logger.debug({ err: error }, 'Worker pool lock not acquired');
      await sleep(RETRY_DELAY_MS);
    }
  }
}
