import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapFormat, mapLevel, mapRegion } from '../../../backend/importers/records/facetWords.js';
import { normalizeRecords } from '../../../backend/importers/records/normalizeRecords.js';
import { FORMATS, LEVELS, REGIONS } from '../../../domain/facets.js';

function normalizeFields(...fieldSets) {
  const records = fieldSets.map((fields) => ({ text: 'THW fly', ...fields }));
  return normalizeRecords(records, { tournament: 'Alder Open' });
}

function getEntry(fields) {
  return normalizeFields(fields).entries[0];
}

test('removes option letters, numbers and bullets from a motion', () => {
  for (const marker of ['A: ', 'B:', '(c) ', '12. ', '- ', 'Motion: ']) {
    assert.equal(getEntry({ text: `${marker}THW fly` }).text, 'THW fly');
  }
});

test('leaves a motion in any script unchanged', () => {
  for (const text of [
    '本院は凧を禁止する',
    'يؤيد هذا المجلس الطيران',
    'A. A. Milne was right',
    '3.5% is enough',
    '“Kites” aren’t toys',
  ]) {
    assert.equal(getEntry({ text }).text, text);
  }
});

test('removes control characters and terminal escapes', () => {
  assert.equal(getEntry({ text: '\u001b[31mTHW\n fly\u0000' }).text, 'THW fly');
});

test('keeps the paragraphs and angle brackets of an infoslide', () => {
  assert.equal(
    getEntry({ infoslide: 'Let x < 5.\r\n\r\nR&D > 0.' }).infoslide,
    'Let x < 5.\n\nR&D > 0.',
  );
});

test('treats marks for an empty cell as empty', () => {
  const entry = getEntry({ infoslide: 'No info slide', round: 'n/a', tournament: '-' });
  assert.deepEqual(
    [entry.infoslide, entry.roundLabel, entry.tournament.name],
    [null, '', 'Alder Open'],
  );
});

test('treats a spreadsheet error as an empty cell', () => {
  const { infoslide, roundLabel } = getEntry({ infoslide: '#NAME?', round: '#DIV/0!' });
  assert.deepEqual([infoslide, roundLabel], [null, '']);
});

test('composes an accent that is stored as a separate character', () => {
  assert.equal(getEntry({ text: 'THW open cafe\u0301s' }).text, 'THW open caf\u00e9s');
});

test('does not take a yes or no for an infoslide', () => {
  for (const infoslide of ['Yes', 'no', 'FALSE'])
    assert.equal(getEntry({ infoslide }).infoslide, null);
});

test("skips a reference to another round's motion", () => {
  assert.deepEqual(normalizeFields({ text: 'Same as ESL final.' }).entries, []);
});

test('skips unusable rows with their row and reason', () => {
  const { skipped } = normalizeFields(
    { row: 2, text: ' ' },
    { row: 3, text: 'Open Motion' },
    { row: 4, text: 'Total' },
    { row: 5, text: 'THW '.padEnd(2001, 'a') },
    { row: 6, infoslide: 'a'.repeat(20_001) },
    { row: 7, text: 'THW '.padEnd(2000, 'a'), infoslide: '🪁'.repeat(20_000) },
  );
  assert.deepEqual(skipped, [
    { row: 2, reason: 'the motion is empty' },
    { row: 3, reason: '"Open Motion" is a placeholder' },
    { row: 4, reason: 'the motion is not a sentence' },
    { row: 5, reason: 'the motion is longer than 2,000 characters' },
    { row: 6, reason: 'the infoslide is longer than 20,000 characters' },
  ]);
});

test('reads the usual spellings of a date', () => {
  for (const date of [
    '2021-03-24T09:00:00Z',
    '2021/3/24',
    '24.03.2021',
    '3/24/21',
    '24th March 2021',
    'Mar 24, 2021',
    '24-Mar-21',
    '44279',
    '1616544000',
  ]) {
    assert.equal(getEntry({ date }).date, '2021-03-24', date);
  }
});

test('takes only the year from a date whose order is ambiguous', () => {
  const { year, date } = getEntry({ date: '03/04/2021' });
  assert.deepEqual({ year, date }, { year: 2021, date: null });
});

test("learns the order of day and month from the file's other dates", () => {
  const { entries } = normalizeFields({ date: '03/04/2021' }, { date: '25/04/2021' });
  assert.equal(entries[0].date, '2021-04-03');
});

test("a year in the tournament's name beats the date", () => {
  assert.equal(getEntry({ tournament: 'Alder Worlds 2017', date: '2016-12-28' }).year, 2017);
});

test("maps a source's words to facets", () => {
  assert.deepEqual(
    ['AP', 'Easters', 'British Parliamentary', 'WSDC', 'APDA', 'Online'].map(mapFormat),
    ['AsiansAustrals', 'AsiansAustrals', 'BP', 'WorldSchools', 'Other', null],
  );
  assert.deepEqual(['High School', 'varsity', 'Rookie', 'Open Pro-Am'].map(mapLevel), [
    'School',
    'University',
    'Novice',
    'Novice',
  ]);
  assert.deepEqual(['IoNA', 'Europe and IONA'].map(mapRegion), ['UK & Ireland', null]);
});

test('maps a facet typed in full-width letters', () => {
  assert.equal(mapFormat('ＢＰ'), 'BP');
});

test('maps each facet value to itself', () => {
  assert.deepEqual(FORMATS.map(mapFormat), FORMATS);
  assert.deepEqual(LEVELS.map(mapLevel), LEVELS);
  assert.deepEqual(REGIONS.map(mapRegion), REGIONS);
});
