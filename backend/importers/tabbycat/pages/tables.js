import { z } from 'zod';
import { cleanLine } from '../../records/text.js';
import { PageFormatError, parseJson } from './pageFormat.js';

const MAX_ROW_COUNT = 5000;
const MAX_COLUMN_COUNT = 100;
const MAX_CELL_HTML_LENGTH = 20_000;
const MAX_NAME_LENGTH = 200;

// Recent releases put the tables in a JSON script element, earlier ones inline in window.vueData.
const JSON_ELEMENT = /<script id="vue-tables-data" type="application\/json">([^<]*)/;
const INLINE_ASSIGNMENT = /tablesData: (\[[^\n]*)/;

// Before 2.7 names are not escaped, so only Tabbycat's own tags and Django's escapes are markup.
const CELL_TAG = /<\/?(?:small|em|i|span|strong|div)\b[^<>]*>/g;
const ESCAPE = /&(?:amp|lt|gt|quot|#x27|#39);/g;
const CHARACTERS_BY_ESCAPE = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#x27;': "'",
  '&#39;': "'",
};
const WITHHELD_TEXT = /^(?:—?|(?:<em>)?(?:redacted|anonymous)(?:<\/em>)?)$/i;
const TEAM_RECORD_PATH = /\/participants\/team\/(\d{1,10})\//;

const htmlSchema = z.coerce.string().max(MAX_CELL_HTML_LENGTH).nullish();
const popoverSchema = z.object({
  content: z.array(z.object({ text: htmlSchema, link: htmlSchema })),
});
const cellSchema = z.object({
  text: htmlSchema,
  subtext: htmlSchema,
  sort: z.unknown().optional(),
  popover: popoverSchema.nullish(),
});
const tableSchema = z
  .object({
    head: z
      .array(z.object({ key: htmlSchema, title: htmlSchema, tooltip: htmlSchema }))
      .max(MAX_COLUMN_COUNT),
    data: z.array(z.array(cellSchema)).max(MAX_ROW_COUNT),
  })
  .refine(({ head, data }) => data.every((row) => row.length === head.length));

/** Returns the page's tables, each as { head, data }. */
export function parseTables(html) {
  const json = (html.match(JSON_ELEMENT) ?? html.match(INLINE_ASSIGNMENT))?.[1] ?? '';
  return parseJson(json.slice(0, json.lastIndexOf(']') + 1), z.array(tableSchema).min(1));
}

/** Returns the index of the column with `key`, or -1. */
export function findColumn(table, key) {
  return table.head.findIndex((column) => column.key === key);
}

export function requireColumn(table, key) {
  const index = findColumn(table, key);
  if (index === -1) throw new PageFormatError(`The table has no column with key=${key}`);
  return index;
}

// Up to 2.6 a title is its key in title case: "Og" for "OG", and "Adjudicators" for a built-in key.
function isLabelledColumn({ key, title, tooltip }) {
  if (!key || !title || tooltip) return false;
  const isLowerCaseKey = key === key.toLowerCase();
  return isLowerCaseKey ? key === title : key.toLowerCase() === title.toLowerCase();
}

/** Returns the { index, label } of round and side columns, which alone have just a title as key. */
export function findLabelledColumns(table) {
  return table.head.flatMap((column, index) =>
    isLabelledColumn(column) ? [{ index, label: decodeCellHtml(column.key) }] : [],
  );
}

export function decodeCellHtml(html) {
  const text = (html ?? '').replace(CELL_TAG, '');
  return cleanLine(text.replace(ESCAPE, (escape) => CHARACTERS_BY_ESCAPE[escape]));
}

/** Returns the name in `cell`, or null when the cell is absent, blank or redacted. */
export function readName(cell) {
  const name = decodeCellHtml(cell?.text);
  return WITHHELD_TEXT.test(name) || name.length > MAX_NAME_LENGTH ? null : name;
}

/** Returns the site's id of the team in `cell`, or null when the cell has no link to its record. */
export function readTeamSiteId(cell) {
  const matches = cell.popover?.content.map(({ link }) => link?.match(TEAM_RECORD_PATH));
  return matches?.find(Boolean)?.[1] ?? null;
}

/** Returns the number shown in `cell`, such as 9 for the tied rank "9=", or null. */
export function readNumber(cell) {
  const match = decodeCellHtml(cell?.text).match(/^(\d{1,4}(?:\.\d+)?)=?$/);
  return match ? Number(match[1]) : null;
}

/** Returns a result cell's sort key: 0 for no result, else 1 for the worst result and upwards. */
export function readResultCode(cell) {
  return Number.isInteger(cell.sort) ? cell.sort : 0;
}

/** Tabbycat lists tied and unranked rows in any order, which must not count as a change. */
export function sortByContent(items) {
  return items
    .map((item) => ({ item, json: JSON.stringify(item) }))
    .sort((left, right) => (left.json < right.json ? -1 : 1))
    .map(({ item }) => item);
}
