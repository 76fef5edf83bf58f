import { createStore, get, keys, promisifyRequest } from 'idb-keyval';

export function createFileStore(storeName) {
  const databaseName = `crossbench-${storeName}`;
  const runTransaction = createStore(databaseName, 'files');
  const tabChannel = new BroadcastChannel(databaseName);
  let persistenceRequest;

  async function hasFile(fileName) {
    return (
      (await runTransaction('readonly', (files) => promisifyRequest(files.count(fileName)))) > 0
    );
  }

  async function readText(fileName) {
    const text = await get(fileName, runTransaction);
    if (text === undefined) throw new Error(`File "${fileName}" is not in store "${storeName}"`);
    return text;
  }

  // One transaction reads and writes, so two tabs cannot overwrite each other.
  async function updateText(fileName, transform) {
    await runTransaction('readwrite', async (files) => {
      const text = transform(await promisifyRequest(files.get(fileName)));
      if (text === undefined) files.delete(fileName);
      else files.put(text, fileName);
      await promisifyRequest(files.transaction);
    });
    tabChannel.postMessage(fileName);
    // Asks the browser not to evict this origin's storage when the disk runs low.
    persistenceRequest ??= navigator.storage?.persist();
  }

  function subscribeToExternalWrites(listener) {
    const handleMessage = (event) => listener(event.data);
    tabChannel.addEventListener('message', handleMessage);
    return () => tabChannel.removeEventListener('message', handleMessage);
  }

  return {
    listFileNames: async () => keys(runTransaction),
    hasFile,
    readText,
    writeText: (fileName, text) => updateText(fileName, () => text),
    updateText,
    deleteFile: (fileName) => updateText(fileName, () => undefined),
    subscribeToExternalWrites,
  };
}
