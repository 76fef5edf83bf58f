import { z } from 'zod';
import { cleanLine } from '../../records/text.js';
import { parseJson } from './pageFormat.js';

export const MAX_ROUND_COUNT = 80;
const MAX_TOURNAMENT_COUNT = 1000;

const textSchema = z.string().max(500).transform(cleanLine);

// An API process parses this list, so its length is checked before any of its items.
const tournamentsSchema = z
  .array(z.unknown())
  .max(MAX_TOURNAMENT_COUNT)
  .pipe(z.array(z.object({ name: textSchema, slug: textSchema })));
const roundsSchema = z
  .array(
    z.object({
      seq: z.int().min(0).max(999),
      name: textSchema,
      abbreviation: textSchema,
      stage: z.enum(['P', 'E']),
      completed: z.boolean().default(false),
      break_category: textSchema.nullish(),
      starts_at: textSchema.nullish(),
    }),
  )
  .min(1)
  .max(MAX_ROUND_COUNT)
  .refine((rounds) => new Set(rounds.map(({ seq }) => seq)).size === rounds.length);
const breakCategoriesSchema = z.array(
  z.object({ url: textSchema, name: textSchema, break_size: z.int() }),
);

export function parseApiTournaments(body) {
  return parseJson(body, tournamentsSchema);
}

/** The schema drops each round's motions, which the API gives even when they are unreleased. */
export function parseApiRounds(body) {
  return parseJson(body, roundsSchema).map((round) => ({
    sequence: round.seq,
    name: round.name,
    abbreviation: round.abbreviation,
    stage: round.stage === 'P' ? 'preliminary' : 'elimination',
    isCompleted: round.completed,
    breakCategoryUrl: round.break_category,
    // Before 2.9, starts_at is a time of day.
    date: round.starts_at?.match(/^\d{4}-\d\d-\d\d/)?.[0],
  }));
}

export function parseApiBreakCategories(body) {
  return parseJson(body, breakCategoriesSchema).map((category) => ({
    url: category.url,
    name: category.name,
    breakSize: category.break_size,
  }));
}
