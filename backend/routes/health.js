import { Router } from 'express';
import { pingDatabase } from '../models/database.js';

export function createHealthRouter({ pool }) {
  return Router().get('/health', async (request, response) => {
    await pingDatabase(pool);
    response.json({ status: 'ok' });
  });
}
