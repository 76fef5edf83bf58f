import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { z } from 'zod';
import { createApp } from '../../../backend/app.js';
import { FORMATS, LEVELS, REGIONS, TOPICS, WORDINGS } from '../../../domain/facets.js';
import { motionQuerySchema } from '../../../domain/schemas/library.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { createSubscriber } from '../../support/features/entitlements.js';
import { startTestServer } from '../../support/server.js';
import { startDatabaseProxy } from '../faults/support/databaseProxy.js';
import { startApiServer } from './support/apiServer.js';
import { callOperation } from './support/callOperation.js';
import { getOperation, OPERATIONS } from './support/operations.js';
import { buildValidInput, prepareInput } from './support/validInputs.js';

// The refusal of each caller, by the access that the OpenAPI file declares. The others succeed.
const REFUSALS_BY_ACCESS = {
  anyone: {},
  user: { signedOut: 401 },
  subscriber: { signedOut: 401, free: 402, moderator: 402 },
  moderator: { signedOut: 401, free: 403, subscriber: 403 },
};
// What another user, with every role, gets for sending the owner's input. The others succeed.
const OTHER_USER_REFUSALS = {
  'DELETE /me': 403,
  'GET /lists/{id}/share': 404,
  'POST /lists/{id}/share': 404,
  'DELETE /lists/{id}/share': 404,
  'POST /ai/arguments': 404,
  'GET /ai/motions/{id}': 404,
  'POST /ai/reports': 404,
};
const IN_MEMORY_PATH = /^\/(motions|tournaments|library|tracker\/availability)/;
const PRIVATE_COLLECTIONS = ['GET /ai/motions', 'GET /submissions'];

const server = await startApiServer();
after(() => server.close());

const password = 'test password';
const USER_FACTORIES = {
  free: () => createSignedInUser(server, { password }),
  subscriber: () => createSubscriber(server, { password }),
  moderator: () => createSignedInUser(server, { password, isModerator: true }),
};

function listRoutes({ stack = [] }) {
  return stack.flatMap(({ route, handle }) => {
    if (!route) return listRoutes(handle);
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${path}`);
  });
}

/** Returns a validator that also rejects undocumented properties and missing ones. */
function createReplyValidator(replySchema) {
  const strictSchema = JSON.parse(JSON.stringify(replySchema), (key, node) =>
    node?.properties
      ? { required: Object.keys(node.properties), additionalProperties: false, ...node }
      : node,
  );
  return z.fromJSONSchema(strictSchema);
}

async function callAsEachCaller(operation) {
  const otherUser = await createSubscriber(server, {
    password: 'other password',
    isModerator: true,
  });
  const responses = {};
  for (const [caller, token] of Object.entries({ signedOut: null, otherUser: otherUser.token })) {
    const ownerInput = await buildValidInput(server, operation, await USER_FACTORIES.free());
    responses[caller] = await callOperation(server, operation, { ...ownerInput, token });
  }
  for (const [caller, createUser] of Object.entries(USER_FACTORIES)) {
    const input = await buildValidInput(server, operation, await createUser());
    responses[caller] = await callOperation(server, operation, input);
  }
  return responses;
}

describe('docs/openapi.yaml', () => {
  const searchOperation = getOperation('GET /motions');
  const searchParameters = searchOperation.inputSchemas.query.properties;

  test('lists exactly the routes of the app', () => {
    assert.deepEqual(
      OPERATIONS.map(({ name }) => name).sort(),
      listRoutes(createApp(server).router).sort(),
    );
  });

  test('lists every search parameter', () => {
    assert.deepEqual(
      Object.keys(searchParameters).sort(),
      Object.keys(motionQuerySchema.shape).sort(),
    );
  });

  test('lists every facet value', () => {
    const documentedValues = ['format', 'level', 'region', 'topic', 'wording']
      .map((name) => searchParameters[name].items)
      .map((items) => items.enum ?? items.anyOf[0].enum);
    assert.deepEqual(documentedValues, [FORMATS, LEVELS, REGIONS, TOPICS, WORDINGS]);
  });
});

for (const operation of OPERATIONS) {
  const { name, access, successStatus, replySchema } = operation;

  test(name, async (context) => {
    const responses = await callAsEachCaller(operation);

    await context.test(`is open to: ${access}`, () => {
      const refusals = { ...REFUSALS_BY_ACCESS[access], otherUser: OTHER_USER_REFUSALS[name] };
      for (const [caller, { status }] of Object.entries(responses)) {
        assert.deepEqual({ caller, status }, { caller, status: refusals[caller] ?? successStatus });
      }
    });

    if (replySchema) {
      await context.test('replies as documented', () => {
        const { body } = responses[access] ?? responses.free;
        assert.deepEqual(
          createReplyValidator(replySchema).safeParse(body).error?.issues,
          undefined,
        );
      });
    }

    if (PRIVATE_COLLECTIONS.includes(name)) {
      await context.test("lists only the caller's own items", () => {
        assert.deepEqual([responses.free.body.total, responses.otherUser.body.items], [1, []]);
      });
    }
  });
}

test('in a database outage', async (context) => {
  const proxy = await startDatabaseProxy(server.settings.DATABASE_URL);
  const proxiedServer = await startTestServer({
    environment: { DATABASE_URL: proxy.url },
    createClients: () => server.clients,
  });
  context.after(async () => {
    await proxiedServer.close();
    await proxy.stop();
  });

  for (const operation of OPERATIONS) {
    const { name, path, successStatus } = operation;
    const expectedStatus = IN_MEMORY_PATH.test(path) ? successStatus : 503;

    await context.test(`${name} answers ${expectedStatus}, and succeeds after it`, async () => {
      const input = await prepareInput(server, operation);
      await proxy.stop();
      const outageResponse = await callOperation(proxiedServer, operation, input);
      await proxy.start();
      const retryResponse = await callOperation(proxiedServer, operation, input);
      assert.deepEqual(
        [outageResponse.status, retryResponse.status],
        [expectedStatus, successStatus],
      );
    });
  }
});
