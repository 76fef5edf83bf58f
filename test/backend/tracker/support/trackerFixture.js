import assert from 'node:assert/strict';
import { after, beforeEach } from 'node:test';
import { generateTournament } from '../../../../dev/server/standIns/tabSite/generateTournament.js';
import { startTabSite } from '../../../../dev/server/standIns/tabSite/startTabSite.js';
import { createSubscriber } from '../../../support/features/entitlements.js';
import { startTestServer } from '../../../support/server.js';
import { importLoopbackTab } from '../../../support/features/tabs.js';

/** Returns the { scores, points } of `team` in each round, or undefined where it did not debate. */
export function listSides(tournament, team) {
  return tournament.rounds.map(({ debates }) =>
    debates.flatMap(({ sides }) => sides).find((side) => side.team === team),
  );
}

/** Renames the first speaker of `team`, and moves the team to the institution `code`. */
export function enterSpeaker(team, name, code = 'Testford') {
  team.speakers[0].name = name;
  team.institution = { code };
}

/** Starts a server and a tab site. Each test begins without any people. */
async function startTrackerFixture(serverOptions) {
  const server = await startTestServer(serverOptions);
  const site = await startTabSite();
  const subscriber = await createSubscriber(server);
  beforeEach(async () => {
    site.handlersByPath.clear();
    await server.pool.query(
      'DELETE FROM people; DELETE FROM person_removals; DELETE FROM record_requests; DELETE FROM rate_limits',
    );
  });
  after(() => Promise.all([site.close(), server.close()]));

  async function fetchBody(path) {
    const { status, body } = await server.request('GET', path, { token: subscriber.token });
    assert.equal(status, 200);
    return body;
  }
  async function searchPeople(q) {
    return (await fetchBody(`/people?${new URLSearchParams({ q })}`)).items;
  }
  async function findRecords(name) {
    return (await searchPeople(name)).filter((person) => person.name === name);
  }
  async function getStats(name) {
    const records = await findRecords(name);
    assert.equal(records.length, 1, `Expected one record named ${name}`);
    return fetchBody(`/people/${records[0].id}/stats`);
  }
  function createTournament(options) {
    const slug = `event${site.tournaments.length}`;
    const tournament = generateTournament({ slug, ...options });
    site.tournaments.push(tournament);
    return tournament;
  }
  function importTournament(tournament, corrections = { level: 'Open' }) {
    return importLoopbackTab(server, site.getTabUrl(tournament), corrections);
  }
  /** Imports a new tournament whose first team has the speaker `name`. Adds its database `id`. */
  async function importSpeaker(name, { institutionCode, ...options } = {}) {
    const tournament = createTournament(options);
    enterSpeaker(tournament.teams[0], name, institutionCode);
    tournament.id = (await importTournament(tournament)).tournament.id;
    return tournament;
  }
  function failPage({ slug }, path) {
    site.handlersByPath.set(`/${slug}/${path}`, (request, response) => response.sendStatus(500));
  }
  return {
    server,
    subscriber,
    fetchBody,
    searchPeople,
    findRecords,
    getStats,
    createTournament,
    importTournament,
    importSpeaker,
    failPage,
  };
}

export const trackerFixture = await startTrackerFixture({
  environment: { TRACKER_HIDDEN_PLATFORMS: 'ios' },
});
