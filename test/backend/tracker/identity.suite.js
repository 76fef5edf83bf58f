import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../../backend/models/database.js';
import { mergePeople, splitPerson } from '../../../backend/services/people/editPeople.js';
import { runCli } from '../../support/processes.js';
import { enterSpeaker, trackerFixture } from './support/trackerFixture.js';

const NAME = 'Odile Quarrington';
const {
  server,
  fetchBody,
  findRecords,
  getStats,
  createTournament,
  importTournament,
  importSpeaker,
  failPage,
} = trackerFixture;

async function runAdminCommand(...commandArguments) {
  const { exitCode, stdout, stderr } = await runCli(server.settings.DATABASE_URL, [
    'admin',
    ...commandArguments,
  ]);
  assert.equal(exitCode, 0, stderr);
  return stdout;
}

async function importTwoNamesakes() {
  const tournament = createTournament();
  for (const team of tournament.teams.slice(0, 2)) enterSpeaker(team, NAME);
  await importTournament(tournament);
}

test('a debater who later judges under the same name is one person', async () => {
  await importSpeaker(NAME);
  const tournament = createTournament();
  const { judge } = tournament.rounds[0].debates[0].panel[0];
  Object.assign(judge, { name: NAME, institution: { code: 'Testford' } });
  await importTournament(tournament);

  const { tournaments, person } = await getStats(NAME);
  assert.deepEqual([tournaments, person.roles], [2, ['Debater', 'Judge']]);
});

test('namesakes at different institutions are two people whose profiles link', async () => {
  await importSpeaker(NAME, { institutionCode: 'Northby' });
  await importSpeaker(NAME, { institutionCode: 'Southby' });

  const [first, second] = await findRecords(NAME);
  assert.deepEqual((await fetchBody(`/people/${first.id}/stats`)).namesakes, [second]);
});

test('namesakes in one tournament are two people', async () => {
  await importTwoNamesakes();
  assert.equal((await findRecords(NAME)).length, 2);
});

test('a name that could be either of two people starts a new record', async () => {
  await importTwoNamesakes();
  await importSpeaker(NAME);
  assert.equal((await findRecords(NAME)).length, 3);
});

test('importing a tab again changes nothing', async () => {
  const tournament = await importSpeaker(NAME);
  const expectedStats = await getStats(NAME);
  await importTournament(tournament);
  assert.deepEqual(await getStats(NAME), expectedStats);
});

test('a person keeps their id when their team is renamed', async () => {
  const tournament = await importSpeaker(NAME);
  const { personId } = await getStats(NAME);
  tournament.teams[0].name = 'Renamed Team';
  await importTournament(tournament);

  const stats = await getStats(NAME);
  assert.deepEqual([stats.personId, stats.appearances[0].team], [personId, 'Renamed Team']);
});

for (const path of [
  'tab/speaker/',
  'tab/team/',
  'results/round/1/',
  'results/round/4/',
  'participants/institutions/',
]) {
  test(`an import during which ${path} fails removes nothing`, async () => {
    const tournament = createTournament();
    const [{ sides, panel }] = tournament.rounds[0].debates;
    const names = [sides[0].team.speakers[0].name, panel[0].judge.name];
    await importTournament(tournament);
    const expectedStats = await Promise.all(names.map(getStats));

    failPage(tournament, path);
    await importTournament(tournament);
    assert.deepEqual(await Promise.all(names.map(getStats)), expectedStats);
  });
}

test('the people command prints the ids that merging and splitting need', async () => {
  const tournament = await importSpeaker(NAME);
  const { personId } = await getStats(NAME);
  const expectedOutput = `Person ${personId}: ${NAME} (Testford)\n  tournament ${tournament.id}: `;
  assert.ok((await runAdminCommand('people', NAME)).startsWith(expectedOutput));
});

test('a merge survives later imports, and both ids lead to the merged record', async () => {
  await importSpeaker(NAME, { institutionCode: 'Northby' });
  const tournament = await importSpeaker(NAME, { institutionCode: 'Southby' });
  const [person, duplicate] = await findRecords(NAME);
  await runAdminCommand('merge-people', person.id, duplicate.id);
  await importTournament(tournament);
  await importSpeaker(NAME, { institutionCode: 'Southby' });

  const { personId, tournaments } = await fetchBody(`/people/${duplicate.id}/stats`);
  assert.deepEqual([personId, tournaments], [person.id, 3]);
});

test('two people who debated at one tournament cannot be merged', async () => {
  await importTwoNamesakes();
  const [first, second] = await findRecords(NAME);
  await assert.rejects(
    runInTransaction(server.pool, (client) => mergePeople(client, first.id, second.id)),
    /both debated at tournament/,
  );
});

test('a split survives a later import', async () => {
  await importSpeaker(NAME);
  const tournament = await importSpeaker(NAME);
  await runAdminCommand('split-person', (await getStats(NAME)).personId, tournament.id);
  await importTournament(tournament);

  const records = await findRecords(NAME);
  assert.deepEqual(
    records.map(({ tournamentCount }) => tournamentCount),
    [1, 1],
  );
});

test('a split cannot empty a record', async () => {
  const tournament = await importSpeaker(NAME);
  const { personId } = await getStats(NAME);
  await assert.rejects(
    runInTransaction(server.pool, (client) => splitPerson(client, personId, [tournament.id])),
    /at least one tournament/,
  );
});
