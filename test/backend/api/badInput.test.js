import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import fc from 'fast-check';
import { createSubscriber } from '../../support/features/entitlements.js';
import { assertProperty } from '../../support/properties.js';
import { startApiServer } from './support/apiServer.js';
import { callOperation } from './support/callOperation.js';
import { badValueArbitrary, BODY_CORRUPTIONS, MALFORMED_URL_TEXTS } from './support/badValues.js';
import {
  getField,
  hasLimit,
  listInputFields,
  listLimitViolations,
  replaceField,
} from './support/inputFields.js';
import { getOperation, OPERATIONS } from './support/operations.js';
import { buildValidInput } from './support/validInputs.js';

const RUNS_PER_FIELD = 5;

const server = await startApiServer();
after(() => server.close());

/** Returns a valid input from a new user who has every role and has used no rate limit. */
async function prepareInput(operation) {
  await server.pool.query('DELETE FROM rate_limits');
  const user = await createSubscriber(server, { isModerator: true, password: 'test password' });
  return buildValidInput(server, operation, user);
}

function assertNoServerError({ status, body }) {
  assert.ok(status < 500, server.logLines.slice(-2).join(''));
  // Either refusal would mean that the input never reached the route's own code.
  assert.ok(!['unauthenticated', 'rate_limited'].includes(body.error?.code), body.error?.code);
}

function defineFieldTests(operation, fields) {
  test('answers a bad value in any field without a server error', async () => {
    let validInput = await prepareInput(operation);
    const keyPathArbitrary = fc.constantFrom(...fields.map(({ keyPath }) => keyPath));
    const property = fc.asyncProperty(
      keyPathArbitrary,
      badValueArbitrary,
      async (keyPath, value) => {
        const response = await callOperation(
          server,
          operation,
          replaceField(validInput, keyPath, value),
        );
        assertNoServerError(response);
        const hasConsumedInput = operation.method !== 'GET' && response.status < 300;
        if (hasConsumedInput) validInput = await prepareInput(operation);
      },
    );
    await assertProperty(property, { numRuns: RUNS_PER_FIELD * fields.length, unbiased: true });
  });
}

function defineUrlTests(operation, urlFields) {
  test('answers a malformed URL encoding without a server error', async () => {
    const validInput = await prepareInput(operation);
    const input = replaceField(validInput, urlFields[0].keyPath, 'placeholder');
    for (const text of MALFORMED_URL_TEXTS) {
      assertNoServerError(
        await callOperation(server, operation, { ...input, encodeValue: () => text }),
      );
    }
  });
}

function defineLimitTests(operation, limitedFields) {
  test('answers 400 just past each documented limit', async () => {
    const validInput = await prepareInput(operation);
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
    const validInput = await prepareInput(operation);
    for (const [description, corruptBody] of Object.entries(BODY_CORRUPTIONS)) {
      const input = { ...validInput, ...corruptBody(JSON.stringify(validInput.body)) };
      assert.equal((await callOperation(server, operation, input)).status, 400, description);
    }
  });

  test(`accepts at most ${operation.maxBodyBytes} bytes`, async () => {
    const validInput = await prepareInput(operation);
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
  if (fields.length === 0) continue;
  const urlFields = fields.filter(({ keyPath }) => keyPath[0] !== 'body');
  const limitedFields = fields.filter(({ schema }) => hasLimit(schema));

  describe(operation.name, () => {
    defineFieldTests(operation, fields);
    if (urlFields.length > 0) defineUrlTests(operation, urlFields);
    if (limitedFields.length > 0) defineLimitTests(operation, limitedFields);
    if (operation.maxBodyBytes) defineBodyTests(operation);
  });
}

describe('a JSON body', () => {
  const operation = getOperation('POST /lists/sync');

  async function sendExtraProperty(value) {
    const input = replaceField(await prepareInput(operation), ['body', 'extra'], value);
    return (await callOperation(server, operation, input)).status;
  }

  test('is refused past a million values', async () => {
    assert.equal(await sendExtraProperty(Array(1_000_000).fill(0)), 413);
  });

  test('may hold any number of brackets inside a string', async () => {
    assert.equal(await sendExtraProperty(`\\"${'['.repeat(100)}`), 200);
  });
});

// The other rate limits are tested with their features.
for (const [name, limit] of Object.entries({ 'POST /lists/sync': 600, 'POST /ai/reports': 50 })) {
  test(`${name} answers 429 after ${limit} requests`, async () => {
    const operation = getOperation(name);
    const input = await prepareInput(operation);
    await callOperation(server, operation, input);
    await server.pool.query('UPDATE rate_limits SET points = $1', [limit - 1]);
    const lastAllowed = await callOperation(server, operation, input);
    const firstRefused = await callOperation(server, operation, input);
    assert.deepEqual([lastAllowed.status, firstRefused.status], [operation.successStatus, 429]);
  });
}
