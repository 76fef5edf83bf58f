import { Router } from 'express';
import {
  argumentRequestSchema,
  motionRequestSchema,
  reportSchema,
} from '../../domain/schemas/ai.js';
import { pageQuerySchema } from '../../domain/schemas/library.js';
import { requireUser } from '../middleware/authentication.js';
import { parseInput, parseJsonBody } from '../middleware/input.js';
import { requireSubscriber } from '../middleware/subscription.js';
import { getArgumentSet } from '../services/ai/argumentSets.js';
import { generateMotions } from '../services/ai/motionGeneration.js';
import { getGeneratedMotion, getHistoryPage } from '../services/ai/motionHistory.js';
import { getQuota } from '../services/ai/quota.js';
import { reportOutput } from '../services/ai/reports.js';

export function createAiRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();
  const subscriberOnly = requireSubscriber(dependencies);
  // History stays readable, and reportable, after a subscription expires.
  const signedInOnly = requireUser(dependencies);

  router.post('/ai/arguments', subscriberOnly, parseJsonBody(), async (request, response) => {
    const input = parseInput(argumentRequestSchema, request.body);
    response.json(await getArgumentSet(dependencies, request.user.id, input));
  });

  router.post('/ai/motions', subscriberOnly, parseJsonBody(), async (request, response) => {
    const input = parseInput(motionRequestSchema, request.body);
    response.json(await generateMotions(dependencies, request.user.id, input));
  });

  router.get('/ai/quota', subscriberOnly, async (request, response) => {
    response.json(await getQuota(pool, request.user.id));
  });

  router.get('/ai/motions', signedInOnly, async (request, response) => {
    const { page } = parseInput(pageQuerySchema, request.query);
    response.json(await getHistoryPage(pool, request.user.id, page));
  });

  router.get('/ai/motions/:id', signedInOnly, async (request, response) => {
    response.json(await getGeneratedMotion(dependencies, request.user.id, request.params.id));
  });

  router.post('/ai/reports', signedInOnly, parseJsonBody(), async (request, response) => {
    await reportOutput(pool, request.user.id, parseInput(reportSchema, request.body));
    response.status(204).end();
  });

  return router;
}
