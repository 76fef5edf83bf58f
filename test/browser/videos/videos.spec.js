import { runInTransaction } from '../../../backend/models/database.js';
import { importVideos } from '../../../backend/services/videos/importVideos.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';

async function findVideo(backend, q) {
  return (await backend.request('GET', `/videos?q=${q}`)).body.items[0];
}

async function playVideo(page) {
  const element = await page.locator('video').elementHandle();
  await element.evaluate((video) => {
    video.loop = true;
    return video.play();
  });
  await expect.poll(() => element.evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  return element;
}

test(
  'a found video loads only when opened, and plays above its motion',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    const clipRequests = [];
    page.on('request', (request) => request.url().endsWith('.mp4') && clipRequests.push(request));
    await page.goto('/more');
    await page.getByRole('link', { name: 'Videos' }).click();
    await page.getByRole('searchbox', { name: 'Search videos' }).fill('inventor');
    await expect(page.getByTestId('video-count')).toHaveText('1 recorded round');
    expect(clipRequests).toEqual([]);

    await page.getByTestId('video-card').click();
    await playVideo(page);
    const { motionText } = await findVideo(backend, 'inventor');
    await expect(page.getByTestId('motion-text')).toHaveText(motionText);
    await expect(page.getByTestId('infoslide-text')).toBeVisible();
  },
);

test('a round watched from its tournament stops when left', async ({ page, backend }) => {
  const { tournamentId } = await findVideo(backend, 'inventor');
  await page.goto(`/tournaments/${tournamentId}?round=Grand Final`);
  await page.getByRole('link', { name: 'Watch this round' }).click();
  const element = await playVideo(page);
  await page.getByRole('link', { name: "Every round's motion" }).click();
  await expect.poll(() => element.evaluate((video) => video.paused && !video.ended)).toBe(true);
});

test('a video that will not play offers its source', async ({ page, backend }) => {
  const records = [{ address: `${backend.url}/missing.mp4`, title: 'Mislaid tape' }];
  await runInTransaction(backend.pool, (client) =>
    importVideos(client, { sourceName: 'Test videos', records }),
  );
  await page.goto(`/videos/${(await findVideo(backend, 'mislaid')).id}`);
  await expect(
    page.getByRole('alert').getByRole('link', { name: 'Open the source' }),
  ).toBeVisible();
});

test("Videos says You're offline when the server is unreachable", async ({ page }) => {
  await page.route('**/api/videos*', (route) => route.abort());
  await page.goto('/videos');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
});

test('the page may frame only the two embedded players', async ({ request }) => {
  const headers = (await request.get('/videos')).headers();
  expect(headers['content-security-policy'].split(';')).toContain(
    'frame-src https://www.youtube-nocookie.com https://player.vimeo.com',
  );
});

test('the list and the player pass axe', { tag: '@tablet' }, async ({ page }) => {
  await page.goto('/videos');
  await page.getByTestId('video-card').first().click();
  await page.getByRole('button', { name: 'Infoslide' }).waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);
});
