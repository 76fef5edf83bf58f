import { z } from 'zod';

const UNPRINTABLE_CHARACTER = /[^\P{Cc}\t\n\r]|\p{Surrogate}/u;

/** Bounds are refinements, which keeps them out of the JSON schema: some servers refuse them. */
export function createOutputTextSchema(minLength, maxLength) {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length >= minLength && text.length <= maxLength,
      `must have ${minLength} to ${maxLength} characters`,
    )
    .refine((text) => !UNPRINTABLE_CHARACTER.test(text), 'must be printable text');
}
