import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';
import { assertRecords, readContent } from './fixtures/readContent.js';

describe('CSV and TSV', () => {
  const SPELLINGS = {
    commas: 'Motion,Round\n"THW tax kites, gently",1\n',
    semicolons: 'Motion;Round\nTHW tax kites, gently;1',
    tabs: 'Motion\tRound\nTHW tax kites, gently\t1',
    'a byte-order mark and mixed line ends': '\ufeffMotion,Round\r\n"THW tax kites, gently",1\r',
    'spaces after separators': 'ROUND_NAME , motion text\n1, "THW tax kites, gently"',
    'a title and empty rows': 'Motions\n\nMotion,Round\n,\n"THW tax kites, gently",1\n,,\n',
  };
  for (const [description, content] of Object.entries(SPELLINGS)) {
    test(`reads ${description}`, () =>
      assertRecords(readContent('a.csv', content), [
        { text: 'THW tax kites, gently', round: '1' },
      ]));
  }

  test('keeps empty cells of a TSV in their columns', () =>
    assertRecords(readContent('a.tsv', 'Round\tInfo\tMotion\n\t\tTHW tax kites'), [
      { text: 'THW tax kites', round: undefined },
    ]));

  test('recognises the columns of a database export', () => {
    const content =
      'motion,infoslide,types,tournament_name,round,region,country,city,level,style,adjudicators,tab_url,date\n' +
      'THW tax kites,Kites fly.,Sport|Economics,Alder Open,R1,Europe,Norway,Oslo,Open,BP,A,B,2020-01-02';
    return assertRecords(readContent('a.csv', content), [
      {
        infoslide: 'Kites fly.',
        topics: ['Sport|Economics'],
        tournament: 'Alder Open',
        region: 'Europe',
        level: 'Open',
        format: 'BP',
        date: '2020-01-02',
      },
    ]);
  });

  test('decides by its cells whether "title" is the motion or the tournament', async () => {
    const expected = [{ text: 'THW tax kites', tournament: 'Alder Open' }];
    await assertRecords(readContent('a.csv', 'title,text\nAlder Open,THW tax kites'), expected);
    await assertRecords(readContent('a.csv', 'title,event\nTHW tax kites,Alder Open'), expected);
  });

  test('gives a record for each of several motion columns', () =>
    assertRecords(readContent('a.csv', 'Round,Motion 1,Motion 2,Motion 3\n4,THW fly,THW sail,'), [
      { text: 'THW fly', round: '4' },
      { text: 'THW sail', round: '4' },
    ]));

  test("puts a bare list under its file's name, commas included", () =>
    assertRecords(readContent('Club night.csv', 'TH, as a kite, would fly\nTHW sail, slowly'), [
      { text: 'TH, as a kite, would fly', tournament: 'Club night' },
      { text: 'THW sail, slowly', tournament: 'Club night' },
    ]));

  test('reads an unusual header that `columns` names', () =>
    assertRecords(
      readContent('a.csv', 'Ort,Antrag\nBonn,THW fly', { columns: { motion: 'antrag' } }),
      [{ text: 'THW fly' }],
    ));

  const GROUPED_ROWS =
    'Event,Year,Round,Motion\nAlder Open,2020,1,THW fly\n,,,THW sail\n,,,THW row';

  test('fills down a tournament and a round that only their first row names', () =>
    assertRecords(
      readContent('a.csv', GROUPED_ROWS),
      new Array(3).fill({ tournament: 'Alder Open', year: '2020', round: '1' }),
    ));

  test('prefers the `tournament` option to filling down', async () => {
    const records = await readContent('a.csv', GROUPED_ROWS, { tournament: 'Birch Cup' });
    assert.equal(records[1].tournament, 'Birch Cup');
  });

  test('does not fill down a column that is mostly filled', async () => {
    const records = await readContent(
      'Club.csv',
      'Event,Motion\nAlder,THW fly\nBirch,THW sail\n,THW row',
    );
    assert.equal(records[2].tournament, 'Club');
  });

  test('ignores a repeated header', () =>
    assertRecords(readContent('a.csv', 'Round,Motion text\n1,THW fly\nRound,Motion text'), [
      { text: 'THW fly' },
    ]));

  test('skips a row that an unquoted separator has shifted', async () => {
    const [record] = await readContent('a.csv', 'Motion,Round\nTHW fly, slowly,1');
    assert.match(record.skipReason, /more cells than the header/);
  });
});

describe('JSON', () => {
  const SHAPES = {
    'an array': [{ content: 'THW fly', event: 'Alder Open' }],
    'a wrapped array': {
      description: 'An export',
      data: { items: [{ text: 'THW fly', tournament: { name: 'Alder Open' } }] },
    },
    'nested tournaments and rounds': {
      tournaments: [{ name: 'Alder Open', rounds: [{ name: 'R1', motions: ['THW fly'] }] }],
    },
    'a title at every level': [
      { title: 'Alder Open', rounds: [{ title: 'R1', motions: [{ title: 'THW fly' }] }] },
    ],
    'titled rounds of one motion': [
      { title: 'Alder Open', rounds: [{ title: 'R1', motion: 'THW fly' }] },
    ],
    'a tournament object with a title': [{ content: 'THW fly', event: { title: 'Alder Open' } }],
    'rows wrapped in "fields"': {
      records: [{ id: 1, fields: { Motion: 'THW fly', Event: 'Alder Open' } }],
    },
  };
  for (const [description, document] of Object.entries(SHAPES)) {
    test(`reads ${description}`, () =>
      assertRecords(readContent('a.json', JSON.stringify(document)), [
        { row: 1, text: 'THW fly', tournament: 'Alder Open', infoslide: undefined },
      ]));
  }

  test('reads an object keyed by tournament and round', () =>
    assertRecords(
      readContent('a.json', '{"Alder Open": {"R1": ["THW fly"], "Final": ["THW sail"]}}'),
      [
        { tournament: 'Alder Open', round: 'R1' },
        { tournament: 'Alder Open', round: 'Final' },
      ],
    ));

  test('reads JSON Lines', () =>
    assertRecords(readContent('a.jsonl', '{"motion":"THW fly"}\n\n{"motion":"THW sail"}\n'), [
      { row: 1, text: 'THW fly' },
      { row: 3, text: 'THW sail' },
    ]));
});

test('reads each sheet of a workbook, and reports one without motions', async () => {
  const date = { value: new Date('2021-03-04'), format: 'dd/mm/yyyy' };
  const bytes = await writeWorkbook([
    { sheet: 'Notes', data: [['Ask before sharing']] },
    {
      sheet: 'Alder Open',
      data: [
        ['Round', 'Motion', 'Date'],
        [1, 'THW fly', date],
      ],
    },
    { sheet: '2019', data: [['Motion'], ['THW sail']] },
  ]).toBuffer();
  await assertRecords(readContent('Birch Cup.xlsx', bytes), [
    { skipReason: '"Notes" has no motion column' },
    { row: '2 of "Alder Open"', tournament: 'Alder Open', round: '1', date: '2021-03-04' },
    { text: 'THW sail', tournament: 'Birch Cup 2019' },
  ]);
});

test('a merged cell counts for every row that it spans', async () => {
  const bytes = await writeWorkbook([
    ['Tournament', 'Motion', 'Info'],
    [{ value: 'Alder Open', rowSpan: 2 }, 'THW fly', { value: 'It is windy.', rowSpan: 2 }],
    [null, 'THW sail', null],
    ['Birch Cup', 'THW row', null],
  ]).toBuffer();
  await assertRecords(readContent('a.xlsx', bytes), [
    { tournament: 'Alder Open', infoslide: 'It is windy.' },
    { tournament: 'Alder Open', infoslide: 'It is windy.' },
    { tournament: 'Birch Cup', infoslide: '' },
  ]);
});

test('refuses a workbook whose uncompressed size is over the limit', async () => {
  const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
  const UNCOMPRESSED_SIZE_OFFSET = 24;
  const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(1) }, { level: 0 }));
  bytes.writeUInt32LE(
    250_000_001,
    bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET,
  );
  await assert.rejects(readContent('a.xlsx', bytes), /larger than 250 MB uncompressed/);
});

describe('an unreadable file names the cause', () => {
  const CASES = [
    ['a.csv', Buffer.from('Motion\nTHW open cafés', 'latin1'), /not UTF-8 text/],
    ['a.txt', Buffer.from('\ufeffTHW fly', 'utf16le'), /not UTF-8 text/],
    ['a.csv', '', /is empty/],
    ['a.csv', '<!DOCTYPE html><title>Sign in</title>', /web page/],
    ['a.csv', 'Ort,Antrag\nBonn,THW fly', /Ort, Antrag.*--column motion=/],
    ['a.csv', 'Motion,Round\nTHW fly,1', /no column "Stage"/, { columns: { round: 'Stage' } }],
    ['a.csv', 'Motion,Round\nTHW fly,1\n"THW sail,2', /row 3 is never closed/],
    ['a.csv', 'Motion,Round\n"THW fly,1\n"THW sail",2', /row 2 is never closed/],
    ['a.json', '[{"motion": ', /not valid JSON/],
    ['a.json', '{"count": 0}', /no array/],
    ['a.json', `${'{"motions":['.repeat(20)}${']}'.repeat(20)}`, /nested more than/],
    ['a.txt', 'a\n'.repeat(2_000_001), /more than 2 million rows/],
    ['a.xlsx', 'Motion\nTHW fly', /not a readable xlsx/],
  ];
  for (const [name, content, message, options] of CASES) {
    test(`${name}: ${message.source}`, () =>
      assert.rejects(readContent(name, content, options), {
        name: 'UnreadableFileError',
        message,
      }));
  }
});
