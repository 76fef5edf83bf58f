import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { mergeLists, subtractList } from '../../../domain/lists/merge.js';
import { recoverConcurrentAdditions } from '../../../domain/lists/recovery.js';
import { getMotionIds } from '../../support/features/lists.js';
import { assertProperty } from '../../support/properties.js';
import { applyEdits, BASE_LIST, permutationsArbitrary } from './replicas.js';

/** Returns the server's list after a device that last received BASE_LIST syncs `replica`. */
function syncReplica(storedList, replica) {
  const serverList = mergeLists(storedList, replica);
  const pendingChange = subtractList(replica, BASE_LIST);
  const recovery = recoverConcurrentAdditions({ serverList, syncedList: BASE_LIST, pendingChange });
  return recovery ? mergeLists(serverList, recovery) : serverList;
}

function syncReplicas(replicas) {
  return replicas.reduce(syncReplica, BASE_LIST);
}

function getVisibleMotionIds(list) {
  return list.deletedAt ? [] : getMotionIds(list);
}

describe('recovery properties', () => {
  it('shows exactly the motions that no device removed, in any order of syncs', () => {
    assertProperty(
      fc.property(permutationsArbitrary, ([replicas, shuffledReplicas]) => {
        const expectedIds = getMotionIds(replicas.reduce(mergeLists));
        assert.deepEqual(getVisibleMotionIds(syncReplicas(shuffledReplicas)), expectedIds);
      }),
      { numRuns: 400 },
    );
  });
});

describe('a deletion and a concurrent edit', () => {
  const deleted = applyEdits({ kind: 'delete', seconds: 5 });
  const extended = applyEdits({ kind: 'add', motionId: '4', seconds: 1 });
  const reordered = applyEdits({ kind: 'move', motionId: '1', index: 2, seconds: 9 });

  for (const [description, replica] of Object.entries({
    'an unchanged copy': BASE_LIST,
    'an earlier rename': applyEdits({ kind: 'rename', index: 1, seconds: 1 }),
    'a later reorder': reordered,
  })) {
    it(`keeps the list deleted against ${description}`, () => {
      assert.equal(syncReplicas([deleted, replica]).deletedAt, deleted.deletedAt);
    });
  }

  it("keeps the list deleted against a reorder when another client's deletion omits items", () => {
    const storedList = mergeLists(BASE_LIST, { ...deleted, items: [] });
    assert.equal(syncReplica(storedList, reordered).deletedAt, deleted.deletedAt);
  });

  it('restores the list without its deleted motions for a later rename', () => {
    const list = syncReplicas([deleted, applyEdits({ kind: 'rename', index: 1, seconds: 9 })]);
    assert.deepEqual([list.deletedAt, getMotionIds(list)], [null, []]);
  });

  for (const [description, replica] of Object.entries({
    'an earlier addition': extended,
    'a later addition': applyEdits({ kind: 'add', motionId: '4', seconds: 9 }),
  })) {
    it(`recovers only the new motion of ${description}`, () => {
      assert.deepEqual(getVisibleMotionIds(syncReplicas([deleted, replica])), ['4']);
    });
  }

  it('recovers the same list whichever device syncs first', () => {
    assert.deepEqual(syncReplicas([extended, deleted]), syncReplicas([deleted, extended]));
  });

  it('names the deleted list in the description of the recovered one', () => {
    assert.match(syncReplicas([deleted, extended]).description, /“Term plan”/);
  });
});
