import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';
import { MONTHLY_PRODUCT_ID } from '../../../dev/server/standIns/stores/products.js';
import { DAY_MS } from '../../../domain/timeUnits.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { createFault, startServerWithStores } from '../../support/features/storeServer.js';

const YESTERDAY = Date.now() - DAY_MS;
const TOMORROW = Date.now() + DAY_MS;

describe('store answers', async () => {
  const server = await startServerWithStores();
  const { appStore, googlePlay, setFault } = server.stores;
  const user = await createSignedInUser(server);
  const otherUser = await createSignedInUser(server);
  after(() => server.close());
  afterEach(async () => {
    setFault(null);
    await server.pool.query('DELETE FROM subscriptions; DELETE FROM rate_limits');
  });

  function testAnswers(store, cases) {
    for (const [title, fields, entitlement, expiryTime] of cases) {
      test(`${title} is ${entitlement}`, async () => {
        const { receipt } = await store.saveSubscription({}, fields);
        const { body } = await server.verifyReceipt(user, receipt);
        const entitlementExpiresAt = new Date(expiryTime).toISOString();
        assert.deepEqual(body, { entitlement, entitlementExpiresAt, source: receipt.store });
      });
    }
  }

  function testRefusals(store, expectedStatus, cases) {
    for (const [title, { fields, fault = null }] of cases) {
      test(`${title} is a ${expectedStatus} that grants nothing and changes nothing`, async () => {
        const { purchaseId, receipt } = await store.saveSubscription();
        await server.verifyReceipt(user, receipt);

        await store.saveSubscription({ purchaseId }, fields);
        setFault(fault);
        assert.equal((await server.verifyReceipt(otherUser, receipt)).status, expectedStatus);
        assert.equal(await server.getEntitlement(otherUser), 'None');
        assert.equal(await server.getEntitlement(user), 'Active');
      });
    }
  }

  const TRANSPORT_FAULTS = [
    ['HTTP 500', { fault: createFault(500) }],
    ['HTTP 503 with a web page', { fault: createFault(503, '<h1>Maintenance</h1>') }],
    ['a dropped connection', { fault: (request) => request.socket.destroy() }],
    ['HTTP 200 with a web page', { fault: createFault(200, '<h1>Sign in to this network</h1>') }],
    ['HTTP 200 with other JSON', { fault: createFault(200, { data: 7, lineItems: null }) }],
    ['HTTP 200 with two megabytes', { fault: createFault(200, 'x'.repeat(2_000_000)) }],
  ];

  describe('App Store', () => {
    const createAppleFault = (status, errorCode) => ({ fault: createFault(status, { errorCode }) });
    const gracePeriod = { status: 4, expiresDate: YESTERDAY - DAY_MS };

    testAnswers(appStore, [
      ['status 1', { environment: 'Production', expiresDate: TOMORROW }, 'Active', TOMORROW],
      ['status 1 in the sandbox', { expiresDate: TOMORROW }, 'Active', TOMORROW],
      ['status 1 past expiresDate', { expiresDate: YESTERDAY }, 'Expired', YESTERDAY],
      ['status 4', { ...gracePeriod, gracePeriodExpiresDate: TOMORROW }, 'Active', TOMORROW],
      [
        'status 4 past its grace',
        { ...gracePeriod, gracePeriodExpiresDate: YESTERDAY },
        'Expired',
        YESTERDAY,
      ],
      ['status 2', { status: 2, expiresDate: YESTERDAY }, 'Expired', YESTERDAY],
      ['status 3', { status: 3, expiresDate: YESTERDAY }, 'Expired', YESTERDAY],
      ['status 5', { status: 5, revocationDate: YESTERDAY }, 'Expired', YESTERDAY],
      ['status 1 with a revocationDate', { revocationDate: YESTERDAY }, 'Expired', YESTERDAY],
    ]);

    testRefusals(appStore, 400, [
      ['an answer about another app', { fields: { bundleId: 'test.other.app' } }],
      ['an answer about another product', { fields: { productId: 'coins' } }],
      ['error 4000006', createAppleFault(400, 4000006)],
    ]);

    testRefusals(appStore, 503, [
      ...TRANSPORT_FAULTS,
      ['error 4290000', createAppleFault(429, 4290000)],
      ['error 4040002', createAppleFault(404, 4040002)],
      ['error 4040004', createAppleFault(404, 4040004)],
      ['error 4040006', createAppleFault(404, 4040006)],
      ['error 5000001', createAppleFault(500, 5000001)],
      ['HTTP 401 from both hosts', { fault: createFault(401, 'Unauthenticated') }],
      ['a signed purchase that neither host finds', createAppleFault(404, 4040010)],
      ['an unknown status', { fields: { status: 9 } }],
    ]);

    for (const [title, fault] of [
      ['HTTP 401', createFault(401, 'Unauthenticated')],
      ['error 4040005', createFault(404, { errorCode: 4040005 })],
    ]) {
      test(`the sandbox is asked after ${title} from production`, async () => {
        const productionHost = new URL(server.settings.APPLE_PRODUCTION_URL).host;
        setFault((request, response, next) =>
          request.host === productionHost ? fault(request, response) : next(),
        );
        const { receipt } = await appStore.saveSubscription();
        const { body } = await server.verifyReceipt(user, receipt);
        assert.equal(body.entitlement, 'Active');
      });
    }
  });

  describe('Google Play', () => {
    function buildFields(state, expiryTime = TOMORROW, productId = MONTHLY_PRODUCT_ID) {
      return {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [{ productId, expiryTime: new Date(expiryTime).toISOString() }],
      };
    }

    testAnswers(googlePlay, [
      ['ACTIVE', buildFields('ACTIVE'), 'Active', TOMORROW],
      ['ACTIVE past expiryTime', buildFields('ACTIVE', YESTERDAY), 'Active', YESTERDAY],
      ['IN_GRACE_PERIOD', buildFields('IN_GRACE_PERIOD'), 'Active', TOMORROW],
      ['CANCELED before expiryTime', buildFields('CANCELED'), 'Active', TOMORROW],
      ['CANCELED past expiryTime', buildFields('CANCELED', YESTERDAY), 'Expired', YESTERDAY],
      ['EXPIRED', buildFields('EXPIRED', YESTERDAY), 'Expired', YESTERDAY],
      ['ON_HOLD', buildFields('ON_HOLD', YESTERDAY), 'Expired', YESTERDAY],
      ['PAUSED', buildFields('PAUSED', YESTERDAY), 'Expired', YESTERDAY],
    ]);

    test('HTTP 410 is Expired', async () => {
      const { receipt } = googlePlay.saveSubscription();
      await server.verifyReceipt(user, receipt);
      setFault(createFault(410));
      assert.equal((await server.verifyReceipt(user, receipt)).body.entitlement, 'Expired');
    });

    testRefusals(googlePlay, 409, [['PENDING', { fields: buildFields('PENDING') }]]);

    testRefusals(googlePlay, 400, [
      ['PENDING_PURCHASE_CANCELED', { fields: buildFields('PENDING_PURCHASE_CANCELED') }],
      ['another product', { fields: buildFields('ACTIVE', TOMORROW, 'coins') }],
      ['HTTP 400', { fault: createFault(400) }],
      ['HTTP 404', { fault: createFault(404) }],
    ]);

    testRefusals(googlePlay, 503, [
      ...TRANSPORT_FAULTS,
      ['HTTP 429', { fault: createFault(429) }],
      ['HTTP 401', { fault: createFault(401) }],
      ['HTTP 403', { fault: createFault(403) }],
      ['an unknown state', { fields: buildFields('UNSPECIFIED') }],
    ]);

    test('a failed token exchange is a 503', async () => {
      const { receipt } = googlePlay.saveSubscription();
      // A 401 makes the client discard its access token.
      setFault(createFault(401));
      await server.verifyReceipt(user, receipt);
      setFault((request, response, next) =>
        request.path === '/token' ? response.status(400).json({ error: 'invalid_grant' }) : next(),
      );
      assert.equal((await server.verifyReceipt(user, receipt)).status, 503);
    });
  });

  test('a timeout from either store is a 503 that grants nothing', async (context) => {
    const { DATABASE_URL } = server.settings;
    const slowServer = await startServerWithStores({ DATABASE_URL, STORE_TIMEOUT_MS: '30' });
    context.after(() => slowServer.close());
    slowServer.stores.setFault(() => {});
    for (const store of [slowServer.stores.appStore, slowServer.stores.googlePlay]) {
      const { receipt } = await store.saveSubscription();
      assert.equal((await slowServer.verifyReceipt(user, receipt)).status, 503);
    }
    assert.equal(await server.getEntitlement(user), 'None');
  });
});
