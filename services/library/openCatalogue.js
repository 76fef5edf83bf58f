import { buildCatalogue } from '../../domain/catalogue/buildCatalogue.js';
import { parseSnapshot } from '../../domain/catalogue/snapshotFormat.js';

/** Rejects unless `chunks` hold a complete snapshot. */
export default async function openCatalogue({ chunks, textIndexParts }) {
  return buildCatalogue(await parseSnapshot(chunks), { textIndexParts });
}
