import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startTabSite } from '../../../dev/server/standIns/tabSite/startTabSite.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { addTournament } from '../../support/features/tabs.js';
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
