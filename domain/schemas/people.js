import { z } from 'zod';
import { isSearchable, MIN_SEARCH_LENGTH } from '../catalogue/limits.js';
import { NUMERIC_ID } from '../numbers.js';
import { MAX_EMAIL_LENGTH } from './accounts.js';
import { tournamentQuerySchema } from './library.js';

const MAX_NAME_LENGTH = 150;
const MAX_DETAILS_LENGTH = 2000;
const MAX_RECORD_COUNT = 100;
const SHORT_SEARCH_MESSAGE = `Type at least ${MIN_SEARCH_LENGTH} characters.`;
const INVALID_EMAIL_MESSAGE = 'Enter a valid email address, or leave this empty.';

function createTextSchema(maxLength) {
  return z
    .string({ error: 'Fill in this field.' })
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

const personIdSchema = z.string({ error: 'That is not a record.' }).regex(NUMERIC_ID);

export const peopleQuerySchema = tournamentQuerySchema
  .extend({ role: z.enum(['Debater', 'Judge'], 'Choose Debater or Judge.').optional() })
  .refine(({ q = '' }) => isSearchable(q), { error: SHORT_SEARCH_MESSAGE, path: ['q'] });

export const recordRequestSchema = z
  .object(
    {
      personId: personIdSchema.optional(),
      kind: z.enum(['Correction', 'Removal'], 'Choose a correction or a removal.'),
      name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the name as it appears on the tab.'),
      details: createTextSchema(MAX_DETAILS_LENGTH).default(''),
      email: createTextSchema(MAX_EMAIL_LENGTH)
        .refine((email) => email === '' || z.regexes.email.test(email), INVALID_EMAIL_MESSAGE)
        .default(''),
    },
    { error: 'Fill in the request.' },
  )
  .refine(({ kind, details }) => kind === 'Removal' || details !== '', {
    error: 'Say what should be corrected.',
    path: ['details'],
  });

export const correctionSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH).default(''),
    institution: createTextSchema(MAX_NAME_LENGTH).default(''),
  })
  .refine(({ name, institution }) => name !== '' || institution !== '', {
    error: 'Enter the correct name or institution.',
    path: ['name'],
  });

const personIdsSchema = z
  .array(personIdSchema, {
    error: `Choose from 1 to ${MAX_RECORD_COUNT} records.`,
  })
  .min(1)
  .max(MAX_RECORD_COUNT);

export const recordDecisionSchema = z.discriminatedUnion(
  'action',
  [
    z.object({ action: z.literal('remove'), personIds: personIdsSchema }),
    correctionSchema.safeExtend({ action: z.literal('correct'), personIds: personIdsSchema }),
    z.object({ action: z.literal('close') }),
  ],
  { error: 'Choose remove, correct or close.' },
);
