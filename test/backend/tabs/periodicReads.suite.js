import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { generateTournament } from '../../../dev/server/standIns/tabSite/generateTournament.js';
import { startTabSite } from '../../../dev/server/standIns/tabSite/startTabSite.js';
import { addTournament, importLoopbackTab, withholdRound } from '../../support/features/tabs.js';
import { findImportedTournament } from './support/findImportedTournament.js';
import { findStoredTexts } from './support/findStoredTexts.js';
import { startSubmissionServer } from './support/submissionServer.js';

let site;
let server;
before(async () => {
  site = await startTabSite();
  server = await startSubmissionServer(site.origin);
});
after(() => Promise.all([server.close(), site.close()]));

function replaceWithNextEdition(tournament, options) {
  const { slug, name } = tournament;
  Object.assign(tournament, generateTournament({ slug: 'next-edition', ...options }), {
    slug,
    name,
  });
}

describe('a tab imported before its final', () => {
  async function importUnfinishedTab(tournament = addTournament(site)) {
    const { url, rounds } = tournament;
    const releaseFinal = withholdRound(rounds.at(-1));
    await importLoopbackTab(server, url, { level: 'Open' });
    return { url, releaseFinal };
  }

  test('stays out of review while it is unchanged', async () => {
    const { url } = await importUnfinishedTab();

    await server.advanceTime(url, '1 day');

    assert.equal(await server.findReview(url), undefined);
  });

  test('gains its final only after another approval', async () => {
    const { url, releaseFinal } = await importUnfinishedTab();
    await server.advanceTime(url, '28 days');
    releaseFinal();

    await server.advanceTime(url, '1 day');
    assert.equal((await findImportedTournament(server, url)).motionCount, 4);
    await server.approveReview(await server.findReview(url));
    assert.equal((await findImportedTournament(server, url)).motionCount, 5);
  });

  for (const [name, getPerson] of [
    ['Rhoda Speakwell', ({ teams }) => teams[0].speakers[0]],
    ['Jonah Chairley', ({ rounds }) => rounds[0].debates[0].panel[0].judge],
  ]) {
    test(`loses the redacted ${name} at once, even while it awaits review`, async () => {
      const tournament = addTournament(site);
      const person = Object.assign(getPerson(tournament), { name });
      const { url, releaseFinal } = await importUnfinishedTab(tournament);
      releaseFinal();
      await server.advanceTime(url, '1 day');
      assert.deepEqual(await findStoredTexts(server, [name]), [name]);
      person.isRedacted = true;

      await server.advanceTime(url, '1 day');

      assert.deepEqual(await findStoredTexts(server, [name]), []);
    });
  }

  test('neither loses nor gains a record when it changes while pages fail', async () => {
    const tournament = addTournament(site);
    const { url, releaseFinal } = await importUnfinishedTab(tournament);
    const expected = await findImportedTournament(server, url);
    releaseFinal();
    for (const path of ['tab/speaker/', 'results/round/1/']) tournament.replacePage(path, 500);

    await server.advanceTime(url, '1 day');

    assert.deepEqual(await findImportedTournament(server, url), expected);
  });

  test('keeps its people when another tournament takes its address', async () => {
    const tournament = addTournament(site);
    const { url } = await importUnfinishedTab(tournament);
    const expected = await findImportedTournament(server, url);
    replaceWithNextEdition(tournament);

    await server.advanceTime(url, '1 day');

    assert.deepEqual(await findImportedTournament(server, url), expected);
  });

  test('does not return with a change that was rejected', async () => {
    const { url, releaseFinal } = await importUnfinishedTab();
    releaseFinal();
    await server.advanceTime(url, '1 day');
    await server.rejectReview(await server.findReview(url), 'Wrong motion.');

    await server.advanceTime(url, '1 day');

    assert.equal(await server.findReview(url), undefined);
  });

  test('no longer returns to review after 30 days', async () => {
    const { url, releaseFinal } = await importUnfinishedTab();
    await server.advanceTime(url, '31 days');
    releaseFinal();

    await server.advanceTime(url, '1 day');

    assert.equal(await server.findReview(url), undefined);
  });
});

describe('a finished tab', () => {
  async function importFinishedTab(options) {
    const tournament = addTournament(site, options);
    await importLoopbackTab(server, tournament.url, { level: 'Open' });
    return tournament;
  }

  test('loses a speaker who is redacted months later', async () => {
    const { url, teams } = await importFinishedTab();
    await server.advanceTime(url, '90 days');
    teams[0].speakers[0].isRedacted = true;

    await server.advanceTime(url, '7 days');

    assert.equal((await findImportedTournament(server, url)).speakerCount, 15);
  });

  test('returns to review when a name is respelt', async () => {
    const { url, teams } = await importFinishedTab();
    teams[0].speakers[0].name = 'Respelt Name';

    await server.advanceTime(url, '7 days');

    assert.deepEqual((await server.findReview(url)).changedPages, ['Speaker tab']);
  });

  test('loses a redacted speaker after its motions and team tab have closed', async () => {
    const { url, teams, replacePage } = await importFinishedTab();
    replacePage('motions/', 403);
    replacePage('tab/team/', 403);
    teams[0].speakers[0].isRedacted = true;

    await server.advanceTime(url, '7 days');

    assert.equal((await findImportedTournament(server, url)).speakerCount, 15);
  });

  test('loses a redacted speaker when only its speaker tab is still open', async () => {
    const { url, teams, rounds, replacePage } = await importFinishedTab();
    const resultPaths = rounds.map((round, index) => `results/round/${index + 1}/`);
    for (const path of ['motions/', 'motions/statistics/', 'tab/team/', ...resultPaths])
      replacePage(path, 403);
    teams[0].speakers[0].isRedacted = true;

    await server.advanceTime(url, '7 days');

    assert.equal((await findImportedTournament(server, url)).speakerCount, 15);
  });

  test('is retried within minutes after each of two outages', async () => {
    const { url, teams, replacePage } = await importFinishedTab();
    for (const speaker of teams[0].speakers) {
      const restoreHomePage = replacePage('', 503);
      await server.advanceTime(url, '7 days');
      restoreHomePage();
      speaker.isRedacted = true;
      await server.advanceTime(url, '2 minutes');
    }

    assert.equal((await findImportedTournament(server, url)).speakerCount, 14);
  });

  for (const [description, options] of [
    ['other motions', {}],
    ['an equally empty motions page', { motions: [[], [], [], [], []] }],
  ]) {
    test(`keeps its people when a tournament with ${description} takes its address`, async () => {
      const tournament = await importFinishedTab(options);
      const { url } = tournament;
      const expected = await findImportedTournament(server, url);
      replaceWithNextEdition(tournament, options);

      await server.advanceTime(url, '365 days');

      assert.deepEqual(await findImportedTournament(server, url), expected);
    });
  }
});
