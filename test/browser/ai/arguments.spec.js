import { createSubscriber } from '../../support/features/entitlements.js';
import { addUniqueMotion } from '../../support/features/modelServer.js';
import { expect, test } from '../support/fixtures.js';
import { signInPage } from '../support/session.js';

test.use({ timezoneId: 'Asia/Kolkata', locale: 'en-GB' });
test.afterEach(({ backend }) => backend.standIns.model.setMode('answer'));

test(
  'with the AI down, the motion stays visible beside an error with Retry',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    backend.standIns.model.setMode('fail');
    await signInPage(page, await createSubscriber(backend));
    await page.goto(`/arguments/${await addUniqueMotion(backend)}`);
    const proposition = page.getByRole('region', { name: 'Proposition' });
    const expectedAlert = /The AI is unavailable/;
    await expect(page.getByRole('alert')).toHaveText([expectedAlert, expectedAlert]);
    await expect(page.getByText(/^THW adopt plan/)).toBeVisible();

    backend.standIns.model.setMode('answer');
    await proposition.getByRole('button', { name: 'Retry' }).click();
    await expect(proposition.getByTestId('argument')).toHaveCount(3);
    await expect(page.getByText(/^19 of 20 AI requests left · resets at 0?5:30$/)).toBeVisible();
  },
);
