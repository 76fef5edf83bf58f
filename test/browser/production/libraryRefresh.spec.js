import { writeFile } from 'node:fs/promises';
import { runCli } from '../../support/processes.js';
import { waitUntil } from '../../support/waitUntil.js';
import { downloadLibrary } from '../support/motions.js';
import { expect, test } from '../support/productionFixtures.js';

const NEW_MOTION = 'THW subsidise zeppelin freight';

test.use({ serviceWorkers: 'block' });

test('the downloaded library takes in a later import by itself', async ({
  page,
  server,
}, testInfo) => {
  await page.goto('/');
  await downloadLibrary(page);

  const filePath = testInfo.outputPath('Airship Open 2015.txt');
  await writeFile(filePath, NEW_MOTION);
  await runCli(server.databaseUrl, ['import', filePath]);
  await waitUntil(async () => (await server.request('GET', '/motions?q=zeppelin')).body.total);

  await page.route('**/api/motions?*', (route) => route.abort());
  await page.goto('/?q=zeppelin');
  await expect(page.getByTestId('motion-card')).toContainText(NEW_MOTION);
});
