import { Directory, File, Paths } from 'expo-file-system';

const FILE_NAME = /^(.+)\.(?:json|tmp)$/;

function openDirectory() {
  const directory = new Directory(Paths.document, 'lists');
  directory.create({ idempotent: true });
  return directory;
}

function openTemporaryFile(key) {
  return new File(openDirectory(), `${key}.tmp`);
}

/** Opens the file of `key`, first finishing a replacement that a crash interrupted. */
function openFile(key) {
  const file = new File(openDirectory(), `${key}.json`);
  if (file.exists) return file;
  const temporaryFile = openTemporaryFile(key);
  if (temporaryFile.exists) temporaryFile.move(file);
  return file;
}

function deleteIfExists(file) {
  if (file.exists) file.delete();
}

// File.write truncates first, so a crash or a full disk during it would destroy the old text.
function replaceText(key, file, text) {
  const temporaryFile = openTemporaryFile(key);
  try {
    temporaryFile.write(text);
  } catch (error) {
    deleteIfExists(temporaryFile);
    throw error;
  }
  deleteIfExists(file);
  temporaryFile.move(file);
}

/** Texts by key with atomic updates. A missing text is undefined, to read and to write. */
export function createListFiles() {
  return {
    async listKeys() {
      const fileNames = openDirectory()
        .list()
        .map((file) => file.name);
      return [...new Set(fileNames.flatMap((name) => FILE_NAME.exec(name)?.[1] ?? []))];
    },
    async readText(key) {
      const file = openFile(key);
      return file.exists ? file.text() : undefined;
    },
    async updateText(key, transform) {
      const file = openFile(key);
      const text = transform(file.exists ? file.textSync() : undefined);
      if (text === undefined) [openTemporaryFile(key), file].forEach(deleteIfExists);
      else replaceText(key, file, text);
    },
    // A phone runs one instance of the app, so nothing else writes these files.
    subscribeToExternalWrites: () => () => {},
  };
}
