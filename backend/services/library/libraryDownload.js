import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { serializeSnapshot } from '../../../domain/catalogue/snapshotFormat.js';

const downloadsByCatalogue = new WeakMap();

// zlib runs on the thread pool, and its backpressure lets requests in between the lines.
async function buildDownload(snapshot) {
  const hash = createHash('sha256');
  let decodedLength = 0;
  function* encodeLines() {
    for (const line of serializeSnapshot(snapshot)) {
      const bytes = Buffer.from(line);
      hash.update(bytes);
      decodedLength += bytes.length;
      yield bytes;
    }
  }
  const gzipBody = await pipeline(encodeLines, createGzip(), buffer);
  return { gzipBody, decodedLength, contentHash: hash.digest('base64url') };
}

/** Resolves to `{ gzipBody, decodedLength, contentHash }`, built on a catalogue's first download. */
export function getLibraryDownload(catalogue) {
  if (!downloadsByCatalogue.has(catalogue)) {
    downloadsByCatalogue.set(catalogue, buildDownload(catalogue.getSnapshot()));
  }
  return downloadsByCatalogue.get(catalogue);
}
