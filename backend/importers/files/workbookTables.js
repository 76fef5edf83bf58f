import { UnreadableFileError } from './unreadableFileError.js';

// A cell formatted as a time or duration arrives as a Date on the spreadsheet's day zero, in 1899.
function formatCell(value) {
  if (!(value instanceof Date)) return String(value ?? '');
  const timestamp = value.toJSON() ?? '';
  return value.getUTCFullYear() < 1900 ? timestamp.slice(11, 19) : timestamp.slice(0, 10);
}

export async function readWorkbookTables(bytes) {
  // Loaded on demand to keep the command's start-up short.
  const { default: readWorkbook } = await import('read-excel-file/node');
  const sheets = await readWorkbook(bytes).catch((error) => {
    throw new UnreadableFileError(`it is not a readable xlsx workbook (${error.message}).`, {
      cause: error,
    });
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((values, index) => ({ row: index + 1, cells: values.map(formatCell) })),
  }));
}
