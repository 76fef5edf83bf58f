import { z } from 'zod';

export const TRACKER_SETTINGS = {
  TRACKER_HIDDEN_PLATFORMS: z
    .string()
    .transform((text) => text.split(',').map((platform) => platform.trim().toLowerCase()))
    .pipe(z.array(z.enum(['ios', 'android', 'web'], 'must list any of ios, android and web')))
    .default([]),
};
