import { readStoredValueOrDefault, removeStoredValues, writeStoredValue } from '../deviceStorage';
import { createFileStore } from '../fileStore';

const MANIFEST_KEY = 'library:manifest';
// About half a megabyte a file, so that no single read or write blocks the screen.
const LINES_PER_FILE = 6;

const fileStore = createFileStore('library');

/** Resolves to { fileNames, etag, byteCount, motionCount, updatedAt }, or null without a copy. */
export function readManifest() {
  return readStoredValueOrDefault(MANIFEST_KEY, null, (manifest) =>
    Array.isArray(manifest.fileNames),
  );
}

export async function readSnapshotChunks({ fileNames }) {
  return Promise.all(fileNames.map((fileName) => fileStore.readText(fileName)));
}

async function deleteUnlistedFiles() {
  const listedNames = (await readManifest())?.fileNames ?? [];
  for (const fileName of await fileStore.listFileNames()) {
    if (!listedNames.includes(fileName)) await fileStore.deleteFile(fileName);
  }
}

/** Writes new files, then points the manifest at them, so a failure leaves the old copy whole. */
export async function storeSnapshot(text, details) {
  const copyId = Math.random().toString(36).slice(2);
  const lines = text.trimEnd().split('\n');
  const manifest = { ...details, fileNames: [] };
  try {
    for (let start = 0; start < lines.length; start += LINES_PER_FILE) {
      const fileName = `${copyId}-${start}.ndjson`;
      await fileStore.writeText(
        fileName,
        `${lines.slice(start, start + LINES_PER_FILE).join('\n')}\n`,
      );
      manifest.fileNames.push(fileName);
    }
    await writeStoredValue(MANIFEST_KEY, manifest);
    return manifest;
  } finally {
    await deleteUnlistedFiles();
  }
}

export async function removeSnapshot() {
  await removeStoredValues([MANIFEST_KEY]);
  await deleteUnlistedFiles();
}
