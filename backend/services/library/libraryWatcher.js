import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { buildCatalogue } from '../../../domain/catalogue/buildCatalogue.js';
import { createTimeSlicer } from '../../../domain/catalogue/timeSlices.js';
import { readLibraryVersion, readSnapshot } from '../../models/library/snapshot.js';
import { clearMotionJsonCache, fillMotionJsonCache } from './motionPageJson.js';

const POLL_INTERVAL_MS = 100;
const RETRY_INTERVAL_MS = 2000;
const SLICER_OPTIONS = { sliceDurationMs: 10, waitForNextTask: setImmediate };

// util.isDeepStrictEqual is too slow to call for every motion of a rebuild.
function areRowsEqual(row, otherRow) {
  return Object.keys(row).every(
    (column) =>
      row[column] === otherRow[column] ||
      JSON.stringify(row[column]) === JSON.stringify(otherRow[column]),
  );
}

/**
 * Keeps this process's catalogue at the library's version. When PostgreSQL is unreachable or a
 * rebuild fails, the previous catalogue goes on answering.
 */
export async function startLibraryWatcher({ pool, logger }) {
  const runExclusively = pLimit(1);
  let catalogue;
  let isFailing = false;
  let isStopped = false;
  let pollTimer;

  // Two catalogues then share the row, and its new copy is collected while young.
  function reuseUnchangedRow(row) {
    const previousRow = catalogue?.getSnapshotRow(row.id);
    return previousRow && areRowsEqual(row, previousRow) ? previousRow : row;
  }

  async function loadCatalogue() {
    // Memory peaks during a rebuild, while two catalogues exist.
    clearMotionJsonCache();
    const snapshot = await readSnapshot(pool, reuseUnchangedRow);
    const slicer = createTimeSlicer(SLICER_OPTIONS);
    catalogue = await buildCatalogue(snapshot, { slicer, previousCatalogue: catalogue });
    // The new catalogue already answers. Waiting keeps two builds from overlapping.
    await catalogue.waitUntilIndexed();
    await fillMotionJsonCache(catalogue, slicer);
  }

  async function reloadIfChanged() {
    const latest = await readLibraryVersion(pool);
    const current = catalogue.getSummary();
    // A database restored from a backup can reach the same version with other contents.
    if (latest.version === current.version && latest.updatedAt === current.updatedAt) return;
    await loadCatalogue();
    const { version, motionCount } = catalogue.getSummary();
    logger.debug({ version, motionCount }, 'Catalogue rebuilt');
  }

  /** Resolves once the catalogue holds every write that was committed before the call. */
  function refresh() {
    return runExclusively(reloadIfChanged);
  }

  async function pollVersion() {
    try {
      await refresh();
      if (isFailing) logger.info('Catalogue refresh recovered');
      isFailing = false;
    } catch (error) {
      if (!isFailing) logger.warn({ err: error }, 'Catalogue refresh failed; keeping the last one');
      isFailing = true;
    }
    if (isStopped) return;
    pollTimer = setTimeout(pollVersion, isFailing ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS);
  }

  /** Resolves once no refresh is running, so that the pool can be closed. */
  function stop() {
    isStopped = true;
    clearTimeout(pollTimer);
    return runExclusively(() => {});
  }

  await loadCatalogue();
  pollTimer = setTimeout(pollVersion, POLL_INTERVAL_MS);
  return { getCatalogue: () => catalogue, refresh, stop };
}
