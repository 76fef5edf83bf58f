import { joinDetails } from './display.js';

/** Returns what Copy puts on the clipboard: the motion, then its infoslide if it has one. */
export function formatMotionForCopy({ text, infoslide }) {
  return infoslide ? `${text}\n\nInfoslide:\n${infoslide}` : text;
}

/** Returns the tournament's name with its year, unless the name already holds it. */
export function formatTournamentTitle(name, year) {
  return year && !name.includes(year) ? `${name} ${year}` : name;
}

/** Returns where a motion was set, or an empty string for a generated one. */
export function formatMotionOrigin({ tournamentName, year, roundLabel }) {
  return joinDetails([roundLabel, tournamentName && formatTournamentTitle(tournamentName, year)]);
}
