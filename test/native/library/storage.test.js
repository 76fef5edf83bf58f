import AsyncStorage from '@react-native-async-storage/async-storage';
import { writeStoredValue } from '../../../services/storage/deviceStorage';
import {
  CACHE_BUDGET_BYTES,
  readCachedPage,
  writeCachedPage,
} from '../../../services/library/pageCache';
import {
  readManifest,
  readSnapshot,
  removeSnapshot,
  storeSnapshot,
} from '../../../services/library/snapshotStorage';
import { splitIntoChunks } from '../../../services/library/splitIntoChunks';
import { storedFiles, writeFile } from '../support/memoryFileSystem';

const LARGE_PAGE = { text: '辩'.repeat(40_000) };

async function cacheLargePages(count) {
  for (let index = 0; index < count; index += 1)
    await writeCachedPage(`/motions?q=${index}`, LARGE_PAGE);
}

describe('the page cache', () => {
  test('stays within its byte budget', async () => {
    await cacheLargePages(20);
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(Buffer.byteLength(entries.flat().join(''))).toBeLessThanOrEqual(CACHE_BUDGET_BYTES);
  });

  test('evicts the oldest page first', async () => {
    await cacheLargePages(20);
    expect(await readCachedPage('/motions?q=0')).toBeNull();
    expect(await readCachedPage('/motions?q=19')).toEqual(LARGE_PAGE);
  });

  test('keeps the launch page however many searches follow', async () => {
    await writeCachedPage('/motions?page=1', LARGE_PAGE);
    await cacheLargePages(20);
    expect(await readCachedPage('/motions?page=1')).toEqual(LARGE_PAGE);
  });

  test('recovers from a damaged index', async () => {
    await AsyncStorage.setItem('pageCache:index', '{"formatVersion":1,"value":7}');
    await cacheLargePages(1);
    expect(await readCachedPage('/motions?q=0')).toEqual(LARGE_PAGE);
  });

  test('treats a damaged page as missing', async () => {
    await AsyncStorage.setItem('pageCache:page:/motions?q=0', '{"formatVers');
    expect(await readCachedPage('/motions?q=0')).toBeNull();
  });

  test('does not reject when storage is full', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(writeCachedPage('/motions?q=0', LARGE_PAGE)).resolves.toBeUndefined();
  });
});

test('a download is split into chunks of whole lines', () => {
  const line = `${'🎓'.repeat(150_000)}\n`;
  expect(splitIntoChunks(line.repeat(3))).toEqual([line.repeat(2), line]);
});

describe('the stored library copy', () => {
  const OLD_TEXT = 'old line\n'.repeat(20);
  const INDEX_PARTS = [{ key: 'words', json: '[]' }];
  const readStoredText = async () => (await readSnapshot()).chunks.join('');
  const storeText = (text, textIndexParts = []) =>
    storeSnapshot({ chunks: text.match(/.*\n/g), textIndexParts }, {});

  beforeEach(() => storeText(OLD_TEXT));

  test('gives back its text index', async () => {
    await storeText(OLD_TEXT, INDEX_PARTS);
    expect((await readSnapshot()).textIndexParts).toEqual(INDEX_PARTS);
  });

  test('ignores a text index that another release stored', async () => {
    const manifest = await storeText(OLD_TEXT, INDEX_PARTS);
    await writeStoredValue('library:manifest', { ...manifest, indexVersion: 'earlier' });
    expect((await readSnapshot()).textIndexParts).toBeNull();
  });

  test('is replaced without leaving its old files', async () => {
    await storeText('new line\n');
    expect([...storedFiles.values()]).toEqual(['new line\n']);
  });

  test('stays whole when the disk fills during a refresh', async () => {
    writeFile
      .mockImplementationOnce((path, text) => storedFiles.set(path, text))
      .mockImplementationOnce(() => {
        throw new Error('No space left on device');
      });
    await expect(storeText('new line\n'.repeat(20))).rejects.toThrow('No space');
    expect(await readStoredText()).toBe(OLD_TEXT);
    expect([...storedFiles.values()].join('')).toBe(OLD_TEXT);
  });

  test('leaves no file when removed', async () => {
    await removeSnapshot();
    expect([await readManifest(), storedFiles.size]).toEqual([null, 0]);
  });
});
