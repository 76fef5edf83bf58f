import { createGunzip } from 'node:zlib';
import { Router } from 'express';
import {
  draftCheckSchema,
  motionQuerySchema,
  tournamentQuerySchema,
} from '../../domain/schemas/library.js';
import { createNotFoundError } from '../errors/apiError.js';
import { parseInput, parseJsonBody } from '../middleware/input.js';
import { getLibraryDownload } from '../services/library/libraryDownload.js';

// 30 drafts of 2,000 characters, each written as a six-byte JSON escape.
const MAX_DRAFT_KILOBYTES = 400;

function sendDownload(request, response, { gzipBody, decodedLength, contentHash }) {
  response.vary('Accept-Encoding').set({
    'Cache-Control': 'no-cache, no-transform',
    ETag: `W/"${contentHash}"`,
  });
  // Not request.fresh, which is false for the "Cache-Control: no-cache" that fetch() adds.
  if (request.get('If-None-Match')?.includes(`"${contentHash}"`)) {
    response.status(304).end();
    return;
  }
  response.set({
    'Content-Type': 'application/x-ndjson; charset=utf-8',
    'X-Decoded-Length': decodedLength,
  });
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipBody);
  else createGunzip().end(gzipBody).pipe(response);
}

export function createLibraryRouter({ library }) {
  const router = Router();

  router.get('/motions/suggestions', async (request, response) => {
    const query = parseInput(motionQuerySchema, request.query);
    response.json(await library.getCatalogue().suggestSearches(query));
  });

  router.get('/motions/facets', async (request, response) => {
    const query = parseInput(motionQuerySchema, request.query);
    response.json(await library.getCatalogue().countFacets(query));
  });

  router.post('/motions/check', parseJsonBody(MAX_DRAFT_KILOBYTES), async (request, response) => {
    const { texts } = parseInput(draftCheckSchema, request.body);
    response.json(await library.getCatalogue().checkDrafts(texts));
  });

  router.get('/motions/:id', async (request, response) => {
    const motion = await library.getCatalogue().getMotionDetail(request.params.id);
    if (!motion) throw createNotFoundError('motion');
    response.json(motion);
  });

  router.get('/tournaments', (request, response) => {
    const query = parseInput(tournamentQuerySchema, request.query);
    response.json(library.getCatalogue().searchTournaments(query));
  });

  router.get('/tournaments/:id/rounds', (request, response) => {
    const rounds = library.getCatalogue().listRounds(request.params.id);
    if (!rounds) throw createNotFoundError('tournament');
    response.json(rounds);
  });

  router.get('/library/summary', (request, response) => {
    response.json(library.getCatalogue().getSummary());
  });

  router.get('/library', async (request, response) => {
    sendDownload(request, response, await getLibraryDownload(library.getCatalogue()));
  });

  return router;
}
