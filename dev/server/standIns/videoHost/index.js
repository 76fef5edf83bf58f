import { fileURLToPath } from 'node:url';
import { Router } from 'express';

const CLIP_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

/** Serves one short clip under any name, so that each sample video has its own address. */
export async function startVideoHostStandIn() {
  const router = Router();
  router.get('/videos/:name.mp4', (request, response) => {
    response.sendFile('clip.mp4', { root: CLIP_DIRECTORY });
  });
  return { router };
}
