import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';
import { DAY_SECONDS } from '../../../domain/timeUnits.js';
import {
  createAlreadyImportedError,
  createAlreadySubmittedError,
  createAmbiguousSiteError,
} from '../../errors/submissionErrors.js';
import { resolveTabAddress } from '../../importers/tabbycat/resolveTabAddress.js';
import { TabReadError } from '../../importers/tabbycat/tabReadError.js';
import { runInTransaction } from '../../models/database.js';
import { findSubmission, savePendingSubmission } from '../../models/tabs/submissions.js';
import { upsertTab } from '../../models/tabs/tabs.js';
import { consumeRateLimit, refundRateLimit, tryConsumeRateLimit } from '../rateLimits.js';
import { requestTabRead } from './readQueue.js';

const SITE_LOOKUP_TIMEOUT_MS = 5000;
const SITE_LOOKUP_MAX_BYTES = 200_000;

const SUBMISSION_LIMIT = {
  name: 'tab-submission',
  points: 20,
  durationSeconds: DAY_SECONDS,
  message: 'You can send 20 tabs a day. Thank you, and please send the rest tomorrow.',
};
const SITE_LOOKUP_LIMIT = { name: 'tab-site-lookup', points: 60, durationSeconds: DAY_SECONDS };

/** Finds the tournament behind a link to a site's root. If that fails, the job tries again. */
async function resolveSubmittedAddress({ pool, clients }, userId, address) {
  if (address.slug) return address;
  const { isAllowed } = await tryConsumeRateLimit(pool, SITE_LOOKUP_LIMIT, userId);
  if (!isAllowed) return address;
  const session = clients.guardedHttp.startSession({
    sessionTimeoutMs: SITE_LOOKUP_TIMEOUT_MS,
    maxSessionBytes: SITE_LOOKUP_MAX_BYTES,
  });
  try {
    return await resolveTabAddress(session, address);
  } catch (error) {
    if (!(error instanceof TabReadError)) throw error;
    if (error.reason === 'ambiguous') throw createAmbiguousSiteError(error.choices);
    return address;
  }
}

async function storeSubmission(client, address, { userId, tournamentName, note }) {
  const { id: tabId, isImported, tournamentId } = await upsertTab(client, address);
  if (isImported) throw createAlreadyImportedError(tournamentId);
  const earlierSubmission = await findSubmission(client, { userId, tabId });
  if (earlierSubmission && !earlierSubmission.canResubmit) throw createAlreadySubmittedError();

  await savePendingSubmission(client, { userId, tabId, tournamentName, note });
  await requestTabRead(client, tabId);
  return findSubmission(client, { userId, tabId });
}

/** Stores a Pending submission and queues the read of its tab. A refusal uses none of the limit. */
export async function submitTab(dependencies, userId, { url, ...fields }) {
  const { pool } = dependencies;
  await consumeRateLimit(pool, SUBMISSION_LIMIT, userId);
  try {
    const address = await resolveSubmittedAddress(dependencies, userId, parseTabAddress(url));
    return await runInTransaction(pool, (client) =>
      storeSubmission(client, address, { userId, ...fields }),
    );
  } catch (error) {
    await refundRateLimit(pool, SUBMISSION_LIMIT, userId);
    throw error;
  }
}
