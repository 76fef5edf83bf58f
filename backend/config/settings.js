import { availableParallelism } from 'node:os';
import dotenv from 'dotenv';
import { z } from 'zod';
import { OperatorError } from '../errors/operatorError.js';
import { MAIL_SETTINGS } from './mailSettings.js';
import { MODEL_SETTINGS } from './modelSettings.js';
import { STORE_SETTINGS } from './storeSettings.js';
import { TRACKER_SETTINGS } from './trackerSettings.js';

const PUBLIC_URL_MESSAGE = 'must be an origin with no path, such as https://crossbench.example.org';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'is required, for example postgresql://user:password@host/crossbench' })
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://')
    .refine(URL.canParse, 'is not a valid URL; percent-encode special characters in the password'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LISTEN_HOST: z.union([z.ipv4(), z.ipv6()], 'must be an IP address, such as 127.0.0.1').optional(),
  WEB_CONCURRENCY: z.coerce
    .number()
    .int()
    .min(1)
    .max(64)
    .default(Math.min(availableParallelism(), 4)),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: PUBLIC_URL_MESSAGE, abort: true })
    .regex(/^https?:\/\/[^/?#@]+\/?$/, PUBLIC_URL_MESSAGE)
    .optional(),
  TRUST_PROXY: z.coerce
    .number({ error: 'must be the number of proxies in front of the server' })
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...MAIL_SETTINGS,
  ...MODEL_SETTINGS,
  ...STORE_SETTINGS,
  ...TRACKER_SETTINGS,
});

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** Returns process.env after adding the variables of the project's .env file that it lacks. */
export function loadEnvironment() {
  dotenv.config({ path: new URL('../../.env', import.meta.url), quiet: true });
  return process.env;
}

/** Validates `environment`. An empty variable counts as unset, as in a copied .env.example. */
export function parseSettings(environment) {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
  throw new OperatorError(['Invalid settings (see .env.example):', ...problems].join('\n'));
}
