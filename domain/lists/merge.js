import { compareValues, getItemKey, indexItemsByKey } from './items.js';
import { findLatestTimestamp } from './timestamps.js';

// Each comparison is a total order, so taking the greater version gives one result in any order.

/** Returns when the item was last added or removed. A reorder does not change it. */
function getMembershipTimestamp({ addedAt, removedAt }) {
  return findLatestTimestamp([addedAt, removedAt]);
}

function serializeItem(item) {
  return JSON.stringify([item.position, item.addedAt, item.removedAt, item.motionId, item.motion]);
}

function compareItemVersions(left, right) {
  return (
    compareValues(getMembershipTimestamp(left), getMembershipTimestamp(right)) ||
    compareValues(Boolean(left.removedAt), Boolean(right.removedAt)) ||
    compareValues(left.updatedAt, right.updatedAt) ||
    compareValues(serializeItem(left), serializeItem(right))
  );
}

function serializeDetails({ name, description, createdAt, deletedAt }) {
  return JSON.stringify([name, description, createdAt, deletedAt]);
}

function compareListVersions(left, right) {
  return (
    compareValues(left.updatedAt, right.updatedAt) ||
    compareValues(Boolean(left.deletedAt), Boolean(right.deletedAt)) ||
    compareValues(serializeDetails(left), serializeDetails(right))
  );
}

function isNewerItem(item, itemsByKey) {
  const otherVersion = itemsByKey.get(getItemKey(item));
  return !otherVersion || compareItemVersions(item, otherVersion) > 0;
}

/** Merges two versions of one list. `base` may be undefined, and either may omit items. */
export function mergeLists(base, list) {
  const winner = base && compareListVersions(base, list) > 0 ? base : list;
  const itemsByKey = indexItemsByKey(base?.items ?? []);
  for (const item of list.items) {
    if (isNewerItem(item, itemsByKey)) itemsByKey.set(getItemKey(item), item);
  }
  return { ...winner, items: [...itemsByKey.values()] };
}

/** Returns the part of `list` that would change `base` in a merge, or undefined if none would. */
export function subtractList(list, base) {
  const baseItemsByKey = indexItemsByKey(base.items);
  const items = list.items.filter((item) => isNewerItem(item, baseItemsByKey));
  const hasChanges = items.length > 0 || compareListVersions(list, base) > 0;
  return hasChanges ? { ...list, items } : undefined;
}
