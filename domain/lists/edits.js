import { copyMotion, getActiveItems, getItemKey, indexItemsByKey } from './items.js';
import { createTimestampAfter, getItemTimestamps } from './timestamps.js';

// Each function returns a change: the list with only the items that the edit touches.

// The gap lets a move change one item, so that moves on two devices both survive a merge.
const POSITION_GAP = 1024;

function createChange({ id, name, description, createdAt, updatedAt, deletedAt }, items) {
  return { id, name, description, createdAt, updatedAt, deletedAt, items };
}

function createItemTimestamp(previousItem, now) {
  return previousItem ? createTimestampAfter(getItemTimestamps(previousItem), now) : now;
}

function createItem(listId, motion, position, addedAt) {
  const isGenerated = motion.source === 'Generated';
  return {
    listId,
    motionId: isGenerated ? null : motion.id,
    generatedMotionId: isGenerated ? motion.id : null,
    position,
    addedAt,
    updatedAt: addedAt,
    removedAt: null,
    motion: copyMotion(motion),
  };
}

function createTombstone(item, now) {
  const removedAt = createItemTimestamp(item, now);
  return { ...item, updatedAt: removedAt, removedAt, motion: null };
}

function findItem(list, motionId) {
  return list.items.find((item) => getItemKey(item) === motionId);
}

/** A copy of a list passes the original's `createdAt`, by which lists are sorted. */
export function createList({ id, name, description = null, createdAt }, now) {
  return {
    id,
    name,
    description,
    createdAt: createdAt ?? now,
    updatedAt: now,
    deletedAt: null,
    items: [],
  };
}

export function updateListDetails(list, { name, description }, now) {
  const updatedAt = createTimestampAfter([list.updatedAt], now);
  return createChange({ ...list, name, description, updatedAt }, []);
}

/** Removes the list's motions too, so that they stay removed if a later edit restores the list. */
export function deleteList(list, now) {
  const updatedAt = createTimestampAfter([list.updatedAt], now);
  const tombstones = getActiveItems(list).map((item) => createTombstone(item, now));
  return createChange({ ...list, description: null, updatedAt, deletedAt: updatedAt }, tombstones);
}

/** Appends those of `motions` that the list does not hold. */
export function addMotions(list, motions, now) {
  const itemsByKey = indexItemsByKey(list.items);
  const lastPosition = getActiveItems(list).at(-1)?.position ?? 0;
  const items = motions
    .filter(({ id }) => !itemsByKey.has(id) || itemsByKey.get(id).removedAt)
    .map((motion, index) => {
      const addedAt = createItemTimestamp(itemsByKey.get(motion.id), now);
      return createItem(list.id, motion, lastPosition + (index + 1) * POSITION_GAP, addedAt);
    });
  return createChange(list, items);
}

export function removeMotion(list, motionId, now) {
  const item = findItem(list, motionId);
  if (!item || item.removedAt) return createChange(list, []);
  return createChange(list, [createTombstone(item, now)]);
}

/** Undoes a removal: adds `motion` again at the position that it had. */
export function restoreMotion(list, motion, now) {
  const item = findItem(list, motion.id);
  if (!item?.removedAt) return createChange(list, []);
  const addedAt = createItemTimestamp(item, now);
  return createChange(list, [createItem(list.id, motion, item.position, addedAt)]);
}

function findPositionBetween(previousItem, nextItem) {
  if (!previousItem) return nextItem.position - POSITION_GAP;
  if (!nextItem) return previousItem.position + POSITION_GAP;
  const midpoint = Math.floor((previousItem.position + nextItem.position) / 2);
  return midpoint > previousItem.position ? midpoint : null;
}

export function moveMotion(list, motionId, targetIndex, now) {
  const items = getActiveItems(list);
  const sourceIndex = items.findIndex((item) => getItemKey(item) === motionId);
  if (sourceIndex === -1 || sourceIndex === targetIndex || !items[targetIndex]) {
    return createChange(list, []);
  }
  const [movedItem] = items.splice(sourceIndex, 1);
  items.splice(targetIndex, 0, movedItem);

  function setPosition(item, position) {
    return { ...item, position, updatedAt: createItemTimestamp(item, now) };
  }
  const freePosition = findPositionBetween(items[targetIndex - 1], items[targetIndex + 1]);
  if (freePosition !== null) return createChange(list, [setPosition(movedItem, freePosition)]);
  const renumberedItems = items.map((item, index) => setPosition(item, index * POSITION_GAP));
  return createChange(list, renumberedItems);
}
