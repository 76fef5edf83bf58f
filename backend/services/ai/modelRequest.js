import { UpstreamUnavailableError } from '../../clients/jsonRequest.js';
import { ModelOutputError } from '../../clients/modelOutput.js';
import { createBadModelAnswerError, createModelUnavailableError } from '../../errors/aiErrors.js';
import { createNotConfiguredError } from '../../errors/apiError.js';
import { finishRequest, renewLease } from '../../models/ai/requests.js';
import { runInTransaction } from '../../models/database.js';
import { LEASE_SECONDS } from './quota.js';

const LEASE_RENEWAL_INTERVAL_MS = (LEASE_SECONDS * 1000) / 3;

export function getModelClient({ clients }) {
  if (!clients.model) throw createNotConfiguredError('AI');
  return clients.model;
}

// Passed through, the model server's 401 would sign the user out and its 402 open the Paywall.
function translateModelError(error, logger) {
  const isUnavailable = error instanceof UpstreamUnavailableError;
  if (!isUnavailable && !(error instanceof ModelOutputError)) return error;
  logger.warn({ reason: error.message }, 'Model request failed');
  return isUnavailable ? createModelUnavailableError() : createBadModelAnswerError();
}

/**
 * Runs the reserved request `requestId`. `generate()` holds no database connection, and
 * `save(client, output)` commits with the charge, so only a saved answer is counted.
 */
export async function runReservedRequest({ pool, logger }, requestId, { generate, save }) {
  const leaseRenewal = setInterval(() => {
    renewLease(pool, requestId, LEASE_SECONDS).catch((error) =>
      logger.warn({ err: error }, 'AI request lease not renewed'),
    );
  }, LEASE_RENEWAL_INTERVAL_MS);

  try {
    const output = await generate();
    return await runInTransaction(pool, async (client) => {
      await finishRequest(client, requestId, 'Answered');
      return save(client, output);
    });
  } catch (error) {
    await finishRequest(pool, requestId, 'Failed');
    throw translateModelError(error, logger);
  } finally {
    clearInterval(leaseRenewal);
  }
}
