import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { decodeJwt, UnsecuredJWT } from 'jose';
import {
  createCertificateChain,
  signPayload,
} from '../../../dev/server/standIns/stores/certificateChain.js';
import { verifySignedData } from '../../../backend/clients/stores/appleSignedData.js';
import { DAY_MS } from '../../../domain/timeUnits.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { startServerWithStores } from '../../support/features/storeServer.js';

const TWO_YEARS_MS = 2 * 365 * DAY_MS;

describe('forged receipts', async () => {
  const server = await startServerWithStores();
  after(() => server.close());

  const { appStore } = server.stores;
  const trustedChain = appStore.chain;
  const forgedChain = await createCertificateChain();
  const [trustedLeaf, trustedIntermediate, trustedRoot] = trustedChain.x5c;
  const [forgedLeaf, forgedIntermediate] = forgedChain.x5c;

  // Every receipt below names this active subscription, so only the receipt's own check can refuse it.
  const { purchaseId, receipt } = await appStore.saveSubscription(
    {},
    { environment: 'Production' },
  );
  const transaction = decodeJwt(receipt.token);
  const signWithForgedKey = (x5c) => signPayload({ ...forgedChain, x5c }, transaction);
  const signWithTrustedKey = (fields) => signPayload(trustedChain, { ...transaction, ...fields });

  const INVALID_TOKENS = {
    'a chain from another root': await signWithForgedKey(forgedChain.x5c),
    'a forged chain that ends in the trusted root': await signWithForgedKey([
      forgedLeaf,
      forgedIntermediate,
      trustedRoot,
    ]),
    'a forged leaf on the trusted chain': await signWithForgedKey([
      forgedLeaf,
      trustedIntermediate,
      trustedRoot,
    ]),
    'a signature by another key': await signWithForgedKey(trustedChain.x5c),
    'a chain of two': await signPayload(
      { ...trustedChain, x5c: [trustedLeaf, trustedIntermediate] },
      transaction,
    ),
    'no signature': new UnsecuredJWT(transaction).encode(),
    'only a transaction id': purchaseId,
    'a date past its certificates': await signWithTrustedKey({
      signedDate: Date.now() + TWO_YEARS_MS,
    }),
    "another app's bundleId": await signWithTrustedKey({ bundleId: 'test.other.app' }),
    'another product': await signWithTrustedKey({ productId: 'coins' }),
    'the Xcode environment': await signWithTrustedKey({ environment: 'Xcode' }),
    'a sandbox id that also exists in production': await signWithTrustedKey({
      environment: 'Sandbox',
    }),
  };

  test('the receipt that the invalid ones are made from is Active', async () => {
    const token = await signWithTrustedKey();
    const { body } = await server.verifyReceipt(await createSignedInUser(server), {
      ...receipt,
      token,
    });
    assert.equal(body.entitlement, 'Active');
  });

  for (const [title, token] of Object.entries(INVALID_TOKENS)) {
    test(`a receipt with ${title} grants nothing`, async () => {
      const user = await createSignedInUser(server);
      const { body } = await server.verifyReceipt(user, { ...receipt, token });
      assert.equal(body.error.code, 'invalid_receipt');
      assert.equal(await server.getEntitlement(user), 'None');
    });
  }

  for (const [expectedReason, overrides] of [
    ['intermediate is not a CA', { intermediate: { isCa: false } }],
    ['intermediate lacks its OID', { intermediate: { extensionOid: null } }],
    ['leaf lacks its OID', { leaf: { extensionOid: null } }],
  ]) {
    test(`a chain from the trusted root is refused when its ${expectedReason}`, async () => {
      const chain = await createCertificateChain(overrides);
      const jws = await signPayload(chain, transaction);
      await assert.rejects(
        verifySignedData(jws, chain.rootFingerprint),
        new RegExp(expectedReason),
      );
    });
  }

  const INVALID_NOTIFICATIONS = {
    'a forged chain': {
      signedPayload: await signPayload(forgedChain, { notificationType: 'TEST' }),
    },
    'another bundleId': await appStore.createNotification(purchaseId, 'REFUND', {
      bundleId: 'test.other.app',
    }),
    'another appAppleId': await appStore.createNotification(purchaseId, 'REFUND', {
      appAppleId: 7,
    }),
    'no signedPayload': {},
  };

  for (const [title, body] of Object.entries(INVALID_NOTIFICATIONS)) {
    test(`a notification with ${title} is refused`, async () => {
      const { status } = await server.request('POST', '/entitlement/apple-notifications', { body });
      assert.equal(status, 400);
    });
  }

  test('a body that is not a receipt is refused', async () => {
    const user = await createSignedInUser(server);
    for (const body of [
      undefined,
      [],
      { store: 'Other', token: 'a' },
      { store: 'GooglePlay', token: '..' },
    ]) {
      const { error } = (await server.verifyReceipt(user, body)).body;
      assert.equal(error.message, 'That is not a store receipt.');
    }
  });

  test('an account that keeps sending receipts is rate-limited', async () => {
    const user = await createSignedInUser(server);
    const sendReceipt = () => server.verifyReceipt(user, { ...receipt, token: 'invalid' });
    await Promise.all(Array.from({ length: 30 }, sendReceipt));
    assert.equal((await sendReceipt()).status, 429);
  });
});
