import { Router } from 'express';
import { listIdSchema, listSyncSchema } from '../../domain/schemas/lists.js';
import { createNotFoundError } from '../errors/apiError.js';
import { requireUser } from '../middleware/authentication.js';
import { parseInput, parseJsonBody } from '../middleware/input.js';
import { clearShareToken, findShareToken } from '../models/lists/shareTokens.js';
import { getSharedList, shareList } from '../services/lists/shareLinks.js';
import { syncLists } from '../services/lists/syncLists.js';
import { consumeRateLimit } from '../services/rateLimits.js';

// A full account with infoslides fits in one request.
const MAX_SYNC_KILOBYTES = 16 * 1024;
const SYNC_RATE_LIMIT = {
  name: 'list-sync',
  points: 600,
  durationSeconds: 60,
  message: 'Your lists are syncing too often. They will catch up in a minute.',
};

function parseListId(request) {
  const { data: listId } = listIdSchema.safeParse(request.params.id);
  if (!listId) throw createNotFoundError('list');
  return listId;
}

export function createListRouter(dependencies) {
  const { pool, settings } = dependencies;
  const router = Router();
  const authenticate = requireUser(dependencies);

  async function limitSyncRate(request, response, next) {
    await consumeRateLimit(pool, SYNC_RATE_LIMIT, request.user.id);
    next();
  }

  function buildShareUrl(request, token) {
    const requestOrigin = request.get('Origin') ?? `${request.protocol}://${request.host}`;
    return `${(settings.PUBLIC_URL ?? requestOrigin).replace(/\/$/, '')}/shared/${token}`;
  }

  function createShareHandler(resolveShare) {
    return async (request, response) => {
      const share = await resolveShare(pool, request.user.id, parseListId(request));
      if (!share) throw createNotFoundError('list');
      response.json({
        token: share.token,
        url: share.token && buildShareUrl(request, share.token),
      });
    };
  }

  router.post(
    '/lists/sync',
    authenticate,
    limitSyncRate,
    parseJsonBody(MAX_SYNC_KILOBYTES),
    async (request, response) => {
      const changes = parseInput(listSyncSchema, request.body);
      response.json(await syncLists(pool, request.user.id, changes));
    },
  );

  router.get('/lists/:id/share', authenticate, createShareHandler(findShareToken));
  router.post('/lists/:id/share', authenticate, createShareHandler(shareList));
  router.delete('/lists/:id/share', authenticate, createShareHandler(clearShareToken));

  router.get('/shared-lists/:token', async (request, response) => {
    response.json(await getSharedList(pool, request.params.token));
  });

  return router;
}
