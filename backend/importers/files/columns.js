// Titles and export details may stand above the header.
export const MAX_HEADER_ROW = 30;
const MAX_HEADER_LENGTH = 200;

/** Returns `header` without case, accents, spacing or punctuation: the form that aliases take. */
function normalizeHeader(header) {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

// "Topic 1" and "Topic 2" are both columns of the alias "topic".
function findAliasIndexes(headers, alias) {
  const name = normalizeHeader(alias);
  return headers.flatMap((header, index) =>
    header === name || header?.replace(/\d$/, '') === name ? [index] : [],
  );
}

/** Returns aliases from comma-separated `headersByField`. `columns` ({ field: header }) choose first. */
export function buildAliases(headersByField, columns) {
  const chosenAliases = Object.entries(columns).map(([field, header]) => [field, [header]]);
  const usualAliases = Object.entries(headersByField)
    .filter(([field]) => !(field in columns))
    .map(([field, headers]) => [field, headers.split(/,\s+/)]);
  return Object.fromEntries([...chosenAliases, ...usualAliases]);
}

/**
 * Returns { field: [columnIndex] } for the fields of `aliases` ({ field: [header] }) that `cells`
 * name. Earlier fields choose first, and each takes its earliest alias that is still free.
 */
export function mapColumns(cells, aliases) {
  const headers = cells.map(normalizeHeader);
  const columns = {};
  for (const [field, fieldAliases] of Object.entries(aliases)) {
    const indexes = fieldAliases
      .map((alias) => findAliasIndexes(headers, alias))
      .find((aliasIndexes) => aliasIndexes.length > 0);
    if (!indexes) continue;
    columns[field] = indexes;
    for (const index of indexes) headers[index] = null;
  }
  return columns;
}

/**
 * Finds the row of `table` that names one of `keyFields` and the most other fields.
 * Returns { cells, columns, dataRows }, or null when no row names any of `keyFields`.
 */
export function findHeader(table, aliases, keyFields) {
  const countFields = ({ columns }) => Object.keys(columns).length;
  const countCells = ({ cells }) => cells.filter(Boolean).length;
  const [header] = table.rows
    .slice(0, MAX_HEADER_ROW)
    .map(({ cells }, index) => ({ cells, index, columns: mapColumns(cells, aliases) }))
    .filter(({ columns }) => keyFields.some((field) => field in columns))
    .sort(
      (left, right) =>
        countFields(right) - countFields(left) || countCells(right) - countCells(left),
    );
  if (!header) return null;
  const { cells, columns, index } = header;
  return { cells, columns, dataRows: table.rows.slice(index + 1) };
}

/** Returns the reason to skip a row with more than `columnCount` cells, or null. */
export function findExtraCellsReason(cells, columnCount) {
  if (cells.findLastIndex(Boolean) < columnCount) return null;
  return 'it has more cells than the header; put text with a separator in quotes';
}

/** Returns the first non-empty cell among a field's column `indexes`, or undefined. */
export function getCell(cells, indexes) {
  return cells[indexes?.find((index) => cells[index])];
}
