/** Queues a job. Pass a transaction's client so that the job commits with the data it is for. */
export async function enqueueJob(database, taskName, payload, { jobKey, runAt, maxAttempts } = {}) {
  await database.query(
    'SELECT graphile_worker.add_job($1, $2::json, job_key := $3, run_at := $4, max_attempts := $5)',
    [taskName, JSON.stringify(payload), jobKey, runAt, maxAttempts],
  );
}
