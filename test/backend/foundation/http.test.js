import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.close());

test('the health route answers ok', async () => {
  const { status, body } = await server.request('GET', '/health');
  assert.deepEqual({ status, body }, { status: 200, body: { status: 'ok' } });
});

test('an unknown API route answers a JSON 404', async () => {
  const { status, body } = await server.request('GET', '/no-such-route');
  assert.deepEqual([status, body.error.code], [404, 'not_found']);
});

test('NUL in a URL answers 400', async () => {
  const { status } = await server.request('GET', '/health?q=%00');
  assert.equal(status, 400);
});

test('the request log holds the route pattern and no query string', async () => {
  await server.request('GET', '/health?q=confidential');
  const log = server.logLines.join('');
  assert.match(log, /"route":"[^"]*\/health"/);
  assert.doesNotMatch(log, /confidential/);
});
