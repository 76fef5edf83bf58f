import { DAY_SECONDS } from '../../../domain/timeUnits.js';
import { createNotFoundError } from '../../errors/apiError.js';
import { cleanLine } from '../../importers/records/text.js';
import { runInTransaction } from '../../models/database.js';
import { lockLibrary } from '../../models/library/libraryVersion.js';
import { saveCorrection } from '../../models/people/people.js';
import {
  deleteRecordRequest,
  findRecordRequests,
  insertRecordRequest,
} from '../../models/people/recordRequests.js';
import { loadPage } from '../loadPage.js';
import { consumeRateLimit } from '../rateLimits.js';
import { getPerson } from './readPeople.js';
import { refreshPeople } from './refreshPeople.js';
import { removePerson } from './removals.js';

const RECORD_REQUEST_LIMIT = {
  name: 'record-request',
  points: 20,
  durationSeconds: DAY_SECONDS,
  message: 'A lot of requests have come from your network today. Please try again tomorrow.',
};

export async function submitRecordRequest(pool, recordRequest, clientNetwork) {
  await consumeRateLimit(pool, RECORD_REQUEST_LIMIT, clientNetwork);
  return insertRecordRequest(pool, recordRequest);
}

export function listRecordRequests(pool, page) {
  return loadPage(page, (range) => findRecordRequests(pool, range));
}

async function correctPerson(client, personId, { name, institution }) {
  await saveCorrection(client, personId, {
    name: cleanLine(name) || null,
    institution: cleanLine(institution) || null,
  });
  await refreshPeople(client, [personId]);
}

/** Applies a moderator's decision to its `personIds`, and deletes the request. */
export function settleRecordRequest(pool, requestId, { action, personIds = [], ...correction }) {
  return runInTransaction(pool, async (client) => {
    // An import that had already checked the removals would otherwise store the person again.
    await lockLibrary(client);
    if (!(await deleteRecordRequest(client, requestId))) throw createNotFoundError('request');
    for (const personId of new Set(personIds)) {
      const { id } = await getPerson(client, personId);
      if (action === 'remove') await removePerson(client, id);
      else await correctPerson(client, id, correction);
    }
  });
}
