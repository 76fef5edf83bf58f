import { findHeader, getCell, mapColumns } from '../files/columns.js';
import { hasMotionOpening } from '../records/text.js';

const SAMPLE_ROW_COUNT = 200;

function countMotionOpenings(rows, columnIndexes) {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(({ cells }) => hasMotionOpening(getCell(cells, columnIndexes) ?? '')).length;
}

// "Title" is the motion beside "Text" in one file and the tournament in another.
function chooseColumns({ cells, columns, dataRows }, aliases) {
  const usualCount = countMotionOpenings(dataRows, columns.motion);
  const minCount = Math.max(2 * usualCount, Math.min(dataRows.length, SAMPLE_ROW_COUNT) / 2);
  const betterAlias = aliases.motion.find(
    (alias) =>
      countMotionOpenings(dataRows, mapColumns(cells, { motion: [alias] }).motion) > minCount,
  );
  return betterAlias ? mapColumns(cells, { ...aliases, motion: [betterAlias] }) : columns;
}

function createRecord({ row, cells }, columns, motionIndex) {
  const hasOwnInfoslide = columns.infoslide?.length === columns.motion.length;
  return {
    row,
    text: cells[columns.motion[motionIndex]],
    infoslide: hasOwnInfoslide
      ? cells[columns.infoslide[motionIndex]]
      : getCell(cells, columns.infoslide),
    tournament: getCell(cells, columns.tournament),
    round: getCell(cells, columns.round),
    year: getCell(cells, columns.year),
    date: getCell(cells, columns.date),
    format: getCell(cells, columns.format),
    level: getCell(cells, columns.level),
    region: getCell(cells, columns.region),
    circuit: getCell(cells, columns.circuit),
    country: getCell(cells, columns.country),
    city: getCell(cells, columns.city),
    topics: columns.topics?.map((index) => cells[index]).filter(Boolean),
  };
}

// A row holds several motions where the header has "Motion 1", "Motion 2" and so on.
function readRow(tableRow, columns, columnCount) {
  if (tableRow.cells.findLastIndex(Boolean) >= columnCount) {
    const skipReason = 'it has more cells than the header; put text with a separator in quotes';
    return [{ row: tableRow.row, skipReason }];
  }
  const records = columns.motion.map((_, index) => createRecord(tableRow, columns, index));
  return records.length === 1 ? records : records.filter((record) => record.text);
}

// Beside other sheets, a column of text is more often notes than motions.
function isBareList({ name, rows }) {
  if (rows.some(({ cells }) => cells.findLastIndex(Boolean) > 0)) return false;
  return !name || countMotionOpenings(rows, [0]) > Math.min(rows.length, SAMPLE_ROW_COUNT) / 2;
}

/** Returns { records, fields } for `table`, or null when it has no motion column. */
export function readTableRecords(table, aliases) {
  const header = findHeader(table, aliases, 'motion');
  if (header) {
    const columns = chooseColumns(header, aliases);
    const records = header.dataRows.flatMap((row) => readRow(row, columns, header.cells.length));
    return { records, fields: Object.keys(columns) };
  }
  if (!isBareList(table)) return null;
  return { records: table.rows.map(({ row, cells }) => ({ row, text: cells[0] })), fields: [] };
}
