import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';
import { CLOSED_PAGE, fetchPage, parseResponse, readOptionalPage } from './fetchPage.js';
import { parseApiBreakCategories, parseApiRounds } from './pages/apiResponses.js';
import { parseHomePage, parseResultsIndex } from './pages/indexPages.js';
import { parseMotionsPage, parseMotionStatisticsPage } from './pages/motionPages.js';
import { parseResultsPage } from './pages/resultsPage.js';
import {
  parseInstitutionList,
  parseParticipantList,
  parseSpeakerTab,
  parseTeamTab,
} from './pages/standingsPages.js';
import { TabReadError } from './tabReadError.js';

const PUBLIC_PAGES = [
  { name: 'motions', path: 'motions/', parseBody: parseMotionsPage },
  { name: 'motionStatistics', path: 'motions/statistics/', parseBody: parseMotionStatisticsPage },
  { name: 'resultsIndex', path: 'results/', parseBody: parseResultsIndex },
  { name: 'speakers', path: 'tab/speaker/', parseBody: parseSpeakerTab },
  { name: 'teams', path: 'tab/team/', parseBody: parseTeamTab },
  { name: 'participants', path: 'participants/list/', parseBody: parseParticipantList },
  { name: 'institutions', path: 'participants/institutions/', parseBody: parseInstitutionList },
];

// The API's other endpoints reveal unreleased motions, silent rounds and redacted names.
const API_ENDPOINTS = [
  { name: 'rounds', path: 'rounds', parseBody: parseApiRounds },
  { name: 'breakCategories', path: 'break-categories', parseBody: parseApiBreakCategories },
];

/** Returns the home page's content and its `address`, which differs when the site has moved. */
export async function readHomePage(session, address) {
  const response = await fetchPage(session, address.url);
  const content = parseResponse(response, parseHomePage);
  const finalAddress = content && parseTabAddress(response.url.href);
  if (!finalAddress?.slug) throw new TabReadError('notTab');
  return { ...content, address: finalAddress };
}

/** Returns each page's { status, content } by name, and under `results` by round sequence. */
export async function readPublicPages(session, { address, linkedPaths }) {
  const isLinked = ({ path }) => linkedPaths.includes(`/${address.slug}/${path}`);
  if (!PUBLIC_PAGES.some(isLinked)) throw new TabReadError('empty');

  const apiUrl = `${address.origin}/api/v1/tournaments/${address.slug}/`;
  const readEntry = async (baseUrl, { name, path, parseBody }) => [
    name,
    await readOptionalPage(session, baseUrl + path, parseBody),
  ];
  const pageEntries = await Promise.all([
    ...API_ENDPOINTS.map((endpoint) => readEntry(apiUrl, endpoint)),
    ...PUBLIC_PAGES.map((page) =>
      isLinked(page) ? readEntry(address.url, page) : [page.name, CLOSED_PAGE],
    ),
  ]);
  const pages = Object.fromEntries(pageEntries);

  const roundListPage = pages.resultsIndex.status === 'failed' ? pages.rounds : pages.resultsIndex;
  const resultEntries = await Promise.all(
    (roundListPage.content ?? []).map(({ sequence }) =>
      readEntry(address.url, {
        name: sequence,
        path: `results/round/${sequence}/?view=debate`,
        parseBody: parseResultsPage,
      }),
    ),
  );
  const results = Object.fromEntries(resultEntries);
  // The results page of a round that has not been held answers 500.
  for (const { sequence, isCompleted } of pages.rounds.content ?? []) {
    if (!isCompleted && results[sequence]?.status === 'failed') results[sequence] = CLOSED_PAGE;
  }
  return { ...pages, results };
}
