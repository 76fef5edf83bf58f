import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addMotions, importRecords } from '../../support/features/library.js';
import { startTestServer } from '../../support/server.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await startTestServer();
after(() => server.close());

const createRecords = (subject) => [{ tournament: `${subject} Cup`, text: `THW ban ${subject}` }];
const countResults = async (q) => (await server.request('GET', `/motions?q=${q}`)).body.total;

test('an import becomes searchable by polling alone', async () => {
  await importRecords(server.pool, createRecords('kites'));
  assert.equal(await waitUntil(() => countResults('kites')), 1);
});

test('an import changes the download’s ETag', async () => {
  const readEtag = async () => (await server.request('HEAD', '/library')).headers.get('ETag');
  const previousEtag = await readEtag();
  await addMotions(server, createRecords('drones'));
  assert.notEqual(await readEtag(), previousEtag);
});

test('a rebuild takes in the changed text of a motion that it already had', async () => {
  const [{ motionId }] = await addMotions(server, createRecords('rockets'));
  await server.pool.query("UPDATE motions SET text = 'THW ban comets' WHERE id = $1", [motionId]);
  await addMotions(server, createRecords('airships'));
  assert.equal(await countResults('comets'), 1);
});

test('a failed rebuild keeps the last catalogue, and is tried again', async () => {
  await addMotions(server, createRecords('gliders'));
  await server.pool.query(
    'ALTER TABLE motions RENAME TO hidden_motions; UPDATE library_version SET version = 99',
  );
  await assert.rejects(server.library.refresh());
  assert.equal(await countResults('gliders'), 1);

  await server.pool.query('ALTER TABLE hidden_motions RENAME TO motions');
  await server.library.refresh();
  assert.equal(server.library.getCatalogue().getSummary().version, 99);
});

test('search goes on while the database refuses connections', async (context) => {
  await addMotions(server, createRecords('balloons'));
  const client = await server.pool.connect();
  const limitConnections = (limit) =>
    client.query(`ALTER DATABASE ${client.database} CONNECTION LIMIT ${limit}`);
  context.after(() => limitConnections(-1).finally(() => client.release()));

  await limitConnections(0);
  await client.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await assert.rejects(server.library.refresh());
  assert.equal(await countResults('balloons'), 1);
});
