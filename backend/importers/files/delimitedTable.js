import { CsvError, parse } from 'csv-parse/sync';
import { hasMotionOpening } from '../records/text.js';
import { mapColumns, MAX_HEADER_ROW } from './columns.js';
import { UnreadableFileError } from './unreadableFileError.js';

const DELIMITERS = ['\t', ',', ';', '|'];
// The ASCII unit separator does not occur in text, so each line stays one cell.
const SINGLE_COLUMN_DELIMITER = '\u001f';
const MAX_SAMPLE_LINE_LENGTH = 10_000;

function findBestDelimiter(getScore) {
  const scores = DELIMITERS.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? DELIMITERS[scores.indexOf(bestScore)] : null;
}

function readSampleLines(text) {
  return text
    .split(/\n+/, MAX_HEADER_ROW)
    .map((line) => line.slice(0, MAX_SAMPLE_LINE_LENGTH))
    .filter((line) => line.trim());
}

function countHeaderFields(cells, aliases) {
  // A motion that lists "region, year, format" is not a header.
  if (cells.length < 2 || cells.some(hasMotionOpening)) return 0;
  return Object.keys(mapColumns(cells, aliases)).length;
}

/** Returns the delimiter that splits an early line into two or more known headers, or null. */
export function findHeaderDelimiter(text, aliases) {
  const lines = readSampleLines(text).filter((line) => !line.startsWith('\t\t'));
  return findBestDelimiter((delimiter) => {
    const fieldCounts = lines.map((line) => countHeaderFields(line.split(delimiter), aliases));
    return Math.max(...fieldCounts) - 1;
  });
}

// In prose a space follows a comma, or it groups thousands. Between cells neither is usual.
function findMajorityDelimiter(text) {
  const lines = readSampleLines(text);
  return findBestDelimiter((delimiter) => {
    const separator = new RegExp(`[${delimiter}](?! |\\d{3}\\b)`);
    return lines.filter((line) => separator.test(line)).length - lines.length / 2;
  });
}

/** Reads CSV or TSV. Rows are numbered as a spreadsheet shows them, whatever lines they span. */
export function readDelimitedTable(text, aliases) {
  try {
    const rows = parse(text, {
      delimiter:
        findHeaderDelimiter(text, aliases) ??
        findMajorityDelimiter(text) ??
        SINGLE_COLUMN_DELIMITER,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    });
    return { rows: rows.map((cells, index) => ({ row: index + 1, cells })) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_QUOTE_NOT_CLOSED'
        ? `a quotation mark in row ${error.records + 1} is never closed.`
        : `row ${error.records + 1} is not valid CSV (${error.code}).`;
    throw new UnreadableFileError(cause, { cause: error });
  }
}
