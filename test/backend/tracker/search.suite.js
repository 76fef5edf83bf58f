import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_NAME_MATCH_COUNT } from '../../../domain/tracker/nameSearch.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { enterSpeaker, trackerFixture } from './support/trackerFixture.js';

const PATHS = ['/people?q=jo', '/people/1/stats', '/people/1/meetings/2'];
const { server, subscriber, fetchBody, searchPeople, createTournament, importTournament } =
  trackerFixture;

async function importNames(names, teamCount) {
  const tournament = createTournament({ teamCount });
  names.forEach((name, index) => enterSpeaker(tournament.teams[index], name));
  await importTournament(tournament);
}

async function searchNames(q) {
  return (await searchPeople(q)).map(({ name }) => name);
}

async function getStatus(path, user = subscriber) {
  return (await server.request('GET', path, { token: user.token })).status;
}

test('search forgives case, accents, punctuation, word order and one typo', async () => {
  const name = "John Zoë O'Quigley";
  await importNames([name]);
  for (const q of [
    'JOHN ZOE',
    'o’quigley, john',
    'quigley',
    'jo quig',
    'jhon',
    'jon oquigley',
    'johnn',
    'oquiglay',
    'johnzoeoquigley',
  ]) {
    assert.deepEqual(await searchNames(q), [name], q);
  }
});

test('search finds names in other scripts', async () => {
  await importNames(['周雨桐', 'Ελένη Καρρά']);
  assert.deepEqual(await searchNames('雨桐'), ['周雨桐']);
  assert.deepEqual(await searchNames('ΚΑΡΡΑ ελενη'), ['Ελένη Καρρά']);
});

test('a whole word ranks before a prefix, and a prefix before a typo', async () => {
  const names = ['Zed Puck', 'Max Puckett', 'Abe Tuck'];
  await importNames(names);
  assert.deepEqual(await searchNames('puck'), names);
});

test('results come in pages of 30 with the total', async () => {
  await importNames(
    Array.from({ length: 32 }, (_, index) => `Puck Number${index}`),
    32,
  );
  const pages = await Promise.all(
    [1, 2, 3].map((page) => fetchBody(`/people?q=puck&page=${page}`)),
  );
  assert.deepEqual(
    pages.map(({ items }) => items.length),
    [30, 2, 0],
  );
  assert.ok(pages.every(({ total }) => total === 32));
});

test('a search with too many matches keeps the best ones', async () => {
  const names = Array.from({ length: MAX_NAME_MATCH_COUNT + 1 }, (_, index) => `Puckett N${index}`);
  await importNames([...names, 'Zed Puck Young'], names.length + 1);
  const { items, total } = await fetchBody('/people?q=puck');
  assert.deepEqual([items[0].name, total], ['Zed Puck Young', MAX_NAME_MATCH_COUNT]);
});

test('a search for judges leaves out debaters', async () => {
  await importNames(['Zed Puck']);
  assert.equal((await fetchBody('/people?q=puck&role=Debater')).total, 1);
  assert.equal((await fetchBody('/people?q=puck&role=Judge')).total, 0);
});

test('pattern characters in a search match nobody', async () => {
  await importNames([]);
  for (const q of ['%%', '__', '\\\\', '***']) assert.deepEqual(await searchNames(q), [], q);
});

test('an invalid search is a 400', async () => {
  for (const query of ['', 'q=a', 'q=jo&q=an', 'q=jo&page=0', 'q=jo&page=1e30', 'q=jo&role=x']) {
    assert.equal(await getStatus(`/people?${query}`), 400, query);
  }
});

test('an unknown or malformed id is a 404', async () => {
  for (const id of ['999999', 'abc', '9'.repeat(30)]) {
    assert.equal(await getStatus(`/people/${id}/stats`), 404, id);
  }
});

test('the Tracker needs a signed-in subscriber', async () => {
  const freeUser = await createSignedInUser(server);
  for (const path of PATHS) {
    assert.deepEqual([await getStatus(path, {}), await getStatus(path, freeUser)], [401, 402]);
  }
});

test('a hidden platform is announced and refused, and other platforms are served', async () => {
  const { body } = await server.request('GET', '/tracker/availability');
  assert.deepEqual(body, { hiddenPlatforms: ['ios'] });
  assert.equal(await getStatus('/people?q=jo&platform=ios'), 404);
  assert.equal(await getStatus('/people?q=jo&platform=android'), 200);
});
