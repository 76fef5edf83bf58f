import { Logger, parseCronItems, run } from 'graphile-worker';
import { ACCOUNT_JOBS } from './accountJobs.js';
import { AI_JOBS } from './aiJobs.js';
import { ENTITLEMENT_JOBS } from './entitlementJobs.js';
import { TAB_JOBS } from './tabJobs.js';

// A job is { name, run(dependencies, payload, job), schedule }; schedule is an optional UTC cron.
const JOBS = [...ACCOUNT_JOBS, ...ENTITLEMENT_JOBS, ...AI_JOBS, ...TAB_JOBS];
const JOB_CONCURRENCY = 4;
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

export function startJobRunner(dependencies) {
  const cronItems = JOBS.filter((job) => job.schedule).map((job) => ({
    task: job.name,
    match: job.schedule,
    options: { backfillPeriod: 0, maxAttempts: 1 },
  }));
  return run({
    ...buildWorkerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
