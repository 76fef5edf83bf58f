import express from 'express';
import { NUMERIC_ID } from '../../domain/numbers.js';
import { createInvalidInputError, createNotFoundError } from '../errors/apiError.js';
import { assertWithinJsonLimits } from './jsonLimits.js';

const UNSTORABLE_TEXT_MESSAGE = 'The text contains a character that cannot be stored.';

// PostgreSQL rejects NUL in text, and lone surrogates in jsonb.
function rejectUnstorableText(key, value) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new SyntaxError(UNSTORABLE_TEXT_MESSAGE);
  }
  return value;
}

function verifyBody(request, response, bytes, charset) {
  if (charset !== 'utf-8') throw createInvalidInputError('The request must be in UTF-8.');
  assertWithinJsonLimits(bytes);
}

/** Parses a JSON body of at most `limit`. Mount it on each route, after authentication. */
export function parseJsonBody(limit = '32kb') {
  const parseBody = express.json({ limit, verify: verifyBody, reviver: rejectUnstorableText });
  return (request, response, next) => {
    parseBody(request, response, (error) => {
      const isUnstorable = error?.message === UNSTORABLE_TEXT_MESSAGE;
      next(isUnstorable ? createInvalidInputError(UNSTORABLE_TEXT_MESSAGE) : error);
    });
  };
}

export function rejectNulInUrl(request, response, next) {
  next(request.url.includes('%00') ? createInvalidInputError(UNSTORABLE_TEXT_MESSAGE) : undefined);
}

/** Returns `value` parsed by the zod `schema`, or throws a 400 that names the first bad field. */
export function parseInput(schema, value) {
  const result = schema.safeParse(value ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createInvalidInputError(issue.message, issue.path.join('.') || undefined);
}

/** Returns `value` if it can be a bigint key, or throws a 404 for `resourceName`. */
export function parseNumericId(value, resourceName) {
  if (!NUMERIC_ID.test(value)) throw createNotFoundError(resourceName);
  return value;
}
