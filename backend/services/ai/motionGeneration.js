import { MAX_GENERATED_MOTIONS } from '../../../domain/ai/options.js';
import { createTextKey } from '../../../domain/text/terms.js';
import { createNoNewMotionsError } from '../../errors/aiErrors.js';
import { findKnownTextHashes, insertGeneratedMotions } from '../../models/ai/generatedMotions.js';
import { createHashKey } from '../hashKey.js';
import { getModelClient, runReservedRequest } from './modelRequest.js';
import { addCloseMatches } from './motionHistory.js';
import { buildMotionPrompt, sampleExampleMotions } from './motionPrompt.js';
import { reserveRequest } from './quota.js';

const MAX_PROMPT_COUNT = 3;

/** Returns the `candidates` that neither the library nor the user's history holds. */
async function removeKnownMotions({ pool, library }, userId, candidates) {
  const unpublished = [];
  for (const candidate of candidates) {
    if (await library.getCatalogue().hasMotionText(candidate.text)) continue;
    unpublished.push({ ...candidate, textHash: createHashKey(createTextKey(candidate.text)) });
  }
  const textHashes = unpublished.map((candidate) => candidate.textHash);
  const knownHashes = await findKnownTextHashes(pool, userId, textHashes);
  return unpublished.filter((candidate) => !knownHashes.includes(candidate.textHash));
}

/** Prompts until there are `request.count` new motions. A late failure keeps those found so far. */
async function collectNewMotions(dependencies, model, userId, request) {
  const examples = await sampleExampleMotions(dependencies.library.getCatalogue(), request);
  const motionsByHash = new Map();
  const alreadyUsed = [];

  for (let promptCount = 0; promptCount < MAX_PROMPT_COUNT; promptCount += 1) {
    const count = request.count - motionsByHash.size;
    if (count <= 0) break;
    try {
      const prompt = buildMotionPrompt({ ...request, count, examples, alreadyUsed });
      const { motions } = await model.generateOutput(prompt);
      const candidates = motions.slice(0, MAX_GENERATED_MOTIONS);
      alreadyUsed.push(...candidates.map((candidate) => candidate.text));
      for (const motion of await removeKnownMotions(dependencies, userId, candidates)) {
        motionsByHash.set(motion.textHash, motion);
      }
    } catch (error) {
      if (motionsByHash.size === 0) throw error;
      dependencies.logger.warn({ err: error }, 'Follow-up motion prompt failed');
      break;
    }
  }
  return [...motionsByHash.values()].slice(0, request.count);
}

/** Resolves to { items, requestedCount }. There are fewer items when the model fell short. */
export async function generateMotions(dependencies, userId, request) {
  const model = getModelClient(dependencies);
  const requestId = await reserveRequest(dependencies.pool, userId);
  const motions = await runReservedRequest(dependencies, requestId, {
    generate: () => collectNewMotions(dependencies, model, userId, request),
    async save(client, newMotions) {
      const savedMotions = await insertGeneratedMotions(client, userId, newMotions, request);
      if (savedMotions.length === 0) throw createNoNewMotionsError();
      return savedMotions;
    },
  });
  return { items: await addCloseMatches(dependencies, motions), requestedCount: request.count };
}
