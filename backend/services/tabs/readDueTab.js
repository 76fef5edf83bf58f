import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';
import { DEFAULT_LIMITS } from '../../clients/guardedHttp.js';
import { readTab } from '../../importers/tabbycat/readTab.js';
import { TabReadError } from '../../importers/tabbycat/tabReadError.js';
import { runInTransaction } from '../../models/database.js';
import { lockLibrary } from '../../models/library/libraryVersion.js';
import { leaseDueTab, releaseLease } from '../../models/tabs/readSchedule.js';
import { lockTab } from '../../models/tabs/tabs.js';
import { recordTabFailure, recordTabRead } from './readOutcomes.js';
import { enqueueReadJob } from './readQueue.js';

const LEASE_OPTIONS = {
  leaseSeconds: DEFAULT_LIMITS.sessionTimeoutMs / 1000 + 60,
  // Slow sites must leave workers free for other jobs.
  maxLeaseCount: 2,
};

function commitOutcome(pool, tabId, recordOutcome, outcome) {
  return runInTransaction(pool, async (client) => {
    // An import locks the library before the tab, so the same order here avoids a deadlock.
    await lockLibrary(client);
    await recordOutcome(client, await lockTab(client, tabId), outcome);
    await releaseLease(client, tabId);
    await enqueueReadJob(client);
  });
}

/** Reads one tab that is due, if any, and queues another job for the next. */
export async function readDueTab({ pool, clients, logger }) {
  const dueTab = await runInTransaction(pool, (client) => leaseDueTab(client, LEASE_OPTIONS));
  if (!dueTab) return;
  try {
    const tab = await readTab(clients.guardedHttp, parseTabAddress(dueTab.url));
    await commitOutcome(pool, dueTab.id, recordTabRead, tab);
  } catch (error) {
    const isExpected = error instanceof TabReadError;
    if (isExpected) {
      logger.warn({ tabId: dueTab.id, reason: error.reason }, 'Tab could not be read');
    } else {
      logger.error({ tabId: dueTab.id, err: error }, 'Unhandled error while reading a tab');
    }
    // An unexpected error also gets a day of retries, so that no submission stays Pending forever.
    await commitOutcome(
      pool,
      dueTab.id,
      recordTabFailure,
      isExpected ? error : new TabReadError('unreachable'),
    );
  }
}
