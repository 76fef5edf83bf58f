import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { seedLibrary } from '../../../dev/server/seeds/library.js';
import { FORMATS, LEVELS, REGIONS, TOPICS } from '../../../domain/facets.js';
import { startTestServer } from '../../support/server.js';

let server;
let importResult;
before(async () => {
  server = await startTestServer();
  importResult = await seedLibrary(server);
});
after(() => server.close());

async function selectValues(text) {
  const { rows } = await server.pool.query({ text, rowMode: 'array' });
  return rows.flat();
}

test('the sample adds at least 400 motions', () => {
  assert.ok(importResult.addedCount >= 400);
});

test('no row of the sample is skipped or merged', () => {
  assert.deepEqual(importResult.skipped, []);
  assert.equal(importResult.existingCount, 0);
});

test('every sample tournament has "(sample)" in its name', async () => {
  assert.deepEqual(
    await selectValues("SELECT name FROM tournaments WHERE name NOT LIKE '% (sample)'"),
    [],
  );
});

for (const [facet, query, expected] of [
  ['format', 'SELECT format FROM tournaments', FORMATS],
  ['level', 'SELECT level FROM tournaments', [...LEVELS, null]],
  ['region', 'SELECT region FROM tournaments', [...REGIONS, null]],
  ['topic', 'SELECT unnest(topics) FROM motions', TOPICS],
]) {
  test(`the sample covers every ${facet}`, async () => {
    assert.deepEqual(new Set(await selectValues(query)), new Set(expected));
  });
}
