import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { requestJson, UpstreamUnavailableError } from './jsonRequest.js';
import { ModelOutputError, parseCompletion } from './modelOutput.js';

const BUSY_STATUSES = [408, 409, 429];
const DEFAULT_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 10_000;

function buildResponseFormat(name, outputSchema) {
  const { $schema, ...schema } = z.toJSONSchema(outputSchema);
  return { type: 'json_schema', json_schema: { name, strict: true, schema } };
}

// No temperature is sent, because reasoning models refuse the parameter.
function sendPrompt(settings, { name, instructions, input, outputSchema }) {
  const body = {
    model: settings.AI_MODEL,
    [settings.AI_TOKEN_LIMIT_PARAMETER]: settings.AI_TOKEN_LIMIT,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: JSON.stringify(input) },
    ],
    ...(settings.AI_RESPONSE_FORMAT === 'json_schema' && {
      response_format: buildResponseFormat(name, outputSchema),
    }),
  };
  return requestJson(`${settings.AI_BASE_URL}/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(settings.AI_API_KEY && { Authorization: `Bearer ${settings.AI_API_KEY}` }),
    },
    body: JSON.stringify(body),
    timeoutMs: settings.AI_TIMEOUT_MS,
  });
}

function isBusy({ status }) {
  return status >= 500 || BUSY_STATUSES.includes(status);
}

/** Returns how long to wait before retrying after `response`, or Infinity if no retry can help. */
function getRetryDelayMs(response) {
  const { status, headers, body } = response;
  if (status === 200) return 0;
  if (!isBusy(response) || body?.error?.code === 'insufficient_quota') return Infinity;
  const retryAfter = headers.get('Retry-After');
  const delays = [
    parseFloat(headers.get('retry-after-ms')),
    parseFloat(retryAfter) * 1000,
    Date.parse(retryAfter) - Date.now(),
  ];
  return delays.find((delayMs) => delayMs >= 0) ?? DEFAULT_RETRY_DELAY_MS;
}

function parseResponse(response, outputSchema) {
  if (response.status === 200) return parseCompletion(response.body, outputSchema);
  // error.message is left out because it can quote the API key or the prompt.
  const { type, code, param } = response.body?.error ?? {};
  const message = `Model server answered HTTP ${response.status} ${JSON.stringify({ type, code, param })}`;
  throw isBusy(response) ? new UpstreamUnavailableError(message) : new ModelOutputError(message);
}

/** A client for any OpenAI-compatible Chat Completions server. */
export function createModelClient(settings) {
  if (!settings.AI_BASE_URL || !settings.AI_MODEL) return null;

  /**
   * Resolves to the output for a `prompt` of { name, instructions, input, outputSchema }. Retries
   * once after invalid output or a busy server, then throws ModelOutputError or UpstreamUnavailableError.
   */
  async function generateOutput(prompt) {
    const response = await sendPrompt(settings, prompt);
    try {
      return parseResponse(response, prompt.outputSchema);
    } catch (error) {
      const delayMs = getRetryDelayMs(response);
      if (delayMs > MAX_RETRY_DELAY_MS) throw error;
      await sleep(delayMs);
      return parseResponse(await sendPrompt(settings, prompt), prompt.outputSchema);
    }
  }

  return { generateOutput };
}
