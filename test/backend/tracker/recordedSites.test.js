import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEEDS_REFERENCE_DATA } from '../../support/referenceData.js';
import { importLoopbackTab } from '../../support/tabs.js';
import { PUBLIC_SITE_NAMES, startRecordedSite } from '../tabs/support/recordedSites.js';
import { startTrackerFixture } from './support/trackerFixture.js';

const { server, fetchBody, findRecords } = await startTrackerFixture();

async function findAppearances(name, tournamentId) {
  const records = await findRecords(name);
  const careers = await Promise.all(records.map(({ id }) => fetchBody(`/people/${id}/stats`)));
  return careers
    .flatMap(({ appearances }) => appearances)
    .filter((appearance) => appearance.tournamentId === tournamentId);
}

async function assertSpeakerMatches({ name, team, institution, prelim }, teams, tournamentId) {
  const appearances = await findAppearances(name, tournamentId);
  const actual = appearances.find((appearance) => appearance.team === team);
  assert.deepEqual([actual.institution, actual.speeches], [institution, prelim.speeches], name);
  // The API rounds to one decimal, and the reference to two.
  assert.ok(Math.abs(actual.avgSpeaks - prelim.average) < 0.061, `Average speaks of ${name}`);

  const expectedTeam = teams.find((candidate) => candidate.name === team);
  if (!expectedTeam) return;
  assert.equal(actual.teamPoints ?? actual.wins, expectedTeam.points ?? expectedTeam.wins, team);
}

async function assertJudgeMatches({ name, institution, chair, panellist, trainee }, tournamentId) {
  const appearances = await findAppearances(name, tournamentId);
  const actual = appearances.find(({ role }) => role === 'Judge');
  assert.deepEqual(
    [actual.institution, actual.judging],
    [institution, { chair, panellist, trainee }],
    name,
  );
}

for (const siteName of PUBLIC_SITE_NAMES) {
  test(`the statistics of ${siteName} equal its own database`, NEEDS_REFERENCE_DATA, async (t) => {
    const site = await startRecordedSite(t, siteName);
    for (const { slug, speakers, teams, adjudicators } of site.tournaments) {
      const corrections = { level: 'Open', year: 2025 };
      const result = await importLoopbackTab(server, `${site.origin}/${slug}/`, corrections);
      const realSpeakers = speakers.filter(({ swing }) => !swing);
      assert.deepEqual(
        [result.speakerCount, result.judgeCount],
        [realSpeakers.length, adjudicators.length],
      );

      const { id } = result.tournament;
      await Promise.all(realSpeakers.map((speaker) => assertSpeakerMatches(speaker, teams, id)));
      await Promise.all(adjudicators.map((judge) => assertJudgeMatches(judge, id)));
    }
  });
}
