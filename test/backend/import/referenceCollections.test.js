import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import pg from 'pg';
import { createTestDatabase } from '../../support/database.js';
import { runCli } from '../../support/processes.js';
import { NEEDS_REFERENCE_DATA, resolveReferencePath } from '../../support/referenceData.js';

// Model-labelled pairs, as ILIKE patterns for "<listed name> <listed year, if any>".
const SAME_TOURNAMENTS = [
  ['Dutch WUDC%2017', '37th Dutch Worlds%'],
  ['Belgrade EUDC%2012', 'EUDC%2012'],
  ['DSNPD%2022', 'Damodaram Sanjivayya%2022'],
  ['Gemini Cup', 'Gemini Cup%2021'],
  ['Axiom Debate Cup%2020', 'Axiom Debate Open%2020'],
  ['McGill NAUDC%2022', 'McGill North American%2021'],
];
const DIFFERENT_TOURNAMENTS = [
  ['HWS Round Robin%2020', 'HWS Round Robin%2021'],
  ['Aztec Invitational%2016', 'SDSU%2017'],
  ['13th ESUJ Biz%', '17th ESUJ (%'],
  ['Philippine Debate Open%2022', 'Southamption Open%2022'],
  ['Africa Nations Debate League%2021', 'Athena IV%2021'],
];

describe('the public collections', NEEDS_REFERENCE_DATA, () => {
  let database;
  let pool;

  async function importCollections(...names) {
    const paths = names.map((name) => resolveReferencePath('motions', name));
    const { exitCode, stderr } = await runCli(database.url, ['import', ...paths]);
    assert.equal(exitCode, 0, stderr);
  }

  async function selectValues(text, values) {
    return (await pool.query({ text, values, rowMode: 'array' })).rows.flat();
  }

  async function findTournamentId(pattern) {
    const ids = await selectValues(
      "SELECT DISTINCT tournament_id FROM tournament_listings WHERE concat_ws(' ', name, year) ILIKE $1",
      [pattern],
    );
    assert.equal(ids.length, 1, `Expected one tournament for pattern "${pattern}"`);
    return ids[0];
  }

  before(async () => {
    database = await createTestDatabase();
    pool = new pg.Pool({ connectionString: database.url });
    await importCollections('.');
  });

  after(async () => {
    await pool.end();
    await database.drop();
  });

  for (const [left, right] of SAME_TOURNAMENTS) {
    test(`${left} and ${right} are one tournament`, async () => {
      assert.equal(await findTournamentId(left), await findTournamentId(right));
    });
  }

  for (const [left, right] of DIFFERENT_TOURNAMENTS) {
    test(`${left} and ${right} are two tournaments`, async () => {
      assert.notEqual(await findTournamentId(left), await findTournamentId(right));
    });
  }

  for (const pattern of ['Thessaloniki WUDC%2016', 'Dutch WUDC%2017']) {
    test(`${pattern} has Rounds 1 to 9 once each, and the Grand Final last`, async () => {
      const labels = await selectValues(
        'SELECT round_label FROM motions WHERE tournament_id = $1 ORDER BY round_order',
        [await findTournamentId(pattern)],
      );
      const expectedLabels = Array.from({ length: 9 }, (_, index) => `Round ${index + 1}`);
      assert.deepEqual(labels.slice(0, 9), expectedLabels);
      assert.equal(labels.indexOf('Grand Final'), labels.length - 1);
    });
  }

  test('a second run in another order changes nothing', async () => {
    const readVersion = () => selectValues('SELECT version FROM library_version');
    const expectedVersion = await readVersion();
    await importCollections('tokyo', 'recent-motions.json', 'motionbot.json', 'hello-motions.csv');
    assert.deepEqual(await readVersion(), expectedVersion);
  });
});
