import { decodeText } from './decodeText.js';
import { readDelimitedTable } from './delimitedTable.js';
import { readJsonLinesTables, readJsonTables } from './jsonTables.js';

async function readRawTables({ kind, bytes }, aliases) {
  if (kind === 'workbook') {
    // Loaded on demand to keep the command's start-up short.
    const { readWorkbookTables } = await import('./workbookTables.js');
    return readWorkbookTables(bytes);
  }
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
 * Returns [{ name, parentName, rows: [{ row, cells }] }] with trimmed text cells and no empty row or
 * table. Tables have names only when the file holds several. `aliases` help to find a CSV's delimiter.
 */
export async function readTables(file, aliases) {
  const tables = (await readRawTables(file, aliases))
    .map((table) => ({ ...table, rows: trimRows(table.rows) }))
    .filter(({ rows }) => rows.length > 0);
  if (tables.length === 1) return [{ rows: tables[0].rows }];
  return tables.map(({ name, parentName, rows }) => ({
    name,
    parentName,
    rows: rows.map(({ row, cells }) => ({ row: `${row} of "${name}"`, cells })),
  }));
}
