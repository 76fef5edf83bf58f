const PURCHASE_COLUMNS = 'store, purchase_id AS "purchaseId", environment';

/** Adds the subscription, or moves it from the account that it served. */
export async function assignSubscription(database, purchaseKey, purchase, userId) {
  await database.query(
    `INSERT INTO subscriptions (purchase_key, store, purchase_id, environment, user_id)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (purchase_key) DO UPDATE SET user_id = excluded.user_id`,
    [purchaseKey, purchase.store, purchase.purchaseId, purchase.environment, userId],
  );
}

/** Stores a store's answer, unless a more recent one is already stored. */
export async function updateSubscriptionState(database, purchaseKey, state) {
  await database.query(
    `UPDATE subscriptions
     SET is_active = $2, expires_at = coalesce($3, expires_at), answered_at = $4, next_check_at = $5
     WHERE purchase_key = $1 AND answered_at <= $4`,
    [purchaseKey, state.isActive, state.expiresAt, state.answeredAt, state.nextCheckAt],
  );
}

export async function markPurchaseReplaced(database, purchaseKey, replacementKey) {
  await database.query(
    `INSERT INTO replaced_purchases (purchase_key, replacement_key) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [purchaseKey, replacementKey],
  );
}

export async function findPurchase(database, purchaseKey) {
  const { rows } = await database.query(
    `SELECT ${PURCHASE_COLUMNS} FROM subscriptions WHERE purchase_key = $1`,
    [purchaseKey],
  );
  return rows[0] ?? null;
}

/** Returns the keys of the user's subscriptions, and of the purchases that those replaced. */
export async function listPurchaseKeys(database, userId) {
  const { rows } = await database.query(
    `WITH RECURSIVE lineage AS (
       SELECT purchase_key FROM subscriptions WHERE user_id = $1
       UNION
       SELECT replaced.purchase_key
       FROM replaced_purchases AS replaced JOIN lineage ON replacement_key = lineage.purchase_key
     )
     SELECT purchase_key FROM lineage`,
    [userId],
  );
  return rows.map((row) => row.purchase_key);
}

/** Returns purchases whose check is due. Each is due again at `retryAt` unless its store answers. */
export async function claimDuePurchases(database, { limit, retryAt }) {
  const { rows } = await database.query(
    `WITH due AS (
       SELECT purchase_key FROM subscriptions WHERE next_check_at <= now()
       ORDER BY next_check_at LIMIT $1 FOR UPDATE SKIP LOCKED
     )
     UPDATE subscriptions SET next_check_at = $2
     FROM due WHERE subscriptions.purchase_key = due.purchase_key
     RETURNING ${PURCHASE_COLUMNS}`,
    [limit, retryAt],
  );
  return rows;
}

export async function setNextCheck(database, purchaseKey, nextCheckAt) {
  await database.query('UPDATE subscriptions SET next_check_at = $2 WHERE purchase_key = $1', [
    purchaseKey,
    nextCheckAt,
  ]);
}
