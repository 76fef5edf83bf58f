import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildCatalogue } from '../../../domain/catalogue/buildCatalogue.js';
import { TEXT_INDEX_VERSION } from '../../../domain/catalogue/textIndexVersion.js';
import { assertProperty } from '../../support/properties.js';
import { collectIds, createCatalogue, createSnapshot } from './fixtures/catalogues.js';
import { entriesArbitrary, queryArbitrary, scanEntries } from './fixtures/plainScan.js';

const queriesArbitrary = fc.array(queryArbitrary, { minLength: 8, maxLength: 8 });

function assertForAnyQuery(checkQuery) {
  return assertProperty(
    fc.asyncProperty(entriesArbitrary, queriesArbitrary, async (entries, queries) => {
      const catalogue = await createCatalogue(entries);
      for (const query of queries) await checkQuery(catalogue, entries, query);
    }),
    { numRuns: 40 },
  );
}

test('a search gives what a plain scan gives, in the same order', () =>
  assertForAnyQuery(async (catalogue, entries, query) => {
    const ids = await collectIds((page) => catalogue.searchMotions({ ...query, page }));
    assert.deepEqual(ids, scanEntries(entries, query));
  }));

test('the random feed gives each result once', () =>
  assertForAnyQuery(async (catalogue, entries, query) => {
    const ids = await collectIds((page) => catalogue.sampleMotions({ ...query, page, seed: 'a' }));
    assert.deepEqual(ids.sort(), scanEntries(entries, query).sort());
  }));

test('a facet count is the total that choosing only that value gives', () =>
  assertForAnyQuery(async (catalogue, entries, query) => {
    const counts = await catalogue.countFacets(query);
    for (const [count, choice] of [
      [counts.total, {}],
      [counts.format.BP, { format: ['BP'] }],
      [counts.level.Unknown, { level: ['Unknown'] }],
      [counts.topic.Sport, { topic: ['Sport'] }],
      [counts.hasInfoslide.false, { hasInfoslide: false }],
      [counts.year[2020] ?? 0, { yearFrom: 2020, yearTo: 2020 }],
    ]) {
      assert.equal(count, (await catalogue.searchMotions({ ...query, ...choice })).total);
    }
  }));

test('another seed gives another random order', async () => {
  const catalogue = await createCatalogue(Array(30).fill('THW fly'));
  const [first, second] = await Promise.all(
    [1, 2].map((seed) => catalogue.sampleMotions({ seed })),
  );
  assert.notDeepEqual(first.items, second.items);
});

/** Returns a catalogue of 70 motions, and the same after an import of 40 newer ones. */
async function createCataloguesAroundImport() {
  const laterSnapshot = createSnapshot(Array(110).fill('THW fly'));
  laterSnapshot.motions.reverse();
  return [await createCatalogue(Array(70).fill('THW fly')), await buildCatalogue(laterSnapshot)];
}

test('an import does not change the pages of a seed that the random feed gave', async () => {
  const [earlier, later] = await createCataloguesAroundImport();
  const { seed } = await earlier.sampleMotions();
  const query = { seed, page: 2 };
  assert.deepEqual(await later.sampleMotions(query), await earlier.sampleMotions(query));
});

test('an import keeps the order of earlier motions under any seed', async () => {
  const [earlierIds, laterIds] = await Promise.all(
    (await createCataloguesAroundImport()).map((catalogue) =>
      collectIds((page) => catalogue.sampleMotions({ page, seed: 'a' })),
    ),
  );
  assert.deepEqual(
    laterIds.filter((id) => earlierIds.includes(id)),
    earlierIds,
  );
});

async function assertSameReplies(catalogue, expectedCatalogue, query) {
  for (const [method, argument] of [
    ['searchMotions', query],
    ['suggestSearches', query],
    ['countFacets', query],
    ['getMotionDetail', '1'],
  ]) {
    assert.deepEqual(await catalogue[method](argument), await expectedCatalogue[method](argument));
  }
}

test('a catalogue opened from an exported text index gives the same replies', () =>
  assertForAnyQuery(async (catalogue, entries, query) => {
    const textIndexParts = await catalogue.exportTextIndex();
    const reopened = await buildCatalogue(catalogue.getSnapshot(), { textIndexParts });
    await assertSameReplies(reopened, catalogue, query);
  }));

for (const [change, listPreviousRows] of [
  ['motions were added', (rows) => rows.filter((row, index) => index % 3 !== 0)],
  ['motions were removed', (rows) => rows.flatMap((row) => [row, { ...row, id: `${row.id}000` }])],
  ['motions were reordered', (rows) => rows.toReversed()],
  ['texts were changed', (rows) => rows.map((row) => ({ ...row, text: 'THW ban zoos' }))],
  ['infoslides were added', (rows) => rows.map((row) => ({ ...row, infoslide: null }))],
]) {
  test(`a catalogue built from the one before ${change} gives the same replies`, () =>
    assertProperty(
      fc.asyncProperty(entriesArbitrary, queriesArbitrary, async (entries, queries) => {
        const snapshot = createSnapshot(entries);
        const motions = listPreviousRows(snapshot.motions);
        const previousCatalogue = await buildCatalogue({ ...snapshot, motions });
        const catalogue = await buildCatalogue(snapshot, { previousCatalogue });
        const expectedCatalogue = await buildCatalogue(snapshot);
        for (const query of queries) await assertSameReplies(catalogue, expectedCatalogue, query);
      }),
      { numRuns: 20 },
    ));
}

test('TEXT_INDEX_VERSION is the hash of the code that builds a text index', async () => {
  const sourcePaths = [
    ...['terms', 'houseForms', 'plurals', 'spellings', 'wordPatterns'].map(
      (name) => `domain/text/${name}.js`,
    ),
    'domain/catalogue/search/termIndex.js',
    'domain/catalogue/search/termIndexParts.js',
    'domain/catalogue/search/vocabulary.js',
  ];
  const readProjectFile = (path) => readFile(new URL(`../../../${path}`, import.meta.url), 'utf8');
  const hash = createHash('sha256');
  for (const path of sourcePaths) hash.update((await readProjectFile(path)).replaceAll('\r', ''));
  assert.equal(TEXT_INDEX_VERSION, hash.digest('hex').slice(0, 12));
});
