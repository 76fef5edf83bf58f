import { FORMATS, LEVELS, REGIONS, TOPICS, UNKNOWN_FACET_VALUE, WORDINGS } from '../facets.js';
import { classifyWording } from './wording.js';

const UNKNOWN_YEAR = 0;

// A motion's values of one facet are stored as a bit mask, so a facet has at most 31 values.
const FACET_VALUES = {
  format: FORMATS,
  level: [...LEVELS, UNKNOWN_FACET_VALUE],
  region: [...REGIONS, UNKNOWN_FACET_VALUE],
  topic: [...TOPICS, UNKNOWN_FACET_VALUE],
  wording: WORDINGS,
  hasInfoslide: [true, false],
  hasResults: [true, false],
  hasVideo: [true, false],
};

function readFacets(motion, row, termText) {
  return {
    format: motion.format,
    level: motion.level ?? UNKNOWN_FACET_VALUE,
    region: motion.region ?? UNKNOWN_FACET_VALUE,
    topic: motion.topicTypes.length > 0 ? motion.topicTypes : UNKNOWN_FACET_VALUE,
    wording: classifyWording(termText),
    hasInfoslide: Boolean(motion.infoslide),
    hasResults: row.results !== null,
    hasVideo: row.videoId !== null,
    year: motion.year,
  };
}

/** `selection` is one value or a list. A value that is not in `values` sets no bit. */
function createMask(values, selection) {
  if (Array.isArray(selection)) {
    return selection.reduce((mask, value) => mask | createMask(values, value), 0);
  }
  const bitIndex = values.indexOf(selection);
  return bitIndex === -1 ? 0 : 1 << bitIndex;
}

function createMaskColumn(name, values, motionCount) {
  const masks = new Int32Array(motionCount);
  return {
    name,
    set(index, selection) {
      masks[index] = createMask(values, selection);
    },
    createPredicate(query) {
      const selectedMask = createMask(values, query[name]);
      return selectedMask === 0 ? null : (index) => (masks[index] & selectedMask) !== 0;
    },
    countValues(indexes) {
      const counts = new Int32Array(values.length);
      for (const index of indexes) {
        // Each step counts the lowest set bit and clears it.
        for (let mask = masks[index]; mask !== 0; mask &= mask - 1) {
          counts[31 - Math.clz32(mask & -mask)] += 1;
        }
      }
      return Object.fromEntries(values.map((value, bitIndex) => [value, counts[bitIndex]]));
    },
  };
}

function createYearColumn(motionCount) {
  const years = new Int32Array(motionCount);
  return {
    name: 'year',
    set(index, year) {
      years[index] = year ?? UNKNOWN_YEAR;
    },
    createPredicate({ yearFrom, yearTo }) {
      if (!yearFrom && !yearTo) return null;
      const minYear = yearFrom ?? UNKNOWN_YEAR + 1;
      const maxYear = yearTo ?? Infinity;
      return (index) => years[index] >= minYear && years[index] <= maxYear;
    },
    countValues(indexes) {
      const counts = new Map();
      for (const index of indexes) counts.set(years[index], (counts.get(years[index]) ?? 0) + 1);
      counts.delete(UNKNOWN_YEAR);
      return Object.fromEntries(counts);
    },
  };
}

function filterByColumns(indexes, query, columns) {
  return columns.reduce((remainingIndexes, column) => {
    const predicate = column.createPredicate(query);
    return predicate ? remainingIndexes.filter(predicate) : remainingIndexes;
  }, indexes);
}

/** Filters combine with AND across facets, and with OR within one. */
export async function buildFacetIndex({ motions, rows, textIndex }, slicer) {
  const columns = [
    ...Object.entries(FACET_VALUES).map(([name, values]) =>
      createMaskColumn(name, values, motions.length),
    ),
    createYearColumn(motions.length),
  ];
  await slicer.forEach(motions, (motion, index) => {
    const facets = readFacets(motion, rows[index], textIndex.termTexts[index]);
    for (const column of columns) column.set(index, facets[column.name]);
  });

  function applyFilters(indexes, query) {
    return filterByColumns(indexes, query, columns);
  }

  /** Counts each facet's values under every filter but its own. */
  function countValues(indexes, query) {
    const filteredIndexes = applyFilters(indexes, query);
    const counts = { total: filteredIndexes.length };
    for (const column of columns) {
      const otherColumns = columns.filter((otherColumn) => otherColumn !== column);
      const hasFilter = column.createPredicate(query) !== null;
      counts[column.name] = column.countValues(
        hasFilter ? filterByColumns(indexes, query, otherColumns) : filteredIndexes,
      );
    }
    return counts;
  }

  return { applyFilters, countValues };
}
