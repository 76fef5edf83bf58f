import { Router } from 'express';
import { motionQuerySchema } from '../../domain/schemas/library.js';
import { parseInput } from '../middleware/input.js';
import { serializeMotionPage } from '../services/library/motionPageJson.js';

function sendMotionPage(response, page) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(serializeMotionPage(page), 'latin1');
}

export function createMotionPageRouter({ library }) {
  const router = Router();

  router.get('/motions', async (request, response) => {
    const query = parseInput(motionQuerySchema, request.query);
    sendMotionPage(response, await library.getCatalogue().searchMotions(query));
  });

  router.get('/motions/random', async (request, response) => {
    const query = parseInput(motionQuerySchema, request.query);
    sendMotionPage(response, await library.getCatalogue().sampleMotions(query));
  });

  return router;
}
