import path from 'node:path';
import { UnreadableFileError } from './unreadableFileError.js';

export const MAX_FILE_BYTES = 250_000_000;
// A row takes about 1.5 kB of the import command's 4 GB heap.
export const MAX_ROW_COUNT = 2_000_000;

const KINDS_BY_EXTENSION = new Map([
  ['csv', 'delimited'],
  ['tsv', 'delimited'],
  ['xlsx', 'workbook'],
  ['json', 'json'],
  ['jsonl', 'jsonLines'],
  ['ndjson', 'jsonLines'],
  ['txt', 'text'],
]);

const KINDS_BY_MEDIA_TYPE = [
  [/spreadsheetml/, 'workbook'],
  [/ndjson|jsonl/, 'jsonLines'],
  [/json/, 'json'],
  [/csv|tab-separated/, 'delimited'],
];

// As in /export?format=csv, /pub?output=xlsx and /gviz/tq?tqx=out:csv.
const EXPORT_PARAMETERS = ['format', 'output', 'exportFormat', 'tqx'];

/** Returns the kind of file that the extension of `fileName` stands for, or undefined. */
export function findKindByName(fileName) {
  return KINDS_BY_EXTENSION.get(path.extname(fileName).slice(1).toLowerCase());
}

export function findKindByUrl(url) {
  const exportKind = EXPORT_PARAMETERS.map((name) => url.searchParams.get(name) ?? '')
    .map((value) => KINDS_BY_EXTENSION.get(value.replace(/^out:/, '').toLowerCase()))
    .find(Boolean);
  return exportKind ?? findKindByName(url.pathname);
}

export function findKindByMediaType(mediaType) {
  return KINDS_BY_MEDIA_TYPE.find(([pattern]) => pattern.test(mediaType))?.[1];
}

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw new UnreadableFileError(`it is larger than ${MAX_FILE_BYTES / 1e6} MB. Split it.`);
  }
}

export function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new UnreadableFileError(
      `it has more than ${MAX_ROW_COUNT / 1e6} million rows. Split it.`,
    );
  }
}
