const LIST_COLUMNS = 'id, name, description, created_at, updated_at, deleted_at';

function convertToList(row) {
  return {
    id: row.id,
    name: row.name,
    description: row.description,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
    deletedAt: row.deleted_at?.toISOString() ?? null,
  };
}

/** Returns the lists without their items, each with its clock `corrections`. */
export async function findListsByIds(database, userId, listIds) {
  const { rows } = await database.query(
    `SELECT ${LIST_COLUMNS}, clock_corrections FROM saved_lists
     WHERE user_id = $1 AND id = ANY($2)`,
    [userId, listIds],
  );
  return rows.map((row) => ({ ...convertToList(row), corrections: row.clock_corrections }));
}

/** Returns the lists changed after `cursor`, or all of them when it is null, without items. */
export async function findListsChangedSince(database, userId, cursor) {
  const { rows } = await database.query(
    `SELECT ${LIST_COLUMNS} FROM saved_lists
     WHERE user_id = $1 AND synced_at > coalesce($2::timestamptz, '-infinity')
     ORDER BY created_at, id`,
    [userId, cursor && new Date(cursor)],
  );
  return rows.map(convertToList);
}

/** Deleting a list revokes its share link, even if a later edit restores the list. */
export async function upsertLists(database, userId, lists, syncedAt) {
  await database.query(
    `INSERT INTO saved_lists (user_id, synced_at, ${LIST_COLUMNS}, clock_corrections)
     SELECT $1, $2, list.* FROM json_to_recordset($3) AS list (
       id uuid, name text, description text, "createdAt" timestamptz, "updatedAt" timestamptz,
       "deletedAt" timestamptz, corrections jsonb
     )
     ON CONFLICT (user_id, id) DO UPDATE SET
       name = excluded.name, description = excluded.description, created_at = excluded.created_at,
       updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
       synced_at = excluded.synced_at, clock_corrections = excluded.clock_corrections,
       share_token = CASE WHEN excluded.deleted_at IS NULL THEN saved_lists.share_token END`,
    [userId, syncedAt, JSON.stringify(lists.map(({ items, ...details }) => details))],
  );
}

/** Deletes all but the newest `retainedCount` deleted lists, with their items. */
export async function pruneListTombstones(database, userId, retainedCount) {
  await database.query(
    `DELETE FROM saved_lists WHERE user_id = $1 AND id = ANY(ARRAY(
       SELECT id FROM saved_lists WHERE user_id = $1 AND deleted_at IS NOT NULL
       ORDER BY synced_at DESC OFFSET $2
     ))`,
    [userId, retainedCount],
  );
}

/** Returns the counts that limits apply to. Every item of a deleted list counts as a tombstone. */
export async function countListUsage(database, userId) {
  const { rows } = await database.query(
    `WITH item_counts AS MATERIALIZED (
       SELECT list_id, count(*) FILTER (WHERE removed_at IS NULL) AS active_count,
         count(*) AS row_count
       FROM saved_items WHERE user_id = $1 GROUP BY list_id
     )
     SELECT count(*) FILTER (WHERE deleted_at IS NULL)::integer AS "listCount",
       count(deleted_at)::integer AS "listTombstoneCount",
       coalesce(max(active_count) FILTER (WHERE deleted_at IS NULL), 0)::integer AS "listMotionCount",
       coalesce(sum(active_count) FILTER (WHERE deleted_at IS NULL), 0)::integer AS "totalMotionCount",
       coalesce(sum(row_count), 0)::integer AS "itemRowCount"
     FROM saved_lists LEFT JOIN item_counts ON list_id = id WHERE user_id = $1`,
    [userId],
  );
  const { itemRowCount, ...counts } = rows[0];
  return { ...counts, itemTombstoneCount: itemRowCount - counts.totalMotionCount };
}
