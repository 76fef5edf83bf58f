import { deleteExpiredEmailCodes } from '../models/accounts/emailCodes.js';
import { deleteExpiredRateLimits } from '../models/accounts/rateLimits.js';
import { deleteExpiredSessions } from '../models/accounts/sessions.js';
import { SEND_CODE_JOB_NAME, sendCode } from '../services/accounts/emailCodes.js';

async function runSendCodeJob(dependencies, { email, requiresAccount }, job) {
  try {
    await sendCode(dependencies, email, { requiresAccount });
  } catch (error) {
    const canRetry = !error.isRecipientRejected && job.attempts < job.max_attempts;
    if (canRetry) throw error;
    // A job that fails its last attempt stays in the queue, and its payload holds the address.
    dependencies.logger.error({ err: error }, 'Email code not delivered');
  }
}

async function deleteExpiredAccountData({ pool }) {
  await deleteExpiredEmailCodes(pool);
  await deleteExpiredSessions(pool);
  await deleteExpiredRateLimits(pool);
}

export const ACCOUNT_JOBS = [
  { name: SEND_CODE_JOB_NAME, run: runSendCodeJob },
  { name: 'delete_expired_account_data', run: deleteExpiredAccountData, schedule: '7 * * * *' },
];
