import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';
import {
  MAX_ITEM_TOMBSTONE_COUNT,
  MAX_LIST_TOMBSTONE_COUNT,
} from '../../../backend/services/lists/listLimits.js';
import * as edits from '../../../domain/lists/edits.js';
import { mergeLists } from '../../../domain/lists/merge.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/timeUnits.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import {
  buildList,
  buildMotion,
  buildMotionIds,
  buildTimestamp,
  getMotionIds,
  requestSync,
  syncLists,
} from '../../support/features/lists.js';
import { startTestServer } from '../../support/server.js';

const YEAR_MS = 365 * DAY_MS;

let server;
let user;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const getSortedIds = (lists) => lists.map(({ id }) => id).sort();
const readClock = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();
const renameList = (list, name, now) =>
  edits.updateListDetails(list, { name, description: null }, now);

async function syncList(list) {
  return (await syncLists(server, user, [list])).find(({ id }) => id === list.id);
}

describe('POST /lists/sync', () => {
  beforeEach(async () => {
    user = await createSignedInUser(server);
  });

  it('requires a session', async () => {
    assert.equal((await requestSync(server, {})).status, 401);
  });

  it('returns a list of library and generated motions as it was sent', async () => {
    const generatedMotion = buildMotion(randomUUID(), { source: 'Generated', infoslide: 'A\n😀' });
    const list = buildList({ description: 'Notes', motions: [buildMotion('1'), generatedMotion] });
    assert.deepEqual(await syncList(list), list);
  });

  it('accepts a list without its optional fields', async () => {
    const now = '2025-01-01T10:00:00+02:00';
    const item = {
      motionId: '7',
      position: 0,
      addedAt: now,
      updatedAt: now,
      motion: { text: 'THW' },
    };
    const list = await syncList({
      id: randomUUID(),
      name: 'Plain',
      createdAt: now,
      updatedAt: now,
      items: [item],
    });
    assert.deepEqual(getMotionIds(list), ['7']);
  });

  it('keeps every addition of concurrent requests', async () => {
    const list = buildList();
    const motionIds = buildMotionIds(8);
    await Promise.all(
      motionIds.map((id) => syncList(edits.addMotions(list, [buildMotion(id)], buildTimestamp(1)))),
    );
    assert.deepEqual(getMotionIds(await syncList(list)), motionIds);
  });

  it('merges versions of one list and of one item within a request', async () => {
    const list = buildList({ motionIds: ['1', '2'] });
    const removal = edits.removeMotion(list, '1', buildTimestamp(1));
    const repeated = { ...list, items: [...removal.items, ...list.items] };
    const [merged] = await syncLists(server, user, [repeated, list]);
    assert.deepEqual(getMotionIds(merged), ['2']);
  });

  it('keeps a motion removed after a later reorder', async () => {
    const list = await syncList(buildList({ motionIds: ['1', '2'] }));
    await syncList(edits.removeMotion(list, '1', buildTimestamp(1)));
    assert.deepEqual(
      getMotionIds(await syncList(edits.moveMotion(list, '1', 1, buildTimestamp(2)))),
      ['2'],
    );
  });

  it('keeps a list deleted and empty when a stale copy arrives', async () => {
    const list = await syncList(buildList({ motionIds: ['1'] }));
    const deletion = edits.deleteList(list, buildTimestamp(1));
    await syncList(deletion);
    assert.deepEqual(await syncList(list), deletion);
  });

  describe('cursor', () => {
    it('returns only the lists changed since, each in full', async () => {
      const list = buildList({ motionIds: ['1'] });
      const { cursor } = (await requestSync(server, user, [list, buildList()])).body;
      await syncList(edits.addMotions(list, [buildMotion('2')], buildTimestamp(1)));
      const { body } = await requestSync(server, user, [], cursor);
      assert.deepEqual(body.items.map(getMotionIds), [['1', '2']]);
    });

    it('skips no list that is committed between two polls', async () => {
      const lists = Array.from({ length: 20 }, () => buildList());
      const receivedIds = [];
      let cursor;
      async function pollChanges() {
        const { body } = await requestSync(server, user, [], cursor);
        receivedIds.push(...body.items.map(({ id }) => id));
        cursor = body.cursor;
      }
      for (let index = 0; index < lists.length; index += 2) {
        await Promise.all([syncList(lists[index]), pollChanges(), syncList(lists[index + 1])]);
      }
      await pollChanges();
      assert.deepEqual(receivedIds.sort(), getSortedIds(lists));
    });
  });

  describe('a device whose clock is ahead', () => {
    it('loses to a later edit from a correct clock', async () => {
      const list = await syncList(buildList({ now: readClock(YEAR_MS) }));
      const renamed = await syncList({ ...list, name: 'Later', updatedAt: readClock(1000) });
      assert.equal(renamed.name, 'Later');
    });

    it('does not restore a removed motion by sending its addition again', async () => {
      const futureList = buildList({ motionIds: ['1'], now: readClock(YEAR_MS) });
      await syncList(edits.removeMotion(await syncList(futureList), '1', readClock(0)));
      assert.deepEqual(getMotionIds(await syncList(futureList)), []);
    });

    it('does not restore a removed motion by reordering it', async () => {
      const futureList = buildList({ motionIds: ['1', '2'], now: readClock(YEAR_MS) });
      await syncList(edits.removeMotion(await syncList(futureList), '1', readClock(0)));
      const move = edits.moveMotion(futureList, '1', 1, readClock(YEAR_MS));
      assert.deepEqual(getMotionIds(await syncList(mergeLists(futureList, move))), ['2']);
    });

    it('keeps its later edit when only that one exceeds the tolerance', async () => {
      const list = await syncList(buildList({ now: readClock(4 * MINUTE_MS) }));
      const renamed = await syncList(renameList(list, 'Later', readClock(60 * MINUTE_MS)));
      assert.equal(renamed.name, 'Later');
    });
  });

  describe("another user's list id", () => {
    it('reveals nothing of that list', async () => {
      const { id } = await syncList(
        buildList({ name: 'Private', motionIds: ['1'], now: buildTimestamp(9) }),
      );
      const otherList = buildList({ id, name: 'Mine' });
      assert.deepEqual(await syncLists(server, await createSignedInUser(server), [otherList]), [
        otherList,
      ]);
    });

    it('neither edits nor deletes that list', async () => {
      const list = await syncList(buildList({ motionIds: ['1'] }));
      const otherUser = await createSignedInUser(server);
      await syncLists(server, otherUser, [edits.removeMotion(list, '1', buildTimestamp(1))]);
      await syncLists(server, otherUser, [edits.deleteList(list, buildTimestamp(2))]);
      assert.deepEqual(await syncLists(server, user), [list]);
    });
  });

  describe('limits', () => {
    it('accepts twice the motions that a device allows in a list', async () => {
      const list = await syncList(buildList({ motionIds: buildMotionIds(2000) }));
      assert.equal(list.items.length, 2000);
    });

    it('does not count the motions of a deleted list', async () => {
      const list = {
        ...buildList({ motionIds: buildMotionIds(2001) }),
        deletedAt: buildTimestamp(0),
      };
      assert.equal((await requestSync(server, user, [list])).status, 200);
    });

    it('refuses a request with too many items before validating them', async () => {
      const list = { ...buildList(), items: Array(30_001).fill({}) };
      assert.match((await requestSync(server, user, [list])).body.error.message, /at once/);
    });

    for (const [limit, listCount, motionCount] of [
      ['400 lists', 401, 0],
      ['2,000 motions', 1, 2001],
      ['10,000 motions', 6, 1667],
    ]) {
      it(`refuses more than ${limit} and stores nothing`, async () => {
        const motionIds = buildMotionIds(motionCount);
        const lists = Array.from({ length: listCount }, () => buildList({ motionIds }));
        const { status, body } = await requestSync(server, user, lists);
        assert.equal(status, 409);
        assert.match(body.error.message, new RegExp(limit));
        assert.deepEqual(await syncLists(server, user), []);
      });
    }
  });

  describe('tombstones', () => {
    const buildDeletedList = (fields) => edits.deleteList(buildList(fields), buildTimestamp(2));

    it('prunes only the oldest removed item past the maximum', async () => {
      const list = await syncList(buildList({ motionIds: ['1', '2'] }));
      await syncList(edits.removeMotion(list, '1', buildTimestamp(1)));
      const deletedList = buildDeletedList({
        motionIds: buildMotionIds(MAX_ITEM_TOMBSTONE_COUNT),
        now: buildTimestamp(1),
      });
      const [olderList, newerList] = await syncLists(server, user, [deletedList]);
      assert.deepEqual(olderList.items, [list.items[1]]);
      assert.equal(newerList.items.length, MAX_ITEM_TOMBSTONE_COUNT);
    });

    it('prunes only the oldest deleted list past the maximum', async () => {
      const activeList = await syncList(buildList());
      await syncList(buildDeletedList());
      const newerLists = Array.from({ length: MAX_LIST_TOMBSTONE_COUNT }, () => buildDeletedList());
      await syncLists(server, user, newerLists.slice(0, 1000));
      const storedLists = await syncLists(server, user, newerLists.slice(1000));
      assert.deepEqual(getSortedIds(storedLists), getSortedIds([activeList, ...newerLists]));
    });
  });

  describe('invalid input', () => {
    const list = buildList({ motionIds: ['1'] });
    const overrideItem = (fields) => ({ items: [{ ...list.items[0], ...fields }] });
    for (const [description, fields] of Object.entries({
      'a blank name': { name: '  ' },
      'a name of 61 characters': { name: 'x'.repeat(61) },
      'an id that is not a UUID': { id: '1' },
      'a time that is not a date': { updatedAt: 'yesterday' },
      'the year zero': { updatedAt: '0000-01-01T00:00:00Z' },
      'an item without a motion id': overrideItem({ motionId: null }),
      'an item without its copy': overrideItem({ motion: null }),
      'an unsafe position': overrideItem({ position: 1e30 }),
    })) {
      it(`answers 400 to ${description}`, async () => {
        assert.equal((await requestSync(server, user, [{ ...list, ...fields }])).status, 400);
      });
    }
  });
});
