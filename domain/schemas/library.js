import { z } from 'zod';
import {
  isSearchable,
  MAX_DRAFT_COUNT,
  MAX_DRAFT_LENGTH,
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
} from '../catalogue/limits.js';
import { FORMATS, LEVELS, REGIONS, TOPICS, UNKNOWN_FACET_VALUE, WORDINGS } from '../facets.js';

const MAX_SEED_LENGTH = 64;

/** A query parameter is a string when given once and an array when repeated. */
function createFacetSchema(label, values) {
  const valueSchema = z.enum(values, { error: `Choose a ${label} from: ${values.join(', ')}.` });
  return z.preprocess((value) => [value].flat(), z.array(valueSchema)).optional();
}

const searchTextSchema = z
  .string({ error: 'Give one search at a time.' })
  .trim()
  .max(MAX_SEARCH_LENGTH, `A search can have up to ${MAX_SEARCH_LENGTH} characters.`);
const pageSchema = z.coerce
  .number({ error: 'The page must be a whole number, from 1.' })
  .int()
  .min(1)
  .optional();
const yearSchema = z.coerce
  .number({ error: 'A year has four digits, such as 2024.' })
  .int()
  .min(1000)
  .max(9999)
  .optional();
const flagSchema = z
  .stringbool({ truthy: ['true'], falsy: ['false'], error: 'Choose true or false.' })
  .optional();

export const motionQuerySchema = z.object({
  q: searchTextSchema
    .refine((q) => q === '' || isSearchable(q), `Type at least ${MIN_SEARCH_LENGTH} characters.`)
    .optional(),
  searchIn: z.enum(['motions', 'infoslides'], 'Search in motions or in infoslides.').optional(),
  format: createFacetSchema('format', FORMATS),
  level: createFacetSchema('level', [...LEVELS, UNKNOWN_FACET_VALUE]),
  region: createFacetSchema('region', [...REGIONS, UNKNOWN_FACET_VALUE]),
  topic: createFacetSchema('topic', [...TOPICS, UNKNOWN_FACET_VALUE]),
  wording: createFacetSchema('wording', WORDINGS),
  yearFrom: yearSchema,
  yearTo: yearSchema,
  hasInfoslide: flagSchema,
  hasResults: flagSchema,
  hasVideo: flagSchema,
  page: pageSchema,
  seed: z
    .string({ error: `Give one seed, of up to ${MAX_SEED_LENGTH} characters.` })
    .max(MAX_SEED_LENGTH)
    .optional(),
});

export const pageQuerySchema = z.object({ page: pageSchema.default(1) });

export const tournamentQuerySchema = z.object({
  q: searchTextSchema.optional(),
  page: pageSchema,
});

const draftSchema = z
  .string({ error: 'Each draft must be text.' })
  .trim()
  .min(1, 'A draft cannot be empty.')
  .max(MAX_DRAFT_LENGTH, `A draft can have up to ${MAX_DRAFT_LENGTH} characters.`);

export const draftCheckSchema = z.object(
  {
    // The count is checked first, because zod collects an issue for every invalid element.
    texts: z
      .array(z.unknown(), { error: 'Paste at least one draft.' })
      .min(1)
      .max(MAX_DRAFT_COUNT, `You can check up to ${MAX_DRAFT_COUNT} drafts at a time.`)
      .pipe(z.array(draftSchema)),
  },
  { error: 'Paste at least one draft.' },
);
