import { createOutputReply } from '../../../dev/server/standIns/model/replies.js';
import { createSubscriber } from '../../support/features/entitlements.js';
import { addUniqueMotion } from '../../support/features/modelServer.js';
import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { signInPage } from '../support/session.js';

test.afterEach(({ backend }) => backend.standIns.model.setMode('answer'));

test(
  'AutoMotion needs a topic, then gives three motions and keeps them in history',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    await signInPage(page, await createSubscriber(backend));
    await page.goto('/more');
    await page.getByRole('link', { name: 'AutoMotion', exact: true }).click();
    const generateButton = page.getByRole('button', { name: 'Generate' });
    await expect(generateButton).toBeDisabled();

    await page.getByRole('checkbox', { name: 'Economics' }).click();
    await expect(page.getByRole('group', { name: 'number of motions' })).toContainText('3');
    await generateButton.click();
    const motionTexts = page.getByTestId('generated-motion-text');
    await expect(motionTexts).toHaveText([/economics/, /economics/, /economics/]);
    const expectedTexts = await motionTexts.allTextContents();

    await page.getByRole('button', { name: 'History' }).click();
    await expect(page.getByRole('main').getByTestId('motion-card')).toContainText(expectedTexts);
  },
);

test('a generated motion and its arguments pass axe', async ({ page, backend }) => {
  const libraryText = 'THW tax empty lighthouse cottages on remote islands';
  await addUniqueMotion(backend, { text: libraryText });
  const motion = { text: `${libraryText} heavily`, infoslide: null, topic: 'Economics' };
  backend.standIns.model.setResponder(() => createOutputReply({ motions: [motion] }));
  await signInPage(page, await createSubscriber(backend));
  await page.goto('/automotion');
  await page.getByRole('checkbox', { name: 'Economics' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();
  await expect(page.getByRole('link', { name: /Close to a motion already set/ })).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);

  backend.standIns.model.setMode('answer');
  await page.getByRole('button', { name: 'AI arguments' }).click();
  await expect(page.getByTestId('argument')).toHaveCount(6);
  expect(await findSeriousViolations(page)).toEqual([]);
});
