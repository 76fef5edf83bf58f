const PAGE_TITLES = {
  motions: 'Motions',
  motionStatistics: 'Motion statistics',
  speakers: 'Speaker tab',
  teams: 'Team tab',
  participants: 'Participants',
  institutions: 'Institutions',
  resultsIndex: 'Results',
};

/** Returns the titles, for display, of the public pages of `tab` that failed to load. */
export function listFailedPages({ parts, rounds }) {
  const pageTitles = Object.entries(PAGE_TITLES)
    .filter(([pageName]) => parts[pageName] === 'failed')
    .map(([, title]) => title);
  const roundTitles = rounds
    .filter(({ sequence }) => parts.results[sequence] === 'failed')
    .map(({ name }) => `${name} results`);
  return [...pageTitles, ...roundTitles];
}
