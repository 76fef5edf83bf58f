import { createTimeSlicer } from './timeSlices.js';

// Devices keep downloads, so parseSnapshot must go on reading every version that was released.
const SNAPSHOT_FORMAT_VERSION = 1;

const ROWS_PER_LINE = 200;

// A column may be appended without a new format version, since older readers ignore it.
const COLUMNS_BY_TABLE = {
  sources: ['name', 'credit', 'motionCount'],
  tournaments: ['id', 'name', 'otherNames', 'year', 'format', 'level', 'region'],
  motions: [
    'id',
    'tournamentId',
    'roundLabel',
    'roundOrder',
    'text',
    'infoslide',
    'topics',
    'results',
    'videoId',
  ],
};
const TABLES = Object.keys(COLUMNS_BY_TABLE);
// Written as numbers, because JSON.parse puts short strings in V8's string table (see idIndex.js).
const ID_COLUMNS = new Set(['id', 'tournamentId', 'videoId']);

/** `code` is 'unsupported_version' (the app needs an update) or 'corrupt' (cut off or damaged). */
class SnapshotFormatError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'SnapshotFormatError';
    this.code = code;
  }
}

function encodeValue(column, value) {
  return value !== null && ID_COLUMNS.has(column) ? Number(value) : value;
}

function decodeValue(column, value) {
  return typeof value === 'number' && ID_COLUMNS.has(column) ? String(value) : value;
}

/** Yields `snapshot` as lines of JSON: a header with the row counts, then batches of rows. */
export function* serializeSnapshot(snapshot) {
  const header = {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    version: snapshot.version,
    updatedAt: snapshot.updatedAt,
    rowCounts: Object.fromEntries(TABLES.map((table) => [table, snapshot[table].length])),
  };
  yield `${JSON.stringify(header)}\n`;
  for (const table of TABLES) {
    for (let start = 0; start < snapshot[table].length; start += ROWS_PER_LINE) {
      const rows = snapshot[table]
        .slice(start, start + ROWS_PER_LINE)
        .map((row) => COLUMNS_BY_TABLE[table].map((column) => encodeValue(column, row[column])));
      yield `${JSON.stringify({ table, rows })}\n`;
    }
  }
}

function parseLine(line) {
  try {
    return JSON.parse(line) ?? {};
  } catch {
    throw new SnapshotFormatError('corrupt', 'Snapshot line is not valid JSON');
  }
}

function parseHeader(line) {
  const header = parseLine(line);
  if (header.formatVersion > SNAPSHOT_FORMAT_VERSION) {
    const message = `Unsupported snapshot formatVersion=${header.formatVersion}`;
    throw new SnapshotFormatError('unsupported_version', message);
  }
  return header;
}

function appendBatch(rowsByTable, { table, rows }) {
  if (!TABLES.includes(table) || !Array.isArray(rows) || !rows.every(Array.isArray)) {
    throw new SnapshotFormatError('corrupt', 'Snapshot line is not a batch of rows');
  }
  for (const values of rows) {
    const row = {};
    COLUMNS_BY_TABLE[table].forEach((column, columnIndex) => {
      row[column] = decodeValue(column, values[columnIndex]);
    });
    rowsByTable[table].push(row);
  }
}

/**
 * Reads what serializeSnapshot wrote, in time slices. `chunks` is an iterable or async iterable of
 * strings, split anywhere. Rejects with a SnapshotFormatError unless the snapshot is complete.
 */
export async function parseSnapshot(chunks, { slicer = createTimeSlicer() } = {}) {
  const rowsByTable = Object.fromEntries(TABLES.map((table) => [table, []]));
  let header = null;
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = (partialLine + chunk).split('\n');
    partialLine = lines.pop();
    for (const line of lines) {
      if (header) appendBatch(rowsByTable, parseLine(line));
      else header = parseHeader(line);
      await slicer.yieldIfDue();
    }
  }

  for (const table of TABLES) {
    const rowCount = rowsByTable[table].length;
    const expectedCount = header?.rowCounts?.[table];
    if (rowCount !== expectedCount) {
      const message = `Snapshot has ${rowCount} ${table}, expected ${expectedCount}`;
      throw new SnapshotFormatError('corrupt', message);
    }
  }
  return { version: header.version, updatedAt: header.updatedAt, ...rowsByTable };
}
