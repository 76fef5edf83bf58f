import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';
import {
  ALREADY_IMPORTED_MESSAGE,
  ALREADY_SUBMITTED_MESSAGE,
} from '../../errors/submissionErrors.js';
import { listChangedPages, listFailedPages } from '../../importers/tabbycat/pageReports.js';
import { insertPreview } from '../../models/tabs/previews.js';
import { cancelRead, scheduleDailyRead, scheduleRetry } from '../../models/tabs/readSchedule.js';
import {
  findPendingSubmissions,
  movePendingSubmissions,
  settleSubmissions,
} from '../../models/tabs/submissions.js';
import { upsertTab } from '../../models/tabs/tabs.js';
import { createPreview } from './createPreview.js';
import { publishTab } from './importTab.js';

async function queueForReview(client, tabId, preview) {
  await insertPreview(client, tabId, preview);
  await cancelRead(client, tabId);
}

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
  } else if ((await findPendingSubmissions(client, tabId)).length > 0) {
    await queueForReview(client, tabId, createPreview(tab));
  } else {
    await cancelRead(client, tabId);
  }
}

async function recordImportedTab(client, storedTab, tab) {
  const changedPages = listChangedPages(tab, storedTab.reviewedDigests);
  if (changedPages.length > 0) {
    await queueForReview(client, storedTab.id, createPreview(tab, changedPages));
    return;
  }
  if (storedTab.needsPeople) {
    const isIncomplete = listFailedPages(tab).length > 0;
    await publishTab(client, tab, { needsPeople: isIncomplete });
    if (isIncomplete && (await scheduleRetry(client, storedTab.id))) return;
  }
  await scheduleDailyRead(client, storedTab.id);
}

/** Prepares a preview of `tab`, or stores its people if its pages are those that were approved. */
export function recordTabRead(client, storedTab, tab) {
  // An imported tab keeps its identity when its site redirects to a new address.
  return storedTab.isImported
    ? recordImportedTab(client, storedTab, { ...tab, url: storedTab.url })
    : recordSubmittedTab(client, storedTab, tab);
}

export async function recordTabFailure(client, storedTab, { reason, message }) {
  if (reason === 'unreachable' && (await scheduleRetry(client, storedTab.id))) return;
  await settleSubmissions(client, storedTab.id, {
    status: 'Rejected',
    reason: message,
    canResubmit: true,
  });
  await scheduleDailyRead(client, storedTab.id);
}
