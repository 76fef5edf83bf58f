import { downloadSnapshot } from './downloadSnapshot';
import { readManifest, readSnapshotChunks, removeSnapshot, storeSnapshot } from './snapshotStorage';

// Imported on demand, which keeps the search engine out of the web entry bundle.
async function openCatalogue(chunks) {
  return (await import('./openCatalogue')).default(chunks);
}

/**
 * The device's copy of the library, as an external store. In its state, `copy` is the stored
 * manifest, `progress` runs from 0 to 1 during a download, and `failedStep` names what failed.
 */
export function createLibraryDownload(api) {
  const listeners = new Set();
  let state = { isOpening: true, copy: null, catalogue: null, progress: null, failedStep: null };

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function openStoredCopy() {
    const copy = await readManifest();
    setState({ copy });
    try {
      if (copy) setState({ catalogue: await openCatalogue(await readSnapshotChunks(copy)) });
    } catch {
      setState({ failedStep: 'open' });
    }
    setState({ isOpening: false });
  }

  async function replaceCopy() {
    let step = 'download';
    try {
      const etag = state.catalogue ? state.copy.etag : null;
      const reply = await downloadSnapshot(api, {
        etag,
        onProgress: (progress) => setState({ progress }),
      });
      if (reply) {
        const { text, ...replyDetails } = reply;
        const catalogue = await openCatalogue([text]);
        const { motionCount, updatedAt } = catalogue.getSummary();
        step = 'store';
        setState({
          copy: await storeSnapshot(text, { ...replyDetails, motionCount, updatedAt }),
          catalogue,
        });
      }
      setState({ progress: null, failedStep: null });
    } catch {
      // A refresh that cannot reach the server is ordinary offline use, not a failure to show.
      setState({ progress: null, failedStep: state.progress === null ? state.failedStep : step });
    }
  }

  async function removeCopy() {
    setState({ copy: null, catalogue: null, failedStep: null });
    await removeSnapshot();
  }

  const opening = openStoredCopy();
  // Operations run one at a time, so a removal cannot be overtaken by a refresh.
  let lastOperation = opening;
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    waitUntilOpened: () => opening,
    downloadCopy() {
      setState({ progress: 0, failedStep: null });
      return enqueueOperation(replaceCopy);
    },
    refreshCopy: () => enqueueOperation(() => state.copy && replaceCopy()),
    removeCopy: () => enqueueOperation(removeCopy),
  };
}
