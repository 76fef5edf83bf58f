import { useMemo } from 'react';
import { useSavedListsContext } from '../../context/SavedListsContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import * as edits from '../../domain/lists/edits.js';
import { findDeviceLimitError } from '../../domain/lists/limits.js';
import { createUuid } from '../../services/createUuid';
import { GUEST_ID } from '../../services/lists/entryFormat';

const WRITE_FAILED_SNACKBAR = {
  tone: 'error',
  message: "Couldn't store that change. This device may be full.",
};
const REMOVAL_FAILED_SNACKBAR = {
  tone: 'error',
  message: "The lists couldn't be taken off this device.",
};

function createListActions({ store, scheduler }, showSnackbar) {
  // A list made after a 401 stays with the others, so another account gets it only on request.
  function getOwnerId(list) {
    const { userId, expiredUserId } = store.getSnapshot();
    return userId ?? list?.ownerId ?? expiredUserId ?? GUEST_ID;
  }

  function checkLimits(changes) {
    const message = findDeviceLimitError(store.getSnapshot().lists, changes);
    if (message) showSnackbar({ tone: 'error', message });
    return !message;
  }

  /** Shows `confirmation` only once every change is stored, and resolves to whether they are. */
  async function storeChanges(ownerId, changes, confirmation) {
    const results = await Promise.all(changes.map((change) => store.applyChange(ownerId, change)));
    const isStored = results.every(Boolean);
    if (!isStored) showSnackbar(WRITE_FAILED_SNACKBAR);
    else if (confirmation) showSnackbar(confirmation);
    scheduler.scheduleSync();
    return isStored;
  }

  // Reads the list again, since a sync may have changed it after the caller rendered.
  function editList(listId, createChange, confirmation) {
    const list = store.getSnapshot().lists.find(({ id }) => id === listId);
    if (!list) return;
    const ownerId = getOwnerId(list);
    const changes = [createChange(list, store.createTimestamp(ownerId))];
    if (checkLimits(changes)) storeChanges(ownerId, changes, confirmation);
  }

  /** Returns { listIds, storing (a promise of success) }, or null when a limit refuses `drafts`. */
  function createLists(drafts, message) {
    const ownerId = getOwnerId();
    const now = store.createTimestamp(ownerId);
    const changes = drafts.map(({ name, description, createdAt, motions = [] }) =>
      edits.addMotions(
        edits.createList({ id: createUuid(), name, description, createdAt }, now),
        motions,
        now,
      ),
    );
    if (!checkLimits(changes)) return null;
    const storing = storeChanges(ownerId, changes, message && { message });
    return { listIds: changes.map((change) => change.id), storing };
  }

  function updateListDetails({ id }, details) {
    editList(id, (list, now) => edits.updateListDetails(list, details, now));
  }

  function deleteList({ id, name }) {
    editList(id, edits.deleteList, { message: `Deleted ${name}` });
  }

  function addMotion({ id, name }, motion) {
    editList(id, (list, now) => edits.addMotions(list, [motion], now), {
      message: `Saved to ${name}`,
    });
  }

  function removeMotion({ id, name }, motion) {
    const undoRemoval = () => editList(id, (list, now) => edits.restoreMotion(list, motion, now));
    editList(id, (list, now) => edits.removeMotion(list, motion.id, now), {
      message: `Removed from ${name}`,
      action: { label: 'Undo', onPress: undoRemoval },
    });
  }

  function moveMotion({ id }, motion, targetIndex) {
    editList(id, (list, now) => edits.moveMotion(list, motion.id, targetIndex, now));
  }

  function removeOwnerLists(ownerId) {
    return store.removeOwnerLists(ownerId).catch(() => showSnackbar(REMOVAL_FAILED_SNACKBAR));
  }

  return {
    createLists,
    updateListDetails,
    deleteList,
    addMotion,
    removeMotion,
    moveMotion,
    removeOwnerLists,
  };
}

/** Returns the functions that change lists. Each shows its own confirmation or failure. */
export default function useListActions() {
  const savedLists = useSavedListsContext();
  const showSnackbar = useShowSnackbar();
  return useMemo(() => createListActions(savedLists, showSnackbar), [savedLists, showSnackbar]);
}
