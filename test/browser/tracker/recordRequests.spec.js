import { createSignedInUser } from '../../support/features/accounts.js';
import { addTournament, importLoopbackTab } from '../../support/features/tabs.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { signInPage } from '../support/session.js';

const NAME = 'Odile Quarrington';

async function importSpeaker(backend) {
  const tournament = addTournament(backend.standIns.tabSite, { name: 'Removal Cup 2001' });
  tournament.teams[0].speakers[0].name = NAME;
  await importLoopbackTab(backend, tournament.url, { level: 'Open' });
}

test('More leads a signed-out visitor to the request form', async ({ page }) => {
  await page.goto('/more');
  await page.getByText('Correct or remove a record').click();
  await expect(page.getByLabel('Name on the record')).toBeVisible();
});

test('a signed-out visitor asks for removal, and a moderator removes the record', async ({
  page,
  backend,
}) => {
  await importSpeaker(backend);
  await page.goto('/record-request');
  await page.getByRole('radio', { name: 'Remove it' }).click();
  await page.getByLabel('Name on the record').fill(NAME);
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();

  const moderator = await createSignedInUser(backend, { isModerator: true });
  await signInPage(page, moderator);
  await page.goto('/record-requests');
  await page.getByRole('link', { name: NAME }).click();
  await page.getByRole('checkbox', { name: NAME }).click();
  expect(await findSeriousViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Remove from the Tracker' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'This request is settled' })).toBeVisible();

  const { token } = moderator;
  const { body } = await backend.request('GET', `/record-requests/people?q=${NAME}`, { token });
  expect(body.total).toBe(0);
});
