import { deleteExpiredSets } from '../models/ai/argumentSets.js';
import { deleteOldRequests } from '../models/ai/requests.js';

async function deleteExpiredAiData({ pool }) {
  await deleteExpiredSets(pool);
  await deleteOldRequests(pool);
}

export const AI_JOBS = [
  { name: 'delete_expired_ai_data', run: deleteExpiredAiData, schedule: '20 * * * *' },
];
