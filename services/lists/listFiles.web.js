import { createStore, get, keys, promisifyRequest } from 'idb-keyval';

const DATABASE_NAME = 'crossbench-lists';

export function createListFiles() {
  const runTransaction = createStore(DATABASE_NAME, 'files');
  const tabChannel = new BroadcastChannel(DATABASE_NAME);
  let persistenceRequest;

  // One transaction reads and writes, so two tabs cannot overwrite each other.
  async function updateText(key, transform) {
    await runTransaction('readwrite', async (files) => {
      const text = transform(await promisifyRequest(files.get(key)));
      if (text === undefined) files.delete(key);
      else files.put(text, key);
      await promisifyRequest(files.transaction);
    });
    tabChannel.postMessage(key);
    // Asks the browser not to evict this origin's storage when the disk runs low.
    persistenceRequest ??= navigator.storage?.persist();
  }

  function subscribeToExternalWrites(listener) {
    const handleMessage = (event) => listener(event.data);
    tabChannel.addEventListener('message', handleMessage);
    return () => tabChannel.removeEventListener('message', handleMessage);
  }

  return {
    listKeys: async () => keys(runTransaction),
    readText: async (key) => get(key, runTransaction),
    updateText,
    subscribeToExternalWrites,
  };
}
