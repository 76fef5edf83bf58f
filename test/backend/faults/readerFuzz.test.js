import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findKindByName } from '../../../backend/importers/files/fileKinds.js';
import { UnreadableFileError } from '../../../backend/importers/files/unreadableFileError.js';
import { readLibraryFile } from '../../../backend/importers/readLibraryFile.js';
import { normalizeRecords } from '../../../backend/importers/records/normalizeRecords.js';
import { markMatches } from '../../../domain/text/markMatches.js';
import { createCatalogue } from '../../domain/catalogue/fixtures/catalogues.js';
import { assertProperty } from '../../support/properties.js';

const ODD_FRAGMENTS = [
  ...'\0\r "\\(*',
  '\ud800',
  '\u0301',
  '\ufeff',
  'İ',
  '税',
  '🐈',
  '__proto__',
  'constructor',
];
const UNSTORABLE_ESCAPE = /(?<!\\)\\u(0000|d[89a-f])/;

function createTextArbitrary(fragments, maxLength) {
  const unit = fc.oneof(
    { arbitrary: fc.constantFrom(...fragments), weight: 3 },
    fc.constantFrom(...ODD_FRAGMENTS),
  );
  return fc.string({ unit, maxLength });
}

const cellArbitrary = createTextArbitrary(
  [
    'THW tax kites',
    'Harbour Open',
    '2024',
    '31/12/99',
    'Round 1',
    'Infoslide:',
    'Balance $stats 1, 2',
    '#',
  ],
  3,
);
const outlineLineArbitrary = fc
  .tuple(fc.nat(5), cellArbitrary)
  .map(([depth, text]) => '\t'.repeat(depth) + text);
const csvLineArbitrary = fc.array(cellArbitrary, { maxLength: 6 }).map((cells) => cells.join(','));
const jsonRecordArbitrary = fc.dictionary(
  fc.constantFrom('motion', 'tournament', 'round', 'date', 'topics'),
  fc.oneof(cellArbitrary, fc.jsonValue({ maxDepth: 2 })),
);
const CONTENT_ARBITRARIES = {
  'outline.txt': fc
    .array(outlineLineArbitrary, { size: 'medium' })
    .map((lines) => lines.join('\n')),
  'motions.csv': fc
    .array(csvLineArbitrary)
    .map((lines) => ['Motion,Tournament,Round,Date,Infoslide', ...lines].join('\n')),
  'motions.json': fc.array(jsonRecordArbitrary).map((records) => JSON.stringify(records)),
};

for (const [name, contentArbitrary] of Object.entries(CONTENT_ARBITRARIES)) {
  test(`any ${name} gives storable motions or an UnreadableFileError`, () =>
    assertProperty(
      fc.asyncProperty(contentArbitrary, async (content) => {
        const file = { name, kind: findKindByName(name), bytes: Buffer.from(content) };
        const { motionRecords } = await readLibraryFile(file).catch((error) => {
          if (error instanceof UnreadableFileError) return { motionRecords: [] };
          throw error;
        });
        const { entries } = normalizeRecords(motionRecords, { tournament: name });
        for (const { record, ...entry } of entries) {
          assert.doesNotMatch(JSON.stringify(entry), UNSTORABLE_ESCAPE);
        }
      }),
      { numRuns: 200 },
    ));
}

test('any search text gives matching counts, suggestions and unchanged motion texts', async () => {
  const catalogue = await createCatalogue(['THW tax kites', 'THR İstanbul’s constructor 税']);
  const searchArbitrary = createTextArbitrary(
    ['THW', 'this house', 'tax', 'kit', ...' "“”\'-'],
    10,
  );
  const property = fc.asyncProperty(searchArbitrary, async (q) => {
    const { items, total, highlight } = await catalogue.searchMotions({ q });
    assert.equal((await catalogue.countFacets({ q })).total, total);
    await assert.doesNotReject(catalogue.suggestSearches({ q }));
    for (const { text } of items) {
      const segments = markMatches(text, highlight);
      assert.equal(segments.map((segment) => segment.text).join(''), text);
    }
  });
  await assertProperty(property, { numRuns: 500 });
});
