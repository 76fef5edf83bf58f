import { FORMATS, LEVELS, REGIONS, TOPICS, UNKNOWN_FACET_VALUE, WORDINGS } from '../facets.js';
import { Bitset } from './rowSets/bitset.js';
import { createUnionBitset, intersectRowSets, mergeRowSets } from './rowSets/rowSets.js';
import { classifyWording } from './wording.js';

// These values are counted even where no motion has them. A year is listed only where one does.
const LISTED_VALUES_BY_FACET = {
  format: FORMATS,
  level: [...LEVELS, UNKNOWN_FACET_VALUE],
  region: [...REGIONS, UNKNOWN_FACET_VALUE],
  topic: [...TOPICS, UNKNOWN_FACET_VALUE],
  wording: WORDINGS,
  hasInfoslide: [true, false],
  hasResults: [true, false],
  hasVideo: [true, false],
  year: [],
};
const FACET_NAMES = Object.keys(LISTED_VALUES_BY_FACET);

/** Returns a test for the values of facet `name` that `query` selects, or null with no filter. */
function createValueTest(name, query) {
  if (name === 'year') {
    const { yearFrom, yearTo } = query;
    if (!yearFrom && !yearTo) return null;
    return (year) => year >= (yearFrom ?? 0) && year <= (yearTo ?? Infinity);
  }
  if (query[name] === undefined) return null;
  const selection = [query[name]].flat();
  const isSelected = (value) => selection.includes(value);
  return LISTED_VALUES_BY_FACET[name].some(isSelected) ? isSelected : null;
}

/** Resolves to one Map for each facet name, from a value to the Bitset of its rows. */
async function indexFacetValues({ motions, rows, textIndex }, slicer) {
  const facets = Object.fromEntries(FACET_NAMES.map((name) => [name, new Map()]));

  function addRow(rowSetsByValue, value, index) {
    if (value === null) return;
    if (!rowSetsByValue.has(value)) rowSetsByValue.set(value, new Bitset(motions.length));
    rowSetsByValue.get(value).add(index);
  }

  await slicer.forEach(motions, (motion, index) => {
    addRow(facets.format, motion.format, index);
    addRow(facets.level, motion.level ?? UNKNOWN_FACET_VALUE, index);
    addRow(facets.region, motion.region ?? UNKNOWN_FACET_VALUE, index);
    for (const topic of motion.topicTypes) addRow(facets.topic, topic, index);
    if (motion.topicTypes.length === 0) addRow(facets.topic, UNKNOWN_FACET_VALUE, index);
    addRow(facets.wording, classifyWording(textIndex.termTexts[index]), index);
    addRow(facets.hasInfoslide, Boolean(motion.infoslide), index);
    addRow(facets.hasResults, rows[index].results !== null, index);
    addRow(facets.hasVideo, rows[index].videoId !== null, index);
    addRow(facets.year, motion.year, index);
  });
  return facets;
}

/** Filters combine with AND across facets, and with OR within one. */
export async function buildFacetIndex({ motions, rows, textIndex }, slicer) {
  const facets = await indexFacetValues({ motions, rows, textIndex }, slicer);

  /** Returns [{ name, rowSet }], for each facet that `query` filters by. */
  function listFilters(query) {
    const filters = [];
    for (const name of FACET_NAMES) {
      const isSelected = createValueTest(name, query);
      if (!isSelected) continue;
      const values = [...facets[name].keys()].filter(isSelected);
      const rowSets = values.map((value) => facets[name].get(value));
      filters.push({ name, rowSet: mergeRowSets(rowSets, motions.length) });
    }
    return filters;
  }

  function intersectFilters(rowSet, filters) {
    return intersectRowSets([rowSet, ...filters.map((filter) => filter.rowSet)]);
  }

  function applyFilters(rowSet, query) {
    return intersectFilters(rowSet, listFilters(query));
  }

  function countFacet(name, rowSet) {
    const counts = Object.fromEntries(LISTED_VALUES_BY_FACET[name].map((value) => [value, 0]));
    const bitset = createUnionBitset([rowSet], motions.length);
    for (const [value, valueBitset] of facets[name]) {
      const count = bitset.countSharedRows(valueBitset);
      if (count > 0) counts[value] = count;
    }
    return counts;
  }

  /** Counts each facet's values under every filter but its own. */
  function countValues(rowSet, query) {
    const filters = listFilters(query);
    const counts = { total: intersectFilters(rowSet, filters).length };
    for (const name of FACET_NAMES) {
      const otherFilters = filters.filter((filter) => filter.name !== name);
      counts[name] = countFacet(name, intersectFilters(rowSet, otherFilters));
    }
    return counts;
  }

  return { applyFilters, countValues };
}
