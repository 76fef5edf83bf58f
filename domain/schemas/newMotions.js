import { z } from 'zod';
import { motionQuerySchema } from './library.js';

const versionSchema = z.coerce
  .number({ error: 'A library version is a whole number, from 0.' })
  .int()
  .min(0)
  .max(2 ** 31 - 1);
const { format, page } = motionQuerySchema.shape;

export const digestQuerySchema = z.object({ after: versionSchema.optional(), format });

export const newMotionQuerySchema = z.object({
  after: versionSchema,
  until: versionSchema,
  format,
  page,
});
