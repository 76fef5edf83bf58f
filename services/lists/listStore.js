import { mergeLists } from '../../domain/lists/merge.js';
import { buildAccountKey, buildPendingKey, parseEntryKey } from './entryFormat';
import { createEntryStore } from './entryStore';
import { buildListSnapshot } from './listSnapshot';

/** The device's lists, as an external store for React. */
export function createListStore(files) {
  const listeners = new Set();
  const entryStore = createEntryStore(files, publishSnapshot);
  // Changes that are on screen, and whose write is still running or has failed.
  const unstoredEntries = new Map();
  const failedKeys = new Set();
  let status = { userId: null, isLoaded: false, loadError: null, syncError: null };
  let snapshot;

  function publishSnapshot() {
    const entries = [...entryStore.listEntries(), ...unstoredEntries.values()];
    const hasSynced = Boolean(entryStore.getValue(buildAccountKey(status.userId)));
    snapshot = {
      ...status,
      ...buildListSnapshot(entries, status.userId, snapshot),
      hasSynced,
      isFirstSyncPending: Boolean(status.userId) && !hasSynced && !status.syncError,
      hasFailedWrite: [...failedKeys].some((key) => unstoredEntries.has(key)),
    };
    for (const listener of listeners) listener();
  }

  function updateStatus(fields) {
    status = { ...status, ...fields };
    publishSnapshot();
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function loadLists() {
    try {
      await entryStore.loadEntries();
      updateStatus({ isLoaded: true, loadError: null });
    } catch (loadError) {
      updateStatus({ loadError });
    }
  }

  async function storeEntry(entry) {
    try {
      await entryStore.mergeEntry(entry.key, entry.value);
      failedKeys.delete(entry.key);
      if (unstoredEntries.get(entry.key) === entry) unstoredEntries.delete(entry.key);
      return true;
    } catch {
      failedKeys.add(entry.key);
      return false;
    } finally {
      publishSnapshot();
    }
  }

  /** Shows `change` at once, and resolves to whether it was stored. */
  function applyChange(ownerId, change) {
    const key = buildPendingKey(ownerId, change.id);
    const value = mergeLists(unstoredEntries.get(key)?.value, change);
    const entry = { ...parseEntryKey(key), value };
    unstoredEntries.set(key, entry);
    publishSnapshot();
    return storeEntry(entry);
  }

  async function retryFailedWrites() {
    const failedEntries = [...unstoredEntries.values()].filter(({ key }) => failedKeys.has(key));
    await Promise.all(failedEntries.map(storeEntry));
  }

  function removeOwnerLists(ownerId) {
    for (const entry of unstoredEntries.values()) {
      if (entry.ownerId === ownerId) unstoredEntries.delete(entry.key);
    }
    return entryStore.removeEntries((entry) => entry.ownerId === ownerId);
  }

  /** Returns the current time, corrected by the clock error that the owner's last sync measured. */
  function createTimestamp(ownerId) {
    const clockOffsetMs = entryStore.getValue(buildAccountKey(ownerId))?.clockOffsetMs ?? 0;
    return new Date(Math.max(Date.now() + clockOffsetMs, 0)).toISOString();
  }

  publishSnapshot();
  return {
    entryStore,
    subscribe,
    getSnapshot: () => snapshot,
    updateStatus,
    loadLists,
    followExternalWrites: () => files.subscribeToExternalWrites(entryStore.reloadEntry),
    readRawText: files.readText,
    applyChange,
    retryFailedWrites,
    removeOwnerLists,
    createTimestamp,
  };
}
