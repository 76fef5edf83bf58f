import assert from 'node:assert/strict';
import { it } from 'node:test';
import Papa from 'papaparse';
import { readLibraryFile } from '../../../backend/importers/readLibraryFile.js';
import {
  createCsvFileName,
  formatListAsCsv,
  formatListAsText,
} from '../../../domain/lists/listExport.js';
import { buildMotion } from '../../support/features/lists.js';

const FORMULA_TEXTS = ['=1+1', '+44 is a dialling code', '- First point\n- Second point', '@chair'];
const MOTIONS = [
  buildMotion('1', {
    text: 'THW say "non", politely; café owners included',
    infoslide: 'One\nTwo',
  }),
  ...FORMULA_TEXTS.map((infoslide) => buildMotion('2', { infoslide })),
];

it('guards every cell that a spreadsheet would evaluate', () => {
  const { data } = Papa.parse(formatListAsCsv({ motions: MOTIONS.slice(1) }), { header: true });
  assert.deepEqual(
    data.map((row) => row.Infoslide),
    FORMULA_TEXTS.map((text) => `'${text}`),
  );
});

it('exports CSV that the importer reads back unchanged', async () => {
  const bytes = Buffer.from(formatListAsCsv({ motions: MOTIONS }));
  const { motionRecords } = await readLibraryFile({ name: 'list.csv', kind: 'delimited', bytes });
  const selectTexts = ({ text, infoslide }) => ({ text, infoslide });
  assert.deepEqual(motionRecords.map(selectTexts), MOTIONS.map(selectTexts));
});

it('formats a list as numbered text with origins and infoslides', () => {
  const motions = [
    buildMotion('1', { tournamentName: 'Fen Open', year: 2024 }),
    buildMotion('2', { infoslide: 'Background.' }),
  ];
  assert.equal(
    formatListAsText({ name: 'Week 1', description: 'For novices', motions }),
    'Week 1\nFor novices\n\n1. THW adopt proposal 1\nFen Open 2024\n\n2. THW adopt proposal 2\nInfoslide: Background.',
  );
});

it('keeps path characters out of the file name', () => {
  assert.equal(createCsvFileName({ name: '../Économie: 1/2?' }), 'Économie-1-2.csv');
});
