import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { runInTransaction } from '../../../backend/models/database.js';
import { readLibraryVersion } from '../../../backend/models/library/snapshot.js';
import { correctTournament } from '../../../backend/services/import/correctTournament.js';
import { importLibraryFile } from '../../../backend/services/import/importFile.js';
import { addMotions } from '../../support/features/library.js';
import { runCli } from '../../support/processes.js';
import { startTestServer } from '../../support/server.js';
import { createFile } from '../import/fixtures/readContent.js';

const FIXTURE_PATH = fileURLToPath(new URL('fixtures/videos.csv', import.meta.url));
const FIXTURE = await readFile(FIXTURE_PATH);
const FILE_URL = 'https://media.example/round.mp4';
const ALDER = 'Alder Open 2024';
const MOTIONS = [
  { tournament: ALDER, round: 'Round 1', text: 'THW tax empty shopfronts' },
  { tournament: ALDER, round: 'Grand Final', text: 'THS night trains between capitals' },
  { tournament: ALDER, round: 'Round 2', text: 'THW elect harbour masters' },
  { tournament: ALDER, round: 'Round 2', text: 'THR the rise of self-service tills' },
  { tournament: 'Alder Open 2023', round: 'Grand Final', text: 'THO paid queue jumping' },
];

const server = await startTestServer();
let placements;
after(server.close);
beforeEach(async () => {
  await server.pool.query('DELETE FROM videos; DELETE FROM tournaments; DELETE FROM sources');
  placements = await addMotions(server, MOTIONS);
});

function importContent(name, content, options = {}) {
  const file = createFile(name, content);
  return runInTransaction(server.pool, (client) => importLibraryFile(client, file, options));
}

async function listVideos(query = '') {
  return (await server.request('GET', `/videos?${query}`)).body;
}

/** Imports one JSON row and returns the video that the API then lists. */
async function importVideo(fields) {
  await importContent('one.json', JSON.stringify([{ streamUrl: FILE_URL, ...fields }]));
  return (await listVideos()).items[0];
}

test('the import command reports videos, links and skipped rows', async () => {
  const { stdout } = await runCli(server.settings.DATABASE_URL, ['import', FIXTURE_PATH]);
  assert.deepEqual(stdout.trimEnd().split('\n'), [
    'videos.csv (videos): 3 added, 0 already there, 1 skipped',
    '  skipped row 5: the address is not http(s)',
    '  2 linked to a motion in the library',
  ]);
});

test('a video is served with its tournament and motion', async () => {
  const { id } = await importVideo({
    title: 'A',
    tournament: ALDER,
    round: 'GF',
    duration: '1:02:05',
  });
  assert.deepEqual((await server.request('GET', `/videos/${id}`)).body, {
    ...placements[1],
    id,
    title: 'A',
    streamUrl: FILE_URL,
    durationSeconds: 3725,
    tournamentName: ALDER,
    year: 2024,
    motionText: MOTIONS[1].text,
    roundLabel: 'Grand Final',
  });
});

test('importing again changes nothing', async () => {
  await importContent('videos.csv', FIXTURE);
  const version = await readLibraryVersion(server.pool);
  const { videos } = await importContent('videos.csv', FIXTURE);
  assert.deepEqual([videos.addedCount, videos.existingCount, videos.linkedCount], [0, 3, 2]);
  assert.deepEqual(await readLibraryVersion(server.pool), version);
});

test('a corrected round moves a video to its motion', async () => {
  await importVideo({ tournament: ALDER, round: 'R1' });
  const { motionId } = await importVideo({ round: 'GF' });
  assert.equal(motionId, placements[1].motionId);
});

test('another form of the address corrects the video and keeps its other details', async () => {
  await importContent('videos.csv', FIXTURE);
  await importContent('fixes.csv', 'youtube_id,title\naB3_dE6-gH9,Renamed');
  const { items } = await listVideos('q=night trains');
  assert.deepEqual(
    items.map(({ title, durationSeconds }) => [title, durationSeconds]),
    [['Renamed', 3725]],
  );
});

const LINK_CASES = [
  ['by its round', { tournament: 'the 2024 ALDER open', round: 'Final' }, 1],
  ['by a year column', { tournament: 'Alder Open', year: 2023, round: 'GF' }, 4],
  [
    'by its text among several',
    { tournament: ALDER, motion: 'This House would elect harbor masters' },
    2,
  ],
  [
    'by its text when the edition is unknown',
    { tournament: 'Alder Open', motion: MOTIONS[4].text },
    4,
  ],
  ['by its text alone', { motion: MOTIONS[0].text }, 0],
  ['by text, year and round', { tournament: 'AO 2024', round: 'R1', motion: MOTIONS[0].text }, 0],
  ['nowhere when its round has several motions', { tournament: ALDER, round: 'R2' }, null],
  ['nowhere when its edition is unknown', { tournament: 'Alder Open', round: 'R1' }, null],
  [
    'nowhere for a motion reused elsewhere',
    { tournament: 'Elm IV 2025', motion: MOTIONS[0].text },
    null,
  ],
];
for (const [description, fields, motionIndex] of LINK_CASES) {
  test(`links a video ${description}`, async () => {
    const { motionId } = await importVideo(fields);
    assert.equal(motionId, placements[motionIndex]?.motionId ?? null);
  });
}

test("links a video by its tournament's other name", async () => {
  await runInTransaction(server.pool, (client) =>
    correctTournament(client, placements[0].tournamentId, { name: 'Riverside Cup 2024' }),
  );
  const { tournamentName } = await importVideo({ tournament: ALDER });
  assert.equal(tournamentName, 'Riverside Cup 2024');
});

test('a motion imported after its video offers that video', async () => {
  const video = await importVideo({ tournament: 'Elm IV 2025', round: 'SF' });
  const [{ motionId }] = await addMotions(server, [
    { tournament: 'Elm IV 2025', round: 'Semifinals', text: 'THW lend paintings like books' },
  ]);
  assert.equal((await server.request('GET', `/motions/${motionId}`)).body.videoId, video.id);
});

test('an imported video reaches the catalogue', async () => {
  const video = await importVideo({ tournament: ALDER, round: 'R1' });
  await server.library.refresh();
  const { body } = await server.request('GET', `/tournaments/${video.tournamentId}/rounds`);
  assert.equal(body.items[0].motions[0].videoId, video.id);
});

test('skips each bad row with its reason', async () => {
  const rows = [
    'javascript:alert(1),60',
    'https://user:secret@media.example/a.mp4,60',
    'https://www.youtube.com/@club,60',
    `${FILE_URL},soon`,
    `${FILE_URL}?${'a'.repeat(2000)},60`,
    ',60',
  ];
  const { videos } = await importContent('bad.csv', ['url,duration', ...rows].join('\n'));
  assert.deepEqual(
    videos.skipped.map(({ row, reason }) => `${row}: ${reason}`),
    [
      '2: the address is not http(s)',
      '3: the address holds a login, which every user would see',
      '4: the YouTube link is not to one video',
      '5: the duration "soon" is not seconds or h:mm:ss, up to 24 hours',
      '6: the address has over 2000 characters',
      '7: the address is empty',
    ],
  );
});

test('a motion file whose url column links to tabs holds no videos', async () => {
  const content = 'title,url\nTHW plant street orchards,https://tab.example/elm/motions/';
  const { motions, videos } = await importContent('motions.csv', content);
  assert.deepEqual([motions.addedCount, videos], [1, null]);
});

test('a motion file in which some rows have a video imports both', async () => {
  const content = `motion,video\nTHW plant street orchards,${FILE_URL}\nTHR the gap year,`;
  const { motions, videos } = await importContent('motions.csv', content);
  assert.deepEqual([motions.addedCount, videos.linkedCount, videos.skipped], [2, 1, []]);
});

test('a chosen column makes a file one of videos', async () => {
  const columns = { video: 'Aufnahme', title: 'Titel' };
  await importContent('de.csv', `Titel;Aufnahme\nDas Finale;${FILE_URL}`, { columns });
  assert.equal((await listVideos()).items[0].title, 'Das Finale');
});

test('a chosen column that a video file lacks is refused', async () => {
  const columns = { motion: 'Antrag' };
  await assert.rejects(importContent('videos.csv', FIXTURE, { columns }), /column "Antrag"/);
});

test('searches titles, tournaments, rounds and motions by word prefix', async () => {
  await importContent('videos.csv', FIXTURE);
  const expectedTotals = { 'sao tome': 1, 'ald 2024': 2, 'grand final': 1, capital: 1, "%'\\": 0 };
  for (const [q, expectedTotal] of Object.entries(expectedTotals)) {
    assert.equal((await listVideos(`q=${encodeURIComponent(q)}`)).total, expectedTotal, q);
  }
});

test('pages hold every video once, newest year first', async () => {
  const years = Array.from({ length: 35 }, (_, index) => 2024 - index);
  const rows = years.map((year) => `${FILE_URL}?${year},${year}`);
  await importContent('many.csv', ['url,year', ...rows].join('\n'));
  const pages = [await listVideos(), await listVideos('page=2')];
  assert.deepEqual(
    pages.map(({ items }) => items.map(({ year }) => year)),
    [years.slice(0, 30), years.slice(30)],
  );
});

test('bad input is refused without a server error', async () => {
  const expectedStatuses = {
    '/videos?page=0': 400,
    '/videos?q=aa&q=bb': 400,
    '/videos?page=9007199254740991': 200,
    [`/videos?q=${'ﷺ'.repeat(500)}`]: 200,
    '/videos/abc': 404,
    '/videos/999999': 404,
  };
  for (const [path, expectedStatus] of Object.entries(expectedStatuses)) {
    assert.equal((await server.request('GET', path)).status, expectedStatus, path);
  }
});

for (const [command, argument, expectedTotal] of [
  ['remove-video', 'https://www.youtube.com/watch?v=aB3_dE6-gH9', 2],
  ['remove-video-source', 'videos.csv', 0],
]) {
  test(`admin ${command} removes what it names`, async () => {
    await importContent('videos.csv', FIXTURE);
    await runCli(server.settings.DATABASE_URL, ['admin', command, argument]);
    assert.equal((await listVideos()).total, expectedTotal);
  });
}
