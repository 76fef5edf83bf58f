import { mergeLists } from '../../domain/lists/merge.js';
import { createTaskQueue } from '../createTaskQueue';
import { clearPageCache } from '../library/pageCache';
import {
  buildDamagedKey,
  DamagedEntryError,
  decodeEntry,
  encodeEntry,
  parseEntryKey,
} from './entryFormat';

/**
 * Mirrors `files` in memory as entries of { key, ownerId, kind, listId, value }, and calls
 * `onChange` after each read or write. An entry that cannot be read has no `value`.
 */
export function createEntryStore(files, onChange) {
  const entries = new Map();
  const runInSequence = createTaskQueue();

  // Tasks run in sequence, so that a slow read cannot replace the result of a later write.
  function enqueueTask(task) {
    return runInSequence(task).finally(onChange);
  }

  function cacheValue(key, value) {
    if (value === undefined) entries.delete(key);
    else entries.set(key, { ...parseEntryKey(key), value });
  }

  async function readEntry(key) {
    try {
      cacheValue(key, decodeEntry(key, await files.readText(key)));
    } catch {
      // Another tab may have deleted the file.
      if (await files.hasFile(key)) entries.set(key, parseEntryKey(key));
      else entries.delete(key);
    }
  }

  // Only pending changes need keeping: the server has the other kinds.
  async function preserveDamagedText(key, text) {
    const { ownerId, kind, listId } = parseEntryKey(key);
    if (kind !== 'pending') return;
    const damagedKey = buildDamagedKey(ownerId, listId);
    await files.updateText(damagedKey, () => text);
    await readEntry(damagedKey);
  }

  async function writeEntry(key, transform, damagedText) {
    let value;
    await files.updateText(key, (text) => {
      const isUsable = text !== undefined && text !== damagedText;
      value = transform(isUsable ? decodeEntry(key, text) : undefined);
      return value && encodeEntry(value);
    });
    cacheValue(key, value);
  }

  async function writeEntryWithRecovery(key, transform) {
    try {
      await writeEntry(key, transform);
    } catch (error) {
      if (error instanceof DamagedEntryError) {
        await preserveDamagedText(key, error.text);
        await writeEntry(key, transform, error.text);
      } else {
        await clearPageCache();
        await writeEntry(key, transform);
      }
    }
  }

  /** Stores `transform(storedValue)`. Undefined stands for no entry, both ways. */
  function updateEntry(key, transform) {
    return enqueueTask(() => writeEntryWithRecovery(key, transform));
  }

  async function readAllEntries() {
    await Promise.all((await files.listFileNames()).map(readEntry));
  }

  async function deleteEntries(shouldDelete) {
    for (const { key } of [...entries.values()].filter(shouldDelete)) {
      await files.updateText(key, () => undefined);
      entries.delete(key);
    }
  }

  return {
    listEntries: () => [...entries.values()],
    getValue: (key) => entries.get(key)?.value,
    loadEntries: () => enqueueTask(readAllEntries),
    reloadEntry: (key) => enqueueTask(() => readEntry(key)),
    updateEntry,
    mergeEntry: (key, list) => updateEntry(key, (storedList) => mergeLists(storedList, list)),
    removeEntries: (shouldDelete) => enqueueTask(() => deleteEntries(shouldDelete)),
  };
}
