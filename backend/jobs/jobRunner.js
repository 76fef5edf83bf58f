import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { unlockAbandonedJobs } from '../models/jobQueue.js';
import { ACCOUNT_JOBS } from './accountJobs.js';
import { AI_JOBS } from './aiJobs.js';
import { ENTITLEMENT_JOBS } from './entitlementJobs.js';
import { TAB_JOBS } from './tabJobs.js';
import { keepWorkerPoolLocked } from './workerPoolLock.js';

// graphile-worker itself leaves the jobs of a killed process locked for four hours.
const UNLOCK_JOB = {
  name: 'unlock_abandoned_jobs',
  run: ({ pool }) => unlockAbandonedJobs(pool),
  schedule: '* * * * *',
};
// A job is { name, run(dependencies, payload, job), schedule }; schedule is an optional UTC cron.
const JOBS = [UNLOCK_JOB, ...ACCOUNT_JOBS, ...ENTITLEMENT_JOBS, ...AI_JOBS, ...TAB_JOBS];
const JOB_CONCURRENCY = 4;
const DRAIN_POLL_INTERVAL_MS = 10;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

export function buildWorkerOptions(dependencies) {
  const { pool, logger } = dependencies;
  const tasks = JOBS.map((job) => [
    job.name,
    (payload, helpers) => job.run(dependencies, payload, helpers.job),
  ]);
  return {
    pgPool: pool,
    taskList: Object.fromEntries(tasks),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
  };
}

function buildCronItems() {
  const cronItems = JOBS.filter((job) => job.schedule).map((job) => ({
    task: job.name,
    match: job.schedule,
    options: { backfillPeriod: 0, maxAttempts: 1 },
  }));
  return parseCronItems(cronItems);
}

/** Runs queued and scheduled jobs. `stop` lets the running ones finish. */
export async function startJobRunner(dependencies) {
  const { pool } = dependencies;
  await unlockAbandonedJobs(pool);
  const lockController = new AbortController();
  const events = new EventEmitter().once('pool:create', ({ workerPool }) =>
    keepWorkerPoolLocked(dependencies, workerPool.id, lockController.signal),
  );
  const runner = await run({
    ...buildWorkerOptions(dependencies),
    events,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: buildCronItems(),
  });

  async function stop() {
    await runner.stop();
    // The query that records a job's outcome can still be queued, and pool.end() would drop it.
    while (pool.waitingCount > 0) await sleep(DRAIN_POLL_INTERVAL_MS);
    lockController.abort();
  }
  return { stop };
}
