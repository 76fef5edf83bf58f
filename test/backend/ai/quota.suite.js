import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { deleteUser } from '../../../backend/models/accounts/users.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { createSubscriber } from '../../support/features/entitlements.js';
import {
  addUniqueMotion,
  getRemainingRequests,
  requestArguments,
  requestMotions,
  startServerWithModel,
} from '../../support/features/modelServer.js';
import { startApiProcess } from '../../support/processes.js';
import { startServerWithStores } from '../../support/features/storeServer.js';
import { waitUntil } from '../../support/waitUntil.js';

describe('the daily quota', async () => {
  const server = await startServerWithModel();
  const { model } = server;
  const motionId = await addUniqueMotion(server);
  const sharedEnvironment = { ...model.environment, DATABASE_URL: server.settings.DATABASE_URL };
  const secondServer = await startServerWithStores(sharedEnvironment);
  let user;
  after(async () => {
    await secondServer.close();
    await server.close();
  });
  beforeEach(async () => {
    server.resetModel();
    user = await createSubscriber(server);
    await server.pool.query('DELETE FROM argument_sets');
  });

  function spendRequests(requester, requestCount) {
    const options = { motionId, side: 'Opp', regenerate: true };
    return Promise.all(
      Array.from({ length: requestCount }, () => requestArguments(server, requester, options)),
    );
  }

  test('each side and each AutoMotion call is one request', async () => {
    await requestArguments(server, user, { motionId, side: 'Prop' });
    await requestArguments(server, user, { motionId, side: 'Opp' });
    await requestMotions(server, user, { count: 5 });
    assert.equal(await getRemainingRequests(server, user), 17);
  });

  test('the twenty-first request is a 429 until the next midnight UTC', async () => {
    await spendRequests(user, 20);
    const { status, body } = await requestMotions(server, user);
    assert.deepEqual([status, body.error.code], [429, 'daily_limit']);
    assert.equal(Date.parse(body.error.resetAt), new Date().setUTCHours(24, 0, 0, 0));
  });

  test('requests from before midnight UTC do not count', async () => {
    await spendRequests(user, 2);
    const lastMomentOfYesterday = new Date(new Date().setUTCHours(0, 0, 0, -1));
    await server.pool.query('UPDATE ai_requests SET created_at = $1', [lastMomentOfYesterday]);
    assert.equal(await getRemainingRequests(server, user), 20);
  });

  test('a cache hit is free, even at the limit', async () => {
    await requestArguments(server, await createSubscriber(server), { motionId });
    await spendRequests(user, 20);
    assert.equal((await requestArguments(server, user, { motionId })).status, 200);
  });

  test('ten failures pause a user for ten minutes', async () => {
    model.setMode('fail');
    await spendRequests(user, 10);
    model.setMode('answer');
    assert.equal((await requestMotions(server, user)).body.error.code, 'rate_limited');
    await server.pool.query(
      "UPDATE ai_requests SET created_at = created_at - interval '10 minutes'",
    );
    assert.equal((await requestMotions(server, user)).status, 200);
  });

  test('a subscription keeps its count when its account is deleted and it is restored', async () => {
    const [buyer, newUser] = [await createSignedInUser(server), await createSignedInUser(server)];
    const { receipt } = await secondServer.stores.appStore.saveSubscription();
    await secondServer.verifyReceipt(buyer, receipt);
    await spendRequests(buyer, 3);
    await deleteUser(server.pool, buyer.id);
    await secondServer.verifyReceipt(newUser, receipt);
    assert.equal(await getRemainingRequests(server, newUser), 17);
  });

  test('a plan change that moves to another account keeps its count', async () => {
    const [buyer, newUser] = [await createSignedInUser(server), await createSignedInUser(server)];
    const { googlePlay } = secondServer.stores;
    const { purchaseId, receipt } = googlePlay.saveSubscription();
    await secondServer.verifyReceipt(buyer, receipt);
    await spendRequests(buyer, 3);
    const replacement = googlePlay.saveSubscription({}, { linkedPurchaseToken: purchaseId });
    await secondServer.verifyReceipt(newUser, replacement.receipt);
    assert.equal(await getRemainingRequests(server, newUser), 17);
  });

  test('simultaneous first requests on two servers call the model once', async () => {
    const otherUser = await createSubscriber(server);
    model.setMode('stall');
    const requests = [server, secondServer].flatMap((targetServer) =>
      [user, otherUser].map((requester) => requestArguments(targetServer, requester, { motionId })),
    );
    await waitUntil(() => model.requests.length > 0);
    model.setMode('answer');
    const responses = await Promise.all(requests);
    assert.deepEqual(
      responses.map(({ status }) => status),
      [200, 200, 200, 200],
    );
    assert.equal(model.requests.length, 1);
  });

  test('no database connection is held while the model works', async () => {
    const requestCount = server.pool.options.max + 5;
    model.setMode('stall');
    const responses = spendRequests(user, requestCount);
    await waitUntil(() => model.requests.length === requestCount);
    await waitUntil(() => server.pool.idleCount === server.pool.totalCount);
    model.setMode('answer');
    assert.ok((await responses).every(({ status }) => status === 200));
  });

  test('a slow request renews its lease', async (context) => {
    async function readLeaseExpiry() {
      const { rows } = await server.pool.query('SELECT max(lease_expires_at) FROM ai_requests');
      return rows[0].max;
    }
    context.mock.timers.enable({ apis: ['setInterval'] });
    model.setMode('stall');
    const response = requestMotions(server, user);
    await waitUntil(() => model.requests.length === 1);
    const initialExpiry = await readLeaseExpiry();

    context.mock.timers.tick(10_000);
    await waitUntil(async () => (await readLeaseExpiry()) > initialExpiry);
    model.setMode('answer');
    assert.equal((await response).status, 200);
  });

  test('a second server process on the same database', async (context) => {
    const apiProcess = await startApiProcess(sharedEnvironment);
    context.after(() => apiProcess.kill());

    await context.test('never passes twenty with parallel requests', async () => {
      model.setMode('stall');
      const statuses = [];
      const requests = Array.from({ length: 40 }, async (_, index) => {
        const { status } = await requestMotions(index % 2 === 0 ? server : apiProcess, user);
        statuses.push(status);
      });
      await waitUntil(() => statuses.length + model.requests.length === 40);
      model.setMode('answer');
      await Promise.all(requests);
      assert.deepEqual(statuses, [...Array(20).fill(429), ...Array(20).fill(200)]);
    });

    await context.test('costs nothing when it crashes midway', async () => {
      await spendRequests(user, 19);
      server.resetModel();
      model.setMode('stall');
      const interruptedRequest = requestArguments(apiProcess, user, { motionId });
      await waitUntil(() => model.requests.length === 1);
      await Promise.all([apiProcess.kill(), assert.rejects(interruptedRequest)]);
      assert.equal(await getRemainingRequests(server, user), 1);

      model.setMode('answer');
      await server.pool.query(
        "UPDATE ai_requests SET lease_expires_at = lease_expires_at - interval '30 seconds'",
      );
      assert.equal((await requestArguments(server, user, { motionId })).status, 200);
    });
  });
});
