import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';
import { enqueueJob } from '../../../backend/models/jobQueue.js';
import { HOUR_MS } from '../../../domain/timeUnits.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { createSubscriber } from '../../support/features/entitlements.js';
import { runCli } from '../../support/processes.js';
import { createFault, startServerWithStores } from '../../support/features/storeServer.js';
import { waitUntil } from '../../support/waitUntil.js';

describe('the subscription lifecycle', async () => {
  const server = await startServerWithStores();
  const { appStore, googlePlay, setFault } = server.stores;
  after(() => server.close());
  afterEach(() => setFault(null));

  async function buySubscription(store, fields) {
    const user = await createSignedInUser(server);
    const purchase = await store.saveSubscription({}, fields);
    await server.verifyReceipt(user, purchase.receipt);
    return { user, ...purchase };
  }

  /** Moves the dates of the user's subscription back by `interval`, and runs the scheduled check. */
  async function advanceTime(user, interval) {
    await server.pool.query(
      `UPDATE subscriptions SET expires_at = expires_at - $2::interval,
       answered_at = answered_at - $2::interval, next_check_at = next_check_at - $2::interval
     WHERE user_id = $1`,
      [user.id, interval],
    );
    await enqueueJob(server.pool, 'check_due_subscriptions', {});
    await server.runJobs();
  }

  async function sendNotification(purchaseId, notificationType) {
    const body = await appStore.createNotification(purchaseId, notificationType);
    const { status } = await server.request('POST', '/entitlement/apple-notifications', { body });
    await server.runJobs();
    return status;
  }

  for (const [storeName, store] of Object.entries({ appStore, googlePlay })) {
    describe(storeName, () => {
      test('Restore moves a subscription to the new account', async () => {
        const { user: previousUser, receipt } = await buySubscription(store);
        const { body } = await server.verifyReceipt(await createSignedInUser(server), receipt);
        assert.equal(body.entitlement, 'Active');
        assert.equal(await server.getEntitlement(previousUser), 'None');
      });

      test('simultaneous restores leave one account Active', async () => {
        const users = await Promise.all([1, 2, 3].map(() => createSignedInUser(server)));
        const { receipt } = await store.saveSubscription();
        await Promise.all(users.map((user) => server.verifyReceipt(user, receipt)));
        const entitlements = await Promise.all(users.map(server.getEntitlement));
        assert.deepEqual(entitlements.sort(), ['Active', 'None', 'None']);
      });

      test('the daily check finds a refund', async () => {
        const { user, purchaseId } = await buySubscription(store);
        await store.saveSubscription({ purchaseId, result: 'refund' });
        await advanceTime(user, '23 hours');
        assert.equal(await server.getEntitlement(user), 'Active');
        await advanceTime(user, '1 hour');
        assert.equal(await server.getEntitlement(user), 'Expired');
      });

      test('a cancelled subscription lasts to the end of its period', async () => {
        const { user, purchaseId } = await buySubscription(store);
        await store.saveSubscription({ purchaseId, result: 'cancel' });
        await advanceTime(user, '24 hours');
        assert.equal(await server.getEntitlement(user), 'Active');
      });

      test('an outage expires nobody for 14 days after expiry', async () => {
        const { user } = await buySubscription(store);
        setFault(createFault(503));
        await advanceTime(user, '30 days');
        await advanceTime(user, '13 days 22 hours');
        assert.equal(await server.getEntitlement(user), 'Active');
        await advanceTime(user, '4 hours');
        assert.equal(await server.getEntitlement(user), 'Expired');
      });

      test('an unreadable answer at expiry expires nobody', async () => {
        const { user } = await buySubscription(store);
        setFault(createFault(200, '<h1>Maintenance</h1>'));
        await advanceTime(user, '31 days');
        assert.equal(await server.getEntitlement(user), 'Active');
      });

      test('a renewal is found once an outage ends', async () => {
        const { user } = await buySubscription(store);
        setFault(createFault(503));
        await advanceTime(user, '50 days');
        setFault(null);
        await advanceTime(user, '15 minutes');
        assert.equal(await server.getEntitlement(user), 'Active');
      });
    });
  }

  test('a subscription is read again at its expiry', async () => {
    const { user, purchaseId } = await buySubscription(appStore, {
      expiresDate: Date.now() + HOUR_MS,
    });
    await appStore.saveSubscription({ purchaseId, result: 'expiry' });
    await advanceTime(user, '1 hour');
    assert.equal(await server.getEntitlement(user), 'Expired');
  });

  for (const [title, store, fields] of [
    ["Apple's billing retry", appStore, { status: 3 }],
    ["Google's ON_HOLD", googlePlay, { subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' }],
    ["Google's PAUSED", googlePlay, { subscriptionState: 'SUBSCRIPTION_STATE_PAUSED' }],
  ]) {
    test(`a subscription recovers from ${title}`, async () => {
      const { user, purchaseId } = await buySubscription(store, fields);
      await store.saveSubscription({ purchaseId });
      await advanceTime(user, '24 hours');
      assert.equal(await server.getEntitlement(user), 'Active');
    });
  }

  test("the next check waits for Apple's Retry-After, an epoch time", async () => {
    const { user } = await buySubscription(appStore);
    const retryTime = Date.now() + HOUR_MS;
    setFault(createFault(429, { errorCode: 4290000 }, { 'Retry-After': retryTime }));
    await advanceTime(user, '24 hours');
    const { rows } = await server.pool.query(
      'SELECT next_check_at FROM subscriptions WHERE user_id = $1',
      [user.id],
    );
    assert.equal(rows[0].next_check_at.getTime(), retryTime);
  });

  test("Apple's notification of a refund expires the subscription", async () => {
    const { user, purchaseId } = await buySubscription(appStore, { environment: 'Production' });
    await appStore.saveSubscription(
      { purchaseId, result: 'refund' },
      { environment: 'Production' },
    );
    assert.equal(await sendNotification(purchaseId, 'REFUND'), 204);
    assert.equal(await server.getEntitlement(user), 'Expired');
  });

  test('a notification only triggers a status request', async () => {
    const { user, purchaseId } = await buySubscription(appStore);
    await sendNotification(purchaseId, 'EXPIRED');
    assert.equal(await server.getEntitlement(user), 'Active');
  });

  test('a notification about an unclaimed subscription is accepted', async () => {
    const { purchaseId } = await appStore.saveSubscription();
    assert.equal(await sendNotification(purchaseId, 'SUBSCRIBED'), 204);
  });

  test('a Google purchase is acknowledged by a job that retries', async () => {
    const { purchaseId } = await buySubscription(googlePlay);
    const getAcknowledgement = () => googlePlay.subscriptions.get(purchaseId).acknowledgementState;
    setFault((request, response, next) =>
      request.path.endsWith(':acknowledge') ? response.sendStatus(503) : next(),
    );
    await server.runJobs();
    assert.equal(getAcknowledgement(), 'ACKNOWLEDGEMENT_STATE_PENDING');

    setFault(null);
    // The queue records a failure after runJobs resolves, and only then can the job be rescheduled.
    await waitUntil(async () => {
      await server.pool.query(
        'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now()) FROM graphile_worker.jobs',
      );
      await server.runJobs();
      return getAcknowledgement() === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    });
  });

  test('a Google token that an active one replaces serves nobody', async () => {
    const { user, purchaseId, receipt } = await buySubscription(googlePlay);
    await buySubscription(googlePlay, { linkedPurchaseToken: purchaseId });
    assert.equal(await server.getEntitlement(user), 'None');
    assert.equal((await server.verifyReceipt(user, receipt)).body.entitlement, 'None');
  });

  test('a Google token serves until its replacement is paid for', async () => {
    const { user, purchaseId } = await buySubscription(googlePlay);
    const subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
    await buySubscription(googlePlay, { linkedPurchaseToken: purchaseId, subscriptionState });
    assert.equal(await server.getEntitlement(user), 'Active');
  });

  test('a slow answer does not undo a refund that was read after it', async () => {
    const { user, purchaseId, receipt } = await buySubscription(googlePlay);
    const activeSubscription = googlePlay.subscriptions.get(purchaseId);
    const heldResponse = new Promise((resolve) =>
      setFault((request, response) => resolve(response)),
    );
    const slowVerification = server.verifyReceipt(user, receipt);
    const storeResponse = await heldResponse;

    setFault(null);
    googlePlay.saveSubscription({ purchaseId, result: 'refund' });
    await server.verifyReceipt(user, receipt);
    storeResponse.json(activeSubscription);
    assert.equal((await slowVerification).body.entitlement, 'Expired');
  });

  test('an expired receipt leaves granted access alone', async () => {
    const { receipt } = await appStore.saveSubscription({ result: 'expiry' });
    const { body } = await server.verifyReceipt(await createSubscriber(server), receipt);
    assert.equal(body.entitlement, 'Active');
  });

  describe('admin grant', () => {
    const runGrant = (email, days) =>
      runCli(server.settings.DATABASE_URL, ['admin', 'grant', email, days]);

    test('gives access with no store', async () => {
      const user = await createSignedInUser(server);
      await runGrant(user.email.toUpperCase(), '7');
      assert.equal(await server.getEntitlement(user), 'Active');
    });

    test('ends access with 0 days', async () => {
      const user = await createSubscriber(server);
      await runGrant(user.email, '0');
      assert.equal(await server.getEntitlement(user), 'Expired');
    });
  });
});
