import { sumNumbers } from '../../../../domain/numbers.js';
import { parseRoundLabel } from '../../../../domain/rounds/roundLabel.js';
import { findYear } from '../../records/dates.js';
import { isDebateDecided } from './results.js';

// Speeches average 70 in World Schools and 75 in Asians and Australs.
const WORLD_SCHOOLS_SCORE_RANGE = { min: 60, max: 72.5 };
const MIN_THREE_SPEAKER_AVERAGE = 2.5;
const FIRST_TABBYCAT_YEAR = 2010;

// Four-team rooms settle a break in one round fewer than two-team rooms.
function hasFourTeamBreak(rounds) {
  const categories = new Set(rounds.map((round) => round.breakCategory).filter(Boolean));
  const isFourTeam = (category) =>
    rounds.filter((round) => round.breakCategory === category).length ===
    Math.ceil(Math.log2(category.breakSize)) - 1;
  return categories.size > 0 && [...categories].every(isFourTeam);
}

function inferTwoTeamFormat({ rounds, speakers, sideLabels }) {
  const speeches = speakers.flatMap(({ team, scores }) =>
    scores.map((speech) => ({ team, ...speech })),
  );
  const averageScore = sumNumbers(speeches.map(({ score }) => score)) / speeches.length;
  if (
    averageScore > WORLD_SCHOOLS_SCORE_RANGE.min &&
    averageScore < WORLD_SCHOOLS_SCORE_RANGE.max
  ) {
    return 'WorldSchools';
  }
  if (rounds.some(({ motions }) => motions.length === 3)) return 'AsiansAustrals';
  if (speeches.length === 0) return sideLabels?.[0] === 'Prop' ? 'WorldSchools' : null;

  const teamRoundCount = new Set(speeches.map(({ team, sequence }) => `${sequence} ${team}`)).size;
  const hasThreeSpeakers = speeches.length / teamRoundCount > MIN_THREE_SPEAKER_AVERAGE;
  return hasThreeSpeakers && averageScore >= WORLD_SCHOOLS_SCORE_RANGE.max
    ? 'AsiansAustrals'
    : null;
}

/** No page states the format. Returns null when the sides, scores and motions leave it in doubt. */
export function inferTabFormat(pages, rounds, speakers) {
  const sideLabels = rounds.find((round) => round.sideLabels.length > 0)?.sideLabels;
  const sideCount = sideLabels?.length ?? pages.teams.content?.sideCount;
  if (sideCount ? sideCount === 4 : hasFourTeamBreak(rounds)) return 'BP';
  // A BP tab's scores can also average about 70, so they count only when two sides are certain.
  return inferTwoTeamFormat({ rounds, speakers: sideCount === 2 ? speakers : [], sideLabels });
}

// As in "Pro-Am '25" and the slug "autumn21".
function findShortYear(text, pattern) {
  const year = 2000 + Number(text.match(pattern)?.[1]);
  return year >= FIRST_TABBYCAT_YEAR && year <= new Date().getUTCFullYear() + 1 ? year : null;
}

export function findTabYear({ name, shortName, address }, date) {
  return (
    findYear(name) ??
    findYear(date ?? '') ??
    findYear(`${shortName} ${address.slug}`) ??
    findShortYear(`${name} ${shortName}`, /['’‘](\d\d)\b/) ??
    findShortYear(address.slug, /(?<!\d|\bu|under)(\d\d)$/)
  );
}

/** Whether the pages show the final. Without the API, only its name marks a round as the last. */
export function isTabFinished(pages, rounds) {
  const finalRound = pages.rounds.content
    ? rounds.at(-1)
    : rounds.find(({ name }) => parseRoundLabel(name).label === 'Grand Final');
  if (!finalRound?.motions.length) return false;
  if (pages.resultsIndex.status === 'closed') return finalRound.isCompleted === true;
  return finalRound.debates.some(isDebateDecided);
}
