import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../../backend/models/database.js';
import { correctTournament } from '../../../backend/services/import/correctTournament.js';
import { importLibraryFile } from '../../../backend/services/import/importFile.js';
import { removeSource } from '../../../backend/services/import/removeSource.js';
import { importRecords } from '../../support/features/library.js';
import { setUpLibraryDatabase } from './fixtures/libraryDatabase.js';
import { createFile } from './fixtures/readContent.js';
import { createSlate, MOTIONS } from './fixtures/slates.js';

const library = await setUpLibraryDatabase();

function importList(location, texts, options) {
  const file = { ...createFile('motions.txt', texts.join('\n')), location };
  return runInTransaction(library.pool, (client) => importLibraryFile(client, file, options));
}

test('another file of the same name is another source', async () => {
  await importList('/a/motions.txt', [MOTIONS[0]]);
  const { motions } = await importList('/b/motions.txt', [MOTIONS[1]]);
  assert.equal(motions.sourceName, 'motions.txt (2)');
});

test('a file that is moved, and then edited, stays one source', async () => {
  await importList('/a/motions.txt', [MOTIONS[0]]);
  await importList('/b/motions.txt', [MOTIONS[0]]);
  await importList('/b/motions.txt', MOTIONS);
  assert.equal((await library.readState()).sources.length, 1);
});

test('a similar line added to a list is a new motion', async () => {
  await importList('/a/motions.txt', [MOTIONS[0]]);
  const { motions } = await importList('/a/motions.txt', [`${MOTIONS[0]} today`, MOTIONS[0]]);
  assert.equal(motions.addedCount, 1);
});

test('a credit can be added later, and outlasts an import without one', async () => {
  for (const credit of [undefined, 'Alder Union', undefined]) {
    await importList('/a/motions.txt', MOTIONS, { credit });
  }
  assert.deepEqual((await library.readState()).sources, [
    { name: 'motions.txt', credit: 'Alder Union' },
  ]);
});

test('a failure after some motions were written leaves the library unchanged', async () => {
  const expectedState = await library.readState();
  const onProgress = () => assert.fail('Interrupted');
  await assert.rejects(importList('/a/motions.txt', MOTIONS, { onProgress }), /Interrupted/);
  assert.deepEqual(await library.readState(), expectedState);
});

test('removing a source keeps what another source also supplied', async () => {
  const sharedRecords = createSlate('Alder Open', [MOTIONS[0]]);
  const ownRecords = [
    ...createSlate('Alder Open', MOTIONS.slice(0, 2)),
    ...createSlate('Birch Cup', [MOTIONS[2]]),
  ];
  await importRecords(library.pool, ownRecords, { sourceName: 'A' });
  await importRecords(library.pool, sharedRecords, { sourceName: 'B' });

  await runInTransaction(library.pool, (client) => removeSource(client, 'A'));

  const { motions, tournaments } = await library.readState();
  assert.deepEqual(
    motions.map(({ text }) => text),
    [MOTIONS[0]],
  );
  assert.deepEqual(
    tournaments.map(({ name }) => name),
    ['Alder Open'],
  );
});

test('importing again after a correction changes nothing', async () => {
  const records = createSlate('Adler Open 2020', MOTIONS, { level: 'Open', format: 'BP' });
  const [{ tournamentId }] = (await importRecords(library.pool, records)).placements;
  const corrections = { name: 'Alder Open 2021', year: 2021, format: 'CP', level: null };
  await runInTransaction(library.pool, (client) =>
    correctTournament(client, tournamentId, corrections),
  );
  const expectedState = await library.readState();

  await importRecords(library.pool, records);

  assert.deepEqual(await library.readState(), expectedState);
});

test('a corrected tournament answers to its old and its new name', async () => {
  const [{ tournamentId }] = (
    await importRecords(library.pool, createSlate('Adler 2020', [MOTIONS[0]]))
  ).placements;
  await runInTransaction(library.pool, (client) =>
    correctTournament(client, tournamentId, { name: 'Alder 2021', year: 2021 }),
  );

  const records = [
    { tournament: 'Adler 2020', round: 2, text: MOTIONS[1] },
    { tournament: 'Alder 2021', round: 3, text: MOTIONS[2] },
  ];
  await importRecords(library.pool, records, { sourceName: 'B' });

  assert.equal((await library.readState()).tournaments.length, 1);
});
