import { z } from 'zod';

export const MAX_SLOT_COUNT = 30;
export const MAX_PREP_SECONDS = 7200;
export const MAX_TYPED_MOTION_LENGTH = 1000;
const MIN_SLOT_SECONDS = 30;
const MAX_SLOT_SECONDS = 1200;
const MAX_NAME_LENGTH = 60;

const SLOT_LENGTH_MESSAGE = 'A speech lasts from 0:30 to 20:00.';

const secondsSchema = z.int('Use whole minutes and seconds.').min(0, 'Use 0:00 or more.');

function createNameSchema(emptyMessage) {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);
}

export const slotSchema = z
  .object({
    name: createNameSchema('Give this speech a name.'),
    side: z.string(),
    seconds: secondsSchema
      .min(MIN_SLOT_SECONDS, SLOT_LENGTH_MESSAGE)
      .max(MAX_SLOT_SECONDS, SLOT_LENGTH_MESSAGE),
    allowsPois: z.boolean(),
    protectedStart: secondsSchema,
    protectedEnd: secondsSchema,
    warningSeconds: secondsSchema,
  })
  .refine((slot) => !slot.allowsPois || slot.protectedStart + slot.protectedEnd < slot.seconds, {
    path: ['protectedEnd'],
    error:
      'Protected time must leave part of the speech open. Shorten it, or turn off points of information.',
  })
  .refine((slot) => slot.allowsPois || slot.warningSeconds < slot.seconds, {
    path: ['warningSeconds'],
    error: 'The warning must be shorter than the speech.',
  });

export const formatSchema = z.object({
  name: createNameSchema('Give this format a name.'),
  prepSeconds: secondsSchema.max(MAX_PREP_SECONDS, 'Prep lasts at most 120 minutes.'),
  slots: z
    .array(slotSchema)
    .min(1, 'Add at least one speech.')
    .max(MAX_SLOT_COUNT, `A format has at most ${MAX_SLOT_COUNT} speeches.`),
});
