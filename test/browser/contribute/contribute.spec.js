import { createSignedInUser } from '../../support/features/accounts.js';
import { createSubscriber } from '../../support/features/entitlements.js';
import { addTournament } from '../../support/features/tabs.js';
import { waitUntil } from '../../support/waitUntil.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { signInPage } from '../support/session.js';

async function openAsUser(page, user, path) {
  await signInPage(page, user);
  await page.goto(path);
}

async function submitUrl(page, url) {
  await page.getByRole('textbox', { name: 'Tab URL' }).fill(url);
  await page.getByRole('button', { name: 'Submit' }).click();
}

async function waitForItem(backend, { token }, path, isExpectedItem) {
  await waitUntil(async () =>
    (await backend.request('GET', path, { token })).body.items.some(isExpectedItem),
  );
}

function waitForPreview(backend, user) {
  return waitForItem(backend, user, '/submissions', ({ stage }) => stage === 'review');
}

test(
  '"notaurl" is refused and a valid URL is listed as Pending',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    await openAsUser(page, await createSignedInUser(backend), '/contribute');

    await submitUrl(page, 'notaurl');
    await expect(page.getByRole('alert')).toContainText('Enter a link to the tab');

    await submitUrl(page, addTournament(backend.standIns.tabSite).url);
    await expect(page.getByTestId('submission-card')).toContainText('Pending');
  },
);

test(
  'a submitted tab reaches a profile once a moderator approves it',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    const tournament = addTournament(backend.standIns.tabSite);
    const speakerName = `Ada ${tournament.slug}`;
    tournament.teams[0].speakers[0].name = speakerName;
    const moderator = await createSubscriber(backend, { isModerator: true });
    await openAsUser(page, moderator, '/contribute');
    await submitUrl(page, `${tournament.url}tab/speaker/`);
    await page.getByTestId('submission-card').waitFor();
    await waitForPreview(backend, moderator);

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('link', { name: 'Review tabs' }).click();
    await page.getByRole('link', { name: tournament.name }).click();
    await page.getByRole('radio', { name: 'University' }).click();
    await page.getByRole('button', { name: 'Approve' }).click();
    await expect(page.getByText('Approved.')).toBeVisible();
    await expect(page.getByRole('link', { name: tournament.name })).toHaveCount(0);
    const isSpeaker = ({ name }) => name === speakerName;
    await waitForItem(backend, moderator, `/people?q=${speakerName}`, isSpeaker);

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Tracker' }).click();
    await page.getByRole('searchbox', { name: 'Search debaters and judges' }).fill(speakerName);
    await page.getByRole('link', { name: speakerName }).click();
    await expect(page.getByTestId('appearance-card')).toContainText(tournament.name);
  },
);

test('a rejection shows its reason, with no serious axe violation', async ({ page, backend }) => {
  const { name, url } = addTournament(backend.standIns.tabSite);
  const moderator = await createSignedInUser(backend, { isModerator: true });
  await backend.request('POST', '/submissions', { token: moderator.token, body: { url } });
  await waitForPreview(backend, moderator);
  await openAsUser(page, moderator, '/moderation');
  await page.getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('This is a practice tab.');
  await page.getByRole('button', { name: 'Reject tab' }).click();
  await expect(page.getByText('Nothing was published.')).toBeVisible();

  await page.goto('/contribute');
  await expect(page.getByTestId('submission-card')).toContainText(
    /Rejected.*This is a practice tab/,
  );
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('an imported tab is refused with a link to its tournament', async ({ page, backend }) => {
  const { seededTournaments, getTabUrl } = backend.standIns.tabSite;
  await openAsUser(page, await createSignedInUser(backend), '/contribute');

  await submitUrl(page, getTabUrl(seededTournaments[0]));
  await expect(page.getByRole('alert')).toHaveText('Already in the database');
  await page.getByRole('button', { name: 'View tournament' }).click();

  await expect(page.getByRole('heading', { name: seededTournaments[0].name })).toBeVisible();
});
