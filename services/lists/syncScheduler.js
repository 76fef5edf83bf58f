import { syncAccount } from './syncAccount';

const CHANGE_DEBOUNCE_MS = 300;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Runs one sync at a time for the signed-in user, and retries a failed one with backoff. */
export function createSyncScheduler(api, store) {
  let activeSession = null;
  let latestRun = Promise.resolve();
  let isRunQueued = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let timeout;

  function scheduleSync(delayMs = CHANGE_DEBOUNCE_MS) {
    clearTimeout(timeout);
    if (activeSession) timeout = setTimeout(syncLists, delayMs);
  }

  async function syncSession(session) {
    // The API client sends the current token, which must never carry an earlier user's lists.
    function assertActive() {
      if (session !== activeSession) throw new Error('The session ended during a list sync');
    }
    try {
      await syncAccount({
        api,
        entryStore: store.entryStore,
        userId: session.userId,
        assertActive,
      });
      retryDelayMs = MIN_RETRY_DELAY_MS;
      store.updateStatus({ syncError: null });
    } catch (syncError) {
      if (session !== activeSession) return;
      store.updateStatus({ syncError });
      scheduleSync(retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  async function runQueuedSync() {
    isRunQueued = false;
    clearTimeout(timeout);
    if (!store.getSnapshot().isLoaded) await store.loadLists();
    await store.retryFailedWrites();
    if (activeSession && store.getSnapshot().isLoaded) await syncSession(activeSession);
  }

  /** Resolves once a sync that started after this call has ended. Failures go to the store. */
  function syncLists() {
    if (!isRunQueued) latestRun = latestRun.then(runQueuedSync);
    isRunQueued = true;
    return latestRun;
  }

  /** `userId` is null when signed out, where a sync only loads and retries failed writes. */
  function startSyncing(userId) {
    activeSession = userId && { userId };
    store.updateStatus({ userId, syncError: null });
    syncLists();
  }

  function stopSyncing() {
    activeSession = null;
    clearTimeout(timeout);
  }

  return { startSyncing, stopSyncing, syncLists, scheduleSync };
}
