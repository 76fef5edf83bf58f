import { compareValues, getListMotions } from '../../domain/lists/items.js';
import { mergeLists } from '../../domain/lists/merge.js';
import { groupItems } from '../../domain/multimap.js';
import { GUEST_ID } from './entryFormat';

function buildList(entries) {
  const list = entries.map((entry) => entry.value).reduce(mergeLists);
  const ownerId = entries.find((entry) => entry.ownerId !== GUEST_ID)?.ownerId ?? GUEST_ID;
  return { ...list, ownerId, entries, motions: getListMotions(list) };
}

function hasSameEntries(list, entries) {
  return (
    list?.entries.length === entries.length &&
    entries.every((entry) => list.entries.includes(entry))
  );
}

/** Merges `entries` into lists, newest first. An unchanged list keeps its identity. */
function buildLists(entries, previousLists = []) {
  const previousListsById = new Map(previousLists.map((list) => [list.id, list]));
  const readableEntries = entries.filter((entry) => entry.value);
  return groupItems(readableEntries, (entry) => entry.listId)
    .map((group) => {
      const previousList = previousListsById.get(group[0].listId);
      return hasSameEntries(previousList, group) ? previousList : buildList(group);
    })
    .filter((list) => !list.deletedAt)
    .sort(
      (left, right) =>
        compareValues(right.createdAt, left.createdAt) || compareValues(left.id, right.id),
    );
}

/** Returns what screens show of `entries`. With no `userId`, every list on the device is usable. */
export function buildListSnapshot(entries, userId, previousSnapshot) {
  const isVisible = ({ ownerId }) => !userId || ownerId === userId || ownerId === GUEST_ID;
  const listEntries = entries.filter((entry) => entry.kind !== 'account');
  const visibleEntries = listEntries.filter(isVisible);
  const hiddenEntries = listEntries.filter((entry) => !isVisible(entry));
  const lists = buildLists(visibleEntries, previousSnapshot?.lists);
  return {
    lists,
    // Signing out removes an account's lists, so any that remain were left by a 401.
    expiredUserId: userId ? undefined : lists.find((list) => list.ownerId !== GUEST_ID)?.ownerId,
    otherAccountLists: buildLists(hiddenEntries, previousSnapshot?.otherAccountLists),
    savedMotionIds: new Set(lists.flatMap((list) => list.motions.map((motion) => motion.id))),
    unreadableKeys: visibleEntries.filter((entry) => !entry.value).map((entry) => entry.key),
    hasUnsentChanges: visibleEntries.some((entry) => entry.kind !== 'synced'),
  };
}
