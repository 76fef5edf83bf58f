import { hash } from 'node:crypto';
import { crc32 } from 'node:zlib';

const OPENING_TERM_COUNT = 8;
const CLOSING_TERM_COUNT = 5;
const RECORD_KEY_LENGTH = 12;

/** Returns 32-bit hashes of both ends of a motion's `terms`. Retyping seldom changes both ends. */
export function createSignatures(terms) {
  return [
    crc32(`^${terms.slice(0, OPENING_TERM_COUNT).join(' ')}`) | 0,
    crc32(`${terms.slice(-CLOSING_TERM_COUNT).join(' ')}$`) | 0,
  ];
}

/** Identifies a source's row within its tournament. Keys are stored, so this must not change. */
export function createRecordKey(roundLabel, terms) {
  return hash('sha1', `${roundLabel}\n${terms.join(' ')}`, 'base64url').slice(0, RECORD_KEY_LENGTH);
}
