import { getItemKey } from '../../../domain/lists/items.js';

const ITEM_COLUMNS =
  'list_id, motion_id, is_generated, position, added_at, updated_at, removed_at, motion';

function convertToItem(row) {
  return {
    listId: row.list_id,
    motionId: row.is_generated ? null : row.motion_id,
    generatedMotionId: row.is_generated ? row.motion_id : null,
    position: Number(row.position),
    addedAt: row.added_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
    removedAt: row.removed_at?.toISOString() ?? null,
    motion: row.motion,
  };
}

function flattenItems(lists) {
  return lists.flatMap((list) => list.items.map((item) => ({ ...item, listId: list.id })));
}

export async function findItemsByListIds(database, userId, listIds) {
  const { rows } = await database.query(
    `SELECT ${ITEM_COLUMNS} FROM saved_items WHERE user_id = $1 AND list_id = ANY($2)
     ORDER BY position, added_at, motion_id`,
    [userId, listIds],
  );
  return rows.map(convertToItem);
}

/** Returns the stored versions of just the items that `lists` hold. */
export async function findMatchingItems(database, userId, lists) {
  const items = flattenItems(lists);
  const { rows } = await database.query(
    `SELECT ${ITEM_COLUMNS} FROM saved_items
     WHERE user_id = $1 AND (list_id, motion_id) IN (SELECT * FROM unnest($2::uuid[], $3::text[]))`,
    [userId, items.map((item) => item.listId), items.map(getItemKey)],
  );
  return rows.map(convertToItem);
}

/** Stores the items of `lists`. A removed item is stored without its copy of the motion. */
export async function upsertItems(database, userId, lists) {
  await database.query(
    `INSERT INTO saved_items (user_id, ${ITEM_COLUMNS})
     SELECT $1, "listId", coalesce("motionId", "generatedMotionId"), "motionId" IS NULL, position,
       "addedAt", "updatedAt", "removedAt", CASE WHEN "removedAt" IS NULL THEN motion END
     FROM json_to_recordset($2) AS item (
       "listId" uuid, "motionId" text, "generatedMotionId" text, position bigint,
       "addedAt" timestamptz, "updatedAt" timestamptz, "removedAt" timestamptz, motion json
     )
     ON CONFLICT (user_id, list_id, motion_id) DO UPDATE SET
       is_generated = excluded.is_generated, position = excluded.position,
       added_at = excluded.added_at, updated_at = excluded.updated_at,
       removed_at = excluded.removed_at, motion = excluded.motion`,
    [userId, JSON.stringify(flattenItems(lists))],
  );
}

/** Deletes all but the newest `retainedCount` items that are removed or in a deleted list. */
export async function pruneItemTombstones(database, userId, retainedCount) {
  await database.query(
    `DELETE FROM saved_items WHERE ctid = ANY(ARRAY(
       SELECT item.ctid FROM saved_items AS item
       JOIN saved_lists AS list ON list.user_id = item.user_id AND list.id = item.list_id
       WHERE item.user_id = $1 AND (item.removed_at IS NOT NULL OR list.deleted_at IS NOT NULL)
       ORDER BY coalesce(item.removed_at, list.synced_at) DESC OFFSET $2
     ))`,
    [userId, retainedCount],
  );
}
