import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { compareValues, getItemKey } from '../../../domain/lists/items.js';
import { mergeLists, subtractList } from '../../../domain/lists/merge.js';
import { getMotionIds } from '../../support/features/lists.js';
import { assertProperty } from '../../support/properties.js';
import {
  applyEdit,
  applyEdits,
  BASE_LIST,
  createEditArbitrary,
  historyArbitrary,
  permutationsArbitrary,
  replicaArbitrary,
} from './replicas.js';

function sortItems(list) {
  const compareKeys = (left, right) => compareValues(getItemKey(left), getItemKey(right));
  return { ...list, items: list.items.toSorted(compareKeys) };
}

describe('merge properties', () => {
  it('gives one result in any order', () => {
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
