import { randomUUID } from 'node:crypto';
import { addMotions, createList } from '../../../domain/lists/edits.js';
import { getActiveItems, getItemKey } from '../../../domain/lists/items.js';

const START_TIME = Date.UTC(2025, 0, 1);

/** Returns the timestamp `seconds` after a fixed time in the past. */
export function buildTimestamp(seconds) {
  return new Date(START_TIME + seconds * 1000).toISOString();
}

export function buildMotion(id, fields) {
  return {
    id,
    text: `THW adopt proposal ${id}`,
    infoslide: null,
    format: 'BP',
    topicTypes: [],
    source: 'Tab',
    ...fields,
  };
}

export function buildMotionIds(count) {
  return Array.from({ length: count }, (_, index) => String(index));
}

/** Returns a list in the sync format. It holds `motions`, or else one motion for each of `motionIds`. */
export function buildList({
  id = randomUUID(),
  name = 'Term plan',
  description,
  motionIds = [],
  motions = motionIds.map((motionId) => buildMotion(motionId)),
  now = buildTimestamp(0),
} = {}) {
  return addMotions(createList({ id, name, description }, now), motions, now);
}

export function getMotionIds(list) {
  return getActiveItems(list).map(getItemKey);
}

export function requestSync(server, { token }, lists = [], cursor) {
  return server.request('POST', '/lists/sync', { token, body: { lists, cursor } });
}

/** Sends `lists` as `user`, and returns all of the account's lists. */
export async function syncLists(server, user, lists) {
  const { status, body } = await requestSync(server, user, lists);
  if (status !== 200) throw new Error(`Sync failed with status ${status}: ${body.error.message}`);
  return body.items;
}
