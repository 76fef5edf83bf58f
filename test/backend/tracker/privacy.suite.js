import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../../backend/models/database.js';
import { correctTournament } from '../../../backend/services/import/correctTournament.js';
import { removeSource } from '../../../backend/services/import/removeSource.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { enterSpeaker, trackerFixture } from './support/trackerFixture.js';

const NAME = 'Odile Quarrington';
const {
  server,
  searchPeople,
  findRecords,
  getStats,
  createTournament,
  importTournament,
  importSpeaker,
} = trackerFixture;
const { token } = await createSignedInUser(server, { isModerator: true });

async function assertNameIsNotStored() {
  const { rows } = await server.pool.query(
    "SELECT schema_to_xml('public', false, false, '') AS dump",
  );
  assert.deepEqual(rows[0].dump.match(/^.*quarrington.*/gim), null);
}

function sendRequest(fields) {
  const body = { kind: 'Removal', name: NAME, ...fields };
  return server.request('POST', '/record-requests', { body });
}

function sendDecision(requestId, body) {
  return server.request('POST', `/record-requests/${requestId}/decision`, { token, body });
}

async function settleNewRequest(decision) {
  const { body } = await sendRequest();
  assert.equal((await sendDecision(body.id, decision)).status, 204);
}

async function listRequests() {
  return (await server.request('GET', '/record-requests', { token })).body.items;
}

test('anonymous speakers on two tabs leave no name or pooled profile, and partners stay whole', async () => {
  for (const tournament of [createTournament(), createTournament()]) {
    const [team] = tournament.teams;
    enterSpeaker(team, 'Pascal Whitlowe');
    team.speakers[1] = { name: NAME, isRedacted: true };
    await importTournament(tournament);
  }

  await assertNameIsNotStored();
  assert.deepEqual(await searchPeople('Redacted'), []);
  const { formats, wins, losses } = await getStats('Pascal Whitlowe');
  assert.deepEqual([formats[0].speeches, wins + losses], [6, 6]);
});

test('importing again deletes a speaker who has since been redacted', async () => {
  const tournament = await importSpeaker(NAME);
  tournament.teams[0].speakers[0].isRedacted = true;
  await importTournament(tournament);
  await assertNameIsNotStored();
});

test('importing again deletes a judge who has since been redacted', async () => {
  const tournament = createTournament();
  const { judge } = tournament.rounds[0].debates[0].panel[0];
  judge.name = NAME;
  await importTournament(tournament);
  judge.isRedacted = true;
  await importTournament(tournament);
  await assertNameIsNotStored();
});

test('a swing speaker does not become a person', async () => {
  await importSpeaker('Swing Speaker 1');
  assert.deepEqual(await searchPeople('Swing'), []);
});

for (const [description, corrections] of [
  ['no confirmed level', {}],
  ['the level School', { level: 'School' }],
]) {
  test(`a tab with ${description} stores judges but no speakers`, async () => {
    const tournament = createTournament({ name: `University Open with ${description} 2025` });
    enterSpeaker(tournament.teams[0], NAME);
    const { speakerCount, judgeCount } = await importTournament(tournament, corrections);
    assert.deepEqual([speakerCount, judgeCount], [0, tournament.judges.length]);
    await assertNameIsNotStored();
  });
}

test('correcting the level to School deletes the speakers', async () => {
  const { id } = await importSpeaker(NAME);
  await runInTransaction(server.pool, (client) =>
    correctTournament(client, id, { level: 'School' }),
  );
  await assertNameIsNotStored();
});

test("removing a tab's source deletes its people", async () => {
  await importSpeaker(NAME);
  const { rows } = await server.pool.query('SELECT name FROM sources ORDER BY id DESC LIMIT 1');
  await runInTransaction(server.pool, (client) => removeSource(client, rows[0].name));
  await assertNameIsNotStored();
});

test('a signed-out request reaches the moderators', async () => {
  assert.equal((await sendRequest({ email: 'odile@example.com' })).status, 201);
  const [{ kind, name, email }] = await listRequests();
  assert.deepEqual([kind, name, email], ['Removal', NAME, 'odile@example.com']);
});

test('an invalid request is refused with the field at fault', async () => {
  for (const [fields, expectedField] of [
    [{ name: ' ' }, 'name'],
    [{ kind: 'Correction' }, 'details'],
    [{ details: 'x'.repeat(2001) }, 'details'],
    [{ email: 'odile' }, 'email'],
    [{ personId: '1 OR 2' }, 'personId'],
  ]) {
    const { status, body } = await sendRequest(fields);
    assert.deepEqual([status, body.error.field], [400, expectedField]);
  }
});

test('the twenty-first request of a day from one network is refused', async () => {
  await Promise.all(Array.from({ length: 20 }, () => sendRequest()));
  assert.equal((await sendRequest()).status, 429);
  assert.equal((await listRequests()).length, 20);
});

test('only a moderator can read or settle requests', async () => {
  const user = await createSignedInUser(server);
  for (const [method, path] of [
    ['GET', '/record-requests'],
    ['GET', '/record-requests/people?q=odile'],
    ['POST', '/record-requests/1/decision'],
  ]) {
    assert.equal((await server.request(method, path, { token: user.token })).status, 403);
  }
});

test('a removal survives importing the same tab and a new one', async () => {
  const tournament = await importSpeaker(NAME);
  await settleNewRequest({ action: 'remove', personIds: [(await getStats(NAME)).personId] });

  enterSpeaker(tournament.teams[0], NAME, 'Elsewhere');
  await importTournament(tournament);
  await importSpeaker('ODÍLE  Quarrington');
  await assertNameIsNotStored();
});

test('a removal leaves a namesake on the same tab intact', async () => {
  const tournament = createTournament();
  for (const team of tournament.teams.slice(0, 2)) enterSpeaker(team, NAME);
  await importTournament(tournament);
  const [removedPerson, namesake] = await findRecords(NAME);
  await settleNewRequest({ action: 'remove', personIds: [removedPerson.id] });

  await importTournament(tournament);
  assert.deepEqual(await findRecords(NAME), [namesake]);
});

test('a corrected name survives a later import, and collects tabs that spell it correctly', async () => {
  const tournament = await importSpeaker('Odil Quarington');
  const { personId } = await getStats('Odil Quarington');
  await settleNewRequest({ action: 'correct', personIds: [personId], name: NAME });
  await importTournament(tournament);
  await importSpeaker(NAME);

  const stats = await getStats(NAME);
  assert.deepEqual([stats.personId, stats.tournaments], [personId, 2]);
});

test('a decision that names an unknown record changes nothing', async () => {
  await importSpeaker(NAME);
  const personIds = [(await getStats(NAME)).personId, '999999'];
  const { body } = await sendRequest();

  assert.equal((await sendDecision(body.id, { action: 'remove', personIds })).status, 404);
  assert.equal((await findRecords(NAME)).length, 1);
  assert.equal((await listRequests()).length, 1);
});

test('a request can be settled only once', async () => {
  const { body } = await sendRequest();
  await sendDecision(body.id, { action: 'close' });
  assert.equal((await sendDecision(body.id, { action: 'close' })).status, 404);
});
