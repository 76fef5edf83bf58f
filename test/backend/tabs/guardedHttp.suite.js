import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createGuardedHttpClient } from '../../../backend/clients/guardedHttp.js';
import { isPublicAddress, isRequestableUrl } from '../../../backend/clients/httpGuard.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startRecordingServer } from './support/recordingServer.js';

const answerOk = (request, response) => response.end('ok');
const createRedirect = (location) => (request, response) =>
  response.writeHead(302, { location }).end();

function createClient(trustedOrigin) {
  return createGuardedHttpClient({}, { isTrustedOrigin: (origin) => origin === trustedOrigin });
}

async function startTrustedServer(testContext, handleRequest, limits) {
  const server = await startRecordingServer(testContext, handleRequest);
  const session = createClient(server.origin).startSession(limits);
  return { ...server, fetchRoot: () => session.fetchText(server.origin) };
}

describe('the guard as pure functions', () => {
  test('special-purpose addresses are not public', () => {
    const addresses = `0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 169.254.10.10 172.16.0.1 172.31.255.255
      192.168.0.1 198.18.0.1 224.0.0.1 255.255.255.255 :: ::1 ::ffff:127.0.0.1 ::ffff:a00:1
      64:ff9b::a00:1 2001::1 2002:a00:1:: fc00::1 fe80::1 ff02::1 localhost`.split(/\s+/);
    assert.deepEqual(addresses.filter(isPublicAddress), []);
  });

  test('addresses next to the private ranges are public', () => {
    const addresses = ['11.0.0.1', '100.128.0.1', '172.15.255.255', '172.32.0.1', '2a00::1'];
    assert.deepEqual(addresses.filter(isPublicAddress), addresses);
  });

  test('only http(s) URLs without credentials are requestable', () => {
    const urls = ['https://tab.example/', 'ftp://tab.example/', 'https://user:secret@tab.example/'];
    assert.deepEqual(
      urls.map((url) => isRequestableUrl(new URL(url))),
      [true, false, false],
    );
  });
});

describe('the guarded client', () => {
  for (const hostname of ['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]']) {
    test(`refuses a loopback server addressed as ${hostname}`, async (testContext) => {
      const server = await startRecordingServer(testContext, answerOk);
      const session = createClient().startSession();

      for (const scheme of ['http', 'https']) {
        const url = `${scheme}://${hostname}:${new URL(server.origin).port}/`;
        await assert.rejects(session.fetchText(url), { reason: 'blocked' });
      }
      assert.deepEqual(server.requests, []);
    });
  }

  test('checks the target of a redirect', async (testContext) => {
    const privateServer = await startRecordingServer(testContext, answerOk);
    const server = await startTrustedServer(testContext, createRedirect(privateServer.origin));

    await assert.rejects(server.fetchRoot(), { reason: 'blocked' });
    assert.deepEqual(privateServer.requests, []);
  });

  test('stops a redirect loop', async (testContext) => {
    const server = await startTrustedServer(testContext, createRedirect('/'));

    await assert.rejects(server.fetchRoot(), /maxRedirectCount/);
  });

  test('limits the size of a response after decompression', async (testContext) => {
    const sendCompressedBody = (request, response) =>
      response
        .writeHead(200, { 'content-encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(1_000_000)));
    const server = await startTrustedServer(testContext, sendCompressedBody, {
      maxResponseBytes: 10_000,
    });

    await assert.rejects(server.fetchRoot(), /maxResponseBytes/);
  });

  for (const [limitName, value] of [
    ['maxRequestCount', 1],
    ['maxSessionBytes', 3],
  ]) {
    test(`applies ${limitName} across a session`, async (testContext) => {
      const server = await startTrustedServer(testContext, answerOk, { [limitName]: value });
      await server.fetchRoot();

      await assert.rejects(server.fetchRoot(), new RegExp(limitName));
    });
  }

  for (const limitName of ['requestTimeoutMs', 'sessionTimeoutMs']) {
    test(`abandons a response that never ends at ${limitName}`, async (testContext) => {
      const sendPartialBody = (request, response) => response.write('partial');
      const server = await startTrustedServer(testContext, sendPartialBody, { [limitName]: 50 });

      await assert.rejects(server.fetchRoot(), /ETIMEDOUT|sessionTimeoutMs/);
    });
  }

  test('wraps a connection reset', async (testContext) => {
    const server = await startTrustedServer(testContext, (request) => request.socket.destroy());

    await assert.rejects(server.fetchRoot(), { name: 'GuardedRequestError', reason: 'network' });
  });

  test('sends a host two requests at a time, across sessions', async (testContext) => {
    const openResponses = [];
    let maxOpenCount = 0;
    const server = await startRecordingServer(testContext, (request, response) => {
      maxOpenCount = Math.max(maxOpenCount, openResponses.push(response));
    });
    const client = createClient(server.origin);

    const requests = Array.from({ length: 6 }, () =>
      client.startSession().fetchText(server.origin),
    );
    for (let remainingCount = 6; remainingCount > 0; remainingCount -= 1) {
      await waitUntil(() => openResponses.length >= Math.min(remainingCount, 2));
      openResponses.shift().end();
    }
    await Promise.all(requests);

    assert.equal(maxOpenCount, 2);
  });

  test('names the product in its User-Agent', async (testContext) => {
    const server = await startTrustedServer(testContext, answerOk);

    await server.fetchRoot();

    assert.match(server.requests[0].headers['user-agent'], /^Crossbench\//);
  });
});
