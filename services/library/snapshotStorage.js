import { TEXT_INDEX_VERSION } from '../../domain/catalogue/textIndexVersion.js';
import { createTimeSlicer } from '../../domain/catalogue/timeSlices.js';
import { createUuid } from '../createUuid';
import {
  readStoredValueOrDefault,
  removeStoredValues,
  writeStoredValue,
} from '../storage/deviceStorage';
import { createFileStore } from '../storage/fileStore';
import { runWithStorageLock } from './storageLock';

const MANIFEST_KEY = 'library:manifest';

const fileStore = createFileStore('library');

/** Resolves to the copy's file names and the `details` that it was stored with, or to null. */
export function readManifest() {
  return readStoredValueOrDefault(MANIFEST_KEY, null, (manifest) =>
    [manifest.fileNames, manifest.indexFiles].every(Array.isArray),
  );
}

export function hasCurrentIndex(manifest) {
  return manifest.indexVersion === TEXT_INDEX_VERSION;
}

async function readIndexPart({ key, fileName }) {
  return { key, json: await fileStore.readText(fileName) };
}

/** Resolves to `{ chunks, textIndexParts }`. The latter is null if another release stored it. */
export function readSnapshot() {
  return runWithStorageLock(async () => {
    const manifest = await readManifest();
    const [chunks, textIndexParts] = await Promise.all([
      Promise.all(manifest.fileNames.map((fileName) => fileStore.readText(fileName))),
      hasCurrentIndex(manifest) ? Promise.all(manifest.indexFiles.map(readIndexPart)) : null,
    ]);
    return { chunks, textIndexParts };
  });
}

async function deleteUnlistedFiles() {
  const { fileNames = [], indexFiles = [] } = (await readManifest()) ?? {};
  const listedNames = [...fileNames, ...indexFiles.map(({ fileName }) => fileName)];
  for (const fileName of await fileStore.listFileNames()) {
    if (!listedNames.includes(fileName)) await fileStore.deleteFile(fileName);
  }
}

async function writeFiles({ chunks, textIndexParts }) {
  const slicer = createTimeSlicer();
  async function writeNewFile(text) {
    const fileName = `${createUuid()}.ndjson`;
    await fileStore.writeText(fileName, text);
    // A phone writes synchronously.
    await slicer.yieldIfDue();
    return fileName;
  }

  const fileNames = [];
  for (const chunk of chunks) fileNames.push(await writeNewFile(chunk));
  const indexFiles = [];
  for (const { key, json } of textIndexParts) {
    indexFiles.push({ key, fileName: await writeNewFile(json) });
  }
  return { fileNames, indexFiles, indexVersion: TEXT_INDEX_VERSION };
}

/** Writes new files, then points the manifest at them, so a failure leaves the old copy whole. */
export function storeSnapshot(contents, details) {
  return runWithStorageLock(async () => {
    try {
      const manifest = { ...details, ...(await writeFiles(contents)) };
      await writeStoredValue(MANIFEST_KEY, manifest);
      return manifest;
    } finally {
      await deleteUnlistedFiles();
    }
  });
}

export function removeSnapshot() {
  return runWithStorageLock(async () => {
    await removeStoredValues([MANIFEST_KEY]);
    await deleteUnlistedFiles();
  });
}
