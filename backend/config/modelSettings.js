import { z } from 'zod';

// Node's fetch stops waiting for response headers after this long.
const MAX_TIMEOUT_MS = 300_000;

export const MODEL_SETTINGS = {
  AI_BASE_URL: z
    .url({ protocol: /^https?$/ })
    .regex(/^[^@]+$/, 'must not hold credentials; set AI_API_KEY')
    .overwrite((url) => url.replace(/\/+$/, ''))
    .optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'must hold only printable ASCII, without spaces')
    .optional(),
  AI_TOKEN_LIMIT: z.coerce.number().int().min(1).default(8000),
  AI_TOKEN_LIMIT_PARAMETER: z
    .enum(['max_completion_tokens', 'max_tokens'])
    .default('max_completion_tokens'),
  AI_RESPONSE_FORMAT: z.enum(['json_schema', 'none']).default('json_schema'),
  AI_TIMEOUT_MS: z.coerce.number().int().min(1).max(MAX_TIMEOUT_MS).default(180_000),
};
