/**
 * Locks the account's lists until the transaction ends, and returns the current time as a
 * timestamp later than that of every earlier sync.
 */
export async function advanceSyncClock(database, userId) {
  const { rows } = await database.query(
    `INSERT INTO list_sync_clocks AS clock (user_id, synced_at) VALUES ($1, clock_timestamp())
     ON CONFLICT (user_id) DO UPDATE
       SET synced_at = greatest(clock_timestamp(), clock.synced_at + interval '1 millisecond')
     RETURNING synced_at`,
    [userId],
  );
  return rows[0].synced_at.toISOString();
}
