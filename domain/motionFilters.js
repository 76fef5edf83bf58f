const LIST_FILTERS = ['topic', 'format', 'level', 'region', 'wording'];
const BOOLEAN_FILTERS = ['hasInfoslide', 'hasResults', 'hasVideo'];
const YEAR_FILTERS = ['yearFrom', 'yearTo'];
const FILTER_NAMES = [...LIST_FILTERS, ...BOOLEAN_FILTERS, ...YEAR_FILTERS];

/** Reads the active filters from a screen's address parameters, which are all strings. */
export function parseFilterParams(params = {}) {
  const filters = {};
  for (const name of FILTER_NAMES.filter((filterName) => params[filterName])) {
    const text = String(params[name]);
    if (LIST_FILTERS.includes(name)) filters[name] = text.split(',');
    else if (BOOLEAN_FILTERS.includes(name)) filters[name] = text === 'true';
    else filters[name] = Number(text);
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
