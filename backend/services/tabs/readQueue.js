import { enqueueJob } from '../../models/jobQueue.js';
import { scheduleImmediateRead } from '../../models/tabs/readSchedule.js';

export const READ_JOB_NAME = 'read_due_tab';

/** The tabs table records what is due, so a lost or failed job needs no retry of its own. */
export function enqueueReadJob(database) {
  return enqueueJob(database, READ_JOB_NAME, {}, { maxAttempts: 1 });
}

export async function requestTabRead(client, tabId) {
  await scheduleImmediateRead(client, tabId);
  await enqueueReadJob(client);
}
