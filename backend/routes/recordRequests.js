import { Router } from 'express';
import { pageQuerySchema } from '../../domain/schemas/library.js';
import {
  peopleQuerySchema,
  recordDecisionSchema,
  recordRequestSchema,
} from '../../domain/schemas/people.js';
import { requireModerator } from '../middleware/authentication.js';
import { getClientNetwork } from '../middleware/clientNetwork.js';
import { parseInput, parseJsonBody, parseNumericId } from '../middleware/input.js';
import { searchPeople } from '../services/people/readPeople.js';
import {
  listRecordRequests,
  settleRecordRequest,
  submitRecordRequest,
} from '../services/people/recordRequests.js';

export function createRecordRequestRouter(dependencies) {
  const { pool } = dependencies;
  const moderatorOnly = requireModerator(dependencies);
  const router = Router();

  router.post('/record-requests', parseJsonBody(), async (request, response) => {
    const input = parseInput(recordRequestSchema, request.body);
    response.status(201).json(await submitRecordRequest(pool, input, getClientNetwork(request)));
  });

  router.get('/record-requests', moderatorOnly, async (request, response) => {
    const { page } = parseInput(pageQuerySchema, request.query);
    response.json(await listRecordRequests(pool, page));
  });

  // Settling a request must need neither a subscription nor a platform that shows the Tracker.
  router.get('/record-requests/people', moderatorOnly, async (request, response) => {
    response.json(await searchPeople(pool, parseInput(peopleQuerySchema, request.query)));
  });

  router.post(
    '/record-requests/:id/decision',
    moderatorOnly,
    parseJsonBody(),
    async (request, response) => {
      const requestId = parseNumericId(request.params.id, 'request');
      await settleRecordRequest(pool, requestId, parseInput(recordDecisionSchema, request.body));
      response.status(204).end();
    },
  );

  return router;
}
