import { estimateClockOffset } from '../../domain/lists/clockCorrection.js';
import { mergeLists } from '../../domain/lists/merge.js';
import { recoverConcurrentAdditions } from '../../domain/lists/recovery.js';
import { buildAccountKey, buildPendingKey, buildSyncedKey } from './entryFormat';

// A first download can be several megabytes.
const SYNC_TIMEOUT_MS = 60_000;

/** A cursor is valid only while every list that it covers is on the device and readable. */
function getUsableSyncState({ entryStore, userId }) {
  const state = entryStore.getValue(buildAccountKey(userId));
  const isComplete = state?.listIds.every((id) => entryStore.getValue(buildSyncedKey(userId, id)));
  return isComplete ? state : { cursor: null, listIds: [] };
}

async function sendLists({ api, assertActive }, lists, cursor) {
  assertActive();
  const requestTime = Date.now();
  const reply = await api.request('POST', '/lists/sync', {
    body: { lists, cursor },
    timeoutMs: SYNC_TIMEOUT_MS,
  });
  const serverTime = Date.parse(reply.cursor);
  const clockOffsetMs = estimateClockOffset({ serverTime, requestTime, responseTime: Date.now() });
  return { ...reply, clockOffsetMs };
}

function mergeIntoEntries({ entryStore, userId, assertActive }, buildKey, lists) {
  assertActive();
  return Promise.all(lists.map((list) => entryStore.mergeEntry(buildKey(userId, list.id), list)));
}

function findRecoveries({ entryStore, userId }, serverLists) {
  return serverLists
    .map((serverList) =>
      recoverConcurrentAdditions({
        serverList,
        syncedList: entryStore.getValue(buildSyncedKey(userId, serverList.id)),
        pendingChange: entryStore.getValue(buildPendingKey(userId, serverList.id)),
      }),
    )
    .filter(Boolean);
}

/** Returns the ids of the deleted `serverLists` that no pending change restores. */
function findDeletedListIds({ entryStore, userId }, serverLists) {
  const deletedLists = serverLists.filter((list) => {
    const pendingChange = entryStore.getValue(buildPendingKey(userId, list.id));
    return list.deletedAt && mergeLists(pendingChange, list).deletedAt;
  });
  return new Set(deletedLists.map((list) => list.id));
}

async function storeReply(context, { items: serverLists, cursor, clockOffsetMs }, storedListIds) {
  const { entryStore, userId, assertActive } = context;
  const deletedListIds = findDeletedListIds(context, serverLists);
  const activeLists = serverLists.filter((list) => !deletedListIds.has(list.id));
  const knownListIds = new Set([...storedListIds, ...activeLists.map((list) => list.id)]);
  const listIds = [...knownListIds].filter((id) => !deletedListIds.has(id));

  // The lists are stored before the cursor, so a crash between the two only repeats a download.
  await mergeIntoEntries(context, buildSyncedKey, activeLists);
  await entryStore.removeEntries(
    ({ ownerId, kind, listId }) =>
      ownerId === userId && kind === 'synced' && deletedListIds.has(listId),
  );
  assertActive();
  await entryStore.updateEntry(buildAccountKey(userId), () => ({ cursor, listIds, clockOffsetMs }));
}

/** Sends `changes` in one request and stores the reply. Returns the recoveries it left pending. */
export async function exchangeLists(context, changes) {
  const { cursor, listIds } = getUsableSyncState(context);
  const reply = await sendLists(context, changes, cursor);
  const recoveries = findRecoveries(context, reply.items);
  await mergeIntoEntries(context, buildPendingKey, recoveries);
  await storeReply(context, reply, listIds);
  return recoveries;
}
