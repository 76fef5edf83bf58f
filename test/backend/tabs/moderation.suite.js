import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { generateTournament } from '../../../dev/server/standIns/tabSite/generateTournament.js';
import { startTabSite } from '../../../dev/server/standIns/tabSite/startTabSite.js';
import { createSignedInUser } from '../../support/features/accounts.js';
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

async function submitNewTournament(options) {
  const tournament = addTournament(site, options);
  return { tournament, url: tournament.url, ...(await server.prepareReview(tournament.url)) };
}

async function approveWithFailingPage(path) {
  const { tournament, url, review } = await submitNewTournament();
  const restorePage = tournament.replacePage(path, 503);
  await server.approveReview(review, { level: 'Open' });
  await server.runJobs();
  return { url, restorePage };
}

function replaceWithNextEdition(tournament, options) {
  const { slug, name } = tournament;
  Object.assign(tournament, generateTournament({ slug: 'next-edition', ...options }), {
    slug,
    name,
  });
}

describe('an undecided review', () => {
  let submitted;
  before(async () => {
    submitted = await submitNewTournament({ name: 'Gannet Open 2025' });
  });

  test('is for moderators only', async () => {
    const { user, review } = submitted;
    const path = `/tab-reviews/${review.id}`;
    const routes = [
      ['GET', '/tab-reviews'],
      ['GET', path],
      ['POST', `${path}/approve`],
      ['POST', `${path}/reject`],
    ];

    for (const route of routes) {
      assert.equal((await server.request(...route, { token: user.token })).status, 403);
    }
  });

  test('publishes nothing and stores no name', async () => {
    const { tournament, url } = submitted;
    const people = [...tournament.teams.flatMap((team) => team.speakers), ...tournament.judges];

    assert.equal(await findImportedTournament(server, url), undefined);
    assert.deepEqual(
      await findStoredTexts(
        server,
        people.map(({ name }) => name),
      ),
      [],
    );
  });

  test('never suggests a level that would publish speakers', async () => {
    const { review } = submitted;

    assert.deepEqual(review.details, {
      name: 'Gannet Open 2025',
      year: 2025,
      format: 'BP',
      level: null,
      region: null,
    });
  });

  test('requires a year to approve', async () => {
    const { review } = submitted;

    assert.equal((await server.approveReview(review, { year: null })).body.error.field, 'year');
  });

  test('requires a reason to reject', async () => {
    const { review } = submitted;

    assert.equal((await server.rejectReview(review, ' ')).body.error.field, 'reason');
  });
});

describe('deciding a review', () => {
  test("publishes the tab under the moderator's details", async () => {
    const { url, review } = await submitNewTournament();
    const details = {
      name: 'Puffin IV',
      year: 2023,
      format: 'Other',
      level: 'Novice',
      region: 'Asia',
    };

    await server.approveReview(review, details);
    await server.runJobs();

    const stored = await findImportedTournament(server, url);
    assert.deepEqual(stored, { ...stored, ...details, motionCount: 5, speakerCount: 16 });
  });

  test('publishes the people of a tab whose motions are not public', async () => {
    const { url, replacePage } = addTournament(site);
    replacePage('motions/', 403);
    const { review } = await server.prepareReview(url);

    await server.approveReview(review, { level: 'Open' });
    await server.runJobs();

    assert.equal((await findImportedTournament(server, url)).speakerCount, 16);
  });

  for (const level of ['School', null]) {
    test(`stores no speaker for level=${level}`, async () => {
      const { url, review } = await submitNewTournament();

      await server.approveReview(review, { level });
      await server.runJobs();

      assert.equal((await findImportedTournament(server, url)).speakerCount, 0);
    });
  }

  for (const [status, reason, decideReview] of [
    ['Imported', null, (review) => server.approveReview(review)],
    ['Rejected', 'A test tab.', (review) => server.rejectReview(review, 'A test tab.')],
  ]) {
    test(`settles every submission as ${status} and deletes the preview`, async () => {
      const { url, user, review } = await submitNewTournament();
      const otherUser = await createSignedInUser(server);
      await server.submitTab(otherUser, `${url}motions/`);

      await decideReview(review);
      await server.runJobs();

      for (const sender of [user, otherUser]) {
        const [submission] = await server.listSubmissions(sender);
        assert.deepEqual([submission.status, submission.reason], [status, reason]);
      }
      assert.equal(await server.findReview(url), undefined);
    });
  }

  test('accepts one of two simultaneous decisions', async () => {
    const { review } = await submitNewTournament();

    const replies = await Promise.all([
      server.approveReview(review),
      server.rejectReview(review, 'No.'),
    ]);

    assert.equal(replies.filter(({ status }) => status === 404).length, 1);
  });

  test('returns a tab to review instead of publishing what changed after its preview', async () => {
    const { tournament, url, review } = await submitNewTournament();
    tournament.teams[0].speakers[0].name = 'Unreviewed Name';

    await server.approveReview(review, { level: 'Open' });
    await server.runJobs();

    assert.deepEqual(await findStoredTexts(server, ['Unreviewed Name']), []);
    assert.deepEqual((await server.findReview(url)).changedPages, ['Speaker tab']);
  });

  for (const path of ['', 'tab/speaker/']) {
    test(`stores the speakers later when path="${path}" fails after approval`, async () => {
      const { url, restorePage } = await approveWithFailingPage(path);
      restorePage();

      await server.advanceTime(url, '1 minute');

      assert.equal((await findImportedTournament(server, url)).speakerCount, 16);
    });

    test(`stores the speakers when path="${path}" recovers days after approval`, async () => {
      const { url, restorePage } = await approveWithFailingPage(path);
      await server.advanceTime(url, '3 days');
      restorePage();

      await server.advanceTime(url, '1 day');

      assert.equal((await findImportedTournament(server, url)).speakerCount, 16);
    });
  }

  test('stops reading a site that is still down 30 days after approval', async () => {
    const { url, restorePage } = await approveWithFailingPage('');
    await server.advanceTime(url, '31 days');
    restorePage();

    await server.advanceTime(url, '1 day');

    assert.equal((await findImportedTournament(server, url)).speakerCount, 0);
  });
});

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
