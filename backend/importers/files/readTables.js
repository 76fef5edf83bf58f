import { decodeText } from './decodeText.js';
import { readDelimitedTable } from './delimitedTable.js';
import { readJsonLinesTables, readJsonTables } from './jsonTables.js';
import { readWorkbookTables } from './workbookTables.js';

function readRawTables({ kind, bytes }, aliases) {
  if (kind === 'workbook') return readWorkbookTables(bytes);
  const text = decodeText(bytes);
  if (kind === 'json') return readJsonTables(text);
  if (kind === 'jsonLines') return readJsonLinesTables(text);
  return [readDelimitedTable(text, aliases)];
}

function trimRows(rows) {
  return rows
    .map(({ row, cells }) => ({ row, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
}

/**
 * Returns [{ name, rows: [{ row, cells }] }] with trimmed text cells and no empty row or table.
 * Tables have a name only when the file holds several. `aliases` help to find a CSV's delimiter.
 */
export async function readTables(file, aliases) {
  const tables = (await readRawTables(file, aliases))
    .map(({ name, rows }) => ({ name, rows: trimRows(rows) }))
    .filter(({ rows }) => rows.length > 0);
  if (tables.length === 1) return [{ rows: tables[0].rows }];
  return tables.map(({ name, rows }) => ({
    name,
    rows: rows.map(({ row, cells }) => ({ row: `${row} of "${name}"`, cells })),
  }));
}
