import { Directory, File, Paths } from 'expo-file-system';

/** Text files in a directory that the system never clears, for data too large for AsyncStorage. */
export function createFileStore(storeName) {
  function openDirectory() {
    const directory = new Directory(Paths.document, storeName);
    directory.create({ idempotent: true });
    return directory;
  }
  return {
    listFileNames: async () =>
      openDirectory()
        .list()
        .map((file) => file.name),
    readText: async (fileName) => new File(openDirectory(), fileName).text(),
    writeText: async (fileName, text) => new File(openDirectory(), fileName).write(text),
    deleteFile: async (fileName) => new File(openDirectory(), fileName).delete(),
  };
}
