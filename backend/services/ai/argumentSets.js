import { setTimeout as sleep } from 'node:timers/promises';
import { getBurden } from '../../../domain/ai/burdens.js';
import { isGeneratedMotionId } from '../../../domain/ai/generatedMotions.js';
import { createModelUnavailableError } from '../../errors/aiErrors.js';
import { createNotFoundError } from '../../errors/apiError.js';
import { findCachedSet, saveArgumentSet } from '../../models/ai/argumentSets.js';
import { findGeneratedMotion } from '../../models/ai/generatedMotions.js';
import { createHashKey } from '../hashKey.js';
import { buildArgumentPrompt } from './argumentPrompt.js';
import { getModelClient, runReservedRequest } from './modelRequest.js';
import { reserveCacheFill, reserveRequest } from './quota.js';

const CACHE_POLL_INTERVAL_MS = 250;

async function findMotion({ pool, library }, motionId, userId) {
  const motion = isGeneratedMotionId(motionId)
    ? await findGeneratedMotion(pool, motionId, userId)
    : await library.getCatalogue().getMotion(motionId);
  if (!motion) throw createNotFoundError('motion');
  return motion;
}

/** `ownerId` is null for the shared entry. An import that adds an infoslide changes the key. */
function createCacheEntry(motion, side, ownerId) {
  const cacheKey = createHashKey(motion.id, motion.text, motion.infoslide, side, ownerId);
  return { motion, side, ownerId, cacheKey };
}

/** Returns the set that `userId` sees: their own, else the shared one, else null. */
function findCurrentSet(pool, userId, motion, side) {
  const cacheKeys = [userId, null].map(
    (ownerId) => createCacheEntry(motion, side, ownerId).cacheKey,
  );
  return findCachedSet(pool, cacheKeys);
}

function generateSet(dependencies, model, requestId, { motion, ...entry }, previousClaims) {
  return runReservedRequest(dependencies, requestId, {
    generate: () => model.generateOutput(buildArgumentPrompt(motion, entry.side, previousClaims)),
    save: (client, output) =>
      saveArgumentSet(client, { ...entry, motionText: motion.text, arguments: output.arguments }),
  });
}

async function regenerateSet(dependencies, userId, motion, side) {
  const model = getModelClient(dependencies);
  const currentSet = await findCurrentSet(dependencies.pool, userId, motion, side);
  const previousClaims = currentSet?.arguments.map(({ title }) => title);
  const requestId = await reserveRequest(dependencies.pool, userId);
  const entry = createCacheEntry(motion, side, userId);
  return generateSet(dependencies, model, requestId, entry, previousClaims);
}

/** Of simultaneous requests in any process, one calls the model and the rest poll the cache. */
async function findOrGenerateSet(dependencies, userId, motion, side) {
  const { pool, settings } = dependencies;
  const entry = createCacheEntry(motion, side, isGeneratedMotionId(motion.id) ? userId : null);

  const deadline = performance.now() + settings.AI_TIMEOUT_MS;
  do {
    const cachedSet = await findCurrentSet(pool, userId, motion, side);
    if (cachedSet) return cachedSet;
    const model = getModelClient(dependencies);
    const requestId = await reserveCacheFill(pool, userId, entry.cacheKey);
    if (requestId) return generateSet(dependencies, model, requestId, entry);
    await sleep(CACHE_POLL_INTERVAL_MS);
  } while (performance.now() < deadline);
  throw createModelUnavailableError();
}

export async function getArgumentSet(dependencies, userId, { motionId, side, regenerate }) {
  const motion = await findMotion(dependencies, motionId, userId);
  const getSet = regenerate ? regenerateSet : findOrGenerateSet;
  const set = await getSet(dependencies, userId, motion, side);
  return {
    ...set,
    motionId,
    burden: getBurden(motion.text, side),
    arguments: set.arguments.map(({ title, mechanism, impact }) => ({
      title,
      body: `${mechanism}\n\n${impact}`,
      mechanism,
      impact,
    })),
  };
}
