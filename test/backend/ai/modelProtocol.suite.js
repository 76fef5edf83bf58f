import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { startLoopbackServer } from '../../../dev/server/standIns/loopbackServer.js';
import { buildCannedOutput } from '../../../dev/server/standIns/model/cannedOutput.js';
import {
  createCompletionReply,
  createErrorReply,
  createOutputReply,
} from '../../../dev/server/standIns/model/replies.js';
import { createSubscriber } from '../../support/features/entitlements.js';
import {
  addUniqueMotion,
  getRemainingRequests,
  requestArguments,
  startServerWithModel,
} from '../../support/features/modelServer.js';

const VALID_OUTPUT = buildCannedOutput({ side: 'Proposition' });
const VALID_JSON = JSON.stringify(VALID_OUTPUT);
const [FIRST_ARGUMENT, ...OTHER_ARGUMENTS] = VALID_OUTPUT.arguments;
const NO_DELAY = { 'retry-after-ms': '0' };

describe('the model protocol', async () => {
  const server = await startServerWithModel();
  const { model } = server;
  const motionId = await addUniqueMotion(server);
  const user = await createSubscriber(server);
  after(() => server.close());
  beforeEach(async () => {
    server.resetModel();
    await server.pool.query('DELETE FROM argument_sets; DELETE FROM ai_requests');
  });

  const sendRequest = (targetServer = server) => requestArguments(targetServer, user, { motionId });

  async function startServerWithSettings(context, environment) {
    const otherServer = await startServerWithModel({
      DATABASE_URL: server.settings.DATABASE_URL,
      ...environment,
    });
    context.after(() => otherServer.close());
    return otherServer;
  }

  function createReplyWithArgument(fields) {
    return createOutputReply({ arguments: [{ ...FIRST_ARGUMENT, ...fields }, ...OTHER_ARGUMENTS] });
  }

  const SIX_ARGUMENTS = [1, 2, 3, 4, 5, 6].map((number) => ({
    ...FIRST_ARGUMENT,
    title: `Claim ${number}`,
  }));
  const FINISH_REASONS = ['length', 'content_filter', 'tool_calls', 'abort', 'error', 'repetition'];

  const FAILURE_GROUPS = [
    {
      expectedStatus: 502,
      expectedCallCount: 2,
      replies: [
        ...FINISH_REASONS.map((reason) => [
          `finish_reason ${reason}`,
          createCompletionReply({ content: VALID_JSON }, reason),
        ]),
        ['reasoning that used the token limit', createCompletionReply({ content: '' }, 'length')],
        ['null content', createCompletionReply({ content: null })],
        ['a refusal', createCompletionReply({ refusal: 'I cannot help with that.' })],
        ['prose', createCompletionReply({ content: 'I would rather not argue that.' })],
        ['broken JSON', createCompletionReply({ content: VALID_JSON.slice(0, -20) })],
        ['two arguments', createOutputReply({ arguments: OTHER_ARGUMENTS })],
        ['six arguments', createOutputReply({ arguments: SIX_ARGUMENTS })],
        ['a repeated claim', createReplyWithArgument(OTHER_ARGUMENTS[0])],
        ['an argument without its impact', createReplyWithArgument({ impact: undefined })],
        ['a placeholder for a mechanism', createReplyWithArgument({ mechanism: '...' })],
        ['a NUL character', createReplyWithArgument({ title: 'Null \0 claim' })],
        ['a lone surrogate', createReplyWithArgument({ title: 'Half \ud83d claim' })],
        ['no choices', { status: 200, body: { choices: [] } }],
        ['a web page', { status: 200, body: '<h1>It works</h1>' }],
      ],
    },
    {
      expectedStatus: 502,
      expectedCallCount: 1,
      replies: [
        ['400 unsupported_parameter', createErrorReply(400, 'unsupported_parameter')],
        ['400 with a numeric code', createErrorReply(400, 400)],
        ...[401, 402, 403, 404].map((status) => [`HTTP ${status}`, createErrorReply(status, null)]),
      ],
    },
    {
      expectedStatus: 503,
      expectedCallCount: 2,
      replies: [
        ...[408, 409, 429, 500, 503].map((status) => [
          `HTTP ${status}`,
          createErrorReply(status, null, NO_DELAY),
        ]),
        ['502 with a web page', { status: 502, headers: NO_DELAY, body: '<h1>Bad gateway</h1>' }],
        ['429 with a short Retry-After', createErrorReply(429, null, { 'Retry-After': '0' })],
        [
          '429 with both retry headers',
          createErrorReply(429, null, { ...NO_DELAY, 'Retry-After': '60' }),
        ],
      ],
    },
    {
      expectedStatus: 503,
      expectedCallCount: 1,
      replies: [
        ['429 insufficient_quota', createErrorReply(429, 'insufficient_quota', NO_DELAY)],
        ['429 with a long Retry-After', createErrorReply(429, null, { 'Retry-After': '60' })],
        [
          '429 with a distant date',
          createErrorReply(429, null, { 'Retry-After': 'Fri, 01 Jan 2100 00:00:00 GMT' }),
        ],
        ['two megabytes', createCompletionReply({ content: 'x'.repeat(2_000_000) })],
      ],
    },
  ];

  for (const { expectedStatus, expectedCallCount, replies } of FAILURE_GROUPS) {
    for (const [title, reply] of replies) {
      test(`${title} is a free, uncached ${expectedStatus} after ${expectedCallCount} call(s)`, async () => {
        model.setResponder(() => reply);
        assert.equal((await sendRequest()).status, expectedStatus);
        assert.equal(model.requests.length, expectedCallCount);
        assert.equal(await getRemainingRequests(server, user), 20);
        assert.equal((await server.pool.query('SELECT FROM argument_sets')).rowCount, 0);
      });
    }
  }

  for (const [title, message] of [
    ['after a <think> block', { content: `<think>Try {"arguments": []}</think>\n${VALID_JSON}` }],
    ['in a code fence', { content: `Here it is:\n\`\`\`json\n${VALID_JSON}\n\`\`\`` }],
    ['beside reasoning_content', { content: VALID_JSON, reasoning_content: 'Let me think.' }],
  ]) {
    test(`output ${title} is accepted`, async () => {
      model.setResponder(() => createCompletionReply(message));
      assert.equal((await sendRequest()).body.arguments[0].title, FIRST_ARGUMENT.title);
    });
  }

  test('a retry that succeeds counts as one request', async () => {
    const replies = [createCompletionReply({ content: '{' }), createOutputReply(VALID_OUTPUT)];
    model.setResponder(() => replies.shift());
    assert.equal((await sendRequest()).status, 200);
    assert.equal(await getRemainingRequests(server, user), 19);
  });

  test('a model that stalls is a 503 after AI_TIMEOUT_MS', async (context) => {
    const slowServer = await startServerWithSettings(context, { AI_TIMEOUT_MS: '30' });
    slowServer.model.setMode('stall');
    assert.equal((await sendRequest(slowServer)).body.error.code, 'ai_unavailable');
  });

  test('a model that drops the connection is a 503 of its own, not a database outage', async (context) => {
    const listener = await startLoopbackServer((request) => request.socket.destroy());
    context.after(listener.close);
    const downServer = await startServerWithSettings(context, {
      AI_BASE_URL: `${listener.url}/v1`,
    });
    assert.equal((await sendRequest(downServer)).body.error.code, 'ai_unavailable');
  });

  test('a server without a model answers 503', async (context) => {
    const { status, body } = await sendRequest(
      await startServerWithSettings(context, { AI_BASE_URL: '' }),
    );
    assert.deepEqual([status, body.error.code], [503, 'not_configured']);
  });

  test('the request has a strict schema without bounds, and no temperature', async () => {
    await sendRequest();
    const [request] = model.requests;
    assert.deepEqual(Object.keys(request), [
      'model',
      'max_completion_tokens',
      'messages',
      'response_format',
    ]);
    const { strict, schema } = request.response_format.json_schema;
    assert.deepEqual(
      [strict, schema.additionalProperties, schema.required],
      [true, false, ['arguments']],
    );
    assert.doesNotMatch(JSON.stringify(schema), /"(min|max|\$)/);
  });

  test('settings rename the token limit and switch response_format off', async (context) => {
    const localServer = await startServerWithSettings(context, {
      AI_TOKEN_LIMIT: '2000',
      AI_TOKEN_LIMIT_PARAMETER: 'max_tokens',
      AI_RESPONSE_FORMAT: 'none',
    });
    await sendRequest(localServer);
    const { messages, ...parameters } = localServer.model.requests[0];
    assert.deepEqual(parameters, { model: 'canned', max_tokens: 2000 });
  });

  test('an API key that the model server quotes reaches neither the log nor the app', async () => {
    const { AI_API_KEY } = server.settings;
    model.setResponder(() => ({
      status: 401,
      body: { error: { message: `Bad key ${AI_API_KEY}` } },
    }));
    const { body } = await sendRequest();
    assert.doesNotMatch(JSON.stringify([body, server.logLines]), new RegExp(AI_API_KEY));
  });
});
