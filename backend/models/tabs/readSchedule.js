import { IS_WATCHED } from './tabs.js';

/** Makes the tab due now, unless it already has a preview. */
export async function scheduleImmediateRead(client, tabId) {
  await client.query(
    `UPDATE tabs SET next_read_at = now(), first_failed_at = NULL
     WHERE id = $1 AND NOT EXISTS (SELECT FROM tab_previews WHERE tab_id = $1)`,
    [tabId],
  );
}

/** Makes an imported tab due in a day while it is watched, and else in a week if it has people. */
export async function scheduleNextRead(client, tabId) {
  await client.query(
    `UPDATE tabs SET next_read_at = now() + CASE
       WHEN source_id IS NOT NULL AND ${IS_WATCHED} THEN interval '1 day'
       WHEN EXISTS (
         SELECT FROM appearances
         WHERE tournament_id = tabs.tournament_id AND source_id = tabs.source_id
       ) THEN interval '7 days' END
     WHERE id = $1`,
    [tabId],
  );
}

export async function cancelRead(client, tabId) {
  await client.query('UPDATE tabs SET next_read_at = NULL, first_failed_at = NULL WHERE id = $1', [
    tabId,
  ]);
}

/** Backs off from one minute to two hours. Returns false from a day after the first failure. */
export async function scheduleRetry(client, tabId) {
  const { rowCount } = await client.query(
    `UPDATE tabs
     SET first_failed_at = coalesce(first_failed_at, now()),
       next_read_at = now()
         + least(greatest(now() - first_failed_at, interval '1 minute'), interval '2 hours')
     WHERE id = $1 AND (first_failed_at IS NULL OR first_failed_at > now() - interval '1 day')`,
    [tabId],
  );
  return rowCount > 0;
}

export async function resetRetryBackoff(client, tabId) {
  await client.query('UPDATE tabs SET first_failed_at = NULL WHERE id = $1', [tabId]);
}

/** Leases the next due tab and returns its { id, url }, or null when none is due or leases are used up. */
export async function leaseDueTab(client, { leaseSeconds, maxLeaseCount }) {
  await client.query("SELECT pg_advisory_xact_lock(hashtext('tab leases'))");
  const { rows } = await client.query(
    `UPDATE tabs SET lease_expires_at = now() + make_interval(secs => $1)
     WHERE (SELECT count(*) FROM tabs WHERE lease_expires_at > now()) < $2
       AND id = (
         SELECT id FROM tabs
         WHERE next_read_at <= now() AND (lease_expires_at IS NULL OR lease_expires_at <= now())
         ORDER BY first_failed_at IS NOT NULL, next_read_at
         LIMIT 1
       )
     RETURNING id, url`,
    [leaseSeconds, maxLeaseCount],
  );
  return rows[0] ?? null;
}

export async function releaseLease(client, tabId) {
  await client.query('UPDATE tabs SET lease_expires_at = NULL WHERE id = $1', [tabId]);
}
