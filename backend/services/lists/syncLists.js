import { correctFutureTimestamps } from '../../../domain/lists/clockCorrection.js';
import { mergeLists, subtractList } from '../../../domain/lists/merge.js';
import { runInTransaction } from '../../models/database.js';
import {
  findItemsByListIds,
  findMatchingItems,
  upsertItems,
} from '../../models/lists/savedItems.js';
import {
  findListsByIds,
  findListsChangedSince,
  upsertLists,
} from '../../models/lists/savedLists.js';
import { advanceSyncClock } from '../../models/lists/syncClocks.js';
import { enforceListLimits } from './listLimits.js';

function getListIds(lists) {
  return lists.map((list) => list.id);
}

function attachItems(lists, items) {
  const listsById = new Map(lists.map((list) => [list.id, { ...list, items: [] }]));
  for (const item of items) listsById.get(item.listId).items.push(item);
  return listsById;
}

// A request may hold several versions of one list.
function mergeDuplicateLists(lists) {
  const listsById = new Map();
  for (const list of lists) listsById.set(list.id, mergeLists(listsById.get(list.id), list));
  return [...listsById.values()];
}

/** Returns the merged list with only the items to write, or undefined when nothing changes. */
function planListUpdate(sentList, storedList, now) {
  const { list, corrections } = correctFutureTimestamps(sentList, {
    storedList,
    corrections: storedList?.corrections,
    now,
  });
  const mergedList = { ...mergeLists(storedList, list), corrections };
  return storedList ? subtractList(mergedList, storedList) : mergedList;
}

async function storeSentLists(client, userId, sentLists, now) {
  const storedListsById = attachItems(
    await findListsByIds(client, userId, getListIds(sentLists)),
    await findMatchingItems(client, userId, sentLists),
  );
  const updates = sentLists
    .map((list) => planListUpdate(list, storedListsById.get(list.id), now))
    .filter(Boolean);
  if (updates.length === 0) return;

  await upsertLists(client, userId, updates, now);
  await upsertItems(client, userId, updates);
  await enforceListLimits(client, userId);
}

/** Merges `lists` into the account, and returns the lists changed since `cursor`. */
export function syncLists(pool, userId, { lists, cursor }) {
  return runInTransaction(pool, async (client) => {
    const now = await advanceSyncClock(client, userId);
    if (lists.length > 0) await storeSentLists(client, userId, mergeDuplicateLists(lists), now);

    // This server never issued a future cursor, so it says nothing of what the device holds.
    const validCursor = cursor && Date.parse(cursor) < Date.parse(now) ? cursor : null;
    const changedLists = await findListsChangedSince(client, userId, validCursor);
    const items = await findItemsByListIds(client, userId, getListIds(changedLists));
    return { items: [...attachItems(changedLists, items).values()], cursor: now };
  });
}
