import { findLimitError, SERVER_LIMITS } from '../../../domain/lists/limits.js';
import { createListLimitError } from '../../errors/listErrors.js';
import { pruneItemTombstones } from '../../models/lists/savedItems.js';
import { countListUsage, pruneListTombstones } from '../../models/lists/savedLists.js';

// A user cannot free tombstones, so an excess is pruned instead of refused.
export const MAX_LIST_TOMBSTONE_COUNT = 2000;
export const MAX_ITEM_TOMBSTONE_COUNT = 20_000;

/** Throws a 409 if the account exceeds SERVER_LIMITS, and prunes its excess tombstones. */
export async function enforceListLimits(client, userId) {
  const usage = await countListUsage(client, userId);
  const message = findLimitError(usage, SERVER_LIMITS);
  if (message) throw createListLimitError(message);
  if (usage.listTombstoneCount > MAX_LIST_TOMBSTONE_COUNT) {
    await pruneListTombstones(client, userId, MAX_LIST_TOMBSTONE_COUNT);
  }
  if (usage.itemTombstoneCount > MAX_ITEM_TOMBSTONE_COUNT) {
    await pruneItemTombstones(client, userId, MAX_ITEM_TOMBSTONE_COUNT);
  }
}
