import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import fc from 'fast-check';
import {
  isPlaceholderPerson,
  isSwingTeam,
} from '../../../backend/importers/tabbycat/assemble/swings.js';
import { listFailedPages } from '../../../backend/importers/tabbycat/pageReports.js';
import { convertInfoslide, loadDocument } from '../../../backend/importers/tabbycat/pages/html.js';
import { parseMotionStatisticsPage } from '../../../backend/importers/tabbycat/pages/motionPages.js';
import { parseTables } from '../../../backend/importers/tabbycat/pages/tables.js';
import { readTab } from '../../../backend/importers/tabbycat/readTab.js';
import { startTabSite } from '../../../dev/server/standIns/tabSite/startTabSite.js';
import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';
import { assertProperty } from '../../support/properties.js';
import { addTournament, readLoopbackTab, withholdRound } from '../../support/features/tabs.js';
import { bodyMutation, createMutatingClient } from './support/pageMutations.js';

let site;
before(async () => {
  site = await startTabSite();
});
after(() => site.close());

describe('reading a tab', () => {
  test("gives a team's position, rank and room in a BP round", async () => {
    const tournament = addTournament(site);
    const { sides } = tournament.rounds[0].debates[0];

    const { teams } = await readLoopbackTab(tournament.url);

    const entries = sides.map(({ team }) => teams.find(({ name }) => name === team.name).rounds[0]);
    assert.deepEqual(
      entries,
      sides.map(({ points }, index) => ({
        sequence: 1,
        position: ['OG', 'OO', 'CG', 'CO'][index],
        result: ['fourth', 'third', 'second', 'first'][points],
        debateIndex: entries[0].debateIndex,
        motionIndex: 0,
      })),
    );
  });

  test("counts a BP motion's ranks by position", async () => {
    const tournament = addTournament(site);
    for (const { sides } of tournament.rounds[0].debates) {
      sides.forEach((side, index) => Object.assign(side, { points: index }));
    }

    const { rounds } = await readLoopbackTab(tournament.url);

    assert.deepEqual(rounds[0].motions[0].results, {
      kind: 'ranks',
      positions: { OG: [0, 0, 0, 2], OO: [0, 0, 2, 0], CG: [0, 2, 0, 0], CO: [2, 0, 0, 0] },
    });
  });

  test('counts wins only for the motion that a room chose', async () => {
    const tournament = addTournament(site, { format: 'AsiansAustrals' });
    const [round] = tournament.rounds;
    for (const debate of round.debates) {
      debate.motion = round.motions[1];
      debate.sides.forEach((side, index) => Object.assign(side, { points: index }));
    }

    const { rounds } = await readLoopbackTab(tournament.url);

    assert.deepEqual(
      rounds[0].motions.map(({ results }) => results),
      [null, { kind: 'wins', governmentWins: 0, oppositionWins: 4, roundRoomCount: 4 }, null],
    );
  });

  test('keeps the motions of two rounds with one name apart', async () => {
    const tournament = addTournament(site);
    tournament.rounds[3].name = 'Grand Final';
    const listTexts = ({ rounds }) => rounds.map(({ motions }) => motions[0].text);

    assert.deepEqual(listTexts(await readLoopbackTab(tournament.url)), listTexts(tournament));
  });

  test('gives no results to two teams that only their shared name identifies', async () => {
    const tournament = addTournament(site);
    for (const team of tournament.teams.slice(0, 2)) {
      Object.assign(team, { name: 'Union A', recordPath: null });
    }

    const { teams } = await readLoopbackTab(tournament.url);

    const listNames = (items) => items.map(({ name }) => name).sort();
    assert.deepEqual(listNames(teams), listNames(tournament.teams.slice(2)));
  });

  test('reports a bye that the team tab counts as a win', async () => {
    const tournament = addTournament(site, { format: 'AsiansAustrals', teamCount: 7 });

    const { teams } = await readLoopbackTab(tournament.url);

    const [entry] = teams.find(({ name }) => name === tournament.rounds[0].byeTeams[0].name).rounds;
    assert.deepEqual([entry.result, entry.isWin, entry.position], ['bye', true, null]);
  });

  test('omits redacted people, whom popovers still name', async () => {
    const tournament = addTournament(site);
    const people = [
      tournament.teams[0].speakers[0],
      tournament.rounds[0].debates[0].panel[0].judge,
    ];
    for (const person of people) person.isRedacted = true;

    const json = JSON.stringify(await readLoopbackTab(tournament.url));

    assert.deepEqual(
      people.filter(({ name }) => json.includes(name)),
      [],
    );
  });

  test('omits an unreleased motion, which the API still gives', async () => {
    const tournament = addTournament(site);
    withholdRound(tournament.rounds.at(-1));

    const json = JSON.stringify(await readLoopbackTab(tournament.url));

    assert.ok(!json.includes(tournament.rounds.at(-1).motions[0].text));
  });

  test('reads the same people and results with the API switched off', async () => {
    const tournament = addTournament(site);
    const expected = await readLoopbackTab(tournament.url);
    tournament.replacePage(`/api/v1/tournaments/${tournament.slug}/rounds`, 401);

    const tab = await readLoopbackTab(tournament.url);

    for (const key of ['teams', 'speakers', 'judges', 'isFinished'])
      assert.deepEqual(tab[key], expected[key]);
  });

  test("takes a round's ranks from the team tab when its page fails", async () => {
    const tournament = addTournament(site);
    const listResults = ({ teams }) => teams.map(({ rounds }) => rounds[0].result);
    const expectedResults = listResults(await readLoopbackTab(tournament.url));
    tournament.replacePage('results/round/1/', 500);

    assert.deepEqual(listResults(await readLoopbackTab(tournament.url)), expectedResults);
  });

  test('reports broken pages as failed, but not closed ones', async () => {
    const tournament = addTournament(site);
    tournament.replacePage('tab/team/', 403);
    tournament.replacePage('results/round/2/', 502);
    tournament.replacePage('tab/speaker/', 200, 'Down for maintenance');

    assert.deepEqual(listFailedPages(await readLoopbackTab(tournament.url)), [
      'Round 2 results',
      'Speaker tab',
    ]);
  });

  test('gives the same page digests when rows come in another order', async () => {
    const tournament = addTournament(site);
    const expected = await readLoopbackTab(tournament.url);
    tournament.institutions.reverse();
    for (const round of tournament.rounds) round.debates.reverse();

    assert.deepEqual((await readLoopbackTab(tournament.url)).pageDigests, expected.pageDigests);
  });

  test('refuses a page of deeply nested elements', async () => {
    const tournament = addTournament(site);
    tournament.replacePage('', 200, `<title>A | Welcome to A</title>${'<div>'.repeat(5000)}`);

    await assert.rejects(readLoopbackTab(tournament.url), { reason: 'notTab' });
  });

  test('gives storable text or a TabReadError, whatever a page holds', async () => {
    const address = parseTabAddress(addTournament(site, { preliminaryCount: 1 }).url);
    const responseCache = new Map();
    const property = fc.asyncProperty(bodyMutation, async (mutation) => {
      const outcome = await readTab(createMutatingClient(responseCache, mutation), address).catch(
        (error) => error,
      );
      if (outcome instanceof Error) assert.equal(outcome.name, 'TabReadError', outcome.stack);
      else assert.doesNotMatch(JSON.stringify(outcome), /(?<!\\)\\u(0000|001b|d[89a-f])/);
    });
    await assertProperty(property, { numRuns: 150 });
  });
});

describe('page formats', () => {
  test('an infoslide keeps its paragraphs, list items and ampersands', () => {
    const html = '<p>R&amp;D is rising.</p><ul><li>One</li><li>Two</li></ul>';
    assert.equal(convertInfoslide(html), 'R&D is rising.\n\n• One\n• Two');
  });

  test('an infoslide of empty markup is no infoslide', () => {
    assert.equal(convertInfoslide('<p><br></p>'), null);
  });

  test('stray closing tags, which also create elements, count towards the tag limit', () => {
    assert.throws(() => loadDocument('</p>'.repeat(30_000)), /MAX_TAG_COUNT/);
  });

  test('thousands of sibling elements are refused', () => {
    assert.throws(() => loadDocument('<p>x'.repeat(2000)), /MAX_CHILD_COUNT/);
  });

  test('the statistics page gives two-team wins and vetoes', () => {
    const html = readFileSync(new URL('fixtures/motionStatistics.html', import.meta.url), 'utf8');
    assert.deepEqual(parseMotionStatisticsPage(html)[0].motions, [
      {
        text: 'That ferries should be free',
        infoslide: 'Six islands have no bridge.',
        publishedResults: {
          kind: 'wins',
          governmentWins: 5,
          oppositionWins: 1,
          governmentVetoes: 0,
          oppositionVetoes: 2,
        },
      },
    ]);
  });

  test('tables are also read from the JSON element of recent releases', () => {
    const tables = [{ head: [{ key: 'name' }], data: [[{ text: 'Ada Quill' }]] }];
    const html = `<script id="vue-tables-data" type="application/json">${JSON.stringify(tables)}</script>`;
    assert.deepEqual(parseTables(html), tables);
  });

  test('only placeholder names mark a swing speaker', () => {
    const names = ['Swing Speaker 1', 'swing2', 'Speaker B', 'TBC', 'Tom Swingler', 'Adja', '陈伟'];
    assert.deepEqual(names.filter(isPlaceholderPerson), names.slice(0, 4));
  });

  test('only placeholder names mark a swing team', () => {
    const names = ['Swing A', 'Swing Team 2', 'Swing Voters', 'Sultans of Swing'];
    assert.deepEqual(names.filter(isSwingTeam), names.slice(0, 2));
  });
});
