import { createStore, del, get, keys, set } from 'idb-keyval';

export function createFileStore(storeName) {
  const store = createStore(`crossbench-${storeName}`, 'files');

  async function readText(fileName) {
    const text = await get(fileName, store);
    if (text === undefined) throw new Error(`File "${fileName}" is not in store "${storeName}"`);
    return text;
  }
  return {
    listFileNames: () => keys(store),
    readText,
    writeText: (fileName, text) => set(fileName, text, store),
    deleteFile: (fileName) => del(fileName, store),
  };
}
