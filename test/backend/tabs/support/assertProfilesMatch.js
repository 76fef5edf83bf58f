import assert from 'node:assert/strict';
import { getPersonStats, searchPeople } from '../../../../backend/services/people/readPeople.js';

async function findAppearances(pool, name, tournamentId) {
  const { items } = await searchPeople(pool, { q: name });
  const people = items.filter((person) => person.name === name);
  const careers = await Promise.all(people.map(({ id }) => getPersonStats(pool, id)));
  return careers
    .flatMap(({ appearances }) => appearances)
    .filter((appearance) => appearance.tournamentId === tournamentId);
}

function assertSpeakerMatches(appearances, { name, team, institution, prelim }, teams) {
  const actual = appearances.find((appearance) => appearance.team === team);
  assert.deepEqual([actual.institution, actual.speeches], [institution, prelim.speeches], name);
  // The API rounds to one decimal, and the reference to two.
  assert.ok(Math.abs(actual.avgSpeaks - prelim.average) < 0.061, `Average speaks of ${name}`);

  const expectedTeam = teams.find((candidate) => candidate.name === team);
  if (!expectedTeam) return;
  assert.equal(actual.teamPoints ?? actual.wins, expectedTeam.points ?? expectedTeam.wins, team);
}

function assertJudgeMatches(appearances, { name, institution, chair, panellist, trainee }) {
  const actual = appearances.find(({ role }) => role === 'Judge');
  assert.deepEqual(
    [actual.institution, actual.judging],
    [institution, { chair, panellist, trainee }],
    name,
  );
}

/** Asserts that the people of `tournamentId` are those of a recorded site's expected tournament. */
export async function assertProfilesMatch(pool, tournamentId, { speakers, teams, adjudicators }) {
  const realSpeakers = speakers.filter(({ swing }) => !swing);
  const { rowCount } = await pool.query('SELECT FROM appearances WHERE tournament_id = $1', [
    tournamentId,
  ]);
  assert.equal(rowCount, realSpeakers.length + adjudicators.length);

  const loadAppearances = ({ name }) => findAppearances(pool, name, tournamentId);
  await Promise.all([
    ...realSpeakers.map(async (speaker) =>
      assertSpeakerMatches(await loadAppearances(speaker), speaker, teams),
    ),
    ...adjudicators.map(async (judge) => assertJudgeMatches(await loadAppearances(judge), judge)),
  ]);
}
