import { z } from 'zod';
import { FORMATS, LEVELS, REGIONS } from '../facets.js';
import { parseTabAddress, removePrivateKeys } from '../tabs/tabAddress.js';

const MAX_URL_LENGTH = 2000;
const MAX_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 1000;
const MIN_YEAR = 1990;
const MAX_YEAR = new Date().getFullYear() + 2;

const URL_MESSAGE = 'Enter a link to the tab, like https://tab.example.org/open2026.';
const NAME_MESSAGE = "Enter the tournament's name.";
const YEAR_MESSAGE = `Enter a year from ${MIN_YEAR} to ${MAX_YEAR}.`;
const REASON_MESSAGE = 'Give a reason that the contributor can act on.';

function createTextSchema(maxLength, typeMessage = 'Enter text.') {
  return z
    .string(typeMessage)
    .overwrite(removePrivateKeys)
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** The form sends the parsed values, so a private key in a link never leaves the device. */
export const submissionSchema = z.object({
  url: z
    .string(URL_MESSAGE)
    .max(MAX_URL_LENGTH, URL_MESSAGE)
    .refine(parseTabAddress, URL_MESSAGE)
    .transform((text) => parseTabAddress(text).url),
  tournamentName: createOptionalTextSchema(MAX_NAME_LENGTH),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export const approvalSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, NAME_MESSAGE).regex(/[\p{L}\p{N}]/u, NAME_MESSAGE),
  year: z.coerce.number(YEAR_MESSAGE).int().min(MIN_YEAR).max(MAX_YEAR),
  format: z.enum(FORMATS, 'Choose a format.'),
  level: z.enum(LEVELS, 'Choose a level from the list.').nullable().default(null),
  region: z.enum(REGIONS, 'Choose a region from the list.').nullable().default(null),
});

export const rejectionSchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH, REASON_MESSAGE).min(1, REASON_MESSAGE),
});
