const DEFAULT_TIMEOUT_MS = 15_000;

/** A failed call. `status` is 0 when no reply arrived; `message` is fit to show a user. */
export class RequestError extends Error {
  name = 'RequestError';

  constructor({ status = 0, code, message, ...details }) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  get isOffline() {
    return this.status === 0;
  }
}

const OFFLINE_FAILURE = {
  code: 'offline',
  message: "You're offline. Check your connection and try again.",
};
const TIMEOUT_FAILURE = {
  code: 'timeout',
  message: 'The server took too long to answer. Please try again.',
};
const UNREADABLE_FAILURE = {
  status: 502,
  code: 'unreadable',
  message: 'The server is not answering properly. Please try again.',
};

/** Encodes `query`, repeating the name for an array and leaving out empty values. */
export function buildQueryString(query = {}) {
  const parameters = new URLSearchParams();
  for (const name of Object.keys(query).sort()) {
    for (const value of [query[name] ?? []].flat()) {
      if (value !== '') parameters.append(name, value);
    }
  }
  const encoded = parameters.toString();
  return encoded ? `?${encoded}` : '';
}

async function fetchText(url, options, timeoutMs) {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    return { response, text: await response.text() };
  } catch {
    throw new RequestError(controller.signal.aborted ? TIMEOUT_FAILURE : OFFLINE_FAILURE);
  } finally {
    clearTimeout(timeout);
  }
}

// A proxy or a captive portal can answer with HTML and any status.
function parseReply(text) {
  try {
    return text ? JSON.parse(text) : null;
  } catch {
    throw new RequestError(UNREADABLE_FAILURE);
  }
}

export function createApiClient(baseUrl) {
  let session = null;

  async function request(method, path, { query, body, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    const requestSession = session;
    const headers = {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(requestSession && { Authorization: `Bearer ${requestSession.token}` }),
    };
    const url = `${baseUrl}${path}${buildQueryString(query)}`;
    const { response, text } = await fetchText(
      url,
      { method, headers, body: JSON.stringify(body) },
      timeoutMs,
    );
    const reply = parseReply(text);
    if (response.ok) return reply;
    if (!reply?.error) throw new RequestError(UNREADABLE_FAILURE);

    const isTokenRefused = response.status === 401 && reply.error.code !== 'invalid_credentials';
    // A late 401 for an earlier token must not end the session that replaced it.
    if (isTokenRefused && requestSession === session) session?.onUnauthorized();
    throw new RequestError({ ...reply.error, status: response.status });
  }

  /** `nextSession` is { token, onUnauthorized }, or null when signed out. */
  function setSession(nextSession) {
    session = nextSession;
  }

  return { baseUrl, request, setSession };
}
