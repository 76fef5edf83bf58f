import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { runInTransaction } from '../../../backend/models/database.js';
import { removeSource } from '../../../backend/services/import/removeSource.js';
import { startTabSite } from '../../../dev/server/standIns/tabSite/startTabSite.js';
import { addMotions } from '../../support/features/library.js';
import { runCli } from '../../support/processes.js';
import { startTestServer } from '../../support/server.js';
import { addTournament, importLoopbackTab, withholdRound } from '../../support/features/tabs.js';
import { findImportedTournament } from './support/findImportedTournament.js';

let site;
let server;
before(async () => {
  [site, server] = await Promise.all([startTabSite(), startTestServer()]);
});
after(() => Promise.all([server.close(), site.close()]));

async function importTournament({ url }, corrections = { level: 'Open' }) {
  await importLoopbackTab(server, url, corrections);
  return findImportedTournament(server, url);
}

function runImportCommand(...cliArguments) {
  return runCli(server.settings.DATABASE_URL, ['import', ...cliArguments]);
}

describe('importing a tab', () => {
  test('again doubles nothing, and keeps the level that was chosen', async () => {
    const tournament = addTournament(site);
    const expected = await importTournament(tournament);

    assert.deepEqual(await importTournament(tournament, {}), expected);
  });

  test('again adds a newly released round', async () => {
    const tournament = addTournament(site);
    const releaseRound = withholdRound(tournament.rounds[2]);
    const { entryCount } = await importTournament(tournament);
    releaseRound();

    const stored = await importTournament(tournament);

    // Two rooms, each of eight speakers and three judges.
    assert.deepEqual([stored.motionCount, stored.entryCount], [5, entryCount + 22]);
  });

  test('again removes nothing when pages fail', async () => {
    const tournament = addTournament(site);
    const expected = await importTournament(tournament);
    for (const path of ['tab/speaker/', 'tab/team/', 'results/', 'results/round/1/']) {
      tournament.replacePage(path, 500);
    }

    assert.deepEqual(await importTournament(tournament), expected);
  });

  test('gives its results to a tournament known from a file', async () => {
    const tournament = addTournament(site);
    const records = tournament.rounds.map(({ name, motions }) => ({
      tournament: 'Another Name 2025',
      round: name,
      text: motions[0].text,
    }));
    const [{ tournamentId }] = await addMotions(server, records);

    const { id, motionCount, resultCount } = await importTournament(tournament);

    assert.deepEqual([id, motionCount, resultCount], [tournamentId, 5, 5]);
  });

  test('keeps a schools division apart from the open tab whose motions it shares', async () => {
    const openTab = addTournament(site);
    const schoolsTab = addTournament(site, {
      motions: openTab.rounds.map(({ motions }) => motions),
    });
    const expected = await importTournament(openTab);

    await importTournament(schoolsTab, { level: 'School' });

    assert.deepEqual(await findImportedTournament(server, openTab.url), expected);
  });
});

describe('importing a tab whose motions are not public', () => {
  function addTournamentWithoutMotions() {
    const tournament = addTournament(site, { name: `Tern Open ${site.tournaments.length} 2025` });
    return { tournament, releaseMotions: tournament.replacePage('motions/', 403) };
  }

  test('stores its people', async () => {
    const { tournament } = addTournamentWithoutMotions();

    const { format, motionCount, speakerCount } = await importTournament(tournament);

    assert.deepEqual([format, motionCount, speakerCount], ['BP', 0, 16]);
  });

  test("lists it among the library's sources", async () => {
    const { tournament } = addTournamentWithoutMotions();
    await importTournament(tournament);
    await server.library.refresh();

    const { body } = await server.request('GET', '/library/summary');

    assert.equal(body.sources.find(({ name }) => name.includes(tournament.slug)).motionCount, 0);
  });

  test('again adds the motions to the same tournament once they are released', async () => {
    const { tournament, releaseMotions } = addTournamentWithoutMotions();
    const { id } = await importTournament(tournament);
    releaseMotions();

    const stored = await importTournament(tournament);

    assert.deepEqual([stored.id, stored.motionCount], [id, 5]);
  });

  test('does not join a tournament of the same name when neither has a year', async () => {
    const earlierEdition = await importTournament(addTournament(site, { name: 'Skua Open' }));
    const tournament = addTournament(site, { name: 'Skua Open' });
    tournament.replacePage('motions/', 403);

    assert.notEqual((await importTournament(tournament)).id, earlierEdition.id);
  });

  test('keeps its people when the file that supplied its motions is removed', async () => {
    const { tournament } = addTournamentWithoutMotions();
    const records = [{ tournament: tournament.name, text: 'THW tax kites' }];
    await addMotions(server, records, { sourceName: 'Tern motions' });
    assert.equal((await importTournament(tournament)).motionCount, 1);

    await runInTransaction(server.pool, (client) => removeSource(client, 'Tern motions'));

    assert.equal((await findImportedTournament(server, tournament.url)).speakerCount, 16);
  });
});

describe('npm run import with a tab URL', { concurrency: true }, () => {
  test('imports with the options for what the site does not say', async () => {
    const { url } = addTournament(site, { slug: 'guillemot', name: 'Guillemot Cup' });

    const { stdout } = await runImportCommand(
      `${url}tab/team/`,
      '--year=2022',
      '--level=Open',
      '--region=Africa',
    );

    assert.match(stdout, /Guillemot Cup: 5 added.*\n {2}16 speakers and 8 judges stored/);
    const { year, level, region } = await findImportedTournament(server, url);
    assert.deepEqual([year, level, region], [2022, 'Open', 'Africa']);
  });

  test('says that speakers need --level', async () => {
    const { stdout } = await runImportCommand(addTournament(site, { name: 'Skua Open 2024' }).url);

    assert.match(stdout, / 0 speakers .*\n.*--level/);
  });

  test('asks for --year, and imports nothing, when no year is found', async () => {
    const { url } = addTournament(site, { name: 'Razorbill Cup' });

    const { exitCode, stderr } = await runImportCommand(url);

    assert.match(stderr, /--year/);
    assert.deepEqual([exitCode, await findImportedTournament(server, url)], [1, undefined]);
  });

  test('neither requests nor prints the private key of a link that is no tab', async () => {
    const { stderr } = await runImportCommand(`${site.origin}/missing/privateurls/s3cr3tk3y/`);

    assert.match(stderr, /No Tabbycat tab/);
    assert.doesNotMatch(stderr + site.requestedPaths.join(), /s3cr3tk3y/);
  });
});
