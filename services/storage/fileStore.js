import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_SUFFIX = '.tmp';

function deleteIfExists(file) {
  if (file.exists) file.delete();
}

/**
 * Text files with atomic writes, in a directory that the system never clears, for data too large
 * for AsyncStorage. In `updateText(fileName, transform)`, undefined stands for no file, both ways.
 */
export function createFileStore(storeName) {
  function openDirectory() {
    const directory = new Directory(Paths.document, storeName);
    directory.create({ idempotent: true });
    return directory;
  }

  function openTemporaryFile(fileName) {
    return new File(openDirectory(), fileName + TEMPORARY_SUFFIX);
  }

  /** Opens `fileName`, first finishing a replacement that a crash interrupted. */
  function openFile(fileName) {
    const file = new File(openDirectory(), fileName);
    if (file.exists) return file;
    const temporaryFile = openTemporaryFile(fileName);
    if (temporaryFile.exists) temporaryFile.move(file);
    return file;
  }

  // File.write truncates first, so a crash or a full disk during it would destroy the old text.
  async function writeText(fileName, text) {
    const file = openFile(fileName);
    const temporaryFile = openTemporaryFile(fileName);
    try {
      temporaryFile.write(text);
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }
    deleteIfExists(file);
    temporaryFile.move(file);
  }

  async function deleteFile(fileName) {
    deleteIfExists(openTemporaryFile(fileName));
    deleteIfExists(openFile(fileName));
  }

  async function updateText(fileName, transform) {
    const file = openFile(fileName);
    const text = transform(file.exists ? file.textSync() : undefined);
    await (text === undefined ? deleteFile(fileName) : writeText(fileName, text));
  }

  async function listFileNames() {
    const files = openDirectory().list();
    return [...new Set(files.map((file) => file.name.replace(TEMPORARY_SUFFIX, '')))];
  }

  return {
    listFileNames,
    hasFile: async (fileName) => openFile(fileName).exists,
    readText: async (fileName) => openFile(fileName).text(),
    writeText,
    updateText,
    deleteFile,
    // A phone runs one instance of the app, so nothing else writes these files.
    subscribeToExternalWrites: () => () => {},
  };
}
