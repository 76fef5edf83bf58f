import { listFailedPages } from '../../importers/tabbycat/pageReports.js';

const MAX_LISTED_INSTITUTIONS = 12;

/**
 * Returns what a moderator needs in order to review `tab`, and what approval publishes at once.
 * The level is still unknown, so people and teams, who may be pupils, are only counted.
 */
export function createPreview(tab, changedPages = []) {
  const { url, name, year, date, format, isFinished, rounds, pageDigests } = tab;
  const speakers = tab.speakers.filter(({ isSwing }) => !isSwing);
  const institutions = new Set(speakers.map(({ institution }) => institution).filter(Boolean));
  return {
    url,
    name,
    year,
    date,
    format,
    isFinished,
    rounds,
    pageDigests,
    summary: {
      speakerCount: speakers.length,
      judgeCount: tab.judges.length,
      institutionCount: institutions.size,
      institutions: [...institutions].sort().slice(0, MAX_LISTED_INSTITUTIONS),
      failedPages: listFailedPages(tab),
      changedPages,
    },
  };
}
