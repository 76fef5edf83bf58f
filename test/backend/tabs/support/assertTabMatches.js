import assert from 'node:assert/strict';
import { sumNumbers } from '../../../../domain/numbers.js';

const POINTS_BY_RESULT = { first: 3, second: 2, third: 1, win: 1 };

function assertSameRows(actualRows, expectedRows) {
  const serialize = (rows) => rows.map((row) => JSON.stringify(row)).sort();
  assert.deepEqual(serialize(actualRows), serialize(expectedRows));
}

function toRoundRow({ seq, sequence = seq, name, abbreviation, stage, motions }) {
  const normalize = (infoslide) =>
    infoslide?.replace(/^(?:[•-]|\d+\.) /gm, '').replace(/\s+/g, ' ');
  const motionRows = motions.map(({ text, infoslide }) => [text, normalize(infoslide)]);
  return [sequence, name, abbreviation, stage, motionRows];
}

function assertSpeakers(speakers, expectedSpeakers) {
  const toRow = ({ name, team, institution, institutionCode, swing = false, isSwing = swing }) => [
    name,
    team,
    institution,
    institutionCode,
    isSwing,
  ];
  assertSameRows(speakers.map(toRow), expectedSpeakers.map(toRow));
  for (const { name, team, prelim } of expectedSpeakers) {
    const { scores } = speakers.find((speaker) => speaker.name === name && speaker.team === team);
    const total = sumNumbers(scores.map(({ score }) => score));
    assert.equal(scores.length, prelim.speeches, name);
    assert.ok(Math.abs(total - prelim.total) <= 0.05, name);
    if (scores.length > 0)
      assert.ok(Math.abs(total / scores.length - prelim.average) <= 0.01, name);
  }
}

function assertTeams(teams, expectedTeams) {
  const sumPoints = (team) =>
    sumNumbers(team.rounds.map(({ result }) => POINTS_BY_RESULT[result] ?? 0));
  assertSameRows(
    teams
      .filter(({ total }) => total !== null)
      .map((team) => [team.name, sumPoints(team), team.isSwing]),
    expectedTeams.map((team) => [team.name, team.points ?? team.wins, team.swing ?? false]),
  );
}

function assertJudges(judges, expectedJudges) {
  const toRow = (judge, counts) => [judge.name, judge.institution, judge.institutionCode, counts];
  const countRoles = ({ rounds }) =>
    ['Chair', 'Panellist', 'Trainee'].map(
      (role) => rounds.filter((round) => round.role === role).length,
    );
  assertSameRows(
    judges.map((judge) => toRow(judge, countRoles(judge))),
    expectedJudges.map((judge) => toRow(judge, [judge.chair, judge.panellist, judge.trainee])),
  );
}

// expected.json has no positions or outround results, but every judged room must have them.
function assertJudgedRoomsHaveTeams({ format, teams, judges }) {
  const getRoomKey = ({ sequence, debateIndex }) => `round ${sequence}, room ${debateIndex}`;
  const teamEntries = teams.flatMap(({ rounds }) => rounds);
  const expectedPositions =
    format === 'BP' ? ['CG', 'CO', 'OG', 'OO'] : ['Government', 'Opposition'];
  for (const roomKey of new Set(judges.flatMap(({ rounds }) => rounds.map(getRoomKey)))) {
    const roomEntries = teamEntries.filter((entry) => getRoomKey(entry) === roomKey);
    assert.deepEqual(
      roomEntries.map(({ position }) => position).sort(),
      expectedPositions,
      roomKey,
    );
  }
}

/** Asserts that `tab`, from readTab, equals the `expected` tournament of a recorded site. */
export function assertTabMatches(tab, expected) {
  assert.deepEqual([tab.name, tab.format], [expected.name, expected.format]);
  assert.deepEqual(tab.rounds.map(toRoundRow), expected.rounds.map(toRoundRow));
  assertSpeakers(tab.speakers, expected.speakers);
  assertTeams(tab.teams, expected.teams);
  assertJudges(tab.judges, expected.adjudicators);
  assertJudgedRoomsHaveTeams(tab);
}
