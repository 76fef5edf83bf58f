import { createInvalidInputError, createTooLargeError } from '../errors/apiError.js';

const MAX_DEPTH = 32;
// The largest list sync holds about 700,000 values.
const MAX_VALUE_COUNT = 1_000_000;
const [QUOTE, BACKSLASH, COMMA, OPEN_BRACKET, CLOSE_BRACKET, OPEN_BRACE, CLOSE_BRACE] =
  Buffer.from('"\\,[]{}');

/**
 * Throws if the UTF-8 JSON in `bytes` exceeds MAX_DEPTH or MAX_VALUE_COUNT. JSON.parse has no such
 * limits, and blocks the process for seconds on 16 MB of brackets or zeros.
 */
export function assertWithinJsonLimits(bytes) {
  let isInString = false;
  let depth = 0;
  let valueCount = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      isInString = !isInString;
    } else if (isInString) {
      if (byte === BACKSLASH) index += 1;
    } else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) {
      depth -= 1;
    } else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) {
      depth += 1;
      valueCount += 1;
    } else if (byte === COMMA) {
      valueCount += 1;
    }
    if (depth > MAX_DEPTH) throw createInvalidInputError('The request is nested too deeply.');
    if (valueCount > MAX_VALUE_COUNT) throw createTooLargeError();
  }
}
