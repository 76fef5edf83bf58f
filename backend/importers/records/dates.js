import { DAY_MS } from '../../../domain/timeUnits.js';

export const MIN_YEAR = 1900;
// Later numbers in a name, as in "Cyberpunk 2077 Open", are not years.
export const MAX_YEAR = new Date().getUTCFullYear() + 5;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = new RegExp(`(?<![a-z])(${MONTHS.join('|')})`, 'i');
const YEAR_FIRST_DATE = /^(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})(?!\d)|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)(?!\d)/;
const SPREADSHEET_SERIAL = /^[2-5]\d{4}(\.\d+)?$/;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const UNIX_TIMESTAMP = /^\d{10}(\d{3})?$/;

function isPlausibleYear(year) {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Returns the first plausible four-digit year in `text`, or null. */
export function findYear(text) {
  const numbers = text.normalize('NFKC').match(/(?<!\d)\d{4}(?!\d)/g) ?? [];
  return numbers.map(Number).find(isPlausibleYear) ?? null;
}

function expandYear(year) {
  if (year >= 100) return year;
  return 2000 + year <= MAX_YEAR ? 2000 + year : 1900 + year;
}

function createDate(year, month, day) {
  if (!isPlausibleYear(year)) return { year: null, date: null };
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1;
  return { year, date: isValid ? date.toISOString().slice(0, 10) : null };
}

function parseTimestamp(milliseconds) {
  const date = new Date(milliseconds);
  return createDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

function matchNumbers(text, pattern) {
  return text.match(pattern)?.slice(1).filter(Boolean).map(Number);
}

function parseDateWithMonthName(text) {
  const month = MONTHS.indexOf(text.match(MONTH_NAME)?.[1].toLowerCase()) + 1;
  const [day, shortYear] = (text.match(/(?<![\d:])\d{1,2}(?![\d:])/g) ?? []).map(Number);
  const year = findYear(text) ?? (/^\d+-[a-z]+-\d\d$/i.test(text) ? expandYear(shortYear) : null);
  return createDate(year, month, day);
}

/** Returns 'dayFirst' or 'monthFirst' when `dateTexts` prove one order of 01/02/2024, else null. */
export function detectDateOrder(dateTexts) {
  const dates = dateTexts.map((text) => matchNumbers(text, YEAR_LAST_DATE)).filter(Boolean);
  const isDayFirst = dates.some(([first]) => first > 12);
  const isMonthFirst = dates.some(([, second]) => second > 12);
  if (isDayFirst === isMonthFirst) return null;
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns { year, date } with an ISO date. Either is null where `text` leaves it in doubt. */
export function parseDate(text, dateOrder) {
  if (SPREADSHEET_SERIAL.test(text)) {
    return parseTimestamp(SPREADSHEET_EPOCH_MS + Number(text) * DAY_MS);
  }
  if (UNIX_TIMESTAMP.test(text)) return parseTimestamp(Number(text.padEnd(13, '0')));

  const yearFirstNumbers = matchNumbers(text, YEAR_FIRST_DATE);
  if (yearFirstNumbers) return createDate(...yearFirstNumbers);

  const yearLastNumbers = matchNumbers(text, YEAR_LAST_DATE);
  if (!yearLastNumbers) return parseDateWithMonthName(text);
  const [first, second, year] = yearLastNumbers;
  if (dateOrder === 'dayFirst') return createDate(expandYear(year), second, first);
  if (dateOrder === 'monthFirst') return createDate(expandYear(year), first, second);
  return createDate(expandYear(year));
}
