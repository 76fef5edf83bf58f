const SELECT_SUBMISSIONS = `
  SELECT submissions.id, url, note,
    coalesce(tournament_name, tournaments.name, tab_previews.content->>'name') AS "tournamentName",
    status, reason, can_resubmit AS "canResubmit", tournaments.id AS "tournamentId",
    submissions.created_at AS "createdAt",
    CASE
      WHEN status <> 'Pending' THEN NULL
      WHEN tab_previews.id IS NOT NULL THEN 'review'
      WHEN first_failed_at IS NULL THEN 'reading'
      ELSE 'retrying'
    END AS stage
  FROM submissions
  JOIN tabs ON tabs.id = tab_id
  LEFT JOIN tab_previews USING (tab_id)
  LEFT JOIN tournaments ON tournaments.id = tournament_id AND status = 'Imported'`;

/** Returns { items, total }, newest first. */
export async function findUserSubmissions(database, userId, { limit, offset }) {
  const { rows: items } = await database.query(
    `${SELECT_SUBMISSIONS} WHERE user_id = $1
     ORDER BY submissions.created_at DESC, submissions.id DESC LIMIT $2 OFFSET $3`,
    [userId, limit, offset],
  );
  const { rows } = await database.query(
    'SELECT count(*)::integer AS total FROM submissions WHERE user_id = $1',
    [userId],
  );
  return { items, total: rows[0].total };
}

export async function findSubmission(database, { userId, tabId }) {
  const { rows } = await database.query(
    `${SELECT_SUBMISSIONS} WHERE user_id = $1 AND tab_id = $2`,
    [userId, tabId],
  );
  return rows[0] ?? null;
}

/** Returns what each pending submission of the tab says, without who sent it. */
export async function findPendingSubmissions(database, tabId) {
  const { rows } = await database.query(
    `SELECT id, tournament_name AS "tournamentName", note FROM submissions
     WHERE tab_id = $1 AND status = 'Pending' ORDER BY id`,
    [tabId],
  );
  return rows;
}

export async function savePendingSubmission(client, { userId, tabId, tournamentName, note }) {
  await client.query(
    `INSERT INTO submissions (user_id, tab_id, tournament_name, note) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, tab_id) DO UPDATE
     SET tournament_name = $3, note = $4, status = 'Pending', reason = NULL, can_resubmit = false,
       created_at = now()`,
    [userId, tabId, tournamentName, note],
  );
}

export async function settleSubmissions(
  client,
  tabId,
  { status, reason = null, canResubmit = false },
) {
  await client.query(
    `UPDATE submissions SET status = $2, reason = $3, can_resubmit = $4
     WHERE tab_id = $1 AND status = 'Pending'`,
    [tabId, status, reason, canResubmit],
  );
}

/** Leaves behind the submissions of users who already have one for `toTabId`. */
export async function movePendingSubmissions(client, { fromTabId, toTabId }) {
  await client.query(
    `UPDATE submissions SET tab_id = $2
     WHERE tab_id = $1 AND status = 'Pending'
       AND user_id NOT IN (SELECT user_id FROM submissions WHERE tab_id = $2)`,
    [fromTabId, toTabId],
  );
}
