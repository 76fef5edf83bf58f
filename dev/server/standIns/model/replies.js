import { randomUUID } from 'node:crypto';

// A reply is { status, headers, body }, in the shapes of OpenAI's Chat Completions API.

export function createCompletionReply(message, finishReason = 'stop') {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', content: null, refusal: null, ...message },
  };
  const body = { id: `chatcmpl-${randomUUID()}`, object: 'chat.completion', choices: [choice] };
  return { status: 200, body };
}

export function createOutputReply(output) {
  return createCompletionReply({ content: JSON.stringify(output) });
}

export function createErrorReply(status, code, headers) {
  const error = { message: `Stand-in error: ${code}`, type: 'api_error', param: null, code };
  return { status, headers, body: { error } };
}
