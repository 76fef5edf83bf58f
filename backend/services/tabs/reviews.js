import { inferTournamentFacets } from '../../../domain/classification/tournamentFacets.js';
import { createReviewGoneError } from '../../errors/submissionErrors.js';
import { findYear } from '../../importers/records/dates.js';
import { cleanLine } from '../../importers/records/text.js';
import { runInTransaction } from '../../models/database.js';
import { lockLibrary } from '../../models/library/libraryVersion.js';
import { findTournament } from '../../models/library/tournaments.js';
import { deleteTabPreview, findPreview } from '../../models/tabs/previews.js';
import { scheduleNextRead } from '../../models/tabs/readSchedule.js';
import { findPendingSubmissions, settleSubmissions } from '../../models/tabs/submissions.js';
import { markTabRejected, setPeopleDeadline } from '../../models/tabs/tabs.js';
import { getConfirmedLevel, publishTabMotions } from './importTab.js';
import { requestTabRead } from './readQueue.js';

const PEOPLE_RETRY_DAYS = 30;

async function suggestDetails(database, { tournamentId, content }, submissions) {
  if (tournamentId) {
    const tournament = await findTournament(database, tournamentId);
    const { name, year, format, region } = tournament;
    return { name, year, format, level: getConfirmedLevel(tournament), region };
  }
  const inferred = inferTournamentFacets({ name: content.name });
  return {
    name: content.name,
    year: content.year ?? findYear(submissions.map((item) => item.tournamentName).join(' ')),
    format: content.format,
    // Any other level publishes the speakers, so it must be the moderator's own choice.
    level: inferred.level === 'School' ? 'School' : null,
    region: inferred.region,
  };
}

async function loadReview(database, previewId) {
  const preview = await findPreview(database, previewId);
  if (!preview) throw createReviewGoneError();
  const submissions = await findPendingSubmissions(database, preview.tabId);
  return { preview, submissions, details: await suggestDetails(database, preview, submissions) };
}

export async function getReview(pool, previewId) {
  const { preview, submissions, details } = await loadReview(pool, previewId);
  const { url, isFinished, rounds, summary } = preview.content;
  const isUpdate = preview.tournamentId !== null;
  return { id: preview.id, url, isUpdate, isFinished, details, ...summary, rounds, submissions };
}

// The library lock orders concurrent decisions, so that the second finds no preview.
function runDecision(pool, previewId, decide) {
  return runInTransaction(pool, async (client) => {
    await lockLibrary(client);
    return decide(client, await loadReview(client, previewId));
  });
}

// An untouched name, region or empty level must not overwrite what a file says of the tournament.
function selectCorrections(details, suggestedDetails) {
  const getIfEdited = (field) =>
    details[field] === suggestedDetails[field] ? undefined : details[field];
  return {
    name: getIfEdited('name'),
    year: details.year,
    format: details.format,
    level: details.level ?? getIfEdited('level'),
    region: getIfEdited('region'),
  };
}

/** Publishes the previewed motions now. A job then stores the people, if the tab has not changed. */
export function approveReview(pool, previewId, details) {
  return runDecision(pool, previewId, async (client, { preview, details: suggestedDetails }) => {
    const { tournament } = await publishTabMotions(
      client,
      { ...preview.content, year: details.year },
      {
        defaults: { region: details.region },
        corrections: selectCorrections(
          { ...details, name: cleanLine(details.name) },
          suggestedDetails,
        ),
      },
    );
    await setPeopleDeadline(client, preview.tabId, PEOPLE_RETRY_DAYS);
    await requestTabRead(client, preview.tabId);
    return { tournamentId: tournament.id };
  });
}

export function rejectReview(pool, previewId, reason) {
  return runDecision(pool, previewId, async (client, { preview: { tabId, content } }) => {
    await markTabRejected(client, tabId, content.pageDigests);
    await deleteTabPreview(client, tabId);
    await settleSubmissions(client, tabId, { status: 'Rejected', reason });
    await scheduleNextRead(client, tabId);
  });
}
