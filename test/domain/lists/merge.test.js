import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import * as edits from '../../../domain/lists/edits.js';
import { compareValues, getItemKey } from '../../../domain/lists/items.js';
import { findDeviceLimitError } from '../../../domain/lists/limits.js';
import { mergeLists, subtractList } from '../../../domain/lists/merge.js';
import {
  buildList,
  buildMotion,
  buildTimestamp,
  getMotionIds,
} from '../../support/features/lists.js';
import { assertProperty } from '../../support/properties.js';

const BASE_LIST = buildList({ motionIds: ['1', '2', '3'] });

const EDIT_FUNCTIONS = {
  add: (list, { motionId, now }) => edits.addMotions(list, [buildMotion(motionId)], now),
  remove: (list, { motionId, now }) => edits.removeMotion(list, motionId, now),
  restore: (list, { motionId, now }) => edits.restoreMotion(list, buildMotion(motionId), now),
  move: (list, { motionId, index, now }) => edits.moveMotion(list, motionId, index, now),
  rename: (list, { index, now }) =>
    edits.updateListDetails(list, { name: `Name ${index}`, description: null }, now),
  delete: (list, { now }) => edits.deleteList(list, now),
};
const ALL_EDIT_KINDS = Object.keys(EDIT_FUNCTIONS);
const NON_DELETING_EDIT_KINDS = ALL_EDIT_KINDS.filter((kind) => kind !== 'delete');

function applyEdit(list, { kind, seconds, ...fields }) {
  return mergeLists(list, EDIT_FUNCTIONS[kind](list, { ...fields, now: buildTimestamp(seconds) }));
}

function applyEdits(...editSequence) {
  return editSequence.reduce(applyEdit, BASE_LIST);
}

function sortItems(list) {
  const compareKeys = (left, right) => compareValues(getItemKey(left), getItemKey(right));
  return { ...list, items: list.items.toSorted(compareKeys) };
}

// The narrow range of times produces ties, and clocks that run backwards.
function createEditArbitrary(kinds) {
  return fc.record({
    kind: fc.constantFrom(...kinds),
    motionId: fc.integer({ min: 1, max: 6 }).map(String),
    index: fc.nat(4),
    seconds: fc.integer({ min: -3, max: 6 }),
  });
}

const historyArbitrary = fc.array(createEditArbitrary(NON_DELETING_EDIT_KINDS), { maxLength: 12 });
const replicaArbitrary = fc
  .tuple(historyArbitrary, createEditArbitrary(ALL_EDIT_KINDS))
  .map(([history, lastEdit]) => applyEdits(...history, lastEdit));

describe('merge properties', () => {
  it('gives one result in any order', () => {
    const permutationsArbitrary = fc
      .array(replicaArbitrary, { minLength: 2, maxLength: 4 })
      .chain((replicas) =>
        fc.tuple(
          fc.constant(replicas),
          fc.shuffledSubarray(replicas, { minLength: replicas.length }),
        ),
      );
    assertProperty(
      fc.property(permutationsArbitrary, ([replicas, shuffledReplicas]) => {
        assert.deepEqual(
          sortItems(shuffledReplicas.reduce(mergeLists)),
          sortItems(replicas.reduce(mergeLists)),
        );
      }),
      { numRuns: 400 },
    );
  });

  it('is unchanged by a version that it already includes', () => {
    assertProperty(
      fc.property(replicaArbitrary, replicaArbitrary, (left, right) => {
        const merged = mergeLists(left, right);
        assert.deepEqual(mergeLists(merged, left), merged);
      }),
    );
  });

  it('loses no addition that no device removed', () => {
    assertProperty(
      fc.property(fc.array(historyArbitrary, { minLength: 2, maxLength: 4 }), (histories) => {
        const listMotionIds = (editKind) =>
          histories
            .flat()
            .filter(({ kind }) => kind === editKind)
            .map((edit) => edit.motionId);
        const expectedIds = listMotionIds('add').filter(
          (id) => !listMotionIds('remove').includes(id),
        );
        const merged = histories.map((history) => applyEdits(...history)).reduce(mergeLists);
        const lostIds = expectedIds.filter((id) => !getMotionIds(merged).includes(id));
        assert.deepEqual(lostIds, []);
      }),
      { numRuns: 400 },
    );
  });

  it("applies a device's latest addition or removal whatever its clock says", () => {
    assertProperty(
      fc.property(historyArbitrary, createEditArbitrary(['add', 'remove']), (history, edit) => {
        const isSaved = getMotionIds(applyEdits(...history, edit)).includes(edit.motionId);
        assert.equal(isSaved, edit.kind === 'add');
      }),
    );
  });

  it('merges the difference of two versions like the whole version', () => {
    assertProperty(
      fc.property(replicaArbitrary, replicaArbitrary, (base, list) => {
        const difference = subtractList(list, base) ?? base;
        assert.deepEqual(mergeLists(base, difference), mergeLists(base, list));
      }),
    );
  });
});

describe('concurrent edits', () => {
  const removed = applyEdits({ kind: 'remove', motionId: '1', seconds: 1 });

  it('keeps a motion removed when another device reorders it later', () => {
    const reordered = applyEdits({ kind: 'move', motionId: '1', index: 2, seconds: 9 });
    assert.deepEqual(getMotionIds(mergeLists(removed, reordered)), ['2', '3']);
  });

  it('takes the later of two renames', () => {
    const earlier = applyEdits({ kind: 'rename', index: 2, seconds: 1 });
    const later = applyEdits({ kind: 'rename', index: 1, seconds: 2 });
    assert.equal(mergeLists(later, earlier).name, 'Name 1');
  });

  it('keeps a rename when another device adds a motion later', () => {
    const renamed = applyEdits({ kind: 'rename', index: 1, seconds: 1 });
    const extended = applyEdits({ kind: 'add', motionId: '4', seconds: 9 });
    assert.equal(mergeLists(renamed, extended).name, 'Name 1');
  });

  it('keeps the moves of two different motions', () => {
    const firstMoved = applyEdits({ kind: 'move', motionId: '1', index: 2, seconds: 1 });
    const lastMoved = applyEdits({ kind: 'move', motionId: '3', index: 0, seconds: 2 });
    assert.deepEqual(getMotionIds(mergeLists(firstMoved, lastMoved)), ['3', '2', '1']);
  });
});

describe('a deletion and a concurrent edit', () => {
  const deleted = applyEdits({ kind: 'delete', seconds: 5 });

  function mergeWithDeletion(edit) {
    const merged = mergeLists(deleted, applyEdits(edit));
    return mergeLists(merged, edits.restoreListWithLaterAddition(merged) ?? merged);
  }

  for (const [description, edit] of Object.entries({
    'an earlier rename': { kind: 'rename', index: 1, seconds: 1 },
    'an earlier addition': { kind: 'add', motionId: '4', seconds: 1 },
    'a later reorder': { kind: 'move', motionId: '1', index: 2, seconds: 9 },
  })) {
    it(`keeps the list deleted against ${description}`, () => {
      assert.equal(mergeWithDeletion(edit).deletedAt, deleted.deletedAt);
    });
  }

  it('restores the list without its deleted motions for a later rename', () => {
    const list = mergeWithDeletion({ kind: 'rename', index: 1, seconds: 9 });
    assert.deepEqual([list.deletedAt, getMotionIds(list)], [null, []]);
  });

  it('restores the list with only the new motion for a later addition', () => {
    const list = mergeWithDeletion({ kind: 'add', motionId: '4', seconds: 9 });
    assert.deepEqual([list.deletedAt, getMotionIds(list)], [null, ['4']]);
  });
});

describe('edits', () => {
  it('holds a motion once', () => {
    assert.deepEqual(applyEdits({ kind: 'add', motionId: '1', seconds: 1 }), BASE_LIST);
  });

  it('restores a removed motion at its former index', () => {
    const list = applyEdits(
      { kind: 'remove', motionId: '2', seconds: 1 },
      { kind: 'restore', motionId: '2', seconds: 2 },
    );
    assert.deepEqual(getMotionIds(list), ['1', '2', '3']);
  });

  it('moves a motion to the target index after the gap between positions is exhausted', () => {
    let list = BASE_LIST;
    for (let moveCount = 0; moveCount < 30; moveCount += 1) {
      const [first, second, third] = getMotionIds(list);
      list = applyEdit(list, { kind: 'move', motionId: third, index: 1, seconds: 1 });
      assert.deepEqual(getMotionIds(list), [first, third, second]);
    }
  });
});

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
