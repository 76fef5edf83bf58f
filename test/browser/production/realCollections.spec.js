import { createTestDatabase } from '../../support/database.js';
import { runCli, startProductionServer } from '../../support/processes.js';
import { NEEDS_REFERENCE_DATA, resolveReferencePath } from '../../support/referenceData.js';
import { errorCheckedTest as test, expect } from '../support/fixtures.js';
import { downloadLibrary, searchMotions } from '../support/motions.js';
import { waitForServiceWorker } from '../support/productionFixtures.js';

test.skip(Boolean(NEEDS_REFERENCE_DATA.skip), String(NEEDS_REFERENCE_DATA.skip));
test.describe.configure({ mode: 'default' });
test.use({ serviceWorkers: 'allow' });

let database;
let server;

test.beforeAll(async () => {
  database = await createTestDatabase();
  await runCli(database.url, ['import', resolveReferencePath('motions')]);
  server = await startProductionServer({ DATABASE_URL: database.url, WEB_CONCURRENCY: '1' });
});

test.afterAll(async () => {
  await server.stop();
  await database.drop();
});

async function fetchMotion(tournamentName, roundLabel) {
  const { body: tournaments } = await server.request('GET', `/tournaments?q=${tournamentName}`);
  const { body: rounds } = await server.request(
    'GET',
    `/tournaments/${tournaments.items[0].id}/rounds`,
  );
  return rounds.items.find((round) => round.label === roundLabel).motions[0];
}

test("after a download and an offline relaunch, new searches give the server's results", async ({
  page,
  context,
}) => {
  await page.goto(server.url);
  await waitForServiceWorker(page);
  await downloadLibrary(page);
  await context.setOffline(true);
  await page.reload();

  for (const q of ['nuclear', 'legalize', '"social media"', 'This House would ban', 'whistlebl']) {
    const { items } = await searchMotions(page, server, q);
    for (const [index, motion] of items.slice(0, 5).entries()) {
      await expect(page.getByTestId('motion-card').nth(index)).toContainText(motion.text);
    }
  }
});

test('a slate holding a reworded WUDC motion is caught', async ({ page }) => {
  const motion = await fetchMotion('Dutch WUDC 2017', 'Round 2');
  const keptWords = motion.text.split(' ').filter((word, index) => index % 6 !== 5);
  await page.goto(`${server.url}/check`);
  await page
    .getByRole('textbox')
    .fill(`THW paint every bus purple\n${keptWords.join(' ')} from next year`);
  await page.getByRole('button', { name: 'Check drafts' }).click();

  const results = page.getByTestId('draft-result');
  await expect(results).toHaveText([/No match/, /Set before|Close to a past motion/]);
});

test('Panama WUDC 2025 Round 3 is shown as skewed towards Opening Government', async ({ page }) => {
  const motion = await fetchMotion('Panama WUDC 2025', 'Round 3');
  await page.goto(`${server.url}/motions/${motion.id}`);
  await expect(
    page.getByRole('img', {
      name: 'Opening Government: firsts 20, seconds 20, thirds 11, fourths 1',
    }),
  ).toBeVisible();
  await expect(page.getByText('Skewed towards Opening Government')).toBeVisible();
});
