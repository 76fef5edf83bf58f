import { parseJson } from './jsonRequest.js';

const REASONING_END = '</think>';
const CODE_FENCE = /```(?:json)?([\s\S]*)```/i;

/** The model server answered, but not with what was asked for. */
export class ModelOutputError extends Error {
  name = 'ModelOutputError';
}

function extractJson(content) {
  const answer = content.split(REASONING_END).at(-1);
  return parseJson(answer) ?? parseJson(CODE_FENCE.exec(answer)?.[1]);
}

/** Returns the JSON in a chat `completion`, parsed by the zod `schema`. */
export function parseCompletion(completion, schema) {
  const choice = completion?.choices?.[0];
  if (choice?.finish_reason !== 'stop') {
    throw new ModelOutputError(`finish_reason is ${JSON.stringify(choice?.finish_reason)}`);
  }
  const { content, refusal } = choice.message ?? {};
  if (refusal) throw new ModelOutputError('message.refusal is set');
  if (typeof content !== 'string') throw new ModelOutputError('message.content is not a string');

  const result = schema.safeParse(extractJson(content));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ModelOutputError(`${['message.content', ...path].join('.')}: ${message}`);
}
