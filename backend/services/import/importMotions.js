import { normalizeRecords } from '../../importers/records/normalizeRecords.js';
import { importListings } from './importListings.js';
import { createListings } from './merge/listings.js';

/**
 * Merges `records` into the library inside the caller's transaction. `options` are those of
 * importListings, whose `defaults` may also hold a `tournament` and a `year`.
 * `placements[i]` is the { motionId, tournamentId } of `records[i]`, or null when it was skipped.
 */
export async function importMotions(client, { records, ...options }) {
  const { entries, skipped } = normalizeRecords(records, {
    tournament: options.defaults?.tournament ?? options.sourceName,
    year: options.defaults?.year,
  });
  const plan = await importListings(client, createListings(entries), options);
  return {
    addedCount: plan.addedMotions.length,
    existingCount: entries.length - plan.addedMotions.length,
    skipped,
    placements: records.map((_, recordIndex) => {
      const motion = plan.motionsByRecordIndex.get(recordIndex);
      return motion ? { motionId: motion.id, tournamentId: motion.tournament.id } : null;
    }),
  };
}
