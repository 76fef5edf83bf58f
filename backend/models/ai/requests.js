const IS_PENDING = "state = 'Pending' AND lease_expires_at > clock_timestamp()";

/** Locks `keys` until the transaction ends. They are taken in one order, to avoid a deadlock. */
export async function lockKeys(client, keys) {
  await client.query(
    'SELECT pg_advisory_xact_lock(hashtextextended(key, 0)) FROM unnest($1::text[]) AS key',
    [keys.toSorted()],
  );
}

/** Counts the requests of this UTC day, and the failures of the last `failureWindowSeconds`. */
export async function readUsage(database, quotaKeys, failureWindowSeconds) {
  const { rows } = await database.query(
    `WITH bounds AS (
       SELECT date_trunc('day', now(), 'UTC') AS day_start, make_interval(secs => $2) AS failure_window
     ), requests AS (
       SELECT ai_requests.*, created_at >= day_start AS is_today,
         state = 'Failed' AND created_at > now() - failure_window AS is_recent_failure
       FROM ai_requests, bounds WHERE quota_keys && $1
     )
     SELECT count(*) FILTER (WHERE is_today AND state = 'Answered')::integer AS "answeredCount",
       count(*) FILTER (WHERE is_today AND ${IS_PENDING})::integer AS "pendingCount",
       count(*) FILTER (WHERE is_recent_failure)::integer AS "failureCount",
       (SELECT day_start + interval '24 hours' FROM bounds) AS "resetAt",
       min(created_at) FILTER (WHERE is_recent_failure) + (SELECT failure_window FROM bounds)
         AS "failureResetAt"
     FROM requests`,
    [quotaKeys, failureWindowSeconds],
  );
  return rows[0];
}

export async function hasPendingRequest(database, cacheKey) {
  const { rowCount } = await database.query(
    `SELECT FROM ai_requests WHERE cache_key = $1 AND ${IS_PENDING}`,
    [cacheKey],
  );
  return rowCount > 0;
}

export async function insertPendingRequest(database, { quotaKeys, cacheKey, leaseSeconds }) {
  const { rows } = await database.query(
    `INSERT INTO ai_requests (quota_keys, cache_key, lease_expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3)) RETURNING id`,
    [quotaKeys, cacheKey, leaseSeconds],
  );
  return rows[0].id;
}

export async function renewLease(database, requestId, leaseSeconds) {
  await database.query(
    `UPDATE ai_requests SET lease_expires_at = now() + make_interval(secs => $2)
     WHERE id = $1 AND ${IS_PENDING}`,
    [requestId, leaseSeconds],
  );
}

/** A request whose lease has expired stays uncounted, since another may have taken its share. */
export async function finishRequest(database, requestId, state) {
  await database.query(`UPDATE ai_requests SET state = $2 WHERE id = $1 AND ${IS_PENDING}`, [
    requestId,
    state,
  ]);
}

export async function deleteOldRequests(database) {
  await database.query("DELETE FROM ai_requests WHERE created_at < now() - interval '24 hours'");
}
