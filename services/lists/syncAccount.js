import { estimateClockOffset } from '../../domain/lists/clockCorrection.js';
import { restoreListWithLaterAddition } from '../../domain/lists/edits.js';
import { mergeLists, subtractList } from '../../domain/lists/merge.js';
import { buildAccountKey, buildPendingKey, buildSyncedKey, GUEST_ID } from './entryFormat';

// A first download can be several megabytes.
const SYNC_TIMEOUT_MS = 60_000;
const MAX_ITEMS_PER_REQUEST = 100;
const REFUSAL_STATUSES = [400, 409, 413];

function listPendingChanges(entryStore, ownerId) {
  return entryStore
    .listEntries()
    .filter((entry) => entry.ownerId === ownerId && entry.kind === 'pending' && entry.value)
    .map((entry) => entry.value);
}

function splitIntoBatches(change) {
  const items = [...change.items].sort(
    (left, right) => Number(!left.removedAt) - Number(!right.removedAt),
  );
  const batchCount = Math.max(Math.ceil(items.length / MAX_ITEMS_PER_REQUEST), 1);
  return Array.from({ length: batchCount }, (_, index) => ({
    ...change,
    items: items.slice(index * MAX_ITEMS_PER_REQUEST, (index + 1) * MAX_ITEMS_PER_REQUEST),
  }));
}

/** Deletions and removals go first, since they make room in an account that is full. */
function planBatches(changes) {
  return [...changes]
    .sort((left, right) => Number(!left.deletedAt) - Number(!right.deletedAt))
    .flatMap(splitIntoBatches);
}

/** Keeps whatever was edited after `change` was read. */
function clearPendingChange(entryStore, ownerId, change) {
  return entryStore.updateEntry(
    buildPendingKey(ownerId, change.id),
    (pending) => pending && subtractList(pending, change),
  );
}

async function adoptGuestLists({ entryStore, userId, assertActive }) {
  for (const change of listPendingChanges(entryStore, GUEST_ID)) {
    assertActive();
    await entryStore.updateEntry(buildPendingKey(userId, change.id), (pending) =>
      mergeLists(pending, change),
    );
    await clearPendingChange(entryStore, GUEST_ID, change);
  }
}

/** A cursor holds only while every list that it covers is on the device and readable. */
function getUsableSyncState(entryStore, userId) {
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

async function exchangeLists(context, lists) {
  const { entryStore, userId, assertActive } = context;
  const { cursor, listIds } = getUsableSyncState(entryStore, userId);
  let reply = await sendLists(context, lists, cursor);
  // Sent before the cursor advances, so that the next sync repeats them after a failure.
  const restorations = reply.items.map(restoreListWithLaterAddition).filter(Boolean);
  if (restorations.length > 0) reply = await sendLists(context, restorations, cursor);
  const nextState = {
    cursor: reply.cursor,
    listIds: [...new Set([...listIds, ...reply.items.map((list) => list.id)])],
    clockOffsetMs: reply.clockOffsetMs,
  };

  // The lists are stored before the cursor, so a crash between the two only repeats a download.
  assertActive();
  await Promise.all(
    reply.items.map((list) =>
      entryStore.updateEntry(buildSyncedKey(userId, list.id), (synced) => mergeLists(synced, list)),
    ),
  );
  assertActive();
  await entryStore.updateEntry(buildAccountKey(userId), () => nextState);
}

/**
 * Sends the account's stored changes and stores the server's. A change that the server refuses
 * stays pending without holding up the others. `assertActive` throws once the session has ended.
 */
export async function syncAccount(context) {
  const { entryStore, userId } = context;
  await adoptGuestLists(context);

  const batches = planBatches(listPendingChanges(entryStore, userId));
  const refusals = [];
  for (const batch of batches) {
    try {
      await exchangeLists(context, [batch]);
      await clearPendingChange(entryStore, userId, batch);
    } catch (error) {
      if (!REFUSAL_STATUSES.includes(error.status)) throw error;
      refusals.push(error);
    }
  }
  const hasDownloaded = refusals.length < batches.length;
  if (!hasDownloaded) await exchangeLists(context, []);
  if (refusals.length > 0) throw refusals[0];
}
