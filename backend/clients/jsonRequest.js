const MAX_RESPONSE_BYTES = 1_000_000;

/** An outside service gave no usable answer. `retryAt` is when it asked to be called again. */
export class UpstreamUnavailableError extends Error {
  name = 'UpstreamUnavailableError';

  constructor(message, { retryAt } = {}) {
    super(message);
    this.retryAt = retryAt;
  }
}

/** Returns the value of the JSON `text`, or undefined when it is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function readResponseText(response) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) throw new Error(`Body exceeds ${MAX_RESPONSE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/**
 * Calls a service named in settings. Resolves to { status, headers, body } for any status, where
 * `body` is undefined unless it is JSON. Rejects only with UpstreamUnavailableError.
 */
export async function requestJson(url, { timeoutMs, ...options }) {
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(url, { ...options, redirect: 'error', signal });
    const body = parseJson(await readResponseText(response));
    return { status: response.status, headers: response.headers, body };
  } catch (error) {
    // The path is left out because it can hold a purchase token.
    const reason = error.cause?.message || error.message;
    throw new UpstreamUnavailableError(`Request to ${new URL(url).host} failed: ${reason}`);
  }
}
