const PAGE_TITLES = {
  home: 'Tournament name',
  rounds: 'List of rounds',
  breakCategories: 'Break categories',
  motions: 'Motions',
  motionStatistics: 'Motion statistics',
  speakers: 'Speaker tab',
  teams: 'Team tab',
  participants: 'Participants',
  institutions: 'Institutions',
  resultsIndex: 'List of results',
};

// A round's results page is named by the round's sequence.
function getPageTitle({ rounds }, pageName) {
  const round = rounds.find(({ sequence }) => String(sequence) === pageName);
  return PAGE_TITLES[pageName] ?? `${round?.name ?? 'Other'} results`;
}

/** Returns the titles of the pages of `tab` that failed to load. */
export function listFailedPages(tab) {
  return Object.entries({ ...tab.parts, ...tab.parts.results })
    .filter(([, status]) => status === 'failed')
    .map(([pageName]) => getPageTitle(tab, pageName));
}

/** Returns the titles of the pages that differ from `reviewedDigests`. An unread page is no change. */
export function listChangedPages(tab, reviewedDigests) {
  return Object.entries(tab.pageDigests)
    .filter(([pageName, digest]) => digest !== reviewedDigests[pageName])
    .map(([pageName]) => getPageTitle(tab, pageName));
}

export function hasUnchangedIdentifyingPage({ identifyingPages, pageDigests }, reviewedDigests) {
  return identifyingPages.some((pageName) => pageDigests[pageName] === reviewedDigests[pageName]);
}
