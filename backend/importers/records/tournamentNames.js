import { extractWords, foldText } from '../../../domain/text/terms.js';
import { findYear } from './dates.js';

export const MAX_TOURNAMENT_NAME_LENGTH = 300;

/** Returns the words and numbers of `name`, without case, accents or "the". */
export function extractTournamentWords(name) {
  const words = foldText(name).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
  return words.filter((word) => word !== 'the');
}

/** Returns { name, year, nameKey }. The key ignores case, punctuation, word order and the year. */
export function parseTournamentName(name) {
  const year = findYear(name);
  const keyWords = extractTournamentWords(name).filter((word) => word !== String(year));
  return { name, year, nameKey: keyWords.sort().join(' ') || name };
}

/** Returns 37 for "37th Dutch Worlds", or null for a name with no ordinal. */
export function findEditionNumber(name) {
  const match = name.match(/\b(\d{1,3})(?:st|nd|rd|th)\b/i);
  return match ? Number(match[1]) : null;
}

/** Returns the first word of `name` that is no article or number. It usually names the host. */
export function findLeadingWord(name) {
  return extractWords(name).find((word) => word !== 'the' && !/^\d/.test(word));
}

/** Prefixes `series` to an `edition` that has no name of its own, such as "2019" or "2019 East". */
export function completeEditionName(edition, series) {
  if (!series || !/^(\d{4}\b|\d+(st|nd|rd|th)\W*(\d{4}\W*)?$)/.test(edition)) return edition;
  const editionWords = parseTournamentName(edition).nameKey.split(' ');
  const seriesWords = parseTournamentName(series).nameKey.split(' ');
  return seriesWords.some((word) => editionWords.includes(word)) ? edition : `${series} ${edition}`;
}
