import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { runInTransaction } from '../../../backend/models/database.js';
import { importMotions } from '../../../backend/services/import/importMotions.js';
import { importRecords } from '../../support/features/library.js';
import { startTestServer } from '../../support/server.js';

const YEAR = new Date().getUTCFullYear();
const ALDER = { tournament: 'Alder Open', year: YEAR, format: 'BP' };
const RECORDS = [
  { ...ALDER, round: 'R1', text: 'THW tax empty shopfronts' },
  { ...ALDER, round: 'R2', text: 'THS night trains between capitals' },
  { tournament: 'Birch IV', year: YEAR - 1, format: 'BP', text: 'THW elect harbour masters' },
  { tournament: 'Cedar Cup', year: YEAR, format: 'CP', text: 'THO paid queue jumping' },
];

const server = await startTestServer();
let cursor;

async function fetchDigest(query) {
  return (await server.request('GET', `/new-motions/digest?${query}`)).body;
}

after(server.close);
beforeEach(async () => {
  await server.pool.query('DELETE FROM tournaments; DELETE FROM sources');
  cursor = (await fetchDigest('')).until;
});

test("counts this year's and last year's motions in the chosen formats", async () => {
  await importRecords(server.pool, RECORDS);
  assert.deepEqual(await fetchDigest(`after=${cursor}&format=BP&format=WorldSchools`), {
    after: cursor,
    until: cursor + 1,
    formats: ['BP'],
    motionCount: 3,
    tournamentCount: 2,
  });
});

test('a first request announces nothing, and neither does the next', async () => {
  await importRecords(server.pool, RECORDS);
  const first = await fetchDigest('');
  const next = await fetchDigest(`after=${first.until}`);
  assert.deepEqual([first.motionCount, next.motionCount], [0, 0]);
});

test('old and undated motions are not announced', async () => {
  await importRecords(server.pool, [
    { ...RECORDS[0], year: YEAR - 2 },
    { ...RECORDS[2], year: undefined },
  ]);
  assert.equal((await fetchDigest(`after=${cursor}`)).motionCount, 0);
});

test('a second source for the same motions is not announced', async () => {
  await importRecords(server.pool, RECORDS);
  await importRecords(server.pool, RECORDS, { sourceName: 'Another collection' });
  assert.equal((await fetchDigest(`after=${cursor + 1}`)).motionCount, 0);
});

test('an import that commits after a request is in the next digest', async () => {
  const earlyDigest = await runInTransaction(server.pool, async (client) => {
    await importMotions(client, { sourceName: 'Slow import', records: RECORDS });
    return fetchDigest(`after=${cursor}`);
  });
  const nextDigest = await fetchDigest(`after=${earlyDigest.until}`);
  assert.deepEqual([earlyDigest.motionCount, nextDigest.motionCount], [0, 4]);
});

test("lists a digest's own motions without waiting for the catalogue's next poll", async () => {
  await importRecords(server.pool, RECORDS);
  await importRecords(server.pool, [{ ...ALDER, round: 'R3', text: 'THR the gap year' }]);
  const query = `after=${cursor}&until=${cursor + 1}&format=BP`;
  const { body } = await server.request('GET', `/new-motions?${query}`);
  assert.deepEqual(
    body.items.map(({ text }) => text),
    RECORDS.slice(0, 3).map(({ text }) => text),
  );
});

test('refuses a bad version or format', async () => {
  for (const suffix of ['/digest?after=-1', '/digest?after=1e12', '/digest?format=X', '?after=1']) {
    assert.equal((await server.request('GET', `/new-motions${suffix}`)).status, 400, suffix);
  }
});
