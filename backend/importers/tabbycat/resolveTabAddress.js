import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';
import { fetchPage, parseResponse, readOptionalPage } from './fetchPage.js';
import { parseApiTournaments } from './pages/apiResponses.js';
import { parseSiteIndex } from './pages/indexPages.js';
import { TabReadError } from './tabReadError.js';

const MAX_CHOICE_COUNT = 50;

async function listFromSiteIndex(session, origin) {
  const response = await fetchPage(session, `${origin}/`);
  // A site with one tournament redirects to it.
  if (response && response.url.pathname !== '/') return [{ url: response.url.href }];

  const links = parseResponse(response, parseSiteIndex) ?? [];
  if (!links.some(({ slug }) => slug === 'inactive')) return links;
  const inactivePage = await readOptionalPage(session, `${origin}/inactive/`, parseSiteIndex);
  return [...links, ...(inactivePage.content ?? [])];
}

/** Returns `address` if it has a slug, else the address of the site's only tournament. */
export async function resolveTabAddress(session, address) {
  if (address.slug) return address;
  const { origin } = address;
  const apiPage = await readOptionalPage(
    session,
    `${origin}/api/v1/tournaments`,
    parseApiTournaments,
  );
  const tournaments = (apiPage.content ?? (await listFromSiteIndex(session, origin)))
    .map(({ name, slug, url = `${origin}/${slug}/` }) => ({ name, address: parseTabAddress(url) }))
    .filter((tournament) => tournament.address?.slug);

  if (tournaments.length === 0) throw new TabReadError('notTab');
  if (tournaments.length === 1) return tournaments[0].address;
  const choices = tournaments.map(({ name, address: { url } }) => ({ name, url }));
  throw new TabReadError('ambiguous', choices.slice(-MAX_CHOICE_COUNT));
}
