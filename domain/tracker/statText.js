import { formatCount, formatNumber, joinDetails } from '../display.js';
import { formatTournamentTitle } from '../motionText.js';
import { isFinalWin } from './results.js';

export const MISSING_VALUE = '–';
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatSpeaks(speaks) {
  return speaks?.toFixed(1) ?? MISSING_VALUE;
}

export function formatPoints(pointsPerRound) {
  return pointsPerRound?.toFixed(2) ?? MISSING_VALUE;
}

export function formatRecord({ wins, losses }) {
  return `${wins}–${losses}`;
}

export function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${formatNumber(number)}${(!isTeen && ORDINAL_SUFFIXES[number % 10]) || 'th'}`;
}

/** A tab that lists only its top speakers gives a rank without the size of the field. */
export function formatSpeakerRank({ speakerRank, speakerCount }) {
  const rank = formatOrdinal(speakerRank);
  return speakerCount ? `${rank} of ${formatNumber(speakerCount)}` : rank;
}

export function formatResult(entry) {
  return isFinalWin(entry) ? 'Won' : entry.result;
}

export function formatLatestAppearance({ latestAppearance: { tournamentName, year, team } }) {
  return joinDetails([formatTournamentTitle(tournamentName, year), team]);
}

export function formatSpeechCount(speechCount) {
  return formatCount(speechCount, 'speech', 'speeches');
}
