import { buildQueryString } from '../apiClient';
import { readCachedPage, writeCachedPage } from './pageCache';

/** The library interface over HTTP. A reply taken from the page cache has `isCached` set. */
export function createServerLibrary(api) {
  const fetchUncached = (path, query) => api.request('GET', path, { query });

  async function fetchPage(path, query) {
    const cachePath = path + buildQueryString(query);
    try {
      const page = await fetchUncached(path, query);
      writeCachedPage(cachePath, page);
      return page;
    } catch (error) {
      const isUnreachable = error.isOffline || error.status >= 500;
      const cachedPage = isUnreachable && (await readCachedPage(cachePath));
      if (!cachedPage) throw error;
      return { ...cachedPage, isCached: true };
    }
  }

  return {
    searchMotions: (query) => fetchPage('/motions', query),
    sampleMotions: (query) => fetchPage('/motions/random', query),
    suggestSearches: (query) => fetchUncached('/motions/suggestions', query),
    countFacets: (query) => fetchUncached('/motions/facets', query),
    getMotionDetail: (motionId) => fetchPage(`/motions/${encodeURIComponent(motionId)}`),
    checkDrafts: (texts) => api.request('POST', '/motions/check', { body: { texts } }),
    searchTournaments: (query) => fetchPage('/tournaments', query),
    listRounds: (tournamentId) =>
      fetchPage(`/tournaments/${encodeURIComponent(tournamentId)}/rounds`),
    getSummary: () => fetchPage('/library/summary'),
  };
}
