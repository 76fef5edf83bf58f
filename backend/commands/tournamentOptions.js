import { InvalidArgumentError } from 'commander';
import { FORMATS, LEVELS, REGIONS } from '../../domain/facets.js';
import { findYear, MAX_YEAR, MIN_YEAR } from '../importers/records/dates.js';
import { mapFormat, mapLevel, mapRegion } from '../importers/records/facetWords.js';
import { cleanLine } from '../importers/records/text.js';
import { MAX_TOURNAMENT_NAME_LENGTH } from '../importers/records/tournamentNames.js';

const FIELDS = [
  { name: 'year', parse: findYear, expected: `a year from ${MIN_YEAR} to ${MAX_YEAR}` },
  { name: 'format', parse: mapFormat, expected: `one of ${FORMATS.join(', ')}` },
  { name: 'level', parse: mapLevel, expected: `one of ${LEVELS.join(', ')}` },
  { name: 'region', parse: mapRegion, expected: `one of ${REGIONS.join(', ')}` },
];

export function parseNameOption(text) {
  const name = cleanLine(text);
  if (name === '' || name.length > MAX_TOURNAMENT_NAME_LENGTH) {
    throw new InvalidArgumentError(`Expected 1 to ${MAX_TOURNAMENT_NAME_LENGTH} characters.`);
  }
  return name;
}

/** Adds --year, --format, --level and --region to `command`. */
export function addTournamentOptions(command) {
  for (const { name, parse, expected } of FIELDS) {
    command.option(`--${name} <${name}>`, expected, (text) => {
      const value = parse(text);
      if (!value) throw new InvalidArgumentError(`Expected ${expected}.`);
      return value;
    });
  }
  return command;
}
