import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { loadFile } from '../../../backend/importers/files/loadFile.js';
import { runInTransaction } from '../../../backend/models/database.js';
import { removeSource } from '../../../backend/services/import/removeSource.js';
import { startLoopbackServer } from '../../../dev/server/standIns/loopbackServer.js';
import { importRecords } from '../../support/features/library.js';
import { runScript } from '../../support/processes.js';
import { setUpLibraryDatabase } from './fixtures/libraryDatabase.js';
import { createSlate, MOTIONS } from './fixtures/slates.js';

const CSV = `Motion,Tournament\n${MOTIONS[0]},Alder Open\nTBA,Alder Open\n`;

const directoryPath = await mkdtemp(path.join(tmpdir(), 'crossbench-import-'));
const library = await setUpLibraryDatabase();
after(() => rm(directoryPath, { recursive: true }));

async function writeFiles(contentsByPath) {
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directoryPath, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

function runCommand(...cliArguments) {
  return runScript('backend/cli.js', cliArguments, {
    DATABASE_URL: library.url,
    INIT_CWD: directoryPath,
  });
}

test('imports a directory, reports each file and fails for the unreadable one', async () => {
  await writeFiles({
    'mixed/a.json': '{}',
    'mixed/old/b.csv': CSV,
    'mixed/README.txt': 'Our old motions',
  });
  assert.deepEqual(await runCommand('import', 'mixed'), {
    exitCode: 1,
    stdout:
      'old/b.csv: 1 added, 0 already there, 1 skipped\n  skipped row 3: "TBA" is a placeholder\n',
    stderr: 'a.json was not imported: its JSON holds no array.\n',
  });
});

test('options fill only what the file lacks', async () => {
  await writeFiles({ 'bare.csv': `Antrag,Style\n${MOTIONS[0]},AP` });
  const options =
    '--column motion=Antrag --tournament Birch --year 2019 --format BP --level school --region asia';
  await runCommand('import', 'bare.csv', ...options.split(' '));
  const [{ name, year, format, level, region }] = (await library.readState()).tournaments;
  assert.deepEqual(
    [name, year, format, level, region],
    ['Birch', 2019, 'AsiansAustrals', 'School', 'Asia'],
  );
});

test('a dry run counts overlapping files and changes nothing', async () => {
  await writeFiles({ 'copies/a.csv': CSV, 'copies/b.csv': CSV });
  const expectedState = await library.readState();
  const { stdout } = await runCommand('import', 'copies', '--dry-run');
  assert.match(stdout, /Total for 2 files: 1 added, 1 already there, 2 skipped/);
  assert.deepEqual(await library.readState(), expectedState);
});

/** Serves CSV at every path with "motions" in it, and records the paths requested. */
async function startFileServer(context) {
  const requestedPaths = [];
  const server = await startLoopbackServer((request, response) => {
    requestedPaths.push(request.url);
    const status = request.url.includes('motions') ? 200 : 404;
    response.writeHead(status, { 'Content-Type': 'text/csv' }).end(CSV);
  });
  context.after(server.close);
  return { host: new URL(server.url).host, requestedPaths };
}

test('downloads a URL that is no tab, unless it holds a private key', async (context) => {
  const { host, requestedPaths } = await startFileServer(context);
  const privateUrl = `http://${host}/alder/privateurls/secret/?format=csv`;
  const { stdout } = await runCommand('import', `http://${host}/files/motions`, privateUrl);
  assert.match(stdout, /1 added/);
  assert.doesNotMatch(requestedPaths.join(' '), /secret/);
});

test("imports a URL, and shows none of the URL's secrets", async (context) => {
  const { host } = await startFileServer(context);
  const baseUrl = `http://user:secret@${host}/secret`;

  const { stdout, stderr } = await runCommand(
    'import',
    `${baseUrl}/motions.csv?key=secret`,
    `${baseUrl}/gone.csv`,
  );

  assert.deepEqual((await library.readState()).sources, [
    { name: '127.0.0.1/motions.csv', credit: null },
  ]);
  assert.match(stderr, /gone.csv was not imported: .* 404/);
  assert.doesNotMatch(stdout + stderr, /secret/);
});

test('refuses a file over the size limit', async () => {
  await writeFiles({ 'huge.csv': '' });
  const filePath = path.join(directoryPath, 'huge.csv');
  await truncate(filePath, 250_000_001);
  await assert.rejects(loadFile({ path: filePath }), /larger than 250 MB/);
});

test('admin lists sources with what only each supplied', async () => {
  await importRecords(library.pool, createSlate('Alder Open', MOTIONS), { sourceName: 'A' });
  await importRecords(library.pool, createSlate('Alder Open', MOTIONS.slice(0, 3)), {
    sourceName: 'B',
  });
  assert.match((await runCommand('admin', 'sources')).stdout, /8 +5 +A\n +3 +0 +B\n/);
});

test('admin removes a source', async () => {
  await importRecords(library.pool, createSlate('Alder Open', MOTIONS), { sourceName: 'A' });
  await runCommand('admin', 'remove-source', 'A');
  assert.deepEqual((await library.readState()).motions, []);
});

for (const variableName of ['npm_config_dry_run', 'npm_config_dryrun']) {
  test(`a dry run that npm consumed as ${variableName} removes nothing`, async () => {
    await importRecords(library.pool, createSlate('Alder Open', MOTIONS), { sourceName: 'A' });
    const { stderr } = await runScript('backend/cli.js', ['admin', 'remove-source', 'A'], {
      DATABASE_URL: library.url,
      [variableName]: 'true',
    });
    assert.match(stderr, /npm consumed the option --dry-run/);
    assert.equal((await library.readState()).motions.length, MOTIONS.length);
  });
}

test('admin finds a tournament whatever the accents and word order', async () => {
  await importRecords(library.pool, createSlate('São Paulo IV', MOTIONS, { year: 2019 }));
  assert.match((await runCommand('admin', 'tournaments', '2019 sao paul')).stdout, /São Paulo IV/);
});

test('admin finds a tournament after the source that named it is removed', async () => {
  await importRecords(library.pool, createSlate('Alder Open', MOTIONS), { sourceName: 'A' });
  await importRecords(library.pool, createSlate('Birch Cup', MOTIONS), { sourceName: 'B' });
  await runInTransaction(library.pool, (client) => removeSource(client, 'A'));
  assert.match((await runCommand('admin', 'tournaments', 'alder')).stdout, /Alder Open/);
});

test('admin refuses to both set and clear a field', async () => {
  const options = ['--year', '2020', '--unknown', 'year'];
  const { stderr } = await runCommand('admin', 'correct-tournament', '1', ...options);
  assert.match(stderr, /not both/);
});

test('admin corrects a tournament', async () => {
  const records = createSlate('Adler Open', MOTIONS, { region: 'Asia' });
  const [{ tournamentId }] = (await importRecords(library.pool, records)).placements;
  await runCommand(
    'admin',
    'correct-tournament',
    tournamentId,
    ...'--name Alder --level School --unknown region'.split(' '),
  );
  const [{ name, level, region }] = (await library.readState()).tournaments;
  assert.deepEqual([name, level, region], ['Alder', 'School', null]);
});
