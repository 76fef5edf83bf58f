/** Queues a job. Pass a transaction's client so that the job commits with the data it is for. */
export async function enqueueJob(
  database,
  taskName,
  payload,
  { jobKey, priority, maxAttempts } = {},
) {
  await database.query(
    'SELECT graphile_worker.add_job($1, $2::json, job_key := $3, priority := $4, max_attempts := $5)',
    [taskName, JSON.stringify(payload), jobKey, priority, maxAttempts],
  );
}

/** Marks the worker pool `workerPoolId` as alive until the connection of `client` ends. */
export async function lockWorkerPool(client, workerPoolId) {
  await client.query('SELECT pg_advisory_lock_shared(hashtextextended($1, 0))', [workerPoolId]);
}

/** Releases the jobs of every worker pool that does not hold the lock of lockWorkerPool. */
export async function unlockAbandonedJobs(database) {
  await database.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
     FROM graphile_worker.jobs WHERE pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`,
  );
}
