import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { NEEDS_REFERENCE_DATA } from '../../support/referenceData.js';
import { createCatalogue } from './fixtures/catalogues.js';
import { findRewordings, readCollections } from './fixtures/collections.js';

// Model-labelled: the sampled rows of recent-motions.json whose match is on the same subject.
const REPEATED_RECORD_INDEXES = new Set([
  48, 208, 392, 492, 496, 512, 700, 728, 884, 888, 924, 952, 976, 980, 996, 1024, 1040, 1044, 1048,
  1072, 1160, 1248, 1252, 1288, 1316, 1324, 1328, 1332, 1356, 1372, 1400, 1424, 1432, 1436, 1440,
  1528, 1532, 1536, 1560, 1588, 1592, 1676, 1680, 1684, 1688, 1692, 1736, 1784, 1788, 1832, 1836,
  1872, 1964, 2000, 2032, 2120, 2132, 2136, 2144,
]);

describe('the public collections', NEEDS_REFERENCE_DATA, () => {
  let rows;
  let helloMotions;
  before(async () => {
    rows = await readCollections();
    helloMotions = await createCatalogue(
      rows.filter((row) => row.collection === 'hello-motions').map((row) => row.text),
    );
  });

  const countResults = async (q) => (await helloMotions.searchMotions({ q })).total;

  // A stemmer gives 105, 359, 374 and 57 for the first four, and a substring match 1,382 for AI.
  const expectedCounts = { organ: 22, socialism: 8, nationalism: 20, anime: 1, AI: 35 };
  for (const [q, expectedCount] of Object.entries(expectedCounts)) {
    test(`"${q}" finds only the ${expectedCount} Hello Motions rows with that word`, async () => {
      assert.equal(await countResults(q), expectedCount);
    });
  }

  for (const [q, otherForm, expectedCount] of [
    ['legalise', 'legalize', 64],
    ["women's", 'women’s', 278],
    ['"THW ban"', '"This House would ban"', 393],
  ]) {
    test(`${q} and ${otherForm} are one search`, async () => {
      assert.equal(await countResults(q), expectedCount);
      assert.equal(await countResults(otherForm), expectedCount);
    });
  }

  // The measure was tuned on odd years, so both of these use even years.
  test('90% of real rewordings have their original among the first three', async (context) => {
    const pairs = findRewordings(rows).filter(({ draft }) => draft.year % 2 === 0);
    const draftKeys = new Set(pairs.map(({ draft }) => draft.textKey));
    const libraryRows = rows.filter((row) => !draftKeys.has(row.textKey));
    const catalogue = await createCatalogue(libraryRows.map((row) => row.text));

    const { items } = await catalogue.checkDrafts(pairs.map(({ draft }) => draft.text));
    const foundItems = items.filter(({ matches }, index) => {
      const nearestKeys = matches.slice(0, 3).map(({ id }) => libraryRows[id - 1].textKey);
      return nearestKeys.includes(pairs[index].original.textKey);
    });
    const flaggedCount = foundItems.filter(({ verdict }) => verdict !== 'new').length;
    context.diagnostic(`${foundItems.length} of ${pairs.length} found, ${flaggedCount} flagged`);
    assert.ok(foundItems.length / pairs.length >= 0.9);
  });

  test('at most 10% of unrelated drafts are called close', async (context) => {
    const catalogue = await createCatalogue(
      rows.filter((row) => row.year !== null && row.year < 2024).map((row) => row.text),
    );
    const drafts = rows
      .filter((row) => row.collection === 'recent-motions' && [2024, 2026].includes(row.year))
      .filter((row) => row.recordIndex % 4 === 0 && !REPEATED_RECORD_INDEXES.has(row.recordIndex));

    const { items } = await catalogue.checkDrafts(drafts.map((row) => row.text));
    const flaggedCount = items.filter(({ verdict }) => verdict !== 'new').length;
    context.diagnostic(`${flaggedCount} of ${drafts.length} unrelated drafts called close`);
    assert.ok(flaggedCount / drafts.length <= 0.1);
  });
});
