/** A response whose body is not the page that was requested. */
export class PageFormatError extends Error {
  name = 'PageFormatError';
}

/** Returns the JSON `text` parsed by the zod `schema`. The error never quotes the page's content. */
export function parseJson(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new PageFormatError('The JSON is malformed or does not match its schema');
  }
}
