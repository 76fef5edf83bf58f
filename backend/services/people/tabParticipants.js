import { groupItems } from '../../../domain/multimap.js';
import { parseRoundLabel } from '../../../domain/rounds/roundLabel.js';
import { createNameKey } from '../../../domain/tracker/names.js';
import { isFinal, RESULTS } from '../../../domain/tracker/results.js';

function countAdvancingTeams({ teams }, roundSequence) {
  const isAdvance = ({ sequence, result }) => sequence === roundSequence && result === 'advanced';
  return teams.filter(({ rounds }) => rounds.some(isAdvance)).length;
}

function listRounds(tab, motionIds) {
  const scoredSequences = new Set(
    tab.speakers.flatMap(({ scores }) => scores.map(({ sequence }) => sequence)),
  );
  return tab.rounds.map(({ sequence, name, stage }) => ({
    sequence,
    label: parseRoundLabel(name).label,
    isOutround: stage === 'elimination',
    hasScores: scoredSequences.has(sequence),
    advancingTeamCount: countAdvancingTeams(tab, sequence),
    motionIds: motionIds[sequence] ?? [],
  }));
}

function findInRound(items, round) {
  return items.find(({ sequence }) => sequence === round.sequence);
}

function createEntry(round, debate, fields) {
  return {
    sequence: round.sequence,
    roundLabel: round.label,
    isOutround: round.isOutround,
    debateIndex: debate?.debateIndex,
    motionId: round.motionIds[debate?.motionIndex],
    isByeWin: false,
    hasParticipated: true,
    ...fields,
  };
}

function getTeamResult(round, debate) {
  // Early releases advance two teams from a BP final too, and so do not say which of them won.
  const isWinnerUnknown = isFinal(round.label) && round.advancingTeamCount > 1;
  return isWinnerUnknown && debate?.result === 'advanced' ? null : RESULTS[debate?.result];
}

function buildSpeakerEntries(speaker, teamDebates, rounds) {
  // Outrounds have no scores to show who spoke, so only a member who never spoke is ruled out.
  const isReserve = speaker.scores.length === 0 && rounds.some(({ hasScores }) => hasScores);
  return rounds.flatMap((round) => {
    const debate = findInRound(teamDebates, round);
    const speech = findInRound(speaker.scores, round);
    if (!debate && !speech) return [];

    const isBye = debate?.result === 'bye';
    return createEntry(round, debate, {
      role: 'Speaker',
      position: debate?.position,
      result: getTeamResult(round, debate),
      isByeWin: isBye && Boolean(debate.isWin),
      // Some tabs award an average score for a bye, which is not a speech.
      speaks: isBye ? null : speech?.score,
      hasParticipated: !isBye && (round.hasScores ? Boolean(speech) : !isReserve),
    });
  });
}

function buildJudgeEntries(judge, rounds) {
  return rounds.flatMap((round) => {
    const debate = findInRound(judge.rounds, round);
    return debate ? createEntry(round, debate, { role: debate.role }) : [];
  });
}

function createParticipant({ name, institution, institutionCode }, fields) {
  return { name, nameKey: createNameKey(name), institution, institutionCode, ...fields };
}

function buildDebaters(tab, rounds) {
  const teamsByKey = new Map(tab.teams.map((team) => [team.key, team]));
  return tab.speakers
    .filter((speaker) => !speaker.isSwing)
    .map((speaker) =>
      createParticipant(speaker, {
        role: 'Debater',
        team: speaker.team,
        speakerRank: speaker.scores.length > 0 ? speaker.rank : null,
        speakerCount: tab.speakerCount,
        entries: buildSpeakerEntries(
          speaker,
          teamsByKey.get(speaker.teamKey)?.rounds ?? [],
          rounds,
        ),
      }),
    );
}

// Namesakes are distinguished by team or institution, and then by their order on the tab.
function assignParticipantKeys(participants) {
  const getBaseKey = ({ role, nameKey, team, institutionCode }) =>
    [role, nameKey, team ?? institutionCode].join('|');
  return groupItems(participants, getBaseKey).flatMap((group) =>
    group.map((participant, index) => ({
      ...participant,
      participantKey: `${getBaseKey(participant)}|${index}`,
    })),
  );
}

/** Returns the people of `tab` as unsaved appearances, each with its round `entries`. */
export function buildParticipants(tab, { motionIds, includesSpeakers }) {
  const rounds = listRounds(tab, motionIds);
  const judges = tab.judges.map((judge) =>
    createParticipant(judge, { role: 'Judge', entries: buildJudgeEntries(judge, rounds) }),
  );
  const debaters = includesSpeakers ? buildDebaters(tab, rounds) : [];
  return assignParticipantKeys([...debaters, ...judges]);
}
