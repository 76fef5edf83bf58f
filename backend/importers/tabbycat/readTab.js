import { hash } from 'node:crypto';
import { assembleJudges, assembleSpeakers } from './assemble/people.js';
import { assembleMotionResults } from './assemble/results.js';
import { assembleRounds } from './assemble/rounds.js';
import { createTeamKeyLookup } from './assemble/teamKeys.js';
import { assembleTeams } from './assemble/teams.js';
import { findTabYear, inferTabFormat, isTabFinished } from './assemble/tournamentFacts.js';
import { readHomePage, readPublicPages } from './readPages.js';
import { resolveTabAddress } from './resolveTabAddress.js';
import { TabReadError } from './tabReadError.js';

function describeRound(round) {
  const { sequence, name, abbreviation, stage } = round;
  return {
    sequence,
    name,
    abbreviation,
    stage,
    breakCategory: round.breakCategory?.name ?? null,
    motions: round.motions.map(({ text, infoslide }, motionIndex) => ({
      text,
      infoslide,
      results: assembleMotionResults(round, motionIndex),
    })),
  };
}

function describeParts({ results, ...namedPages }, rounds) {
  const resultStatuses = rounds.map(({ sequence }) => [
    sequence,
    results[sequence]?.status ?? 'closed',
  ]);
  return {
    ...Object.fromEntries(Object.entries(namedPages).map(([name, { status }]) => [name, status])),
    results: Object.fromEntries(resultStatuses),
  };
}

function createPageDigests({ results, ...namedPages }) {
  const digests = Object.entries({ ...results, ...namedPages })
    .filter(([, { status }]) => status === 'read')
    .map(([name, { content }]) => [name, hash('sha256', JSON.stringify(content), 'base64url')]);
  return Object.fromEntries(digests);
}

/** Returns the names of the pages that no other tournament shares. Any two may share an empty one. */
function listIdentifyingPages(pages) {
  const hasMotions = ({ motions }) => motions.length > 0;
  const hasRowsByPageName = {
    motions: pages.motions.content?.some(hasMotions),
    motionStatistics: pages.motionStatistics.content?.some(hasMotions),
    teams: pages.teams.content?.teams.length > 0,
    speakers: pages.speakers.content?.speakers.length > 0,
  };
  for (const [sequence, { content }] of Object.entries(pages.results)) {
    hasRowsByPageName[sequence] = content?.debates.length > 0;
  }
  return Object.keys(hasRowsByPageName).filter((pageName) => hasRowsByPageName[pageName]);
}

function assertPublicContent(tab) {
  const { rounds, speakers, judges, parts } = tab;
  if (rounds.some(({ motions }) => motions.length > 0)) return;
  if (parts.motions === 'failed') throw new TabReadError('unreachable');
  if (judges.length > 0 || speakers.some(({ scores }) => scores.length > 0)) return;
  const hasFailure = [parts.motionStatistics, parts.speakers].includes('failed');
  throw new TabReadError(hasFailure ? 'unreachable' : 'empty');
}

/**
 * Reads the public pages of the tab at `address` (from parseTabAddress) through a guarded client.
 * Returns the plain object that docs/tabs.md describes, or throws a TabReadError.
 */
export async function readTab(httpClient, address) {
  const session = httpClient.startSession();
  const homePage = await readHomePage(session, await resolveTabAddress(session, address));
  const pages = await readPublicPages(session, homePage);

  const rounds = assembleRounds(pages);
  const getTeamKey = createTeamKeyLookup(pages, rounds);
  const speakers = assembleSpeakers(pages, rounds, getTeamKey);
  const date = rounds.find((round) => round.date)?.date ?? null;
  const tab = {
    url: homePage.address.url,
    name: homePage.name,
    year: findTabYear(homePage, date),
    date,
    format: inferTabFormat(pages, rounds, speakers),
    isFinished: isTabFinished(pages, rounds),
    speakerCount:
      pages.speakers.content?.speakerCount ?? pages.participants.content?.speakerCount ?? null,
    rounds: rounds.map(describeRound),
    teams: assembleTeams(pages, rounds, getTeamKey),
    speakers,
    judges: assembleJudges(pages, rounds),
    parts: describeParts(pages, rounds),
    pageDigests: createPageDigests({ ...pages, home: { status: 'read', content: homePage.name } }),
    identifyingPages: listIdentifyingPages(pages),
  };
  assertPublicContent(tab);
  return tab;
}
