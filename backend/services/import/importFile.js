import { hash } from 'node:crypto';
import { readLibraryFile } from '../../importers/readLibraryFile.js';
import { cleanLine } from '../../importers/records/text.js';
import { lockLibrary } from '../../models/library/libraryVersion.js';
import {
  findSourceByLocation,
  findSourceByName,
  updateSourceFile,
} from '../../models/library/sources.js';
import { importVideos } from '../videos/importVideos.js';
import { importMotions } from './importMotions.js';

/** Returns the source of a file that was edited or moved, else a free name such as "motions.csv (2)". */
async function identifySource(client, file) {
  const hashes = {
    locationHash: hash('sha256', file.location),
    contentHash: hash('sha256', file.bytes),
  };
  await lockLibrary(client);
  const knownSource = await findSourceByLocation(client, hashes.locationHash);
  if (knownSource) return { ...hashes, name: knownSource.name };

  for (let number = 1; ; number += 1) {
    const name = cleanLine(number === 1 ? file.name : `${file.name} (${number})`);
    const source = await findSourceByName(client, name);
    if (!source || source.contentHash === hashes.contentHash) return { ...hashes, name };
  }
}

async function importFileMotions(client, file, { sourceName, ...options }) {
  const source = sourceName ? { name: sourceName } : await identifySource(client, file);
  const result = await importMotions(client, { ...options, sourceName: source.name });
  if (source.locationHash) await updateSourceFile(client, source);
  return { ...result, sourceName: source.name };
}

/**
 * Imports a file from loadFile or downloadFile inside the caller's transaction. Returns { motions,
 * videos }: the results of importMotions and importVideos, or null for a kind that the file lacks.
 * `motions.sourceName` is derived from the file unless the caller gives one.
 */
export async function importLibraryFile(client, file, { columns, ...options } = {}) {
  const { sourceName = file.name, defaults } = options;
  const { motionRecords, videoRecords } = await readLibraryFile(file, {
    columns,
    tournament: defaults?.tournament,
  });
  const motions =
    motionRecords &&
    (await importFileMotions(client, file, { ...options, records: motionRecords }));
  const videos =
    videoRecords && (await importVideos(client, { sourceName, records: videoRecords, defaults }));
  return { motions, videos };
}
