import { endGrant } from '../../../backend/models/entitlement/entitlements.js';
import { createOutputReply } from '../../../dev/server/standIns/model/replies.js';
import { createSubscriber } from '../../support/entitlements.js';
import { addUniqueMotion, requestMotions } from '../../support/modelServer.js';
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

test('a result close to a real motion links to it, from a screen that passes axe', async ({
  page,
  backend,
}) => {
  const libraryText = 'THW tax empty lighthouse cottages on remote islands';
  const motionId = await addUniqueMotion(backend, { text: libraryText });
  const motion = { text: `${libraryText} heavily`, infoslide: null, topic: 'Economics' };
  backend.standIns.model.setResponder(() => createOutputReply({ motions: [motion] }));
  await signInPage(page, await createSubscriber(backend));
  await page.goto('/automotion');
  await page.getByRole('checkbox', { name: 'Economics' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();
  await expect(page.getByText('only 1 of the 3 new motions')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.getByRole('link', { name: /Close to a motion already set/ }).click();
  await expect(page).toHaveURL(`/motions/${motionId}`);
});

test('a generated motion stays readable after expiry', async ({ page, backend }) => {
  const user = await createSubscriber(backend);
  const [motion] = (await requestMotions(backend, user)).body.items;
  await endGrant(backend.pool, user.id);
  await signInPage(page, user);
  await page.goto('/automotion/history');
  await page.getByRole('link', { name: motion.text }).click();
  await expect(page.getByText(motion.infoslide)).toBeVisible();
});
