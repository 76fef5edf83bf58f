import { subtractList } from '../../domain/lists/merge.js';
import { buildPendingKey, GUEST_ID } from './entryFormat';
import { exchangeLists } from './exchangeLists';
import { planBatches } from './syncBatches';

const REFUSAL_STATUSES = [400, 409, 413];

function listPendingChanges(entryStore, ownerId) {
  return entryStore
    .listEntries()
    .filter((entry) => entry.ownerId === ownerId && entry.kind === 'pending' && entry.value)
    .map((entry) => entry.value);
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
    await entryStore.mergeEntry(buildPendingKey(userId, change.id), change);
    await clearPendingChange(entryStore, GUEST_ID, change);
  }
}

/** Sends `changes` in one request, then each recovery that the reply requires. */
async function sendChanges(context, changes) {
  const { entryStore, userId } = context;
  const recoveries = await exchangeLists(context, changes);
  for (const change of changes) await clearPendingChange(entryStore, userId, change);
  for (const recovery of recoveries) await sendChanges(context, [recovery]);
}

/**
 * Sends the account's stored changes and stores the server's. A change that the server refuses
 * stays pending without blocking the others. `assertActive` throws once the session has ended.
 */
export async function syncAccount(context) {
  const { entryStore, userId } = context;
  await adoptGuestLists(context);

  const batches = planBatches(listPendingChanges(entryStore, userId));
  const refusals = [];
  for (const batch of batches) {
    try {
      await sendChanges(context, [batch]);
    } catch (error) {
      if (!REFUSAL_STATUSES.includes(error.status)) throw error;
      refusals.push(error);
    }
  }
  const hasDownloaded = refusals.length < batches.length;
  if (!hasDownloaded) await sendChanges(context, []);
  if (refusals.length > 0) throw refusals[0];
}
