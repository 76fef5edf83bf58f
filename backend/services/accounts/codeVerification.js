import { LONG_CODE_LENGTH } from '../../../domain/schemas/accounts.js';
import { createInvalidCodeError } from '../../errors/accountErrors.js';
import { listEmailCodes } from '../../models/accounts/emailCodes.js';
import { createHashKey } from '../hashKey.js';
import { consumeAllLimits, refundRateLimit, resetAllLimits } from '../rateLimits.js';
import {
  CODE_GUESSES_PER_EMAIL,
  CODE_GUESSES_PER_NETWORK,
  RESERVED_CODES_PER_EMAIL,
  UNUSED_CODES_PER_EMAIL,
} from './limits.js';
import { verifySecret } from './secretHashes.js';

async function findShortCodeId(pool, { email, code, network }) {
  await consumeAllLimits(pool, [
    [CODE_GUESSES_PER_NETWORK, network],
    [CODE_GUESSES_PER_EMAIL, email],
  ]);
  for (const { id, codeHash } of await listEmailCodes(pool, email)) {
    if (await verifySecret(codeHash, code)) {
      await refundRateLimit(pool, CODE_GUESSES_PER_EMAIL, email);
      return id;
    }
  }
  return null;
}

// Its 66 bits cannot be guessed, so it needs no limit, which a stranger could exhaust.
async function findLongCodeId(pool, { email, code }) {
  const expectedHash = createHashKey(email, code);
  const storedCodes = await listEmailCodes(pool, email);
  return storedCodes.find(({ longCodeHash }) => longCodeHash === expectedHash)?.id ?? null;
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
