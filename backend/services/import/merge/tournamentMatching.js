import { findEditionNumber, findLeadingWord } from '../../../importers/records/tournamentNames.js';
import { hasFirstRound } from './listings.js';
import { countMatchingMotions, MIN_MATCH_COUNT } from './motionMatching.js';

const MIN_SHARE_OF_SMALLER_SLATE = 0.5;
// Applies where the sources suggest two events: both are in one file, or their years differ.
const MIN_SHARE_OF_LARGER_SLATE = 0.8;
const MAX_SIGNATURE_CANDIDATES = 8;

function getNames(tournament) {
  return [tournament.name, ...tournament.otherNames];
}

function getMonthAndDay(heldOn) {
  return heldOn.slice(5);
}

/** Returns 2017 for a date from 2016-12-26 to 2017-01-06, and null for one far from a New Year. */
function findNearbyNewYear(heldOn) {
  if (!heldOn) return null;
  const monthAndDay = getMonthAndDay(heldOn);
  if (monthAndDay >= '12-26') return parseInt(heldOn) + 1;
  return monthAndDay <= '01-06' ? parseInt(heldOn) : null;
}

// A corrected tournament still matches the year under which its sources list it, and one held over
// New Year matches both years.
function hasSameYear(listing, tournament) {
  const newYear = findNearbyNewYear(listing.heldOn);
  return [tournament, ...tournament.listings].some(
    ({ year, heldOn }) =>
      year === listing.year || (newYear !== null && newYear === findNearbyNewYear(heldOn)),
  );
}

function hasCompatibleYear(listing, tournament) {
  return listing.year === null || tournament.year === null || hasSameYear(listing, tournament);
}

/**
 * Whether one host's event may be listed under two names and consecutive years, as a postponed one is.
 * One name under two years is two editions, and two days of the year are two events.
 */
function mayBeMisdated(listing, tournament) {
  const days = [listing.heldOn, tournament.heldOn].filter(Boolean).map(getMonthAndDay);
  return (
    Math.abs(listing.year - tournament.year) === 1 &&
    new Set(days).size <= 1 &&
    tournament.listings.every(({ nameKey }) => nameKey !== listing.nameKey) &&
    findLeadingWord(listing.name) === findLeadingWord(tournament.name)
  );
}

function hasOtherEditionNumber(listing, tournament) {
  const listedNumber = findEditionNumber(listing.name);
  const numbers = getNames(tournament).map(findEditionNumber).filter(Boolean);
  return listedNumber !== null && numbers.length > 0 && !numbers.includes(listedNumber);
}

function isSameByName(listing, { tournament, hasSameName, matchCount }) {
  if (!hasSameName) return false;
  if (matchCount > 0) return true;
  // With neither a year nor two slates to compare, they may be any two editions.
  const hasEmptySlate = listing.motions.length === 0 || tournament.motions.length === 0;
  if (listing.year === null && hasEmptySlate) return false;
  const hasOwnFirstRound = hasFirstRound(listing.motions) && hasFirstRound(tournament.motions);
  return hasSameYear(listing, tournament) && !hasOwnFirstRound;
}

function isSameByMotions(listing, { tournament, isFromSameFile, matchCount }) {
  const slateSizes = [listing.motions.length, tournament.motions.length];
  const isDoubtful = isFromSameFile || !hasCompatibleYear(listing, tournament);
  const minMatchCount = Math.max(
    MIN_MATCH_COUNT,
    MIN_SHARE_OF_SMALLER_SLATE * Math.min(...slateSizes),
    isDoubtful ? MIN_SHARE_OF_LARGER_SLATE * Math.max(...slateSizes) : 0,
  );
  return matchCount >= minMatchCount && !hasOtherEditionNumber(listing, tournament);
}

/**
 * Returns the tournament of `index` that `listing` describes, or undefined.
 * `fileTournaments` is the Set of tournaments that earlier listings of the same file joined.
 */
export function findMatchingTournament(listing, index, fileTournaments) {
  const isOfYear = (tournament) => hasCompatibleYear(listing, tournament);
  const nameCandidates = index.findByName(listing).filter(isOfYear);
  const signatureCandidates = index
    .findBySignatures(listing)
    .filter((tournament) => isOfYear(tournament) || mayBeMisdated(listing, tournament));

  const [bestCandidate] = [
    ...new Set([...nameCandidates, ...signatureCandidates.slice(0, MAX_SIGNATURE_CANDIDATES)]),
  ]
    .map((tournament) => ({
      tournament,
      hasSameName: nameCandidates.includes(tournament),
      isFromSameFile: fileTournaments.has(tournament),
      matchCount: countMatchingMotions(listing.motions, tournament.motions),
    }))
    .filter((candidate) => isSameByName(listing, candidate) || isSameByMotions(listing, candidate))
    .sort((left, right) => right.matchCount - left.matchCount);
  return bestCandidate?.tournament;
}
