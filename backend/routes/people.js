import { Router } from 'express';
import { peopleQuerySchema } from '../../domain/schemas/people.js';
import { createTrackerHiddenError } from '../errors/trackerErrors.js';
import { parseInput, parseNumericId } from '../middleware/input.js';
import { requireSubscriber } from '../middleware/subscription.js';
import { getPersonStats, listMeetings, searchPeople } from '../services/people/readPeople.js';
import { createRecordRequestRouter } from './recordRequests.js';

export function createPeopleRouter(dependencies) {
  const { pool, settings } = dependencies;
  const hiddenPlatforms = settings.TRACKER_HIDDEN_PLATFORMS;
  const router = Router();

  function rejectHiddenPlatform(request, response, next) {
    if (hiddenPlatforms.includes(request.query.platform)) throw createTrackerHiddenError();
    next();
  }
  const requireTrackerAccess = [rejectHiddenPlatform, requireSubscriber(dependencies)];

  router.get('/tracker/availability', (request, response) => {
    response.json({ hiddenPlatforms });
  });

  router.get('/people', requireTrackerAccess, async (request, response) => {
    response.json(await searchPeople(pool, parseInput(peopleQuerySchema, request.query)));
  });

  router.get('/people/:id/stats', requireTrackerAccess, async (request, response) => {
    response.json(await getPersonStats(pool, parseNumericId(request.params.id, 'person')));
  });

  router.get('/people/:id/meetings/:otherId', requireTrackerAccess, async (request, response) => {
    const { id, otherId } = request.params;
    const personIds = [id, otherId].map((value) => parseNumericId(value, 'person'));
    response.json(await listMeetings(pool, personIds));
  });

  return [router, createRecordRequestRouter(dependencies)];
}
