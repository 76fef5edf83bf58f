import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { NEEDS_REFERENCE_DATA } from '../../support/referenceData.js';
import { readLoopbackTab } from '../../support/tabs.js';
import { findStoredTexts } from './support/findStoredTexts.js';
import { PUBLIC_SITE_NAMES, startRecordedSite } from './support/recordedSites.js';
import { startSubmissionServer } from './support/submissionServer.js';

const POINTS_BY_RESULT = { first: 3, second: 2, third: 1, win: 1 };

function sum(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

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
    const total = sum(scores.map(({ score }) => score));
    assert.equal(scores.length, prelim.speeches, name);
    assert.ok(Math.abs(total - prelim.total) <= 0.05, name);
    if (scores.length > 0)
      assert.ok(Math.abs(total / scores.length - prelim.average) <= 0.01, name);
  }
}

function assertTeams(teams, expectedTeams) {
  const sumPoints = (team) => sum(team.rounds.map(({ result }) => POINTS_BY_RESULT[result] ?? 0));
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

describe('recorded Tabbycat sites', NEEDS_REFERENCE_DATA, () => {
  for (const siteName of PUBLIC_SITE_NAMES) {
    test(`${siteName} is read as expected`, async (testContext) => {
      const site = await startRecordedSite(testContext, siteName);
      for (const expected of site.tournaments) {
        const tab = await readLoopbackTab(`${site.origin}/${expected.slug}/`);

        assert.deepEqual([tab.name, tab.format], [expected.name, expected.format]);
        assert.deepEqual(tab.rounds.map(toRoundRow), expected.rounds.map(toRoundRow));
        assertSpeakers(tab.speakers, expected.speakers);
        assertTeams(tab.teams, expected.teams);
        assertJudges(tab.judges, expected.adjudicators);
      }
      assert.deepEqual(site.unrecordedPaths, []);
    });
  }

  // One database each, because a name that one site withholds can be public on another.
  for (const siteName of [...PUBLIC_SITE_NAMES, 'bp-private']) {
    test(`${siteName} leaves nothing withheld in the database or log`, async (testContext) => {
      const site = await startRecordedSite(testContext, siteName);
      const server = await startSubmissionServer(site.origin);
      testContext.after(() => server.close());
      for (const { slug, speakers, mustNotAppear } of site.tournaments) {
        const { review } = await server.prepareReview(
          site.origin + (site.privatePath ?? `/${slug}/`),
        );
        assert.deepEqual(await findStoredTexts(server, mustNotAppear), []);

        if (review) await server.approveReview(review, { year: 2024, level: 'Open' });
        await server.runJobs();

        const publicNames = speakers.filter(({ swing }) => !swing).map(({ name }) => name);
        assert.deepEqual(
          await findStoredTexts(server, [...mustNotAppear, ...publicNames]),
          publicNames,
        );
      }
    });
  }

  test('a site with no public page is refused after one request', async (testContext) => {
    const site = await startRecordedSite(testContext, 'bp-private');

    await assert.rejects(readLoopbackTab(`${site.origin}/trials/`), { reason: 'noMotions' });
    assert.equal(site.requests.length, 1);
  });

  test('a BP final has one advancing team and no placings', async (testContext) => {
    const tab = await readLoopbackTab((await startRecordedSite(testContext, 'bp')).origin);

    const entries = tab.teams
      .flatMap((team) => team.rounds)
      .filter(({ sequence }) => sequence === 9);
    assert.deepEqual(entries.map(({ result }) => result).sort(), [
      'advanced',
      'eliminated',
      'eliminated',
      'eliminated',
    ]);
  });

  test('a link to a site with two tournaments offers both', async (testContext) => {
    const site = await startRecordedSite(testContext, 'two-tournaments');

    const error = await readLoopbackTab(site.origin).catch((rejection) => rejection);

    assertSameRows(
      error.choices,
      site.tournaments.map(({ name, slug }) => ({ name, url: `${site.origin}/${slug}/` })),
    );
  });

  for (const [siteName, year, isFinished] of [
    ['bp', 2025, true],
    ['bp-api-disabled', 2025, true],
    ['bp-limits', 2025, false],
    ['bp-motions-only', 2023, false],
    ['bp-presets-only', null, true],
    ['australs', null, false],
  ]) {
    test(`${siteName} has year=${year} and isFinished=${isFinished}`, async (testContext) => {
      const tab = await readLoopbackTab((await startRecordedSite(testContext, siteName)).origin);

      assert.deepEqual([tab.year, tab.isFinished], [year, isFinished]);
    });
  }
});
