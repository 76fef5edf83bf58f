const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const DOTTED_HOST = /^[^./]+\.[^./]/;
const API_PREFIX = /^\/api\/v1\/tournaments(?=\/)/;
const SLUG = /^[\w-]{1,100}$/;
const MAX_HOST_LENGTH = 260;
const SITE_PATHS = ['api', 'accounts', 'database', 'static', 'inactive', 'privateurls'];
// Tabbycat puts a participant's key after each of these paths.
const PRIVATE_PATH_PREFIXES = [
  'privateurls',
  'feedback/add',
  'checkins/submit',
  'registration/institution',
  'results/(?:round/\\d+/)?(?:add|adjudicator|speaker)',
];
const PRIVATE_PATH = new RegExp(`(?:${PRIVATE_PATH_PREFIXES.join('|')})/\\S*`, 'gi');

function parseWebUrl(text) {
  const hasScheme = SCHEME.test(text);
  if (/\s/.test(text) || (!hasScheme && (!DOTTED_HOST.test(text) || text.includes('@')))) {
    return null;
  }
  try {
    const url = new URL(hasScheme ? text : `https://${text}`);
    return /^https?:$/.test(url.protocol) ? url : null;
  } catch {
    return null;
  }
}

function findSlug(pathname) {
  const [segment = ''] = pathname.replace(API_PREFIX, '').split('/').filter(Boolean);
  return SLUG.test(segment) && !SITE_PATHS.includes(segment) ? segment : null;
}

/**
 * Reduces any link into a tab to { origin, slug, url, key }, or null if `text` is no web address.
 * The rest of the link is discarded because it can hold a participant's private key.
 * `slug` is null for a link to the site itself. `key` is equal for every link into one tab.
 */
export function parseTabAddress(text) {
  const link = parseWebUrl(text.trim());
  if (!link || link.host.length > MAX_HOST_LENGTH) return null;
  const host = link.host.replace(/(?<=\w)\.+(?=:|$)/, '');
  const origin = `${link.protocol}//${host}`;
  const slug = findSlug(link.pathname);
  return {
    origin,
    slug,
    url: slug ? `${origin}/${slug}/` : `${origin}/`,
    key: slug ? `${host}/${slug}` : host,
  };
}

/** Returns `text` with every private URL in it truncated before its key. */
export function removePrivateKeys(text) {
  return text.replace(PRIVATE_PATH, '');
}

/** Returns `url` for display, without its scheme and trailing slash. */
export function formatTabUrl(url) {
  return url.replace(/^https?:\/\/|\/$/g, '');
}
