import { writeFile } from 'node:fs/promises';
import { FORMAT_LABELS } from '../../../domain/facets.js';
import { runCli } from '../../support/processes.js';
import { expect, test } from '../support/productionFixtures.js';

const YEAR = new Date().getUTCFullYear();
const MOTION_FILE = `motion,tournament,year,format
THW tax empty shopfronts,Alder Open,${YEAR},BP
THS night trains between capitals,Alder Open,${YEAR},BP
THW elect harbour masters,Birch IV,${YEAR},BP
THO paid queue jumping,Cedar Cup,${YEAR - 2},BP`;

test.use({ serviceWorkers: 'block' });

function readRegistration(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('push:registration'))?.value);
}

async function chooseOnlyFormat(page, format) {
  await page.goto('/more');
  await page.getByRole('switch', { name: 'New motions digest' }).click();
  for (const [otherFormat, name] of Object.entries(FORMAT_LABELS)) {
    if (otherFormat === format) continue;
    const checkbox = page.getByRole('checkbox', { name, exact: true });
    await checkbox.click();
    await expect(checkbox).not.toBeChecked();
  }
  await expect.poll(() => readRegistration(page)).toMatchObject({ formats: [format] });
}

/** Opens the app again, and resolves once it has handled the server's digest. */
async function reopenApp(page) {
  // Otherwise the response could be the previous document's.
  await page.goto('about:blank');
  const [response] = await Promise.all([
    page.waitForResponse('**/new-motions/digest?*'),
    page.goto('/'),
  ]);
  const { until } = await response.json();
  await expect.poll(() => readRegistration(page)).toMatchObject({ cursor: until });
  await page.getByTestId('motion-card').first().waitFor();
}

test('an import raises one banner for a user who chose its format, and none for another', async ({
  page,
  browser,
  server,
}, testInfo) => {
  const otherPage = await browser.newPage();
  await chooseOnlyFormat(page, 'BP');
  await chooseOnlyFormat(otherPage, 'WorldSchools');

  const filePath = testInfo.outputPath('recent.csv');
  await writeFile(filePath, MOTION_FILE);
  await runCli(server.databaseUrl, ['import', filePath]);

  await reopenApp(otherPage);
  await expect(otherPage.getByTestId('new-motions-banner')).toHaveCount(0);
  await otherPage.close();

  const banner = page.getByTestId('new-motions-banner');
  await reopenApp(page);
  await expect(banner).toHaveText([/3 new BP motions from 2 tournaments/]);
  await banner.getByRole('button', { name: 'View' }).click();
  await expect(page.getByTestId('new-motions').getByTestId('motion-card')).toHaveCount(3);

  await reopenApp(page);
  await expect(banner).toHaveCount(0);
});
