import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../../domain/schemas/accounts.js';
import { createNotConfiguredError } from '../../errors/apiError.js';
import {
  deleteEmailCode,
  insertEmailCode,
  listEmailCodes,
} from '../../models/accounts/emailCodes.js';
import { findUserByEmail } from '../../models/accounts/users.js';
import { enqueueJob } from '../../models/jobQueue.js';
import { buildCodeMessage } from './codeMessage.js';
import {
  CODES_PER_EMAIL,
  CODES_PER_NETWORK,
  tryConsumeAllLimits,
  UNUSED_CODES_PER_EMAIL,
} from './limits.js';
import { hashSecret, verifySecret } from './secretHashes.js';

export const SEND_CODE_JOB = 'send_email_code';
// With graphile-worker's exponential backoff, seven attempts span about ten minutes.
const MAX_SEND_ATTEMPTS = 7;

function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/**
 * Queues a code for `email`, or does nothing past a limit. It never reads the users table, so it
 * cannot reveal an account.
 */
export async function requestCode({ pool, clients, logger }, { email, network }) {
  if (!clients.mail) throw createNotConfiguredError('Email');
  const { isAllowed, limit } = await tryConsumeAllLimits(pool, [
    [UNUSED_CODES_PER_EMAIL, email],
    [CODES_PER_NETWORK, network],
    [CODES_PER_EMAIL, email],
  ]);
  if (!isAllowed) {
    logger.warn({ limit: limit.name }, 'Email code not sent: rate limit exceeded');
    return;
  }
  await enqueueJob(pool, SEND_CODE_JOB, { email }, { maxAttempts: MAX_SEND_ATTEMPTS });
}

/** Generates the code at the time of sending, so that only its hash is ever stored. */
export async function sendCode({ pool, clients }, email) {
  const code = generateCode();
  const hasAccount = Boolean(await findUserByEmail(pool, email));
  const codeId = await insertEmailCode(pool, {
    email,
    codeHash: await hashSecret(code),
    lifetimeMinutes: CODE_LIFETIME_MINUTES,
  });
  try {
    await clients.mail.sendMessage(buildCodeMessage({ email, code, hasAccount }));
  } catch (error) {
    // An undelivered code would only improve the odds of a guess.
    await deleteEmailCode(pool, codeId);
    throw error;
  }
}

/** Returns the id of the unexpired code of `email` that equals `code`, or null. */
export async function findMatchingCodeId(database, { email, code }) {
  for (const { id, codeHash } of await listEmailCodes(database, email)) {
    if (await verifySecret(codeHash, code)) return id;
  }
  return null;
}
