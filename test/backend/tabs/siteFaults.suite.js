import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { startTabSite } from '../../../dev/server/standIns/tabSite/startTabSite.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { addTournament } from '../../support/features/tabs.js';
import { startSubmissionServer } from './support/submissionServer.js';

const FAULTS = {
  'drops the connection': (request) => request.socket.destroy(),
  'never answers': () => {},
  'stalls within a page': (request, response) => response.write('<html>'),
  'does not speak HTTP': (request) => request.socket.end('220 ready\r\n'),
  'sends invalid gzip': (request, response) => response.set('Content-Encoding', 'gzip').end('text'),
};

describe('a faulty tab site', async () => {
  const server = await startSubmissionServer();
  const defaultClient = server.clients.guardedHttp;
  const shortTimeoutClient = {
    startSession: (limits) => defaultClient.startSession({ ...limits, requestTimeoutMs: 100 }),
  };
  after(() => server.close());

  async function getStage(user) {
    return (await server.listSubmissions(user))[0].stage;
  }

  for (const [description, handleRequest] of Object.entries(FAULTS)) {
    test(`that ${description} is read again once it recovers`, async (context) => {
      const site = await startTabSite();
      context.after(() => site.close());
      server.trustOrigin(site.origin);
      addTournament(site, { preliminaryCount: 1 });
      const user = await createSignedInUser(server);

      site.handlersByPath.set('/', handleRequest).set('/api/v1/tournaments', handleRequest);
      server.clients.guardedHttp = shortTimeoutClient;
      const { body: submission } = await server.submitTab(user, site.origin);
      await server.runJobs();
      assert.equal(await getStage(user), 'retrying');

      site.handlersByPath.clear();
      server.clients.guardedHttp = defaultClient;
      await server.advanceTime(submission.url, '1 minute');
      assert.equal(await getStage(user), 'review');
    });
  }
});
