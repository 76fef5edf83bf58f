import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { buildCatalogue } from '../../../domain/catalogue/buildCatalogue.js';
import { parseSnapshot } from '../../../domain/catalogue/snapshotFormat.js';
import { addMotions } from '../../support/features/library.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.close());

const LAKESIDE = { tournament: 'Lakeside Open 2021', format: 'BP' };
const [{ motionId, tournamentId }] = await addMotions(server, [
  {
    ...LAKESIDE,
    round: 'Final',
    text: 'THW ban nuclear submarines',
    results: { kind: 'wins', governmentWins: 12, oppositionWins: 1 },
  },
  { ...LAKESIDE, round: '10', text: 'THW close “cafés” 咖啡馆 ☕', infoslide: 'A nuclear family.' },
  { ...LAKESIDE, round: '2', text: 'THS nuclear power' },
  { tournament: 'Undated Cup', text: 'THR the nuclear age' },
  { tournament: 'Hill Schools 2024', format: 'WorldSchools', text: 'THO nuclear sharing' },
]);

const getBody = async (path) => (await server.request('GET', path)).body;
const listTexts = async (path) => (await getBody(path)).items.map(({ text }) => text);
const checkDrafts = (texts) => server.request('POST', '/motions/check', { body: { texts } });
const downloadLibrary = (headers) => fetch(`${server.url}/api/library`, { headers });

test('motions come newest first, in round order, with the undated last', async () => {
  assert.deepEqual(await listTexts('/motions?q=nuclear'), [
    'THO nuclear sharing',
    'THS nuclear power',
    'THW ban nuclear submarines',
    'THR the nuclear age',
  ]);
});

test('a motion in any script is sent unchanged', async () => {
  assert.deepEqual(await listTexts('/motions?q=咖啡'), ['THW close “cafés” 咖啡馆 ☕']);
});

test('a tournament lists its rounds in order', async () => {
  const { items } = await getBody(`/tournaments/${tournamentId}/rounds`);
  assert.deepEqual(
    items.map(({ label }) => label),
    ['Round 2', 'Round 10', 'Grand Final'],
  );
});

test('a motion carries the balance of its results', async () => {
  assert.equal((await getBody(`/motions/${motionId}`)).balance.favouredPosition, 'Government');
});

test('the random feed returns a seed that repeats its sample', async () => {
  const sample = await getBody('/motions/random');
  assert.deepEqual(await getBody(`/motions/random?seed=${sample.seed}`), sample);
});

test('a bad query answers 400 and names its field', async () => {
  const parameters = `q=a q=ab&q=cd q=${'a'.repeat(501)} page=0 page=1.5 page=1e99 format=Chess
    topic= yearFrom=soon hasVideo=maybe searchIn=titles seed=1&seed=2`;
  for (const parameter of parameters.split(/\s+/)) {
    const { status, body } = await server.request('GET', `/motions?${parameter}`);
    assert.deepEqual([status, body.error.field.split('.')[0]], [400, parameter.split('=')[0]]);
  }
});

test('an unknown id answers 404', async () => {
  for (const path of ['/motions/999', '/motions/__proto__', '/tournaments/999/rounds']) {
    assert.equal((await server.request('GET', path)).status, 404, path);
  }
});

describe('the draft check', () => {
  test('takes 30 drafts of the longest length', async () => {
    const { body } = await checkDrafts(Array(30).fill('核'.repeat(2000)));
    assert.equal(body.items.length, 30);
  });

  test('refuses what is not 1 to 30 drafts', async () => {
    for (const texts of [
      undefined,
      'THW fly',
      [],
      [' '],
      [7],
      ['a'.repeat(2001)],
      Array(31).fill('a'),
    ]) {
      assert.equal((await checkDrafts(texts)).status, 400);
    }
  });

  test('logs no draft, accepted or refused', async () => {
    await checkDrafts(['THW embargo zeppelins']);
    await checkDrafts(Array(31).fill('THW embargo zeppelins'));
    assert.match(server.logLines.join(''), /motions\/check/);
    assert.doesNotMatch(server.logLines.join(''), /zeppelin/);
  });
});

describe('the download', () => {
  test('builds a catalogue that answers as every route does', async () => {
    const device = await buildCatalogue(
      await parseSnapshot([await (await downloadLibrary()).text()]),
    );
    const query = { q: 'nucl', format: ['BP', 'WorldSchools'], yearFrom: 2021, hasResults: false };
    const parameters = 'q=nucl&format=BP&format=WorldSchools&yearFrom=2021&hasResults=false';
    const resultsByPath = {
      [`/motions?${parameters}`]: device.searchMotions(query),
      '/motions?q=nothing': device.searchMotions({ q: 'nothing' }),
      '/motions?q=family&searchIn=infoslides': device.searchMotions({
        q: 'family',
        searchIn: 'infoslides',
      }),
      [`/motions/random?${parameters}&seed=5`]: device.sampleMotions({ ...query, seed: 5 }),
      [`/motions/suggestions?${parameters}`]: device.suggestSearches(query),
      [`/motions/facets?${parameters}`]: device.countFacets(query),
      [`/motions/${motionId}`]: device.getMotionDetail(motionId),
      '/tournaments?q=lake': device.searchTournaments({ q: 'lake' }),
      [`/tournaments/${tournamentId}/rounds`]: device.listRounds(tournamentId),
      '/library/summary': device.getSummary(),
    };
    for (const [path, result] of Object.entries(resultsByPath)) {
      assert.deepEqual(await getBody(path), await result, path);
    }
    const drafts = ['THW prohibit nuclear submarines'];
    assert.deepEqual((await checkDrafts(drafts)).body, await device.checkDrafts(drafts));
  });

  test('is compressed, and states its decoded length', async () => {
    const response = await downloadLibrary();
    const { byteLength } = await response.arrayBuffer();
    assert.equal(response.headers.get('Content-Encoding'), 'gzip');
    assert.equal(response.headers.get('X-Decoded-Length'), String(byteLength));
  });

  test('is sent plain to a client that does not accept gzip', async () => {
    const response = await downloadLibrary({ 'Accept-Encoding': 'identity' });
    assert.equal(response.headers.get('Content-Encoding'), null);
    assert.equal((await parseSnapshot([await response.text()])).motions.length, 5);
  });

  test('answers 304 to its own ETag', async () => {
    const { headers } = await downloadLibrary();
    assert.equal((await downloadLibrary({ 'If-None-Match': headers.get('ETag') })).status, 304);
  });
});
