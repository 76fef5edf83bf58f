import { CsvError, parse } from 'csv-parse/sync';
import { hasMotionOpening } from '../records/text.js';
import { mapColumns, MAX_HEADER_ROW } from './columns.js';
import { assertRowCount, MAX_ROW_COUNT } from './fileKinds.js';
import { UnreadableFileError } from './unreadableFileError.js';

const DELIMITERS = ['\t', ',', ';', '|'];
// The ASCII unit separator does not occur in text, so each line stays one cell.
const SINGLE_COLUMN_DELIMITER = '\u001f';
const MAX_SAMPLE_LINE_LENGTH = 10_000;
// Exports put an apostrophe before a cell that a spreadsheet would run as a formula.
const FORMULA_GUARD = /^'(?=\s*[=+\-@])/;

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

function createUnclosedQuoteError(row) {
  return new UnreadableFileError(`a quotation mark in row ${row} is never closed.`);
}

function parseRows(text, delimiter) {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      to: MAX_ROW_COUNT + 1,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') throw createUnclosedQuoteError(error.records + 1);
    throw new UnreadableFileError(`row ${error.records + 1} is not valid CSV (${error.code}).`);
  }
}

// With relax_quotes, a stray opening quote silently joins every line up to the next quote into one
// cell. A cell that really starts with a quotation mark has it doubled in `text`.
function hasStrayOpeningQuote(cell, text) {
  const firstLine = cell.match(/^"[^"\n]*\n/)?.[0];
  return firstLine !== undefined && !text.includes(`""${firstLine}`);
}

function detectDelimiter(text, aliases) {
  const [firstLine = ''] = readSampleLines(text);
  return (
    findHeaderDelimiter(text, aliases) ??
    findMajorityDelimiter(text) ??
    findBestDelimiter((delimiter) => countHeaderFields(firstLine.split(delimiter), aliases)) ??
    SINGLE_COLUMN_DELIMITER
  );
}

/** Reads CSV or TSV. Rows are numbered as a spreadsheet shows them, whatever lines they span. */
export function readDelimitedTable(text, aliases) {
  const cellRows = parseRows(text, detectDelimiter(text, aliases));
  assertRowCount(cellRows.length);
  const rows = cellRows.map((cells, index) => {
    const row = index + 1;
    if (cells.some((cell) => hasStrayOpeningQuote(cell, text))) throw createUnclosedQuoteError(row);
    return { row, cells: cells.map((cell) => cell.replace(FORMULA_GUARD, '')) };
  });
  return { rows };
}
