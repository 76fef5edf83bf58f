import { findLimitError, SERVER_LIMITS } from '../../../domain/lists/limits.js';
import { createListLimitError } from '../../errors/listErrors.js';
import { countListUsage } from '../../models/lists/savedLists.js';

// Tombstones never expire, so their number needs a bound too.
const MAX_LIST_ROW_COUNT = 20_000;
const MAX_ITEM_ROW_COUNT = 100_000;

export async function assertWithinListLimits(client, userId) {
  const usage = await countListUsage(client, userId);
  const message = findLimitError(usage, SERVER_LIMITS);
  if (message) throw createListLimitError(message);
  if (usage.listRowCount > MAX_LIST_ROW_COUNT) {
    throw createListLimitError('This account has made too many lists to make another.');
  }
  if (usage.itemRowCount > MAX_ITEM_ROW_COUNT) {
    throw createListLimitError('This account has saved too many motions to save another.');
  }
}
