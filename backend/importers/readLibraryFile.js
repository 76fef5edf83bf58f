import { decodeText } from './files/decodeText.js';
import { findHeaderDelimiter } from './files/delimitedTable.js';
import { readTables } from './files/readTables.js';
import { UnreadableFileError } from './files/unreadableFileError.js';
import { buildMotionAliases } from './motions/motionColumns.js';
import { readMotionRecords } from './motions/motionRecords.js';
import { readTableRecords } from './motions/tableRecords.js';
import { buildVideoAliases, VIDEO_FIELDS } from './videos/videoColumns.js';
import { readVideoTable } from './videos/videoTable.js';

/** Returns the tables of `file`, or null for a text file that is an outline. */
async function readFileTables(file, { aliases, columns }) {
  const isOutline =
    file.kind === 'text' &&
    !('motion' in columns || 'video' in columns) &&
    findHeaderDelimiter(decodeText(file.bytes), aliases) === null;
  return isOutline ? null : readTables(file, aliases);
}

function assertVideoColumnsFound(videoContents, columns, fields) {
  for (const field of fields) {
    if (field in columns && !videoContents.some((content) => content?.fields.includes(field))) {
      throw new UnreadableFileError(`it has no table of videos with a column "${columns[field]}".`);
    }
  }
}

function createSkippedTableRecord({ name, rows }) {
  return { row: rows[0].row, skipReason: `"${name}" has no video column` };
}

/**
 * Returns the { motionRecords, videoRecords } of `file`, parsing it once. Either is null when the
 * file holds none. `columns` maps fields to unusual headers, and `tournament` is for motions
 * that name none.
 */
export async function readLibraryFile(file, { columns = {}, tournament } = {}) {
  const motionColumns = Object.fromEntries(
    Object.entries(columns).filter(([field]) => !VIDEO_FIELDS.includes(field)),
  );
  const motionAliases = buildMotionAliases(motionColumns);
  const readMotions = (tables) =>
    readMotionRecords(file, tables, { columns: motionColumns, tournament });

  const aliases = { ...buildVideoAliases(columns), ...motionAliases };
  const tables = await readFileTables(file, { aliases, columns });
  const videoContents = tables?.map((table) => readVideoTable(table, columns)) ?? [];
  assertVideoColumnsFound(videoContents, columns, VIDEO_FIELDS);
  if (!videoContents.some(Boolean)) {
    return { motionRecords: readMotions(tables), videoRecords: null };
  }

  const motionTables = tables.filter(
    (table, index) =>
      videoContents[index]?.isMotionTable !== false && readTableRecords(table, motionAliases),
  );
  if (motionTables.length === 0) {
    assertVideoColumnsFound(videoContents, columns, Object.keys(motionColumns));
  }
  return {
    motionRecords: motionTables.length > 0 ? readMotions(motionTables) : null,
    videoRecords: tables.flatMap((table, index) => {
      if (videoContents[index]) return videoContents[index].records;
      return motionTables.includes(table) ? [] : [createSkippedTableRecord(table)];
    }),
  };
}
