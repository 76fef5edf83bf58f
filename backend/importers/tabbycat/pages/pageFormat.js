// Bounds the time and memory of validation, which records an issue for every invalid value.
const MAX_JSON_VALUE_COUNT = 400_000;

/** A response whose body is not the page that was requested. */
export class PageFormatError extends Error {
  name = 'PageFormatError';
}

/** Returns the JSON `text` parsed by the zod `schema`. The error never quotes the page's content. */
export function parseJson(text, schema) {
  if (text.split(/[,[{]/, MAX_JSON_VALUE_COUNT + 1).length > MAX_JSON_VALUE_COUNT) {
    throw new PageFormatError(`The JSON exceeds MAX_JSON_VALUE_COUNT=${MAX_JSON_VALUE_COUNT}`);
  }
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new PageFormatError('The JSON is malformed or does not match its schema');
  }
}
