import pLimit from 'p-limit';
import { sendGuardedRequest } from './guardedRequest.js';
import { GuardedRequestError, isRequestableUrl } from './httpGuard.js';

const MAX_CONCURRENT_REQUESTS_PER_HOST = 2;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export const DEFAULT_LIMITS = {
  requestTimeoutMs: 45_000,
  sessionTimeoutMs: 240_000,
  maxResponseBytes: 16_000_000,
  maxSessionBytes: 40_000_000,
  maxRequestCount: 100,
  maxRedirectCount: 5,
};

/** Returns `runForHost(hostname, task)`, which bounds the concurrent tasks of each hostname. */
function createHostQueues() {
  const queuesByHostname = new Map();
  return async function runForHost(hostname, task) {
    const queue = queuesByHostname.get(hostname) ?? {
      runLimited: pLimit(MAX_CONCURRENT_REQUESTS_PER_HOST),
      taskCount: 0,
    };
    queuesByHostname.set(hostname, queue);
    queue.taskCount += 1;
    try {
      return await queue.runLimited(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queuesByHostname.delete(hostname);
    }
  };
}

/** Returns a function that adds to a running total and throws once it exceeds `limits[limitName]`. */
function createLimitCounter(limits, limitName) {
  let total = 0;
  return (amount = 1) => {
    total += amount;
    if (total > limits[limitName]) {
      throw new GuardedRequestError('limit', `Exceeded ${limitName}=${limits[limitName]}`);
    }
  };
}

function resolveUrl(location, baseUrl) {
  const url = URL.canParse(location, baseUrl) && new URL(location, baseUrl);
  if (url && isRequestableUrl(url)) return url;
  throw new GuardedRequestError('blocked', 'The URL is not http(s), or holds credentials');
}

/**
 * The only client for addresses that users supply. It connects to public addresses alone, unless
 * `isTrustedOrigin(origin)`. A session's requests share one budget of time, bytes and requests.
 */
export function createGuardedHttpClient(settings, { isTrustedOrigin = () => false } = {}) {
  const contact = settings.PUBLIC_URL ? `; +${new URL(settings.PUBLIC_URL).origin}` : '';
  const userAgent = `Crossbench/1.0 (reads the public pages of debate tabs${contact})`;
  const runForHost = createHostQueues();

  function startSession(limitOverrides) {
    const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
    const deadline = performance.now() + limits.sessionTimeoutMs;
    const countRequest = createLimitCounter(limits, 'maxRequestCount');
    const countSessionBytes = createLimitCounter(limits, 'maxSessionBytes');

    function sendRequest(url, headers) {
      const remainingMs = deadline - performance.now();
      if (remainingMs <= 0) {
        throw new GuardedRequestError(
          'limit',
          `Exceeded sessionTimeoutMs=${limits.sessionTimeoutMs}`,
        );
      }
      countRequest();
      const countResponseBytes = createLimitCounter(limits, 'maxResponseBytes');
      return sendGuardedRequest(url, {
        headers: { ...headers, 'user-agent': userAgent },
        isTrusted: isTrustedOrigin(url.origin),
        timeoutMs: Math.min(limits.requestTimeoutMs, remainingMs),
        countBytes(chunkLength) {
          countSessionBytes(chunkLength);
          countResponseBytes(chunkLength);
        },
      });
    }

    /** Returns { url, status, body } after any redirects, each of which passes the same checks. */
    async function fetchText(href, headers) {
      const countRedirect = createLimitCounter(limits, 'maxRedirectCount');
      let url = resolveUrl(href);
      while (true) {
        const { status, location, body } = await runForHost(url.hostname, () =>
          sendRequest(url, headers),
        );
        if (!location || !REDIRECT_STATUSES.includes(status)) return { url, status, body };
        countRedirect();
        url = resolveUrl(location, url);
      }
    }
    return { fetchText };
  }
  return { startSession };
}
