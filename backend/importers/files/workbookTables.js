// Unlike the Node entry point, this one inflates no entry beyond the size that it declares.
import readWorkbook from 'read-excel-file/universal';
import { MAX_FILE_BYTES } from './fileKinds.js';
import { UnreadableFileError } from './unreadableFileError.js';
import { measureUncompressedSize, readMergedRanges } from './workbookArchive.js';

// A cell formatted as a time or duration arrives as a Date on the spreadsheet's day zero, in 1899.
function formatCell(value) {
  if (!(value instanceof Date)) return String(value ?? '');
  const timestamp = value.toJSON() ?? '';
  return value.getUTCFullYear() < 1900 ? timestamp.slice(11, 19) : timestamp.slice(0, 10);
}

// Only a range's first column is filled, so that a title across the sheet stays one cell.
function fillMergedCells(data, mergedRanges = []) {
  for (const { columnIndex, firstRow, lastRow } of mergedRanges) {
    const [firstValues, ...otherRows] = data.slice(firstRow - 1, lastRow);
    if (firstValues?.[columnIndex] === undefined) continue;
    for (const values of otherRows) values[columnIndex] = firstValues[columnIndex];
  }
}

async function readSheets(bytes) {
  if (measureUncompressedSize(bytes) > MAX_FILE_BYTES) {
    throw new RangeError(
      `it is larger than ${MAX_FILE_BYTES / 1e6} MB uncompressed; save it as CSV`,
    );
  }
  const sheets = await readWorkbook(bytes);
  const rangesBySheet = readMergedRanges(bytes);
  for (const { sheet, data } of sheets) fillMergedCells(data, rangesBySheet.get(sheet));
  return sheets;
}

export async function readWorkbookTables(bytes) {
  const sheets = await readSheets(bytes).catch((error) => {
    throw new UnreadableFileError(`it is not a readable xlsx workbook (${error.message}).`, {
      cause: error,
    });
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((values, index) => ({ row: index + 1, cells: values.map(formatCell) })),
  }));
}
