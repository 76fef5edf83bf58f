import { createSubscriber } from '../../support/features/entitlements.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { signInPage } from '../support/session.js';

let debaters;

// Two opponents in the first room of a sample tab, so they share a format and have met.
test.beforeEach(async ({ page, backend }) => {
  const subscriber = await createSubscriber(backend);
  const fetchBody = async (path) =>
    (await backend.request('GET', path, { token: subscriber.token })).body;
  const { sides } = backend.standIns.tabSite.seededTournaments[0].rounds[0].debates[0];
  debaters = await Promise.all(
    sides.slice(0, 2).map(async ({ team }) => {
      const { items } = await fetchBody(`/people?q=${encodeURIComponent(team.speakers[0].name)}`);
      return fetchBody(`/people/${items[0].id}/stats`);
    }),
  );
  await signInPage(page, subscriber);
});

async function choosePerson(page, fieldLabel, { person }) {
  await page.getByRole('searchbox', { name: fieldLabel }).fill(person.name);
  await page.getByRole('link', { name: person.name }).click();
}

test(
  'comparing two debaters shows two columns with average speaks to one decimal',
  { tag: '@acceptance' },
  async ({ page }) => {
    await page.goto('/tracker');
    await choosePerson(page, 'Search debaters and judges', debaters[0]);
    await page.getByRole('button', { name: 'Compare', exact: true }).click();
    await choosePerson(page, 'Search for a second debater', debaters[1]);

    await expect(page.getByRole('heading', { name: 'BP record' })).toBeVisible();
    const cells = page.getByRole('group', { name: 'Average speaks' }).getByText(/^\d+\.\d$/);
    await expect(cells).toHaveText(
      debaters.map(({ formats }) =>
        formats.find(({ format }) => format === 'BP').avgSpeaks.toFixed(1),
      ),
    );
    const [left, right] = await Promise.all([0, 1].map((index) => cells.nth(index).boundingBox()));
    expect(right.y).toBe(left.y);
    expect(right.x).toBeGreaterThan(left.x + left.width);
    await expect(page).toHaveURL(`/people/${debaters[0].personId}/compare/${debaters[1].personId}`);
  },
);

test('a profile opens beside the results', { tag: '@tablet' }, async ({ page }) => {
  const { name } = debaters[0].person;
  await page.goto(`/tracker?q=${name}`);
  await expect(page.getByRole('link', { name })).toBeVisible();
  await expect(
    page.getByRole('region', { name: 'Details' }).getByRole('heading', { name }),
  ).toBeVisible();
});

test('a round on a profile opens its motion', async ({ page }) => {
  const [{ personId, history }] = debaters;
  await page.goto(`/people/${personId}`);
  await page.getByTestId('round-row').first().click();
  await expect(page).toHaveURL(`/motions/${history[0].motionId}`);
});

test('"Practise this" opens Practice on the weakest topic', async ({ page }) => {
  const [{ personId, formats }] = debaters;
  await page.goto(`/people/${personId}`);
  await page.getByRole('button', { name: 'Practise this' }).click();
  await expect(page).toHaveURL(`/practice?topic=${encodeURIComponent(formats[0].weakestTopic)}`);
});

test('an empty search says who is never listed', async ({ page }) => {
  await page.goto('/tracker?q=zzzzqq');
  await expect(page.getByText(/School pupils and redacted or swing speakers/)).toBeVisible();
});

test('a search without a connection says so, and recovers with it', async ({ page, context }) => {
  const { name } = debaters[0].person;
  await page.goto('/tracker');
  const field = page.getByRole('searchbox', { name: 'Search debaters and judges' });
  await field.waitFor();
  await context.setOffline(true);
  await field.fill(name);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole('link', { name })).toBeVisible();
});

test('the Tracker screens have no serious accessibility violations', async ({ page }) => {
  const [{ personId, person }, { personId: otherId }] = debaters;
  for (const [path, content] of [
    [`/tracker?q=${person.name}`, page.getByTestId('person-card')],
    [`/people/${personId}`, page.getByRole('img', { name: /^Speaks over time: .+\d/ })],
    [`/people/${personId}/compare/${otherId}`, page.getByTestId('meeting-card')],
    ['/record-request', page.getByRole('button', { name: 'Send request' })],
  ]) {
    await page.goto(path);
    await content.first().waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
  }
});
