import { motionQuerySchema } from './library.js';

export const videoQuerySchema = motionQuerySchema.pick({ q: true, page: true });
