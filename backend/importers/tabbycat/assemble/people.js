import { matchRoundColumns } from './rounds.js';
import { isPlaceholderPerson, isSwingTeam } from './swings.js';

function createInstitutionLookup({ institutions }) {
  const namesByCode = new Map(institutions.content?.map(({ code, name }) => [code, name]));
  return (code) => ({
    institution: code && (namesByCode.get(code) ?? code),
    institutionCode: code,
  });
}

/** Speakers come from the speaker tab alone: other pages name people whom it withholds. */
export function assembleSpeakers(pages, rounds, getTeamKey) {
  const { roundLabels = [], speakers = [] } = pages.speakers.content ?? {};
  const columnRounds = matchRoundColumns(roundLabels, rounds);
  const findInstitution = createInstitutionLookup(pages);
  return speakers.map(({ name, team, teamSiteId, institutionCode, rank, scores }) => ({
    name,
    team,
    teamKey: getTeamKey(team, teamSiteId),
    ...findInstitution(institutionCode),
    isSwing: isPlaceholderPerson(name) || isSwingTeam(team),
    rank,
    scores: columnRounds
      .map((round, index) => ({ sequence: round?.sequence, score: scores[index] }))
      // A score of 0 records a speech that was not given.
      .filter(({ sequence, score }) => sequence !== undefined && score > 0),
  }));
}

function collectPanelJudges(rounds) {
  const judgesByKey = new Map();
  for (const { sequence, debates } of rounds) {
    for (const { judges, debateIndex, motionIndex } of debates) {
      for (const { siteId, name, institutionCode, role } of judges) {
        const key = siteId ?? `${name}\n${institutionCode}`;
        const judge = judgesByKey.get(key) ?? { name, institutionCode, rounds: [] };
        judgesByKey.set(key, judge);
        if (judge.rounds.at(-1)?.sequence === sequence) continue;
        judge.rounds.push({ sequence, role, debateIndex, motionIndex });
      }
    }
  }
  return [...judgesByKey.values()];
}

export function assembleJudges(pages, rounds) {
  const { judges: listedJudges = [], hasRedactedJudges } = pages.participants.content ?? {};
  const listedNames = new Set(listedJudges.map(({ name }) => name));
  // A judge whom the participant list redacts stays out even if a results page names them.
  const isPublic = (name) => !hasRedactedJudges || listedNames.has(name);
  const findInstitution = createInstitutionLookup(pages);
  return collectPanelJudges(rounds)
    .filter(({ name }) => isPublic(name) && !isPlaceholderPerson(name))
    .map((judge) => ({ ...judge, ...findInstitution(judge.institutionCode) }));
}
