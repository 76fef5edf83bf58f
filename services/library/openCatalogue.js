import { buildCatalogue } from '../../domain/catalogue/buildCatalogue.js';
import { parseSnapshot } from '../../domain/catalogue/snapshotFormat.js';
import { createTimeSlicer } from '../../domain/catalogue/timeSlices.js';

/** Rejects unless `chunks` hold a complete snapshot. */
export default async function openCatalogue({ chunks, textIndexParts }) {
  // With a slicer each, the last slice of parsing and the first of building would be one task.
  const slicer = createTimeSlicer();
  return buildCatalogue(await parseSnapshot(chunks, { slicer }), { slicer, textIndexParts });
}
