import { parseRoundLabel } from '../../../domain/rounds/roundLabel.js';
import { incrementLibraryVersion } from '../../models/library/libraryVersion.js';
import { saveMotion } from '../../models/library/motions.js';

/** Adds `records` to the library inside the caller's transaction. */
export async function importMotions(
  client,
  { sourceName, credit, records, defaults = {}, tournamentId },
) {
  const version = await incrementLibraryVersion(client);
  const placements = [];
  let addedCount = 0;
  for (const record of records) {
    const name = record.tournament ?? defaults.tournament ?? sourceName;
    const tournament = {
      id: tournamentId,
      name,
      year: name.match(/\b(19|20)\d\d\b/)?.[0] ?? record.year ?? defaults.year,
      format: record.format ?? defaults.format ?? 'Other',
      level: record.level ?? defaults.level,
      region: record.region ?? defaults.region,
    };
    const round = parseRoundLabel(record.round);
    const motion = {
      ...record,
      roundLabel: round.label,
      roundOrder: record.roundOrder ?? round.order,
    };
    const { isNew, ...placement } = await saveMotion(client, {
      sourceName,
      credit,
      tournament,
      motion,
      version,
    });
    if (isNew) addedCount += 1;
    placements.push(placement);
  }
  return { addedCount, existingCount: records.length - addedCount, skipped: [], placements };
}
