import { FORMATS, LEVELS, REGIONS, TOPICS, UNKNOWN_FACET_VALUE, WORDINGS } from './facets.js';

function parseList(text, allowedValues) {
  const values = text.split(',').filter((value) => allowedValues.includes(value));
  return values.length > 0 ? values : undefined;
}

const parseBoolean = (text) => text === 'true';
const parseYear = (text) => (/^[1-9]\d{3}$/.test(text) ? Number(text) : undefined);

const FILTER_PARSERS = {
  format: (text) => parseList(text, FORMATS),
  topic: (text) => parseList(text, [...TOPICS, UNKNOWN_FACET_VALUE]),
  level: (text) => parseList(text, [...LEVELS, UNKNOWN_FACET_VALUE]),
  region: (text) => parseList(text, [...REGIONS, UNKNOWN_FACET_VALUE]),
  wording: (text) => parseList(text, WORDINGS),
  hasInfoslide: parseBoolean,
  hasResults: parseBoolean,
  hasVideo: parseBoolean,
  yearFrom: parseYear,
  yearTo: parseYear,
};
const FILTER_NAMES = Object.keys(FILTER_PARSERS);

/** Reads the active filters from a screen's address parameters, ignoring invalid values. */
export function parseFilterParams(params = {}) {
  const filters = {};
  for (const [name, parseValue] of Object.entries(FILTER_PARSERS)) {
    const value = params[name] ? parseValue(String(params[name])) : undefined;
    if (value !== undefined) filters[name] = value;
  }
  return filters;
}

/** The inverse of parseFilterParams. An inactive filter is undefined, which clears its parameter. */
export function buildFilterParams(filters) {
  return Object.fromEntries(
    FILTER_NAMES.map((name) => [name, String(filters[name] ?? '') || undefined]),
  );
}

/** Counts the chosen values of the filters in `names`. */
export function countActiveFilters(filters, names = FILTER_NAMES) {
  return names.flatMap((name) => filters[name] ?? []).length;
}

/** Returns `values` with `value` added, or removed if it was there. */
export function toggleValue(values = [], value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
