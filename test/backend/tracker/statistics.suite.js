import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enterSpeaker, listSides, trackerFixture } from './support/trackerFixture.js';

const NAME = 'Odile Quarrington';
const { server, fetchBody, getStats, createTournament, importTournament } = trackerFixture;

function setScores(tournament, team, scores) {
  const sides = listSides(tournament, team).filter(Boolean);
  scores.forEach((score, index) => (sides[index].scores[0] = score));
}

async function importScores(scores, options) {
  const tournament = createTournament({ preliminaryCount: scores.length, ...options });
  enterSpeaker(tournament.teams[0], NAME);
  setScores(tournament, tournament.teams[0], scores);
  await importTournament(tournament);
}

function findSemifinalist(tournament, points) {
  return tournament.rounds.at(-2).debates[0].sides.find((side) => side.points === points).team;
}

test('speeches of 75, 76 and 78 and a semifinal without speaks average 76.3', async () => {
  const tournament = createTournament({ format: 'AsiansAustrals' });
  const team = findSemifinalist(tournament, 0);
  enterSpeaker(team, NAME);
  setScores(tournament, team, [75, 76, 78]);
  await importTournament(tournament);

  const { avgSpeaks, roundsDebated } = await getStats(NAME);
  assert.deepEqual({ avgSpeaks, roundsDebated }, { avgSpeaks: 76.3, roundsDebated: 4 });
});

test('a speaker without scores has no average', async () => {
  await importScores([null, null, null]);
  assert.equal((await getStats(NAME)).avgSpeaks, null);
});

test('twenty speeches that total 1,507 average 75.4', async () => {
  await importScores([...Array(19).fill(75), 82]);
  assert.equal((await getStats(NAME)).avgSpeaks, 75.4);
});

test('the average is for the format spoken in most, and never mixes formats', async () => {
  await importScores([80, 80]);
  await importScores([74, 75, 76], { format: 'AsiansAustrals' });

  const { avgSpeaks, avgSpeaksFormat, formats } = await getStats(NAME);
  assert.deepEqual([avgSpeaks, avgSpeaksFormat], [75, 'AsiansAustrals']);
  assert.deepEqual(
    formats.map((summary) => summary.avgSpeaks),
    [75, 80],
  );
});

test('a speaker who gives both speeches of a round has it counted once', async () => {
  const tournament = createTournament({ preliminaryCount: 2 });
  tournament.rounds.splice(2);
  const [team] = tournament.teams;
  enterSpeaker(team, NAME);
  const [firstSide, secondSide] = listSides(tournament, team);
  firstSide.scores = [76, 75];
  // The speaker tab omits the duplicate 74, and leaves the absent partner's cell blank.
  secondSide.scores = [78, null];
  await importTournament(tournament);

  const { roundsDebated, avgSpeaks, formats } = await getStats(NAME);
  assert.deepEqual([roundsDebated, avgSpeaks], [2, 77]);
  assert.equal(formats[0].teamPoints, firstSide.points + secondSide.points);
  const { history } = await getStats(team.speakers[1].name);
  assert.deepEqual(
    history.map(({ speaks }) => speaks),
    [75, null],
  );
});

test('a bye counts in the record, but not as a round debated', async () => {
  const tournament = createTournament({ format: 'AsiansAustrals', teamCount: 9 });
  tournament.rounds.splice(3);
  const team = tournament.teams.find(
    (entrant) => listSides(tournament, entrant).filter(Boolean).length === 2,
  );
  enterSpeaker(team, NAME);
  setScores(tournament, team, [74, 76]);
  const [wonDebate, lostDebate] = tournament.rounds
    .flatMap(({ debates }) => debates)
    .filter(({ sides }) => sides.some((side) => side.team === team));
  for (const side of wonDebate.sides) side.points = Number(side.team === team);
  for (const side of lostDebate.sides) side.points = Number(side.team !== team);
  await importTournament(tournament);

  const { avgSpeaks, roundsDebated, wins, losses, history } = await getStats(NAME);
  assert.deepEqual([avgSpeaks, roundsDebated, wins, losses], [75, 2, 2, 1]);
  assert.deepEqual(history.map(({ result }) => result).sort(), ['Bye', 'Loss', 'Win']);
});

test('a silent round is absent until an import after its release adds it once', async () => {
  const tournament = createTournament({ preliminaryCount: 4 });
  tournament.rounds.splice(4);
  enterSpeaker(tournament.teams[0], NAME);
  setScores(tournament, tournament.teams[0], [74, 74, 74, 78]);
  const summarizeStats = ({ history, wins, losses, avgSpeaks }) => [
    history.length,
    wins + losses,
    avgSpeaks,
  ];

  tournament.rounds[3].isResultPublic = false;
  await importTournament(tournament);
  assert.deepEqual(summarizeStats(await getStats(NAME)), [3, 3, 74]);

  tournament.rounds[3].isResultPublic = true;
  await importTournament(tournament);
  assert.deepEqual(summarizeStats(await getStats(NAME)), [4, 4, 75]);
});

test('a BP outround is advanced or eliminated, and sets the furthest round', async () => {
  const tournament = createTournament();
  enterSpeaker(findSemifinalist(tournament, 1), NAME);
  await importTournament(tournament);

  const { history, appearances, wins, losses } = await getStats(NAME);
  assert.equal(history.at(-1).result, 'Eliminated');
  assert.equal(appearances[0].furthestRound, 'Semifinals');
  assert.equal(wins + losses, 3);
});

test('each round links to the motion that its room chose, unless it is unreleased', async () => {
  const tournament = createTournament({ format: 'AsiansAustrals' });
  const [debate] = tournament.rounds[0].debates;
  enterSpeaker(debate.sides[0].team, NAME);
  tournament.rounds[1].isMotionReleased = false;
  await importTournament(tournament);
  await server.library.refresh();

  const { history } = await getStats(NAME);
  assert.equal((await fetchBody(`/motions/${history[0].motionId}`)).text, debate.motion.text);
  assert.deepEqual([history[1].motionId, history[1].motionText], [null, null]);
});

test('two debaters met in exactly the rounds that put their teams in one room', async () => {
  const tournament = createTournament();
  const teams = tournament.rounds[0].debates[0].sides.slice(0, 2).map(({ team }) => team);
  await importTournament(tournament);

  const hasBothTeams = ({ sides }) =>
    teams.every((team) => sides.some((side) => side.team === team));
  const expectedRounds = tournament.rounds.filter(({ debates }) => debates.some(hasBothTeams));
  const [left, right] = await Promise.all(teams.map((team) => getStats(team.speakers[0].name)));
  const { items } = await fetchBody(`/people/${left.personId}/meetings/${right.personId}`);
  assert.deepEqual(
    items.map(({ roundLabel }) => roundLabel).reverse(),
    expectedRounds.map(({ name }) => name),
  );
});

test('a final from which two teams advance is reached but not won', async () => {
  const tournament = createTournament();
  const finalRound = Object.assign(tournament.rounds.at(-1), { minAdvancingPoints: 2 });
  enterSpeaker(finalRound.debates[0].sides.find(({ points }) => points === 2).team, NAME);
  await importTournament(tournament);

  const { roundLabel, result } = (await getStats(NAME)).history.at(-1);
  assert.deepEqual([roundLabel, result], ['Grand Final', '']);
});

async function importNamesakeTeams() {
  const tournament = createTournament();
  const teams = tournament.rounds[0].debates[0].sides.slice(0, 2).map(({ team }) => team);
  for (const team of teams) team.name = 'Union A';
  await importTournament(tournament);
  const stats = await Promise.all(teams.map((team) => getStats(team.speakers[0].name)));
  return { tournament, teams, stats };
}

test('two teams with one name keep their own results', async () => {
  const { tournament, teams, stats } = await importNamesakeTeams();

  assert.deepEqual(
    stats.map(({ history }) => history[0].result),
    teams.map((team) => ['4th', '3rd', '2nd', '1st'][listSides(tournament, team)[0].points]),
  );
});

test('speakers of two teams with one name meet as opponents', async () => {
  const [left, right] = (await importNamesakeTeams()).stats;

  const { items } = await fetchBody(`/people/${left.personId}/meetings/${right.personId}`);
  assert.equal(items[0].isSameTeam, false);
});
