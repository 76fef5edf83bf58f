import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { readLibraryFile } from '../../../backend/importers/readLibraryFile.js';
import { normalizeRecords } from '../../../backend/importers/records/normalizeRecords.js';
import { normalizeVideoRecords } from '../../../backend/importers/videos/normalizeVideos.js';
import { createFile } from './fixtures/readContent.js';

const ROWS_BY_KIND = {
  motion: [
    ['Motion', 'Infoslide', 'Tournament', 'Round', 'Year'],
    ['THW tax kites, gently', 'Kites fly.\nThey "land" too.', 'Alder Open', 1, 2021],
    ['THBT cafés should close', '', 'São Paulo IV', 'GF', 2019],
  ],
  video: [
    ['Title', 'Vimeo id', 'Tournament', 'Round', 'Year', 'Duration'],
    ['The "Alder" final, uncut', 123456789, 'Alder Open', 'GF', 2021, 3725],
    ['A café round', 76979871, 'São Paulo IV', 2, 2019, ''],
  ],
};

function mapCells(rows, mapCell) {
  return rows.map((cells) => cells.map(mapCell));
}

function convertToObjects([headers, ...rows]) {
  return rows.map((cells) =>
    Object.fromEntries(cells.map((cell, index) => [headers[index], cell])),
  );
}

function createCsvFile(rows, options) {
  return createFile('a.csv', Papa.unparse(rows, options));
}

const FILE_BUILDERS = {
  'with semicolons': (rows) => createCsvFile(rows, { delimiter: ';' }),
  'with tabs': (rows) => createCsvFile(rows, { delimiter: '\t' }),
  'with every cell quoted': (rows) => createCsvFile(rows, { quotes: true }),
  'with CR line ends': (rows) => createCsvFile(rows, { newline: '\r' }),
  'with a byte-order mark': (rows) => createFile('a.csv', `\ufeff${Papa.unparse(rows)}`),
  'with a title and empty rows': (rows) => createCsvFile([['Our archive'], [], ...rows, []]),
  'with padded cells': (rows) => createCsvFile(mapCells(rows, (cell) => ` ${cell} `)),
  'with decomposed accents': (rows) => createFile('a.csv', Papa.unparse(rows).normalize('NFD')),
  'with integers as floats': (rows) =>
    createCsvFile(mapCells(rows, (cell) => (Number.isInteger(cell) ? cell.toFixed(1) : cell))),
  'as a workbook': async (rows) => createFile('a.xlsx', await writeWorkbook(rows).toBuffer()),
  'as JSON': (rows) => createFile('a.json', JSON.stringify(convertToObjects(rows))),
  'as JSON Lines': (rows) => {
    const lines = convertToObjects(rows).map((item) => JSON.stringify(item));
    return createFile('a.jsonl', lines.join('\n'));
  },
};

async function readEntries(file) {
  const { motionRecords, videoRecords } = await readLibraryFile(file);
  if (videoRecords) return normalizeVideoRecords(videoRecords, {}).entries;
  return normalizeRecords(motionRecords, {}).entries.map(({ record, ...entry }) => entry);
}

for (const [kind, rows] of Object.entries(ROWS_BY_KIND)) {
  describe(`a ${kind} file gives the plain CSV's entries when saved`, () => {
    for (const [description, buildFile] of Object.entries(FILE_BUILDERS)) {
      test(description, async () => {
        const entries = await readEntries(await buildFile(rows));
        assert.equal(entries.length, 2);
        assert.deepEqual(entries, await readEntries(createCsvFile(rows)));
      });
    }
  });
}
