import { createTaskQueue } from '../createTaskQueue';
import { downloadSnapshot } from './downloadSnapshot';
import {
  hasCurrentIndex,
  readManifest,
  readSnapshot,
  removeSnapshot,
  storeSnapshot,
} from './snapshotStorage';

// Imported on demand, which keeps the search engine out of the web entry bundle.
async function openCatalogue(contents) {
  return (await import('./openCatalogue')).default(contents);
}

/** Stores the text index with the download, so that a launch does not have to build it again. */
async function storeCopy({ chunks, etag, byteCount }, catalogue) {
  const { motionCount, updatedAt } = catalogue.getSummary();
  const textIndexParts = await catalogue.exportTextIndex();
  const indexLength = textIndexParts.reduce((length, { json }) => length + json.length, 0);
  return storeSnapshot(
    { chunks, textIndexParts },
    { etag, byteCount: byteCount + indexLength, motionCount, updatedAt },
  );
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
      if (copy) setState({ catalogue: await openCatalogue(await readSnapshot()) });
    } catch {
      setState({ failedStep: 'open' });
    }
    setState({ isOpening: false });
  }

  async function replaceCopy() {
    let step = 'download';
    try {
      const etag = state.catalogue && hasCurrentIndex(state.copy) ? state.copy.etag : null;
      const reply = await downloadSnapshot(api, {
        etag,
        onProgress: (progress) => setState({ progress }),
      });
      if (reply) {
        const catalogue = await openCatalogue({ chunks: reply.chunks });
        step = 'store';
        setState({ copy: await storeCopy(reply, catalogue), catalogue });
      }
      setState({ progress: null, failedStep: null });
    } catch (error) {
      if (error.code === 'unsupported_version') step = 'versionCheck';
      // A refresh that cannot reach the server is ordinary offline use, not a failure to show.
      setState({ progress: null, failedStep: state.progress === null ? state.failedStep : step });
    }
  }

  async function removeCopy() {
    setState({ copy: null, catalogue: null, failedStep: null });
    await removeSnapshot();
  }

  async function refreshCopy() {
    if (!state.copy) return;
    // Another browser tab may have removed the copy.
    if (await readManifest()) await replaceCopy();
    else await removeCopy();
  }

  const opening = openStoredCopy();
  // Operations run one at a time, so a removal cannot be overtaken by a refresh.
  const enqueueOperation = createTaskQueue();
  enqueueOperation(() => opening);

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
    refreshCopy: () => enqueueOperation(refreshCopy),
    removeCopy: () => enqueueOperation(removeCopy),
  };
}
