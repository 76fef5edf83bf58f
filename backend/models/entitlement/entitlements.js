const NO_ENTITLEMENT = { entitlement: 'None', entitlementExpiresAt: null, source: null };

// Only a store's answer ends a subscription, unless the store gives none for this long after expiry.
const OUTAGE_GRACE_DAYS = 14;

/** Returns { entitlement, entitlementExpiresAt, source }, from the user's longest-lasting access. */
export async function findEntitlement(database, userId) {
  const { rows } = await database.query(
    `WITH access AS (
       SELECT store AS source, expires_at,
         is_active AND now() < greatest(expires_at, answered_at) + make_interval(days => $2) AS is_active
       FROM subscriptions
       WHERE user_id = $1 AND NOT EXISTS (
         SELECT FROM replaced_purchases WHERE purchase_key = subscriptions.purchase_key)
       UNION ALL
       SELECT 'Grant', expires_at, now() < expires_at FROM access_grants WHERE user_id = $1
     )
     SELECT CASE WHEN is_active THEN 'Active' ELSE 'Expired' END AS entitlement,
       expires_at AS "entitlementExpiresAt", source
     FROM access ORDER BY is_active DESC, expires_at DESC NULLS LAST LIMIT 1`,
    [userId, OUTAGE_GRACE_DAYS],
  );
  return rows[0] ?? NO_ENTITLEMENT;
}

/** Gives access for `days` from now, in place of any earlier grant. Returns its expiry. */
export async function grantAccess(database, userId, days) {
  const { rows } = await database.query(
    `INSERT INTO access_grants (user_id, expires_at) VALUES ($1, now() + make_interval(days => $2))
     ON CONFLICT (user_id) DO UPDATE SET expires_at = excluded.expires_at
     RETURNING expires_at`,
    [userId, days],
  );
  return rows[0].expires_at;
}

export async function endGrant(database, userId) {
  await database.query(
    'UPDATE access_grants SET expires_at = least(expires_at, now()) WHERE user_id = $1',
    [userId],
  );
}
