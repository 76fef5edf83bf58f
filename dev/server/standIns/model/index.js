import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import express from 'express';
import { startLoopbackServer } from '../loopbackServer.js';
import { buildCannedOutput } from './cannedOutput.js';
import { createCompletionReply, createErrorReply, createOutputReply } from './replies.js';

/** `PUT /dev/model/<mode>` switches the stand-in. */
function createSwitchRouter(modeNames, setMode) {
  return express.Router().put('/model/:mode', (request, response) => {
    const { mode } = request.params;
    if (!modeNames.includes(mode)) return response.status(404).json({ modes: modeNames });
    setMode(mode);
    response.json({ mode });
  });
}

/**
 * A Chat Completions server with canned output, unless `environment` names a real one.
 * `requests` holds each request body. `setResponder(respond)` answers with `respond(input)`.
 */
export async function startModelStandIn({ environment = {} } = {}) {
  if (environment.AI_BASE_URL) return {};

  const apiKey = randomUUID();
  const requests = [];
  const events = new EventEmitter().setMaxListeners(0);
  const respondersByMode = {
    answer: (input) => createOutputReply(buildCannedOutput(input)),
    fail: () => createErrorReply(500, 'server_error', { 'retry-after-ms': '0' }),
    // Holds each request until the next switch, which then answers it.
    stall: (input) => once(events, 'switch').then(() => respond(input)),
    'rate-limit': () => createErrorReply(429, 'rate_limit_exceeded', { 'Retry-After': '60' }),
    'broken-json': () => createCompletionReply({ content: '{"arguments": [{"title": "Cut' }),
  };
  let respond = respondersByMode.answer;

  function setResponder(responder) {
    respond = responder;
    events.emit('switch');
  }
  const setMode = (mode) => setResponder(respondersByMode[mode]);

  const api = express.Router();
  api.post('/v1/chat/completions', express.json(), async (request, response) => {
    requests.push(request.body);
    const isAuthorized = request.get('Authorization') === `Bearer ${apiKey}`;
    const {
      status,
      headers = {},
      body,
    } = isAuthorized
      ? await respond(JSON.parse(request.body.messages.at(-1).content))
      : createErrorReply(401, 'invalid_api_key');
    response.status(status).set(headers).send(body);
  });
  const server = await startLoopbackServer(api);

  return {
    environment: {
      AI_BASE_URL: `${server.url}/v1`,
      AI_MODEL: 'canned',
      AI_API_KEY: apiKey,
    },
    router: createSwitchRouter(Object.keys(respondersByMode), setMode),
    requests,
    setMode,
    setResponder,
    close: server.close,
  };
}
