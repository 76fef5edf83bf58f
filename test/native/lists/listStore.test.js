import { addMotions, deleteList, removeMotion } from '../../../domain/lists/edits.js';
import { mergeLists } from '../../../domain/lists/merge.js';
import { RequestError } from '../../../services/apiClient';
import { readCachedPage, writeCachedPage } from '../../../services/library/pageCache';
import { GUEST_ID } from '../../../services/lists/entryFormat';
import { createFileStore } from '../../../services/storage/fileStore';
import { createListStore } from '../../../services/lists/listStore';
import { createSyncScheduler } from '../../../services/lists/syncScheduler';
import {
  buildList,
  buildMotion,
  buildMotionIds,
  buildTimestamp,
  getMotionIds,
} from '../../support/features/lists.js';
import { storedFiles, writeFile } from '../support/memoryFileSystem';
import { createFakeListServer } from './fakeListServer';

const USER_ID = 'user';
const LIST = buildList({ motionIds: ['1'] });
const ADDITION = addMotions(LIST, [buildMotion('2')], buildTimestamp(1));
const DELETION = deleteList(LIST, buildTimestamp(2));
const LARGE_LIST = buildList({ motionIds: buildMotionIds(250) });
const GUEST_PATH = `document/lists/guest_pending_${LIST.id}`;

async function launchStore() {
  const store = createListStore(createFileStore('lists'));
  await store.loadLists();
  return store;
}

async function launchStoreWithGuestLists(...lists) {
  const store = await launchStore();
  for (const list of lists) await store.applyChange(GUEST_ID, list);
  return store;
}

function createScheduler(store, server) {
  return createSyncScheduler(
    { request: async (method, path, options) => server.handleSync(options) },
    store,
  );
}

function signIn(scheduler) {
  scheduler.startSyncing(USER_ID);
  return scheduler.syncLists();
}

function getVisibleMotionIds(store) {
  return store.getSnapshot().lists.flatMap(getMotionIds);
}

function failNextWrite() {
  writeFile.mockImplementationOnce((path, text) => {
    storedFiles.set(path, text.slice(0, 10));
    throw new Error('No space left on device');
  });
}

describe('device storage', () => {
  test('opens a list stored in format version 1', async () => {
    const time = '2025-01-01T00:00:00.000Z';
    const item = `{"listId":"a","motionId":"7","generatedMotionId":null,"position":1024,"addedAt":"${time}","updatedAt":"${time}","removedAt":null,"motion":{"text":"THW keep it"}}`;
    const list = `{"id":"a","name":"Old","description":null,"createdAt":"${time}","updatedAt":"${time}","deletedAt":null,"items":[${item}]}`;
    storedFiles.set('document/lists/guest_pending_a', `{"formatVersion":1,"value":${list}}`);
    expect(getVisibleMotionIds(await launchStore())).toEqual(['7']);
  });

  test('shows a change before its write finishes', async () => {
    const store = await launchStore();
    const storing = store.applyChange(GUEST_ID, LIST);
    expect(getVisibleMotionIds(store)).toEqual(['1']);
    await storing;
  });

  test('clears the page cache and retries when a write fails', async () => {
    await writeCachedPage('/motions', { items: [] });
    const store = await launchStore();
    failNextWrite();
    expect(await store.applyChange(GUEST_ID, LIST)).toBe(true);
    expect(await readCachedPage('/motions')).toBeNull();
  });

  test('keeps the stored list intact when the disk is full', async () => {
    const store = await launchStoreWithGuestLists(LIST);
    failNextWrite();
    failNextWrite();
    expect(await store.applyChange(GUEST_ID, ADDITION)).toBe(false);
    expect(getVisibleMotionIds(await launchStore())).toEqual(['1']);
  });

  test('finishes a replacement that a crash interrupted', async () => {
    await launchStoreWithGuestLists(LIST);
    storedFiles.set(`${GUEST_PATH}.tmp`, storedFiles.get(GUEST_PATH));
    storedFiles.delete(GUEST_PATH);
    expect(getVisibleMotionIds(await launchStore())).toEqual(['1']);
  });

  test.each(['', '{"formatVersion":1,"val', 'null', '{"formatVersion":1,"value":{"items":7}}'])(
    'reports the damaged text %j and opens the other lists',
    async (text) => {
      await launchStoreWithGuestLists(buildList({ motionIds: ['9'] }));
      storedFiles.set(GUEST_PATH, text);
      const store = await launchStore();
      expect(getVisibleMotionIds(store)).toEqual(['9']);
      expect(store.getSnapshot().unreadableKeys).toHaveLength(1);
    },
  );

  test('preserves damaged text before writing to its key', async () => {
    storedFiles.set(GUEST_PATH, 'damaged text');
    await launchStoreWithGuestLists(LIST);
    expect([...storedFiles.values()]).toContain('damaged text');
  });

  test("refuses to overwrite a later release's format", async () => {
    storedFiles.set(GUEST_PATH, '{"formatVersion":2}');
    await launchStoreWithGuestLists(LIST);
    expect(storedFiles.get(GUEST_PATH)).toBe('{"formatVersion":2}');
  });
});

describe('sync', () => {
  test('uploads a large guest list in batches at sign-in', async () => {
    const server = createFakeListServer();
    const store = await launchStoreWithGuestLists(LARGE_LIST);
    await signIn(createScheduler(store, server));
    expect(server.listsById.get(LARGE_LIST.id)).toEqual(LARGE_LIST);
    expect(store.getSnapshot().hasUnsentChanges).toBe(false);
  });

  test('keeps an edit made while a request is in flight', async () => {
    const server = createFakeListServer();
    const store = await launchStoreWithGuestLists(LIST);
    const scheduler = createScheduler(store, server);
    server.handleSync.mockImplementationOnce(async (request) => {
      await store.applyChange(USER_ID, removeMotion(LIST, '1', buildTimestamp(1)));
      return server.mergeRequest(request);
    });
    await signIn(scheduler);
    await scheduler.syncLists();
    expect(getMotionIds(server.listsById.get(LIST.id))).toEqual([]);
  });

  test('recovers a motion added offline to a list that another device deleted later', async () => {
    const server = createFakeListServer([DELETION]);
    const store = await launchStoreWithGuestLists(ADDITION);
    await signIn(createScheduler(store, server));
    expect(getVisibleMotionIds(store)).toEqual(['2']);
    expect(server.listsById.get(LIST.id).deletedAt).toBeNull();
  });

  test("recovers another device's addition when a deletion takes several requests", async () => {
    const addition = addMotions(LARGE_LIST, [buildMotion('999')], buildTimestamp(1));
    const server = createFakeListServer([mergeLists(LARGE_LIST, addition)]);
    const store = await launchStoreWithGuestLists(deleteList(LARGE_LIST, buildTimestamp(2)));
    await signIn(createScheduler(store, server));
    expect(getVisibleMotionIds(store)).toEqual(['999']);
  });

  test('leaves no file of a deleted list on the device', async () => {
    const store = await launchStore();
    const scheduler = createScheduler(store, createFakeListServer([LARGE_LIST]));
    await signIn(scheduler);
    await store.applyChange(USER_ID, deleteList(LARGE_LIST, buildTimestamp(1)));
    await scheduler.syncLists();
    expect([...storedFiles.keys()]).toEqual([`document/lists/${USER_ID}_account`]);
  });

  test('keeps its cursor after it receives a deleted list', async () => {
    const server = createFakeListServer([DELETION]);
    const scheduler = createScheduler(await launchStore(), server);
    await signIn(scheduler);
    await scheduler.syncLists();
    expect(server.handleSync.mock.lastCall[0].body.cursor).not.toBeNull();
  });

  test('does not send a change that is not stored', async () => {
    const server = createFakeListServer();
    const store = await launchStore();
    for (let attempt = 0; attempt < 4; attempt += 1) failNextWrite();
    await store.applyChange(USER_ID, LIST);
    await signIn(createScheduler(store, server));
    expect(server.handleSync).toHaveBeenCalled();
    expect(server.listsById.size).toBe(0);
  });

  test('sends the other lists and keeps a list that the server refuses', async () => {
    const server = createFakeListServer();
    const otherList = buildList();
    const store = await launchStoreWithGuestLists(LIST, otherList);
    server.handleSync.mockRejectedValueOnce(new RequestError({ status: 409, message: 'Full' }));
    await signIn(createScheduler(store, server));
    expect([...server.listsById.keys()]).toEqual([otherList.id]);
    expect(getVisibleMotionIds(store)).toEqual(['1']);
  });

  test('downloads a damaged copy of a synced list again', async () => {
    const server = createFakeListServer([LIST]);
    await signIn(createScheduler(await launchStore(), server));
    storedFiles.set(`document/lists/${USER_ID}_synced_${LIST.id}`, 'damaged text');
    const store = await launchStore();
    await signIn(createScheduler(store, server));
    expect(getVisibleMotionIds(store)).toEqual(['1']);
  });

  test('discards a reply that arrives after sign-out', async () => {
    const server = createFakeListServer([LIST]);
    const scheduler = createScheduler(await launchStore(), server);
    server.handleSync.mockImplementationOnce((request) => {
      scheduler.stopSyncing();
      return server.mergeRequest(request);
    });
    await signIn(scheduler);
    expect(storedFiles.size).toBe(0);
  });

  test('retries a failed sync after a delay', async () => {
    const server = createFakeListServer();
    server.handleSync.mockRejectedValueOnce(new RequestError({ status: 503, message: 'Down' }));
    await signIn(createScheduler(await launchStoreWithGuestLists(LIST), server));
    await jest.advanceTimersByTimeAsync(5000);
    expect(server.listsById.get(LIST.id)).toEqual(LIST);
  });

  test("timestamps edits with the server's time when the device's clock is behind", async () => {
    const clockErrorMs = 86_400_000;
    const store = await launchStore();
    await signIn(createScheduler(store, createFakeListServer([], clockErrorMs)));
    expect(Date.parse(store.createTimestamp(USER_ID))).toBe(Date.now() + clockErrorMs);
  });
});
