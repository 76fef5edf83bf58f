import { findExtraCellsReason, findHeader, getCell, mapColumns } from '../files/columns.js';
import { hasMotionOpening } from '../records/text.js';

const SAMPLE_ROW_COUNT = 200;

function sampleColumn(rows, columnIndexes) {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => getCell(cells, columnIndexes))
    .filter(Boolean);
}

function holdsMotions(rows, columnIndexes) {
  const cells = sampleColumn(rows, columnIndexes);
  return cells.filter(hasMotionOpening).length > cells.length / 2;
}

// "Title" is the motion beside "Text" in one file and the tournament in another.
function chooseColumns({ cells, columns, dataRows }, aliases) {
  const motionAlias = aliases.motion.find((alias) =>
    holdsMotions(dataRows, mapColumns(cells, { motion: [alias] }).motion),
  );
  const isExplicit = /motion/i.test(cells[columns.motion[0]]);
  return motionAlias && !isExplicit
    ? mapColumns(cells, { ...aliases, motion: [motionAlias] })
    : columns;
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
  const skipReason = findExtraCellsReason(tableRow.cells, columnCount);
  if (skipReason) return [{ row: tableRow.row, skipReason }];
  const records = columns.motion.map((_, index) => createRecord(tableRow, columns, index));
  return records.length === 1 ? records : records.filter((record) => record.text);
}

// Sheets that list several tournaments often repeat the header above each.
function repeatsHeader({ cells }, header) {
  return cells.every((cell, index) => cell === header.cells[index]);
}

// Beside other sheets, a column of text is more often notes than motions.
function isBareList({ name, rows }) {
  if (rows.some(({ cells }) => cells.findLastIndex(Boolean) > 0)) return false;
  return !name || holdsMotions(rows, [0]);
}

/** Returns { records, fields } for `table`, or null when it has no motion column. */
export function readTableRecords(table, aliases) {
  const header = findHeader(table, aliases, ['motion']);
  if (header) {
    const columns = chooseColumns(header, aliases);
    const records = header.dataRows
      .filter((row) => !repeatsHeader(row, header))
      .flatMap((row) => readRow(row, columns, header.cells.length));
    return { records, fields: Object.keys(columns) };
  }
  if (!isBareList(table)) return null;
  return { records: table.rows.map(({ row, cells }) => ({ row, text: cells[0] })), fields: [] };
}
