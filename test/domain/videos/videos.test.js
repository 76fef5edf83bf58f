import assert from 'node:assert/strict';
import { test } from 'node:test';
import { load as parseHtml } from 'cheerio';
import fc from 'fast-check';
import { describeDigest } from '../../../domain/digest.js';
import { groupSourcesByCredit } from '../../../domain/sourceCredits.js';
import { buildPlayerPage, isPlayerRequest } from '../../../domain/videos/playerPage.js';
import { completeVideoAddress, parseVideoAddress } from '../../../domain/videos/videoAddress.js';
import { formatVideoDuration, parseDuration } from '../../../domain/videos/videoDuration.js';
import { assertProperty } from '../../support/properties.js';

const YOUTUBE_ID = 'aB3_dE6-gH9';
const YOUTUBE_PLAYER = `https://www.youtube-nocookie.com/embed/${YOUTUBE_ID}?playsinline=1&rel=0`;
const VIMEO_PLAYER = 'https://player.vimeo.com/video/4071?dnt=1';

const PLAYER_URLS = {
  [`https://www.youtube.com/watch?list=PL1&v=${YOUTUBE_ID}`]: YOUTUBE_PLAYER,
  [`http://m.youtube.com/watch?v=${YOUTUBE_ID}`]: YOUTUBE_PLAYER,
  [`youtu.be/${YOUTUBE_ID}?si=tracking`]: YOUTUBE_PLAYER,
  [`https://www.youtube.com/live/${YOUTUBE_ID}`]: YOUTUBE_PLAYER,
  [`https://youtube.com/watch/${YOUTUBE_ID}`]: YOUTUBE_PLAYER,
  [`https://youtube.com/shorts/${YOUTUBE_ID}`]: YOUTUBE_PLAYER,
  [`https://www.youtube-nocookie.com/embed/${YOUTUBE_ID}`]: YOUTUBE_PLAYER,
  [`https://youtu.be/${YOUTUBE_ID}?t=1h2m5s`]: `${YOUTUBE_PLAYER}&start=3725`,
  'https://www.youtube.com/playlist?list=PL1': undefined,
  'https://www.youtube.com/embed/videoseries?list=PL1': undefined,
  'vimeo.com/4071': VIMEO_PLAYER,
  'https://vimeo.com/channels/debates/4071': VIMEO_PLAYER,
  'https://vimeo.com/groups/debates/videos/4071': VIMEO_PLAYER,
  'https://vimeo.com/showcase/99/video/4071': VIMEO_PLAYER,
  'https://vimeo.com/4071/0a1b2c?share=copy': `${VIMEO_PLAYER}&h=0a1b2c`,
  'https://player.vimeo.com/video/4071?h=0a1b2c#t=90s': `${VIMEO_PLAYER}&h=0a1b2c#t=90s`,
  'https://vimeo.com/showcase/99': undefined,
  'https://youtube.com.example/watch?v=1': 'https://youtube.com.example/watch?v=1',
};
for (const [address, expectedUrl] of Object.entries(PLAYER_URLS)) {
  test(`finds the player of ${address}`, () => {
    assert.equal(parseVideoAddress(completeVideoAddress(address)).playerUrl, expectedUrl);
  });
}

test('an address that is not http(s) has no player', () => {
  for (const address of ['javascript:alert(1)', 'ftp://files.example/a.mp4', 'a.mp4', 'https://']) {
    assert.equal(parseVideoAddress(completeVideoAddress(address)), null, address);
  }
});

test('reads the usual spellings of a duration', () => {
  for (const text of [
    '3725',
    '3724.6',
    '1:02:05',
    '01:02:05.48',
    '62:05',
    '1h 2m 5s',
    'PT1H2M5S',
  ]) {
    assert.equal(parseDuration(text), 3725, text);
  }
});

test('rejects a duration that is ambiguous or out of range', () => {
  for (const text of ['', '3.725', '3,725', '-5', '1:75', '1:75:00', '86401', 'long', 'PT']) {
    assert.equal(parseDuration(text), null, text);
  }
});

test('a formatted duration parses to the same seconds', () => {
  assertProperty(
    fc.property(
      fc.nat(86_400),
      (seconds) => parseDuration(formatVideoDuration(seconds)) === seconds,
    ),
  );
});

test('any title stays text in the player page', () => {
  const address = parseVideoAddress(VIMEO_PLAYER);
  assertProperty(
    fc.property(fc.string(), (text) => {
      const title = `"><script>${text}`;
      const { html } = buildPlayerPage(address, { title, applicationId: 'app.example' });
      return parseHtml(html)('iframe').attr('title') === title;
    }),
  );
});

test("the player page's base URL is the lower-case application id", () => {
  const options = { title: 'Final', applicationId: 'App.Example' };
  const { baseUrl } = buildPlayerPage(parseVideoAddress(YOUTUBE_PLAYER), options);
  assert.equal(baseUrl, 'https://app.example/');
});

test('the player page loads nothing but itself and its own video', () => {
  const allowedUrls = { baseUrl: 'https://app.example/', playerUrl: VIMEO_PLAYER };
  const expectedUrls = ['about:blank', 'https://app.example/', VIMEO_PLAYER];
  const otherUrls = [
    'https://app.example.other.example/',
    'https://player.vimeo.com/video/40712',
    'intent://open',
  ];
  const urls = [...expectedUrls, ...otherUrls].filter((url) => isPlayerRequest(url, allowedUrls));
  assert.deepEqual(urls, expectedUrls);
});

test('a digest names its format only when it has one', () => {
  const describeFormats = (formats) =>
    describeDigest({ formats, motionCount: 14, tournamentCount: 2 });
  assert.equal(describeFormats(['BP']), '14 new BP motions from 2 tournaments');
  assert.equal(describeFormats(['BP', 'CP']), '14 new motions from 2 tournaments');
  assert.equal(describeFormats(['Other']), '14 new motions from 2 tournaments');
});

test('sources are grouped by credit, with the uncredited ones last', () => {
  const sources = [null, 'Alder Union', 'Birch Club', 'Alder Union'].map((credit) => ({ credit }));
  assert.deepEqual(
    groupSourcesByCredit(sources).map((group) => `${group.credit}: ${group.sources.length}`),
    ['Alder Union: 2', 'Birch Club: 1', 'null: 1'],
  );
});
