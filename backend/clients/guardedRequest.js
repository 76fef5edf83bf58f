import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { GuardedRequestError, isPublicAddress } from './httpGuard.js';

// The agent calls this with each resolved address as it connects, so DNS cannot change in between.
function assertPublicAddress(address) {
  if (isPublicAddress(address)) return true;
  throw new GuardedRequestError('blocked', 'The host resolves to an address that is not public');
}

const AGENT_OPTIONS = {
  allowPrivateIPAddress: true,
  allowMetaIPAddress: true,
  filter: assertPublicAddress,
};
const PUBLIC_AGENTS = {
  http: new RequestFilteringHttpAgent(AGENT_OPTIONS),
  https: new RequestFilteringHttpsAgent(AGENT_OPTIONS),
};

/**
 * Sends one GET request and returns { status, location, body }, following no redirect.
 * `countBytes(chunkLength)` receives each decompressed chunk's length and throws to stop the read.
 */
export async function sendGuardedRequest(url, { headers, isTrusted, timeoutMs, countBytes }) {
  // Loaded on demand to keep the start-up of API processes short.
  const { got, RequestError } = await import('got');
  const chunks = [];
  try {
    const stream = got.stream(url.href, {
      agent: isTrusted ? {} : PUBLIC_AGENTS,
      headers,
      timeout: { request: timeoutMs },
      retry: { limit: 0 },
      followRedirect: false,
      throwHttpErrors: false,
    });
    for await (const chunk of stream) {
      countBytes(chunk.length);
      chunks.push(chunk);
    }
    return {
      status: stream.response.statusCode,
      location: stream.response.headers.location,
      body: Buffer.concat(chunks).toString(),
    };
  } catch (error) {
    if (error.cause instanceof GuardedRequestError) throw error.cause;
    if (!(error instanceof RequestError)) throw error;
    throw new GuardedRequestError('network', `The request failed with code=${error.code}`);
  }
}
