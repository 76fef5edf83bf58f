import { decodeResult } from './results.js';
import { matchRoundColumns } from './rounds.js';
import { isSwingTeam } from './swings.js';

const UNKNOWN_ROOM = { position: null, debateIndex: null, motionIndex: null };

function listResultPageEntries({ sequence, stage, sideLabels, debates }) {
  return debates.flatMap(({ teams, debateIndex, motionIndex }) =>
    teams.map(({ name, position, resultCode, isBye }) => {
      if (isBye) return { name, sequence, ...UNKNOWN_ROOM, result: 'bye' };
      const result = decodeResult(resultCode, stage, sideLabels.length);
      return { name, sequence, position, debateIndex, motionIndex, result };
    }),
  );
}

function listTeamTabEntries({ roundLabels, sideCount, teams }, rounds) {
  return matchRoundColumns(roundLabels, rounds).flatMap((round, columnIndex) => {
    if (!round) return [];
    return teams.map(({ name, results }) => ({
      name,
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

/** Returns every team with a public result or speaker. Results pages take priority over the team tab. */
export function assembleTeams(pages, rounds) {
  const teamTab = pages.teams.content ?? { roundLabels: [], teams: [] };
  const totalsByName = new Map(teamTab.teams.map(({ name, total }) => [name, total]));
  const entries = [
    ...listTeamTabEntries(teamTab, rounds),
    ...rounds.flatMap(listResultPageEntries),
  ].filter(({ result }) => result);
  const names = [
    ...totalsByName.keys(),
    ...(pages.speakers.content?.speakers ?? []).map(({ team }) => team),
    ...entries.map(({ name }) => name),
  ];
  const entriesByTeam = new Map(Array.from(new Set(names), (name) => [name, new Map()]));
  for (const { name, ...entry } of entries) entriesByTeam.get(name).set(entry.sequence, entry);

  return Array.from(entriesByTeam, ([name, entriesBySequence]) => {
    const total = totalsByName.get(name) ?? null;
    const teamEntries = [...entriesBySequence.values()].sort(
      (left, right) => left.sequence - right.sequence,
    );
    return { name, isSwing: isSwingTeam(name), total, rounds: markByes(teamEntries, total) };
  });
}
