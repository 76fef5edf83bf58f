import { decodeResult } from './results.js';
import { matchRoundColumns } from './rounds.js';
import { isSwingTeam } from './swings.js';

const UNKNOWN_ROOM = { position: null, debateIndex: null, motionIndex: null };

function listResultPageEntries({ sequence, stage, sideLabels, debates }) {
  return debates.flatMap(({ teams, debateIndex, motionIndex }) =>
    teams.map(({ name, siteId, position, resultCode, isBye }) => {
      if (isBye) return { name, siteId, sequence, ...UNKNOWN_ROOM, result: 'bye' };
      const result = decodeResult(resultCode, stage, sideLabels.length);
      return { name, siteId, sequence, position, debateIndex, motionIndex, result };
    }),
  );
}

function listTeamTabEntries({ roundLabels, sideCount, teams }, rounds) {
  return matchRoundColumns(roundLabels, rounds).flatMap((round, columnIndex) => {
    if (!round) return [];
    return teams.map(({ name, siteId, results }) => ({
      name,
      siteId,
      sequence: round.sequence,
      position: results[columnIndex].position,
      debateIndex: null,
      motionIndex: round.motions.length === 1 ? 0 : null,
      result: decodeResult(results[columnIndex].resultCode, round.stage, sideCount),
    }));
  });
}

// Only the team's total shows whether a bye counted as a win, which it usually does.
function markByes(entries, total) {
  const winCount = entries.filter(({ result }) => result === 'win').length;
  const isWin = total === null || total > winCount;
  return entries.map((entry) => (entry.result === 'bye' ? { ...entry, isWin } : entry));
}

/** Returns every identifiable team on the team tab or with a result. Results pages take priority. */
export function assembleTeams(pages, rounds, getTeamKey) {
  const teamTab = pages.teams.content ?? { roundLabels: [], teams: [] };
  const entries = [
    ...listTeamTabEntries(teamTab, rounds),
    ...rounds.flatMap(listResultPageEntries),
  ].filter(({ result }) => result);

  const teamsByKey = new Map();
  for (const { name, siteId, total = null } of [...teamTab.teams, ...entries]) {
    const key = getTeamKey(name, siteId);
    if (!teamsByKey.has(key)) teamsByKey.set(key, { name, total, entriesBySequence: new Map() });
  }
  for (const { name, siteId, ...entry } of entries) {
    teamsByKey.get(getTeamKey(name, siteId)).entriesBySequence.set(entry.sequence, entry);
  }
  teamsByKey.delete(null);

  return Array.from(teamsByKey, ([key, { name, total, entriesBySequence }]) => {
    const teamEntries = [...entriesBySequence.values()].sort(
      (left, right) => left.sequence - right.sequence,
    );
    return { key, name, isSwing: isSwingTeam(name), total, rounds: markByes(teamEntries, total) };
  });
}
