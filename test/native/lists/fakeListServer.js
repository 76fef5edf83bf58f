import { mergeLists } from '../../../domain/lists/merge.js';

/** One account's side of POST /lists/sync. With a cursor, it returns only the lists just sent. */
export function createFakeListServer(initialLists = [], clockOffsetMs = 0) {
  const listsById = new Map(initialLists.map((list) => [list.id, list]));

  function mergeRequest({ body: { lists, cursor } }) {
    for (const list of lists) listsById.set(list.id, mergeLists(listsById.get(list.id), list));
    const items = cursor ? lists.map(({ id }) => listsById.get(id)) : [...listsById.values()];
    return { items, cursor: new Date(Date.now() + clockOffsetMs).toISOString() };
  }
  return { listsById, mergeRequest, handleSync: jest.fn(mergeRequest) };
}
