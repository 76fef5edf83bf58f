import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  LONG_CODE_LENGTH,
} from '../../../domain/schemas/accounts.js';
import { createNotConfiguredError } from '../../errors/apiError.js';
import { deleteEmailCode, insertEmailCode } from '../../models/accounts/emailCodes.js';
import { findUserByEmail } from '../../models/accounts/users.js';
import { enqueueJob } from '../../models/jobQueue.js';
import { tryConsumeAllLimits, tryConsumeRateLimit } from '../rateLimits.js';
import { buildCodeMessage } from './codeMessage.js';
import {
  CODES_PER_EMAIL,
  CODES_PER_NETWORK,
  RESERVED_CODES_PER_EMAIL,
  UNUSED_CODES_PER_EMAIL,
} from './limits.js';
import { hashLongCode, hashShortCode } from './secretHashes.js';

export const SEND_CODE_JOB_NAME = 'send_email_code';
// With graphile-worker's exponential backoff, seven attempts span about ten minutes.
const SEND_JOB_OPTIONS = { maxAttempts: 7 };
// No network limit bounds these jobs, so they run after all others.
const RESERVED_SEND_JOB_OPTIONS = { ...SEND_JOB_OPTIONS, priority: 1 };

function generateDigits(length) {
  return Array.from({ length }, () => randomInt(10)).join('');
}

async function requestReservedCode(pool, email) {
  const { isAllowed } = await tryConsumeRateLimit(pool, RESERVED_CODES_PER_EMAIL, email);
  if (!isAllowed) return;
  const payload = { email, requiresAccount: true };
  await enqueueJob(pool, SEND_CODE_JOB_NAME, payload, RESERVED_SEND_JOB_OPTIONS);
}

/** Queues a code for `email`. It never reads the users table, so it cannot reveal an account. */
export async function requestCode({ pool, clients, logger }, { email, network }) {
  if (!clients.mail) throw createNotConfiguredError('Email');
  const { isAllowed, limit } = await tryConsumeAllLimits(pool, [
    [UNUSED_CODES_PER_EMAIL, email],
    [CODES_PER_NETWORK, network],
    [CODES_PER_EMAIL, email],
  ]);
  if (isAllowed) {
    await enqueueJob(pool, SEND_CODE_JOB_NAME, { email }, SEND_JOB_OPTIONS);
  } else {
    logger.warn({ limit: limit.name }, 'Email code rate limit exceeded');
    await requestReservedCode(pool, email);
  }
}

/** Generates the codes at the time of sending, so that only their hashes are ever stored. */
export async function sendCode({ pool, clients }, email, { requiresAccount = false } = {}) {
  const hasAccount = Boolean(await findUserByEmail(pool, email));
  if (requiresAccount && !hasAccount) return;
  const code = generateDigits(CODE_LENGTH);
  const longCode = generateDigits(LONG_CODE_LENGTH);
  const codeId = await insertEmailCode(pool, {
    email,
    codeHash: await hashShortCode(email, code),
    longCodeHash: hashLongCode(email, longCode),
    lifetimeMinutes: CODE_LIFETIME_MINUTES,
  });
  try {
    await clients.mail.sendMessage(buildCodeMessage({ email, code, longCode, hasAccount }));
  } catch (error) {
    // An undelivered code would only improve the odds of a guess.
    await deleteEmailCode(pool, codeId);
    throw error;
  }
}
