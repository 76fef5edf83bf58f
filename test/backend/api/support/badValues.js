import { gzipSync } from 'node:zlib';
import fc from 'fast-check';

const WRONG_TYPES = [
  undefined,
  null,
  true,
  0,
  '',
  [],
  {},
  [null],
  [[]],
  ['a', 'b'],
  { length: 1 },
  { toString: 1, valueOf: 1 },
];
const EXTREME_NUMBERS = [
  -1,
  0.5,
  2 ** 15,
  2 ** 31,
  2 ** 53 - 1,
  1 - 2 ** 53,
  2 ** 63,
  1e308,
  '9'.repeat(18),
  '9'.repeat(400),
  'NaN',
  'Infinity',
];
const EXTREME_TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2025-02-30T00:00:00Z'];
const OBJECT_KEYS = ['__proto__', 'constructor'];
const TEXT_FRAGMENTS = [
  ...'"\'\\%_*(:/ \n',
  '\u0301',
  '\u202e',
  '\ufdfa',
  'İ',
  '税',
  '🐈',
  '$1',
  'THW',
  'kite',
  'a'.repeat(140),
];

const unusualTextArbitrary = fc.string({
  unit: fc.constantFrom(...TEXT_FRAGMENTS),
  minLength: 1,
  maxLength: 5,
});

export const BAD_VALUE_ARBITRARIES = {
  'a wrong type': fc.constantFrom(...WRONG_TYPES),
  'an extreme number or time': fc.constantFrom(...EXTREME_NUMBERS, ...EXTREME_TIMES),
  'unusual text': fc.oneof(unusualTextArbitrary, fc.constantFrom(...OBJECT_KEYS)),
  NUL: unusualTextArbitrary.map((text) => `${text}\0`),
  'a lone surrogate': fc
    .tuple(unusualTextArbitrary, fc.constantFrom('\ud800', '\udfff'))
    .map((parts) => parts.join('')),
  'deep nesting': fc
    .integer({ min: 20, max: 1000 })
    .map((depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth))),
};

function addJsonProperty(json, valueJson) {
  return `{"extra":${valueJson},${json.slice(1)}`;
}

/** Each turns the text of a valid JSON object into the { rawBody, headers } of a bad request. */
export const BODY_CORRUPTIONS = {
  'no body': () => ({ rawBody: '' }),
  'an array': (json) => ({ rawBody: `[${json}]` }),
  'truncated JSON': (json) => ({ rawBody: json.slice(0, -1) }),
  NUL: (json) => ({ rawBody: addJsonProperty(json, '"\\u0000"') }),
  'a lone surrogate': (json) => ({ rawBody: addJsonProperty(json, '"\\ud800"') }),
  'a depth of 33': (json) => ({ rawBody: addJsonProperty(json, '['.repeat(32) + ']'.repeat(32)) }),
  'another media type': (json) => ({ rawBody: json, headers: { 'Content-Type': 'text/plain' } }),
  'UTF-16': (json) => ({
    rawBody: Buffer.from(json, 'utf16le'),
    headers: { 'Content-Type': 'application/json; charset=utf-16le' },
  }),
  'truncated gzip': (json) => ({
    rawBody: gzipSync(json).subarray(0, -12),
    headers: { 'Content-Encoding': 'gzip' },
  }),
  'an unknown encoding': (json) => ({ rawBody: json, headers: { 'Content-Encoding': 'rot13' } }),
};

// An incomplete escape, invalid UTF-8, an encoded lone surrogate, and NUL.
export const MALFORMED_URL_TEXTS = ['%', '%ff%fe', '%ed%a0%80', '%00'];
