import { createSubscriber } from '../../support/entitlements.js';
import { addUniqueMotion } from '../../support/modelServer.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { signInPage } from '../support/session.js';

const getSide = (page, name) => page.getByRole('region', { name });

async function openArguments(page, backend) {
  await signInPage(page, await createSubscriber(backend));
  await page.goto(`/arguments/${await addUniqueMotion(backend)}`);
}

test.use({ timezoneId: 'Asia/Kolkata', locale: 'en-GB' });
test.afterEach(({ backend }) => backend.standIns.model.setMode('answer'));

test(
  'with the AI down, the motion stays visible beside an error with Retry',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    backend.standIns.model.setMode('fail');
    await openArguments(page, backend);
    const proposition = getSide(page, 'Proposition');
    await expect(proposition.getByRole('alert')).toContainText('The AI is unavailable');
    await expect(page.getByText(/^THW adopt plan/)).toBeVisible();

    backend.standIns.model.setMode('answer');
    await proposition.getByRole('button', { name: 'Retry' }).click();
    await expect(proposition.getByTestId('argument')).toHaveCount(3);
  },
);

test('Regenerate replaces one side and counts down to a local reset time', async ({
  page,
  backend,
}) => {
  await openArguments(page, backend);
  const proposition = getSide(page, 'Proposition');
  const firstClaim = proposition.getByRole('heading', { level: 3 }).first();
  const previousClaim = await firstClaim.textContent();
  await expect(page.getByText(/^18 of 20 AI requests left · resets at 0?5:30$/)).toBeVisible();

  await proposition.getByRole('button', { name: 'Regenerate (uses 1 request)' }).click();
  await expect(firstClaim).not.toHaveText(previousClaim);
  await expect(page.getByText('17 of 20 AI requests left')).toBeVisible();
});

test('a report reaches the server, from a screen that passes axe', async ({ page, backend }) => {
  await openArguments(page, backend);
  await expect(page.getByTestId('argument')).toHaveCount(6);
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Report Opposition arguments' }).click();
  await page.getByRole('radio', { name: 'False or misleading' }).click();
  await page.getByLabel('Note (optional)').fill('The second claim is made up.');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();
  const { rows } = await backend.pool.query("SELECT output->>'side' AS side, note FROM ai_reports");
  expect(rows).toContainEqual({ side: 'Opp', note: 'The second claim is made up.' });
});
