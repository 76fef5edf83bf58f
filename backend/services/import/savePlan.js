import { classifyTopics } from '../../../domain/classification/topics.js';
import { reserveIds } from '../../models/library/ids.js';
import { incrementLibraryVersion } from '../../models/library/libraryVersion.js';
import { insertMotions, updateMotions } from '../../models/library/motions.js';
import { saveSource } from '../../models/library/sources.js';
import { insertListings, saveTournaments } from '../../models/library/tournaments.js';
import { linkStoredVideos } from '../videos/linkVideos.js';
import { writeInBatches } from './writeInBatches.js';

async function assignIds(client, tableName, rows) {
  if (rows.length === 0) return;
  const ids = await reserveIds(client, tableName, rows.length);
  rows.forEach((row, index) => {
    row.id = ids[index];
  });
}

function assignTopics(motion) {
  if (!motion.hasSourceTopics) motion.topics = classifyTopics(motion.text, motion.infoslide);
  return motion;
}

async function saveTournamentChanges(client, { changedTournaments, addedListings }, sourceId) {
  const tournaments = [...changedTournaments];
  await assignIds(
    client,
    'tournaments',
    tournaments.filter(({ id }) => id === null),
  );
  await writeInBatches(tournaments, (batch) => saveTournaments(client, batch));

  const listingRows = addedListings.map(
    ({ listing: { name, nameKey, year, heldOn }, tournament }) => ({
      tournamentId: tournament.id,
      sourceId,
      name,
      nameKey,
      year,
      heldOn,
    }),
  );
  await writeInBatches(listingRows, (batch) => insertListings(client, batch));
}

/** Writes a plan from planImport as a new library version, and gives its new rows their ids. */
export async function savePlan(client, plan, { source, onProgress }) {
  const version = await incrementLibraryVersion(client);
  const sourceId = await saveSource(client, source);
  await saveTournamentChanges(client, plan, sourceId);
  await assignIds(client, 'motions', plan.addedMotions);

  const totalCount = plan.addedMotions.length + plan.changedMotions.size;
  let savedCount = 0;
  const createBatchWriter = (writeMotions) => async (batch) => {
    await writeMotions(client, batch, { sourceId, version });
    savedCount += batch.length;
    onProgress?.({ savedCount, totalCount });
  };
  await writeInBatches(plan.addedMotions, createBatchWriter(insertMotions), assignTopics);
  await writeInBatches([...plan.changedMotions], createBatchWriter(updateMotions), assignTopics);

  const tournamentIds = Array.from(plan.listedTournaments, ({ id }) => id);
  await linkStoredVideos(client, tournamentIds);
}
