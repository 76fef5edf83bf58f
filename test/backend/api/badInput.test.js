import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { assertProperty } from '../../support/properties.js';
import { startApiServer } from './support/apiServer.js';
import { callOperation } from './support/callOperation.js';
import {
  BAD_VALUE_ARBITRARIES,
  BODY_CORRUPTIONS,
  MALFORMED_URL_TEXTS,
} from './support/badValues.js';
import {
  getField,
  hasLimit,
  listInputFields,
  listLimitViolations,
  replaceField,
} from './support/inputFields.js';
import { getOperation, OPERATIONS } from './support/operations.js';
import { prepareInput } from './support/validInputs.js';

const server = await startApiServer();
after(() => server.close());

function assertNoServerError({ status, body }, inputDescription) {
  assert.ok(status < 500, [inputDescription, ...server.logLines.slice(-2)].join('\n'));
  // Either refusal would mean that the input never reached the route's own code.
  assert.ok(!['unauthenticated', 'rate_limited'].includes(body.error?.code), body.error?.code);
}

function defineFieldTests(operation, fields) {
  test('answers each kind of bad value in each field without a server error', async () => {
    const caseArbitraries = fields.flatMap(({ keyPath }) =>
      Object.values(BAD_VALUE_ARBITRARIES).map((arbitrary) =>
        arbitrary.map((value) => ({ keyPath, value })),
      ),
    );
    const property = fc.asyncProperty(fc.tuple(...caseArbitraries), async (cases) => {
      let validInput = await prepareInput(server, operation);
      for (const { keyPath, value } of cases) {
        const input = replaceField(validInput, keyPath, value);
        const response = await callOperation(server, operation, input);
        assertNoServerError(response, `${keyPath.join('.')}=${fc.stringify(value)}`);
        const hasConsumedInput = operation.method !== 'GET' && response.status < 300;
        if (hasConsumedInput) validInput = await prepareInput(server, operation);
      }
    });
    await assertProperty(property, { numRuns: 1, unbiased: true, endOnFailure: true });
  });
}

function defineIgnoredInputTests(operation) {
  test('ignores a parameter or a body that it does not take', async () => {
    const validInput = await prepareInput(server, operation);
    const { status } = await callOperation(server, operation, {
      ...validInput,
      query: { ...validInput.query, 'extra[][toString]': ['9'.repeat(400), {}] },
      rawBody: operation.method === 'GET' ? undefined : '['.repeat(100_000),
    });
    assert.equal(status, operation.successStatus);
  });
}

function defineUrlTests(operation, urlFields) {
  test('answers a malformed URL encoding without a server error', async () => {
    const validInput = await prepareInput(server, operation);
    const input = replaceField(validInput, urlFields[0].keyPath, 'placeholder');
    for (const text of MALFORMED_URL_TEXTS) {
      assertNoServerError(
        await callOperation(server, operation, { ...input, encodeValue: () => text }),
        text,
      );
    }
  });
}

function defineLimitTests(operation, limitedFields) {
  test('answers 400 just past each documented limit', async () => {
    const validInput = await prepareInput(server, operation);
    for (const { keyPath, schema } of limitedFields) {
      for (const [keyword, value] of listLimitViolations(schema, getField(validInput, keyPath))) {
        const { body } = await callOperation(
          server,
          operation,
          replaceField(validInput, keyPath, value),
        );
        assert.equal(body.error?.code, 'invalid_input', `${keyword} of ${keyPath.join('.')}`);
      }
    }
  });
}

function defineBodyTests(operation) {
  test('answers 400 to a malformed body', async () => {
    const validInput = await prepareInput(server, operation);
    for (const [description, corruptBody] of Object.entries(BODY_CORRUPTIONS)) {
      const input = { ...validInput, ...corruptBody(JSON.stringify(validInput.body)) };
      assert.equal((await callOperation(server, operation, input)).status, 400, description);
    }
  });

  test(`accepts at most ${operation.maxBodyBytes} bytes`, async () => {
    const validInput = await prepareInput(server, operation);
    const statuses = [];
    for (const byteCount of [operation.maxBodyBytes + 1, operation.maxBodyBytes]) {
      const rawBody = Buffer.alloc(byteCount, ' ');
      rawBody.write(JSON.stringify(validInput.body));
      statuses.push((await callOperation(server, operation, { ...validInput, rawBody })).status);
    }
    assert.deepEqual(statuses, [413, operation.successStatus]);
  });
}

for (const operation of OPERATIONS) {
  const fields = listInputFields(operation);
  const urlFields = fields.filter(({ keyPath }) => keyPath[0] !== 'body');
  const limitedFields = fields.filter(({ schema }) => hasLimit(schema));

  describe(operation.name, () => {
    if (fields.length > 0) defineFieldTests(operation, fields);
    if (urlFields.length > 0) defineUrlTests(operation, urlFields);
    if (limitedFields.length > 0) defineLimitTests(operation, limitedFields);
    if (operation.maxBodyBytes) defineBodyTests(operation);
    else defineIgnoredInputTests(operation);
  });
}

describe('a JSON body', () => {
  const operation = getOperation('POST /lists/sync');

  async function sendExtraProperty(value) {
    const input = replaceField(await prepareInput(server, operation), ['body', 'extra'], value);
    return (await callOperation(server, operation, input)).status;
  }

  test('is refused past a million values', async () => {
    assert.equal(await sendExtraProperty(Array(1_000_000).fill(0)), 413);
  });

  test('is refused by its Content-Length, before it is sent', async (context) => {
    const request = http.request(`${server.url}/api/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Length': 1_000_000 },
    });
    context.after(() => request.destroy());

    request.flushHeaders();

    const [response] = await once(request, 'response');
    assert.equal(response.statusCode, 413);
  });

  test('is measured after decompression', async () => {
    const { status } = await callOperation(server, getOperation('POST /auth/code'), {
      rawBody: gzipSync(Buffer.alloc(1_000_000, ' ')),
      headers: { 'Content-Encoding': 'gzip' },
    });
    assert.equal(status, 413);
  });

  test('may hold any number of brackets inside a string', async () => {
    assert.equal(await sendExtraProperty(`\\"${'['.repeat(100)}`), 200);
  });
});

test('a URL over 16 kB answers 431', async () => {
  assert.equal((await server.request('GET', `/motions?q=${'a'.repeat(16_384)}`)).status, 431);
});

// The other rate limits are tested with their features.
for (const [name, limit] of Object.entries({ 'POST /lists/sync': 600, 'POST /ai/reports': 50 })) {
  test(`${name} answers 429 after ${limit} requests`, async () => {
    const operation = getOperation(name);
    const input = await prepareInput(server, operation);
    await callOperation(server, operation, input);
    await server.pool.query('UPDATE rate_limits SET points = $1', [limit - 1]);
    const lastAllowed = await callOperation(server, operation, input);
    const firstRefused = await callOperation(server, operation, input);
    assert.deepEqual([lastAllowed.status, firstRefused.status], [operation.successStatus, 429]);
  });
}
