import { createTaskQueue } from '../createTaskQueue';
import {
  listStoredKeys,
  readStoredValueOrDefault,
  removeStoredValues,
  writeStoredValue,
} from '../storage/deviceStorage';

// AsyncStorage holds 5 to 6 MB in all, most of which is reserved for saved lists.
export const CACHE_BUDGET_BYTES = 1_000_000;
const PAGE_KEY_PREFIX = 'pageCache:page:';
const INDEX_KEY = 'pageCache:index';
// What a launch shows first is evicted last, however many searches follow it.
const LAUNCH_PAGE_KEYS = ['/motions?page=1', '/library/summary'].map(
  (path) => PAGE_KEY_PREFIX + path,
);

// Writes are serialised because each one reads and rewrites the index.
const enqueueWrite = createTaskQueue();

function isValidIndex(entries) {
  return entries.every((entry) => typeof entry.key === 'string' && entry.byteCount > 0);
}

/** Returns the `entries`, given newest first, that fit the budget. */
function selectEntriesWithinBudget(entries) {
  const isLaunchPage = (entry) => LAUNCH_PAGE_KEYS.includes(entry.key);
  const keptEntries = [];
  let usedBytes = 0;
  for (const entry of [
    ...entries.filter(isLaunchPage),
    ...entries.filter((other) => !isLaunchPage(other)),
  ]) {
    if (usedBytes + entry.byteCount > CACHE_BUDGET_BYTES) continue;
    usedBytes += entry.byteCount;
    keptEntries.push(entry);
  }
  return keptEntries;
}

async function storePage(key, page) {
  // The key is stored twice: with the page, and in the index.
  const byteCount = new TextEncoder().encode(JSON.stringify([key, key, page])).length;
  const olderEntries = await readStoredValueOrDefault(INDEX_KEY, [], isValidIndex);
  const entries = selectEntriesWithinBudget([
    { key, byteCount },
    ...olderEntries.filter((entry) => entry.key !== key),
  ]);

  const keptKeys = new Set(entries.map((entry) => entry.key));
  const storedKeys = await listStoredKeys(PAGE_KEY_PREFIX);
  await removeStoredValues(storedKeys.filter((storedKey) => !keptKeys.has(storedKey)));
  await writeStoredValue(INDEX_KEY, entries);
  if (keptKeys.has(key)) await writeStoredValue(key, page);
}

/** Caches the reply for `path`. It never rejects: the page can be fetched again. */
export function writeCachedPage(path, page) {
  return enqueueWrite(() => storePage(PAGE_KEY_PREFIX + path, page)).catch(() => {});
}

export function readCachedPage(path) {
  return readStoredValueOrDefault(PAGE_KEY_PREFIX + path, null, (page) => typeof page === 'object');
}

/** Frees the cache's storage for data that cannot be fetched again. */
export async function clearPageCache() {
  await removeStoredValues([INDEX_KEY, ...(await listStoredKeys(PAGE_KEY_PREFIX))]);
}
