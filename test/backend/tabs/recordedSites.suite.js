import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { listFailedPages } from '../../../backend/importers/tabbycat/pageReports.js';
import { NEEDS_REFERENCE_DATA } from '../../support/referenceData.js';
import { readLoopbackTab } from '../../support/features/tabs.js';
import { assertProfilesMatch } from './support/assertProfilesMatch.js';
import { assertTabMatches } from './support/assertTabMatches.js';
import { findStoredTexts } from './support/findStoredTexts.js';
import { startRecordedSite } from './support/recordedSites.js';
import { startSubmissionServer } from './support/submissionServer.js';

// The sites with public pages, each with the facts that its expected.json does not give.
const FACTS_BY_SITE_NAME = {
  australs: { year: null, isFinished: false },
  bp: { year: 2025, isFinished: true },
  'bp-api-disabled': { year: 2025, isFinished: true },
  'bp-limits': { year: 2025, isFinished: false },
  'bp-motions-only': { year: 2023, isFinished: false },
  'bp-presets-only': { year: null, isFinished: true },
  'bp-v2.4.7': { year: 2020, isFinished: true },
  'two-tournaments': { isFinished: true },
  wsdc: { year: 2024, isFinished: true },
};

describe('reading a recorded Tabbycat site', NEEDS_REFERENCE_DATA, () => {
  for (const [siteName, facts] of Object.entries(FACTS_BY_SITE_NAME)) {
    test(`${siteName} is read as expected`, async (testContext) => {
      const site = await startRecordedSite(testContext, siteName);
      for (const expected of site.tournaments) {
        // A link to the site's root is enough when it has one tournament.
        const path = site.tournaments.length > 1 ? `/${expected.slug}/` : '/';
        const tab = await readLoopbackTab(site.origin + path);

        assertTabMatches(tab, expected);
        assert.deepEqual(tab, { ...tab, ...facts });
        assert.deepEqual(listFailedPages(tab), []);
      }
      assert.deepEqual(site.unrecordedPaths, []);
    });
  }

  test('a site with no public page is refused after one request', async (testContext) => {
    const site = await startRecordedSite(testContext, 'bp-private');

    await assert.rejects(readLoopbackTab(`${site.origin}/trials/`), { reason: 'empty' });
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

    assert.deepEqual(
      new Set(error.choices),
      new Set(site.tournaments.map(({ name, slug }) => ({ name, url: `${site.origin}/${slug}/` }))),
    );
  });
});

describe('submitting a recorded Tabbycat site', NEEDS_REFERENCE_DATA, () => {
  let server;
  before(async () => {
    server = await startSubmissionServer();
  });
  // A name or motion that one site withholds can be public on another.
  beforeEach(() =>
    server.pool.query('DELETE FROM people; DELETE FROM tabs; DELETE FROM tournaments'),
  );
  after(() => server.close());

  for (const siteName of [...Object.keys(FACTS_BY_SITE_NAME), 'bp-private']) {
    test(`${siteName} stores its public people and nothing withheld`, async (testContext) => {
      const site = await startRecordedSite(testContext, siteName);
      server.trustOrigin(site.origin);
      for (const expected of site.tournaments) {
        const path = site.privatePath ?? `/${expected.slug}/`;
        const { review } = await server.prepareReview(site.origin + path);
        assert.deepEqual(await findStoredTexts(server, expected.mustNotAppear), []);
        if (siteName === 'bp-private') return;

        const { body } = await server.approveReview(review, { year: 2024, level: 'Open' });
        await server.runJobs();

        assert.deepEqual(await findStoredTexts(server, expected.mustNotAppear), []);
        await assertProfilesMatch(server.pool, body.tournamentId, expected);
      }
    });
  }
});
