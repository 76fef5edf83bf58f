import { Router } from 'express';
import { videoQuerySchema } from '../../domain/schemas/videos.js';
import { createNotFoundError } from '../errors/apiError.js';
import { parseInput, parseNumericId } from '../middleware/input.js';
import { findVideo } from '../models/videos/videoSearch.js';
import { searchVideos } from '../services/videos/searchVideos.js';

export function createVideoRouter({ pool }) {
  const router = Router();

  router.get('/videos', async (request, response) => {
    response.json(await searchVideos(pool, parseInput(videoQuerySchema, request.query)));
  });

  router.get('/videos/:id', async (request, response) => {
    const video = await findVideo(pool, parseNumericId(request.params.id, 'video'));
    if (!video) throw createNotFoundError('video');
    response.json(video);
  });

  return router;
}
