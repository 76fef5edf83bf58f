import { Router } from 'express';
import { digestQuerySchema, newMotionQuerySchema } from '../../domain/schemas/newMotions.js';
import { parseInput } from '../middleware/input.js';
import { getDigest, listNewMotions } from '../services/library/newMotions.js';

export function createNewMotionRouter(dependencies) {
  const router = Router();

  router.get('/new-motions/digest', async (request, response) => {
    response.json(await getDigest(dependencies, parseInput(digestQuerySchema, request.query)));
  });

  router.get('/new-motions', async (request, response) => {
    const query = parseInput(newMotionQuerySchema, request.query);
    response.json(await listNewMotions(dependencies, query));
  });

  return router;
}
