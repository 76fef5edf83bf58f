import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';
import {
  ALREADY_IMPORTED_MESSAGE,
  ALREADY_SUBMITTED_MESSAGE,
} from '../../errors/submissionErrors.js';
import { listChangedPages, listFailedPages } from '../../importers/tabbycat/pageReports.js';
import { insertPreview } from '../../models/tabs/previews.js';
import {
  cancelRead,
  resetRetryBackoff,
  scheduleNextRead,
  scheduleRetry,
} from '../../models/tabs/readSchedule.js';
import {
  findPendingSubmissions,
  movePendingSubmissions,
  settleSubmissions,
} from '../../models/tabs/submissions.js';
import { upsertTab } from '../../models/tabs/tabs.js';
import { deleteUnlistedPeople } from '../people/storeTabPeople.js';
import { createPreview } from './createPreview.js';
import { publishTab } from './importTab.js';

/** Returns the row for the address at which `tab` was found, and moves the submissions to it. */
async function relocateSubmissions(client, storedTab, tab) {
  const address = parseTabAddress(tab.url);
  const foundTab = await upsertTab(client, address);
  if (foundTab.id === storedTab.id) return foundTab;

  await movePendingSubmissions(client, { fromTabId: storedTab.id, toTabId: foundTab.id });
  await settleSubmissions(client, storedTab.id, {
    status: 'Rejected',
    reason: `${ALREADY_SUBMITTED_MESSAGE} Its address is ${address.url}`,
  });
  await cancelRead(client, storedTab.id);
  return foundTab;
}

async function recordSubmittedTab(client, storedTab, tab) {
  const { id: tabId, isImported } = await relocateSubmissions(client, storedTab, tab);
  if (isImported) {
    await settleSubmissions(client, tabId, {
      status: 'Rejected',
      reason: ALREADY_IMPORTED_MESSAGE,
    });
    return;
  }
  const submissions = await findPendingSubmissions(client, tabId);
  if (submissions.length > 0) await insertPreview(client, tabId, createPreview(tab));
  await cancelRead(client, tabId);
}

async function recordWatchedTab(client, storedTab, tab) {
  const { id: tabId, reviewedDigests, needsPeople } = storedTab;
  const changedPages = listChangedPages(tab, reviewedDigests);
  if (changedPages.length > 0) {
    // A redaction publishes nothing, so it does not wait for the review.
    await deleteUnlistedPeople(client, storedTab, tab);
    await insertPreview(client, tabId, createPreview(tab, changedPages));
  } else if (needsPeople) {
    await publishTab(client, tab);
    if (listFailedPages(tab).length > 0 && (await scheduleRetry(client, tabId))) return;
  }
  await scheduleNextRead(client, tabId);
}

async function recordRedactions(client, storedTab, tab) {
  const { id: tabId, reviewedDigests } = storedTab;
  const deletedCount = await deleteUnlistedPeople(client, storedTab, tab);
  // A respelt name is deleted too, and only an approval stores the new spelling.
  if (deletedCount > 0) {
    await insertPreview(client, tabId, createPreview(tab, listChangedPages(tab, reviewedDigests)));
  }
  await scheduleNextRead(client, tabId);
}

/** Prepares a preview of `tab`, stores its approved people, or deletes those whom it has redacted. */
export async function recordTabRead(client, storedTab, tab) {
  if (!storedTab.isImported) return recordSubmittedTab(client, storedTab, tab);
  if (listFailedPages(tab).length === 0) await resetRetryBackoff(client, storedTab.id);
  // An imported tab keeps its identity when its site redirects to a new address.
  const importedTab = { ...tab, url: storedTab.url };
  return storedTab.isWatched
    ? recordWatchedTab(client, storedTab, importedTab)
    : recordRedactions(client, storedTab, importedTab);
}

export async function recordTabFailure(client, storedTab, { reason, message }) {
  if (reason === 'unreachable' && (await scheduleRetry(client, storedTab.id))) return;
  await settleSubmissions(client, storedTab.id, {
    status: 'Rejected',
    reason: message,
    canResubmit: true,
  });
  await scheduleNextRead(client, storedTab.id);
}
