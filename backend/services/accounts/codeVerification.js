import { LONG_CODE_LENGTH } from '../../../domain/schemas/accounts.js';
import { createInvalidCodeError } from '../../errors/accountErrors.js';
import { findEmailCodeId } from '../../models/accounts/emailCodes.js';
import { consumeAllLimits, refundRateLimit, resetAllLimits } from '../rateLimits.js';
import {
  CODE_GUESSES_PER_EMAIL,
  CODE_GUESSES_PER_NETWORK,
  RESERVED_CODES_PER_EMAIL,
  UNUSED_CODES_PER_EMAIL,
} from './limits.js';
import { hashLongCode, hashShortCode } from './secretHashes.js';

async function findShortCodeId(pool, { email, code, network }) {
  await consumeAllLimits(pool, [
    [CODE_GUESSES_PER_NETWORK, network],
    [CODE_GUESSES_PER_EMAIL, email],
  ]);
  const codeId = await findEmailCodeId(pool, email, await hashShortCode(email, code));
  if (codeId) await refundRateLimit(pool, CODE_GUESSES_PER_EMAIL, email);
  return codeId;
}

// A long code cannot be guessed, so it needs no limit, which a stranger could exhaust.
function findLongCodeId(pool, { email, code }) {
  return findEmailCodeId(pool, email, hashLongCode(email, code));
}

/** Returns the id of the unexpired code of `attempt.email` that is `attempt.code`, or throws. */
export async function verifyCode(pool, attempt) {
  const findCodeId = attempt.code.length === LONG_CODE_LENGTH ? findLongCodeId : findShortCodeId;
  const codeId = await findCodeId(pool, attempt);
  if (!codeId) throw createInvalidCodeError();
  await resetAllLimits(pool, [
    [UNUSED_CODES_PER_EMAIL, attempt.email],
    [RESERVED_CODES_PER_EMAIL, attempt.email],
  ]);
  return codeId;
}
