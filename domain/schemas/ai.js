import { z } from 'zod';
import {
  GENERATION_FORMATS,
  MAX_GENERATED_MOTIONS,
  REPORT_REASON_LABELS,
  SIDE_LABELS,
} from '../ai/options.js';
import { LEVELS, TOPICS } from '../facets.js';

const MAX_REPORT_NOTE_LENGTH = 1000;

export const argumentRequestSchema = z.object({
  motionId: z.string({ error: 'Choose a motion.' }),
  side: z.enum(Object.keys(SIDE_LABELS), { error: 'Choose a side: Prop or Opp.' }),
  regenerate: z.boolean({ error: 'Set regenerate to true or false.' }).default(false),
});

export const motionRequestSchema = z.object({
  topicAreas: z
    .array(z.unknown(), { error: 'Choose at least one topic area.' })
    .min(1)
    .max(TOPICS.length, 'Choose each topic area once.')
    .pipe(z.array(z.enum(TOPICS, { error: `Choose topic areas from: ${TOPICS.join(', ')}.` })))
    .transform((topics) => [...new Set(topics)]),
  format: z.enum(GENERATION_FORMATS, {
    error: `Choose a format from: ${GENERATION_FORMATS.join(', ')}.`,
  }),
  level: z.enum(LEVELS, { error: `Choose a level from: ${LEVELS.join(', ')}.` }),
  count: z
    .int({ error: `Ask for 1 to ${MAX_GENERATED_MOTIONS} motions.` })
    .min(1)
    .max(MAX_GENERATED_MOTIONS),
});

export const reportFormSchema = z.object({
  reason: z.enum(Object.keys(REPORT_REASON_LABELS), { error: 'Choose what is wrong.' }),
  note: z
    .string({ error: `A note can have up to ${MAX_REPORT_NOTE_LENGTH} characters.` })
    .trim()
    .max(MAX_REPORT_NOTE_LENGTH)
    .default(''),
});

/** `outputId` is the id of an argument set or of a generated motion. */
export const reportSchema = reportFormSchema.extend({
  outputId: z.uuid({ error: 'Choose the AI output to report.' }),
});
