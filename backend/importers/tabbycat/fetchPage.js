import { GuardedRequestError } from '../../clients/httpGuard.js';
import { PageFormatError } from './pages/pageFormat.js';
import { TabReadError } from './tabReadError.js';

// Tabbycat translates its column keys and titles.
const HEADERS = { 'accept-language': 'en' };
const TRANSIENT_CLIENT_STATUSES = [408, 425, 429];

/** Returns the response, or null when the site refuses `url`. Throws when it is down or blocked. */
export async function fetchPage(session, url) {
  try {
    const response = await session.fetchText(url, HEADERS);
    if (response.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(response.status)) {
      throw new TabReadError('unreachable');
    }
    return response.status === 200 ? response : null;
  } catch (error) {
    if (!(error instanceof GuardedRequestError)) throw error;
    throw new TabReadError(error.reason === 'blocked' ? 'blocked' : 'unreachable');
  }
}

/** Returns `parseBody(response.body)`, or null when there is no response or it is another page. */
export function parseResponse(response, parseBody) {
  try {
    return response && parseBody(response.body);
  } catch (error) {
    if (error instanceof PageFormatError) return null;
    throw error;
  }
}

export const CLOSED_PAGE = { status: 'closed', content: null };
const FAILED_PAGE = { status: 'failed', content: null };

/** Returns { status, content } for an optional page, with status 'read', 'closed' or 'failed'. */
export async function readOptionalPage(session, url, parseBody) {
  try {
    const response = await fetchPage(session, url);
    // A closed page may redirect to the login form.
    if (response?.url.pathname !== new URL(url).pathname) return CLOSED_PAGE;
    const content = parseResponse(response, parseBody);
    return content ? { status: 'read', content } : FAILED_PAGE;
  } catch (error) {
    if (error instanceof TabReadError) return FAILED_PAGE;
    throw error;
  }
}
