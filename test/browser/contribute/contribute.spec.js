import { createSignedInUser } from '../../support/accounts.js';
import { createSubscriber } from '../../support/entitlements.js';
import { addTournament } from '../../support/tabs.js';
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

async function waitForPreview(backend, { token }) {
  const getStage = async () =>
    (await backend.request('GET', '/submissions', { token })).body.items[0]?.stage;
  await expect.poll(getStage).toBe('review');
}

async function openReview(page, backend, tournament) {
  await openAsUser(page, await createSignedInUser(backend, { isModerator: true }), '/moderation');
  await page.getByRole('link', { name: tournament.name }).click();
  await expect(page.getByRole('heading', { name: tournament.name })).toBeVisible();
}

async function submitNewTournament(backend) {
  const tournament = addTournament(backend.standIns.tabSite);
  const contributor = await createSignedInUser(backend);
  await backend.request('POST', '/submissions', {
    token: contributor.token,
    body: { url: tournament.url },
  });
  await waitForPreview(backend, contributor);
  return { tournament, contributor };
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
    const [speaker] = tournament.teams[0].speakers;
    const contributor = await createSubscriber(backend);
    await openAsUser(page, contributor, '/contribute');
    await submitUrl(page, `${tournament.url}tab/speaker/`);
    await waitForPreview(backend, contributor);

    await openReview(page, backend, tournament);
    await page.getByRole('radio', { name: 'University' }).click();
    await page.getByRole('button', { name: 'Approve' }).click();
    await expect(page.getByText('Approved.')).toBeVisible();
    await expect(page.getByRole('link', { name: tournament.name })).toHaveCount(0);

    const institution = tournament.teams[0].institution.name;
    const searchPeople = async () =>
      (await backend.request('GET', `/people?q=${speaker.name}`, { token: contributor.token })).body
        .items;
    await expect
      .poll(searchPeople)
      .toContainEqual(expect.objectContaining({ name: speaker.name, institution }));
    await openAsUser(page, await createSubscriber(backend), '/tracker');
    await page.getByRole('searchbox', { name: 'Search debaters and judges' }).fill(speaker.name);
    await page.getByRole('link', { name: speaker.name }).filter({ hasText: institution }).click();
    await expect(page.getByTestId('appearance-card')).toContainText(tournament.name);
  },
);

test("a contributor sees the moderator's reason for a rejection", async ({ page, backend }) => {
  const { tournament, contributor } = await submitNewTournament(backend);
  await openReview(page, backend, tournament);

  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('This is a practice tab.');
  await page.getByRole('button', { name: 'Reject tab' }).click();
  await expect(page.getByText('Nothing was published.')).toBeVisible();

  await openAsUser(page, contributor, '/contribute');
  await expect(page.getByTestId('submission-card')).toContainText(
    /Rejected.*This is a practice tab/,
  );
});

test('an imported tab is refused with a link to its tournament', async ({ page, backend }) => {
  const { seededTournaments, getTabUrl } = backend.standIns.tabSite;
  await openAsUser(page, await createSignedInUser(backend), '/contribute');

  await submitUrl(page, getTabUrl(seededTournaments[0]));
  await expect(page.getByRole('alert')).toHaveText('Already in the database');
  await page.getByRole('button', { name: 'View tournament' }).click();

  await expect(page.getByRole('heading', { name: seededTournaments[0].name })).toBeVisible();
});

test('Contribute and the review have no serious axe violation', async ({ page, backend }) => {
  const { tournament, contributor } = await submitNewTournament(backend);

  await openAsUser(page, contributor, '/contribute');
  await expect(page.getByTestId('submission-card')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);

  await openReview(page, backend, tournament);
  expect(await findSeriousViolations(page)).toEqual([]);
});
