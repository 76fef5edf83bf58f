import path from 'node:path';
import { MAX_HEADER_ROW } from '../files/columns.js';
import { decodeText } from '../files/decodeText.js';
import { findKindByName } from '../files/fileKinds.js';
import { UnreadableFileError } from '../files/unreadableFileError.js';
import { completeEditionName } from '../records/tournamentNames.js';
import { fillGroupedRounds, fillGroupedTournaments } from './groupedRecords.js';
import { buildMotionAliases } from './motionColumns.js';
import { isRoundHeading } from './outlineLines.js';
import { readOutlineRecords } from './outlineRecords.js';
import { readTableRecords } from './tableRecords.js';

const GENERIC_TABLE_NAME = /^(sheet|tabelle|feuil|hoja|motions|data|items|results) ?\d*$/i;
const MAX_LISTED_HEADER_LENGTH = 300;

function createMissingColumnError(tables, field, header) {
  const rows = tables[0].rows.slice(0, MAX_HEADER_ROW).map(({ cells }) => cells.filter(Boolean));
  const [widestRow] = rows.sort((left, right) => right.length - left.length);
  const headers = widestRow.join(', ').slice(0, MAX_LISTED_HEADER_LENGTH);
  const problem = header ? `it has no column "${header}"` : `no ${field} column was recognised`;
  return new UnreadableFileError(
    `${problem}. Its columns are: ${headers}. Name one with --column ${field}=<header>.`,
  );
}

function fillTournament(records, tournament) {
  for (const record of records) record.tournament ||= tournament;
  return records;
}

function getFileTitle({ name }) {
  return findKindByName(name) ? path.posix.parse(name).name : name;
}

function getTableTitle(tableName, file) {
  const isNamed = tableName && !GENERIC_TABLE_NAME.test(tableName);
  return isNamed ? completeEditionName(tableName, getFileTitle(file)) : getFileTitle(file);
}

/** Fills the tournaments and rounds that `records` leave to an earlier row or to their table's name. */
function completeTableRecords(records, { table, file, tournament }) {
  if (!tournament) fillGroupedTournaments(records);
  fillGroupedRounds(records);
  const isRoundTable = isRoundHeading(table.name ?? '') && !records.some(({ round }) => round);
  if (isRoundTable) for (const record of records) record.round = table.name;
  const tableName = isRoundTable ? table.parentName : table.name;
  return fillTournament(records, tournament ?? getTableTitle(tableName, file));
}

/**
 * Returns the motion records of `file`, whose `tables` are null for an outline. A record that names
 * no tournament gets `tournament`, else the name of its sheet, else that of the file.
 */
export function readMotionRecords(file, tables, { columns, tournament }) {
  if (!tables) {
    const records = readOutlineRecords(decodeText(file.bytes));
    return fillTournament(records, tournament ?? getFileTitle(file));
  }
  if (tables.length === 0) return [];
  const aliases = buildMotionAliases(columns);
  const contents = tables.map((table) => readTableRecords(table, aliases));
  for (const [field, header] of Object.entries(columns)) {
    const isFound = contents.some((content) => content?.fields.includes(field));
    if (!isFound && contents.some(Boolean)) throw createMissingColumnError(tables, field, header);
  }
  if (!contents.some(Boolean)) throw createMissingColumnError(tables, 'motion', columns.motion);

  return tables.flatMap((table, index) =>
    contents[index]
      ? completeTableRecords(contents[index].records, { table, file, tournament })
      : [{ row: table.rows[0].row, skipReason: `"${table.name}" has no motion column` }],
  );
}
