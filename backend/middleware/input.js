import express from 'express';
import { NUMERIC_ID } from '../../domain/numbers.js';
import {
  createInvalidInputError,
  createNotFoundError,
  createTooLargeError,
} from '../errors/apiError.js';
import { assertWithinJsonLimits } from './jsonLimits.js';

const UNSTORABLE_TEXT_MESSAGE = 'The text contains a character that cannot be stored.';

// PostgreSQL rejects NUL in text, and lone surrogates in jsonb.
function hasUnstorableText(value) {
  if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed();
  return value instanceof Object && Object.values(value).some(hasUnstorableText);
}

function rejectUnstorableBody(request, response, next) {
  if (hasUnstorableText(request.body)) throw createInvalidInputError(UNSTORABLE_TEXT_MESSAGE);
  next();
}

function verifyBody(request, response, bytes, charset) {
  if (charset !== 'utf-8') throw createInvalidInputError('The request must be in UTF-8.');
  assertWithinJsonLimits(bytes);
}

/** Parses a JSON body of at most `maxKilobytes`. Mount it on each route, after authentication. */
export function parseJsonBody(maxKilobytes = 32) {
  const maxBytes = maxKilobytes * 1024;
  // express.json reports an oversized body only after it has received all of it.
  function rejectOversizedBody(request, response, next) {
    if (Number(request.get('Content-Length')) > maxBytes) throw createTooLargeError();
    next();
  }
  const parseBody = express.json({ limit: maxBytes, verify: verifyBody });
  return [rejectOversizedBody, parseBody, rejectUnstorableBody];
}

export function rejectNulInUrl(request, response, next) {
  if (request.url.includes('%00')) throw createInvalidInputError(UNSTORABLE_TEXT_MESSAGE);
  next();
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
