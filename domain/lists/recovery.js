import { updateListDetails } from './edits.js';
import { getActiveItems, getItemKey, indexItemsByKey } from './items.js';
import { mergeLists } from './merge.js';

function hasAddition(pendingChange, syncedList) {
  const syncedItemsByKey = indexItemsByKey(syncedList?.items ?? []);
  return getActiveItems(pendingChange).some(
    (item) => item.addedAt !== syncedItemsByKey.get(getItemKey(item))?.addedAt,
  );
}

/**
 * Resolves a conflict between a list's deletion and an addition that the deleting device had not
 * received, when `pendingChange` is one of the two. Returns the change that keeps the added
 * motions as a recovered list, or null. `syncedList` is the version received before `serverList`.
 */
export function recoverConcurrentAdditions({ serverList, syncedList, pendingChange }) {
  if (!serverList.deletedAt || !pendingChange) return null;
  if (!pendingChange.deletedAt && !hasAddition(pendingChange, syncedList)) return null;

  // A deletion removes every item that its device holds, so any active item is a concurrent one.
  const list = mergeLists(serverList, pendingChange);
  if (!list.deletedAt || getActiveItems(list).length === 0) return null;

  const details = {
    name: 'Recovered motions',
    description: `Saved to “${list.name}” on one device while another deleted that list.`,
  };
  // Timestamped from the deletion instead of the clock, so that every device makes the same change.
  return updateListDetails({ ...list, deletedAt: null }, details, list.updatedAt);
}
