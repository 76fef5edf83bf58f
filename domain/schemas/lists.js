import { z } from 'zod';
import { FORMATS } from '../facets.js';
import { findDescriptionError, findNameError, normalizeListText } from '../lists/listDetails.js';

const MAX_ID_LENGTH = 64;
const MAX_LABEL_LENGTH = 1000;
const MAX_TOPIC_COUNT = 20;
const MAX_TEXT_LENGTH = 5000;
const MAX_INFOSLIDE_LENGTH = 40_000;
const MAX_SENT_LIST_COUNT = 1000;
const MAX_SENT_ITEM_COUNT = 30_000;
const EARLIEST_TIME = Date.UTC(1900, 0, 1);

function createListTextSchema(findError) {
  return z
    .string({ error: "A list's name and description must be text." })
    .max(MAX_TEXT_LENGTH, { error: 'That is far too long.', abort: true })
    .overwrite(normalizeListText)
    .refine((text) => !findError(text), { error: ({ input }) => findError(input) });
}

function countItems(lists) {
  return lists.reduce((sum, list) => sum + (Array.isArray(list?.items) ? list.items.length : 0), 0);
}

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const labelSchema = z.string().max(MAX_LABEL_LENGTH);
const timestampSchema = z.iso
  .datetime({ offset: true, error: 'A time must look like 2025-03-01T09:30:00.000Z.' })
  .refine((text) => Date.parse(text) >= EARLIEST_TIME, 'A time cannot be before 1900.')
  .transform((text) => new Date(text).toISOString());

const motionCopySchema = z.object({
  id: idSchema.nullish(),
  text: z
    .string({ error: 'A saved motion needs its text.' })
    .min(1)
    .max(MAX_TEXT_LENGTH, 'That motion is too long to save.'),
  infoslide: z.string().max(MAX_INFOSLIDE_LENGTH, 'That infoslide is too long to save.').nullish(),
  tournamentId: idSchema.nullish(),
  tournamentName: labelSchema.nullish(),
  roundLabel: labelSchema.nullish(),
  roundOrder: z.int().nullish(),
  format: z.enum(FORMATS).nullish(),
  topicTypes: z.array(z.unknown()).max(MAX_TOPIC_COUNT).pipe(z.array(labelSchema)).nullish(),
  region: labelSchema.min(1).nullish(),
  level: labelSchema.min(1).nullish(),
  year: z.int().nullish(),
  source: z.enum(['Tab', 'Generated']).nullish(),
});

const itemSchema = z
  .object({
    motionId: idSchema.nullable().default(null),
    generatedMotionId: idSchema.nullable().default(null),
    position: z.int({ error: "A saved motion's position must be a whole number." }),
    addedAt: timestampSchema,
    updatedAt: timestampSchema,
    removedAt: timestampSchema.nullable().default(null),
    motion: motionCopySchema.nullable().default(null),
  })
  .refine((item) => Boolean(item.motionId) !== Boolean(item.generatedMotionId), {
    path: ['motionId'],
    error: 'A saved motion is either from the library or generated.',
  })
  .refine((item) => item.motion || item.removedAt, {
    path: ['motion'],
    error: 'A saved motion needs its text.',
  });

export const listIdSchema = z.guid({ error: "A list's id must be a UUID." }).toLowerCase();

export const listDetailsSchema = z.object({
  name: createListTextSchema(findNameError),
  description: createListTextSchema(findDescriptionError)
    .nullish()
    .transform((description) => description || null),
});

const listSchema = listDetailsSchema.extend({
  id: listIdSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable().default(null),
  items: z.array(itemSchema).default([]),
});

export const listSyncSchema = z.object({
  // Sizes are checked first, because zod collects an issue for every invalid element.
  lists: z
    .array(z.unknown(), { error: 'Send the changed lists, or none.' })
    .max(MAX_SENT_LIST_COUNT, 'That is more lists than can be sent at once.')
    .refine(
      (lists) => countItems(lists) <= MAX_SENT_ITEM_COUNT,
      'That is more motions than can be sent at once.',
    )
    .pipe(z.array(listSchema)),
  cursor: z.iso.datetime({ error: 'Send the cursor of an earlier sync, or none.' }).nullish(),
});
