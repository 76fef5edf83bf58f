import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as edits from '../../../domain/lists/edits.js';
import { findDeviceLimitError } from '../../../domain/lists/limits.js';
import { buildList, buildMotion, buildTimestamp } from '../../support/features/lists.js';

describe('device limits', () => {
  function buildDeviceLists(listCount, motionCount) {
    const motions = Array.from({ length: motionCount }, (_, index) => buildMotion(String(index)));
    return Array.from({ length: listCount }, () => ({ ...buildList({ motions }), motions }));
  }
  const buildAddition = (list) => edits.addMotions(list, [buildMotion('9999')], buildTimestamp(1));

  it('refuses list 201', () => {
    assert.match(findDeviceLimitError(buildDeviceLists(200, 0), [buildList()]), /200 lists/);
  });

  it('accepts motion 1,000 of a list', () => {
    const lists = buildDeviceLists(1, 999);
    assert.equal(findDeviceLimitError(lists, [buildAddition(lists[0])]), null);
  });

  it('refuses motion 1,001 of a list', () => {
    const lists = buildDeviceLists(1, 1000);
    assert.match(findDeviceLimitError(lists, [buildAddition(lists[0])]), /1,000 motions/);
  });

  it('refuses motion 5,001 in all', () => {
    const lists = buildDeviceLists(10, 500);
    assert.match(findDeviceLimitError(lists, [buildAddition(lists[0])]), /5,000 motions/);
  });

  it('accepts a reorder in a list that a merge took past the limit', () => {
    const lists = buildDeviceLists(1, 1200);
    const change = edits.moveMotion(lists[0], '0', 5, buildTimestamp(1));
    assert.equal(findDeviceLimitError(lists, [change]), null);
  });
});
