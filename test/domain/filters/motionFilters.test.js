import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { REGIONS, TOPICS } from '../../../domain/facets.js';
import {
  buildFilterParams,
  countActiveFilters,
  parseFilterParams,
} from '../../../domain/motionFilters.js';
import { assertProperty } from '../../support/properties.js';

const filtersArbitrary = fc.record(
  {
    topic: fc.subarray(TOPICS, { minLength: 1 }),
    region: fc.subarray(REGIONS, { minLength: 1 }),
    hasInfoslide: fc.boolean(),
    yearFrom: fc.integer({ min: 1980, max: 2030 }),
  },
  { requiredKeys: [], noNullPrototype: true },
);

test('filters survive a round trip through an address', () => {
  assertProperty(
    fc.property(filtersArbitrary, (filters) => {
      assert.deepEqual(parseFilterParams(buildFilterParams(filters)), filters);
    }),
  );
});

test('an emptied facet clears its parameter', () => {
  assert.equal(buildFilterParams({ format: [] }).format, undefined);
});

test('"no infoslide" counts as an active filter', () => {
  assert.equal(countActiveFilters({ hasInfoslide: false }), 1);
});

test('values in an address that no filter has are ignored', () => {
  assert.deepEqual(parseFilterParams({ format: 'BP,Nonsense', level: 'x', yearFrom: 'soon' }), {
    format: ['BP'],
  });
});
