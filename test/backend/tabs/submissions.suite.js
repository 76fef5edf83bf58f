import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';
import { startTabSite } from '../../../dev/server/standIns/tabSite/startTabSite.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { addTournament, importLoopbackTab, withholdRound } from '../../support/features/tabs.js';
import { waitUntil } from '../../support/waitUntil.js';
import { findStoredTexts } from './support/findStoredTexts.js';
import { startRecordingServer } from './support/recordingServer.js';
import { startSubmissionServer } from './support/submissionServer.js';

let site;
let singleTabSite;
let server;
let user;
before(async () => {
  [site, singleTabSite] = await Promise.all([startTabSite(), startTabSite()]);
  server = await startSubmissionServer(site.origin, singleTabSite.origin);
  user = await createSignedInUser(server);
});
after(() => Promise.all([server.close(), site.close(), singleTabSite.close()]));

async function getLatestSubmission() {
  return (await server.listSubmissions(user))[0];
}

async function submitAndRead(url) {
  await server.submitTab(user, url);
  await server.runJobs();
  return getLatestSubmission();
}

describe('submitting a tab', () => {
  test('needs an account', async () => {
    assert.equal((await server.submitTab({}, addTournament(site).url)).status, 401);
  });

  test('refuses a value that is no URL', async () => {
    for (const url of ['notaurl', undefined, 7]) {
      const { status, body } = await server.submitTab(user, url);
      assert.deepEqual([status, body.error.field], [400, 'url']);
    }
  });

  test('lists the submission as Pending for its sender alone', async () => {
    const { status, body } = await server.submitTab(user, addTournament(site).url, {
      note: 'Hello',
    });

    assert.deepEqual([status, body.status, body.note], [201, 'Pending', 'Hello']);
    assert.deepEqual(await getLatestSubmission(), body);
    assert.deepEqual(await server.listSubmissions(await createSignedInUser(server)), []);
  });

  test('accepts one of two simultaneous links into the same tab', async () => {
    const { url } = addTournament(site);

    const replies = await Promise.all(
      [url, `${url}tab/team/?page=2`].map((link) => server.submitTab(user, link)),
    );

    assert.deepEqual(replies.map(({ body }) => body.error?.code ?? body.status).sort(), [
      'Pending',
      'already_submitted',
    ]);
  });

  test('answers 409 for any link to an imported tab', async () => {
    const { url } = addTournament(singleTabSite);
    await importLoopbackTab(server, url);

    for (const link of [`${url}motions/`, singleTabSite.origin]) {
      const { status, body } = await server.submitTab(user, link);
      assert.deepEqual([status, body.error.message], [409, 'Already in the database']);
    }
  });

  test('offers the tournaments of a site that has several', async () => {
    const tournaments = [addTournament(site), addTournament(site)];

    const { body } = await server.submitTab(user, site.origin);

    assert.deepEqual(
      body.error.choices.slice(-2),
      tournaments.map(({ name, url }) => ({ name, url })),
    );
  });

  test('never stores, logs or requests a private key', async () => {
    const link = `${addTournament(site).url}privateurls/s3cr3tk3y/`;

    await server.submitTab(user, link, { note: `Mine is ${link}` });
    await server.runJobs();

    assert.deepEqual(await findStoredTexts(server, ['s3cr3tk3y']), []);
    assert.doesNotMatch(site.requestedPaths.join(), /s3cr3tk3y/);
  });

  test('allows twenty accepted submissions a day', async (testContext) => {
    const emptySite = await startRecordingServer(testContext, (request, response) =>
      response.end(),
    );
    const sender = await createSignedInUser(server);
    const statuses = [];

    for (const index of [0, ...Array(21).keys()]) {
      statuses.push((await server.submitTab(sender, `${emptySite.origin}/tab${index}/`)).status);
    }

    assert.deepEqual(statuses, [201, 409, ...Array(19).fill(201), 429]);
  });
});

describe('the job that reads a submitted tab', () => {
  test('leaves a readable tab Pending for review', async () => {
    const { status, stage } = await submitAndRead(addTournament(site).url);

    assert.deepEqual([status, stage], ['Pending', 'review']);
  });

  test('rejects a private address without requesting it', async (testContext) => {
    const privateServer = await startRecordingServer(testContext, (request, response) =>
      response.end(),
    );

    const { reason } = await submitAndRead(privateServer.origin);

    assert.match(reason, /not on the public internet/);
    assert.deepEqual(privateServer.requests, []);
  });

  test('rejects a page that is no tab', async () => {
    const tournament = addTournament(site);
    tournament.replacePage('', 200, '<title>Recipes</title>');

    assert.match((await submitAndRead(tournament.url)).reason, /No Tabbycat tab/);
  });

  test('rejects a tab that shows nothing', async () => {
    const tournament = addTournament(site);
    tournament.rounds.forEach(withholdRound);

    assert.match((await submitAndRead(tournament.url)).reason, /shows no motions/);
  });

  test('lets the user resubmit a tab that it rejected', async () => {
    const tournament = addTournament(site);
    const restorePage = tournament.replacePage('', 404);
    await submitAndRead(tournament.url);
    restorePage();

    assert.equal((await submitAndRead(tournament.url)).stage, 'review');
  });

  test('retries an unreachable site for a day before rejecting it', async () => {
    const tournament = addTournament(site);
    tournament.replacePage('', 503);
    await submitAndRead(tournament.url);

    await server.advanceTime(tournament.url, '23 hours');
    assert.equal((await getLatestSubmission()).stage, 'retrying');
    await server.advanceTime(tournament.url, '2 hours');
    assert.match((await getLatestSubmission()).reason, /could not be reached/);
  });

  test('prepares the preview once an unreachable site recovers', async () => {
    const tournament = addTournament(site);
    const restorePage = tournament.replacePage('', 503);
    await submitAndRead(tournament.url);
    restorePage();

    await server.advanceTime(tournament.url, '1 minute');

    assert.equal((await getLatestSubmission()).stage, 'review');
  });

  test('recognises an imported tab behind a redirect', async () => {
    const { url } = addTournament(site);
    await importLoopbackTab(server, url);
    site.handlersByPath.set('/moved/', (request, response) => response.redirect(url));

    assert.equal((await submitAndRead(`${site.origin}/moved/`)).reason, 'Already in the database');
  });

  test('resumes five minutes after its process is killed', async () => {
    const { url, slug } = addTournament(site);
    site.handlersByPath.set(`/${slug}/`, () => {});
    await server.submitTab(user, url);
    const scriptUrl = new URL('support/readJobProcess.js', import.meta.url);
    const jobProcess = fork(scriptUrl, [server.settings.DATABASE_URL, site.origin]);
    await waitUntil(() => site.requestedPaths.includes(`/${slug}/`));
    jobProcess.kill('SIGKILL');
    await once(jobProcess, 'exit');
    site.handlersByPath.delete(`/${slug}/`);

    await server.advanceTime(url, '1 minute');
    assert.equal((await getLatestSubmission()).stage, 'reading');
    await server.advanceTime(url, '4 minutes');
    assert.equal((await getLatestSubmission()).stage, 'review');
  });
});
