import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Bitset } from '../../../domain/catalogue/rowSets/bitset.js';
import {
  intersectRowSets,
  mergeRowSets,
  subtractRowSet,
} from '../../../domain/catalogue/rowSets/rowSets.js';
import { assertProperty } from '../../support/properties.js';

const ROW_COUNT = 100;
const ALL_INDEXES = [...Array(ROW_COUNT).keys()];

function createBitset(indexes) {
  const bitset = new Bitset(ROW_COUNT);
  for (const index of indexes) bitset.add(index);
  return bitset;
}

const operandArbitrary = fc
  .tuple(fc.subarray(ALL_INDEXES), fc.boolean())
  .map(([indexes, isBitset]) => ({ indexes, rowSet: isBitset ? createBitset(indexes) : indexes }));

for (const [operation, combineRowSets, isExpected] of [
  ['an intersection', (sets) => intersectRowSets(sets), (inLeft, inRight) => inLeft && inRight],
  ['a union', (sets) => mergeRowSets(sets, ROW_COUNT), (inLeft, inRight) => inLeft || inRight],
  ['a difference', (sets) => subtractRowSet(...sets), (inLeft, inRight) => inLeft && !inRight],
]) {
  test(`${operation} of arrays or bitsets gives what a plain scan gives`, () =>
    assertProperty(
      fc.property(operandArbitrary, operandArbitrary, (left, right) => {
        const result = combineRowSets([left.rowSet, right.rowSet]);
        const expected = ALL_INDEXES.filter((index) =>
          isExpected(left.indexes.includes(index), right.indexes.includes(index)),
        );
        assert.deepEqual([result.length, result.slice(0, ROW_COUNT)], [expected.length, expected]);
      }),
    ));
}

test('a slice of a bitset is that of its array', () =>
  assertProperty(
    fc.property(
      fc.subarray(ALL_INDEXES),
      fc.nat(ROW_COUNT),
      fc.nat(ROW_COUNT),
      (indexes, start, end) => {
        assert.deepEqual(createBitset(indexes).slice(start, end), indexes.slice(start, end));
      },
    ),
  ));
