import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';
import { createMotionRecords } from '../../importers/tabbycat/motionRecords.js';
import { listFailedPages } from '../../importers/tabbycat/pageReports.js';
import { lockLibrary } from '../../models/library/libraryVersion.js';
import { findSourceByName } from '../../models/library/sources.js';
import { deleteTabPreview } from '../../models/tabs/previews.js';
import { scheduleNextRead } from '../../models/tabs/readSchedule.js';
import { settleSubmissions } from '../../models/tabs/submissions.js';
import {
  clearPeopleDeadline,
  findOtherTabTournamentIds,
  markTabImported,
  upsertTab,
} from '../../models/tabs/tabs.js';
import { correctTournament } from '../import/correctTournament.js';
import { importListings } from '../import/importListings.js';
import { importMotions } from '../import/importMotions.js';
import { createEmptyListing } from '../import/merge/listings.js';
import { storeTabPeople } from '../people/storeTabPeople.js';

const UNFINISHED_TAB_WATCH_DAYS = 30;

/** Returns the level that an operator or moderator chose, never one that was inferred. */
export function getConfirmedLevel(tournament) {
  return tournament.fieldOrigins.level === 'operator' ? tournament.level : null;
}

function groupMotionIds(records, placements) {
  const motionIds = {};
  records.forEach(({ roundOrder }, index) => {
    (motionIds[roundOrder] ??= []).push(placements[index]?.motionId ?? null);
  });
  return motionIds;
}

/** Adds or finds the tournament of a tab that shows no motion, and returns its id. */
async function importEmptyTournament(client, { name, year, date, format }, options) {
  const listing = createEmptyListing({
    name,
    year: year ?? options.defaults?.year ?? null,
    heldOn: date,
  });
  const defaults = { ...options.defaults, format };
  const plan = await importListings(client, [listing], { ...options, defaults });
  const [tournament] = plan.listedTournaments;
  return tournament.id;
}

/**
 * Publishes the motions of `tab`, or of its preview, and settles its submissions as Imported.
 * `defaults` fill the tournament's empty fields and `corrections` overwrite them.
 */
export async function publishTabMotions(
  client,
  tab,
  { sourceName, credit, defaults, corrections = {} } = {},
) {
  const address = parseTabAddress(tab.url);
  await lockLibrary(client);
  const storedTab = await upsertTab(client, address);
  const tabSourceName = storedTab.sourceName ?? sourceName ?? address.key;
  const records = createMotionRecords(tab);
  const options = {
    sourceName: tabSourceName,
    credit,
    defaults,
    tournamentId: storedTab.tournamentId,
    // Divisions often share motions, but each has its own tab, level and people.
    excludedTournamentIds: storedTab.tournamentId
      ? []
      : await findOtherTabTournamentIds(client, tab.name),
  };
  const { placements, ...counts } = await importMotions(client, { ...options, records });
  const tournamentId =
    placements.find(Boolean)?.tournamentId ?? (await importEmptyTournament(client, tab, options));
  const tournament = await correctTournament(client, tournamentId, corrections);
  const { id: sourceId } = await findSourceByName(client, tabSourceName);

  await markTabImported(client, storedTab.id, {
    name: tab.name,
    sourceId,
    tournamentId,
    watchDays: tab.isFinished ? null : UNFINISHED_TAB_WATCH_DAYS,
    pageDigests: tab.pageDigests,
  });
  await deleteTabPreview(client, storedTab.id);
  await settleSubmissions(client, storedTab.id, { status: 'Imported' });
  return {
    ...counts,
    tabId: storedTab.id,
    sourceId,
    tournament,
    motionIds: groupMotionIds(records, placements),
  };
}

/** As publishTabMotions, and stores the people too. Adds { speakerCount, judgeCount } to the result. */
export async function publishTab(client, tab, options) {
  const result = await publishTabMotions(client, tab, options);
  const { tournament, sourceId, motionIds } = result;
  const peopleCounts = await storeTabPeople(client, {
    tournamentId: tournament.id,
    sourceId,
    tab,
    motionIds,
    confirmedLevel: getConfirmedLevel(tournament),
  });
  if (listFailedPages(tab).length === 0) await clearPeopleDeadline(client, result.tabId);
  return { ...result, ...peopleCounts };
}

/** Imports a tab from readTab without review, inside the caller's transaction. */
export async function importTab(client, tab, options) {
  const result = await publishTab(client, tab, options);
  await scheduleNextRead(client, result.tabId);
  return result;
}
