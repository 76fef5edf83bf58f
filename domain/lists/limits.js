import { formatCount } from '../display.js';
import { getItemKey } from './items.js';

export const DEVICE_LIMITS = { listCount: 200, listMotionCount: 1000, totalMotionCount: 5000 };

// Two devices that are both full can merge without losing anything.
export const SERVER_LIMITS = {
  listCount: 2 * DEVICE_LIMITS.listCount,
  listMotionCount: 2 * DEVICE_LIMITS.listMotionCount,
  totalMotionCount: 2 * DEVICE_LIMITS.totalMotionCount,
};

/** Returns the refusal for the first of `counts` that exceeds `limits`, or null. */
export function findLimitError(counts, limits) {
  const { listCount = 0, listMotionCount = 0, totalMotionCount = 0 } = counts;
  if (listCount > limits.listCount) {
    return `You can have up to ${formatCount(limits.listCount, 'list')}. Delete one to make room.`;
  }
  if (listMotionCount > limits.listMotionCount) {
    return `A list can hold up to ${formatCount(limits.listMotionCount, 'motion')}. Remove some, or use another list.`;
  }
  if (totalMotionCount > limits.totalMotionCount) {
    return `You can save up to ${formatCount(limits.totalMotionCount, 'motion')} in all. Remove some to make room.`;
  }
  return null;
}

/**
 * Returns the refusal for applying `changes` to a device's `lists` ({ id, motions }), or null.
 * Only a count that grows is checked, so lists that a merge took past a limit stay editable.
 */
export function findDeviceLimitError(lists, changes) {
  const grownCounts = {};
  let listCount = lists.length;
  let totalMotionCount = lists.reduce((sum, list) => sum + list.motions.length, 0);

  for (const change of changes) {
    const list = lists.find(({ id }) => id === change.id);
    const savedIds = new Set(list?.motions.map(({ id }) => id));
    const addedItems = change.items.filter(
      (item) => !item.removedAt && !savedIds.has(getItemKey(item)),
    );
    if (!list) {
      listCount += 1;
      grownCounts.listCount = listCount;
    }
    if (addedItems.length > 0) {
      totalMotionCount += addedItems.length;
      grownCounts.totalMotionCount = totalMotionCount;
      grownCounts.listMotionCount = savedIds.size + addedItems.length;
    }
    const message = findLimitError(grownCounts, DEVICE_LIMITS);
    if (message) return message;
  }
  return null;
}
