import { inferTournamentFacets } from '../../../../domain/classification/tournamentFacets.js';
import { groupItems } from '../../../../domain/multimap.js';
import { mapFormat, mapLevel, mapRegion } from '../../../importers/records/facetWords.js';
import { cleanLine } from '../../../importers/records/text.js';

// A value gives way only to one of a later origin.
const ORIGINS = ['inferred', 'source', 'operator'];
const FACETS = ['format', 'level', 'region'];
const MAX_FIELD_TEXT_LENGTH = 200;

/** Returns the commonest non-empty value of a record `field` in the listing, or ''. */
function findCommonestText({ entries }, field) {
  const values = entries.map(({ record }) => record[field]).filter(Boolean);
  if (values.length === 0) return '';
  const [[value]] = groupItems(values, String).sort((left, right) => right.length - left.length);
  return cleanLine(value).slice(0, MAX_FIELD_TEXT_LENGTH);
}

function readStatedFields(listing, defaults) {
  const mapField = (field, mapText) => {
    const text = findCommonestText(listing, field);
    return text ? mapText(text) : null;
  };
  // A circuit or country is left to inference, which weighs them against the tournament's name.
  const needsDefaultRegion =
    defaults.region && !mapField('circuit', mapRegion) && !mapField('country', mapRegion);
  return {
    year: listing.year,
    heldOn: listing.heldOn,
    format: mapField('format', mapFormat) ?? defaults.format,
    level: mapField('level', mapLevel) ?? defaults.level,
    region: mapField('region', mapRegion) ?? (needsDefaultRegion ? defaults.region : null),
  };
}

function inferFields(listing) {
  const labels = listing.motions.map(({ roundLabel }) => roundLabel).filter(Boolean);
  return inferTournamentFacets({
    name: listing.name,
    series: findCommonestText(listing, 'series'),
    circuit: findCommonestText(listing, 'circuit'),
    country: findCommonestText(listing, 'country'),
    city: findCommonestText(listing, 'city'),
    motionsPerRound: labels.length > 0 ? labels.length / new Set(labels).size : undefined,
    resultKind: listing.entries.find(({ record }) => record.results)?.record.results.kind,
    motionTexts: listing.motions.map(({ text }) => text),
  });
}

function fillFields(tournament, values, origin) {
  const fields = Object.keys(values).filter(
    (field) =>
      values[field] && ORIGINS.indexOf(origin) > ORIGINS.indexOf(tournament.fieldOrigins[field]),
  );
  for (const field of fields) {
    tournament[field] = values[field];
    tournament.fieldOrigins[field] = origin;
  }
  return fields.length > 0;
}

export function createTournament(name) {
  return {
    id: null,
    name,
    otherNames: [],
    year: null,
    heldOn: null,
    format: 'Other',
    level: null,
    region: null,
    fieldOrigins: {},
    signatures: [],
    listings: [],
    motions: [],
  };
}

/** Fills the empty or merely inferred fields of `tournament`. Returns whether any changed. */
export function fillTournamentFields(tournament, listing, defaults) {
  const hasStatedChange = fillFields(tournament, readStatedFields(listing, defaults), 'source');
  if (FACETS.every((facet) => facet in tournament.fieldOrigins)) return hasStatedChange;
  return fillFields(tournament, inferFields(listing), 'inferred') || hasStatedChange;
}
