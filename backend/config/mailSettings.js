import { z } from 'zod';

export const MAIL_SETTINGS = {
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must look like smtp://user:password@host:587',
    })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must look like Crossbench <hello@example.org>').optional(),
  SMTP_ALLOW_PLAINTEXT: z.stringbool().default(false),
};
