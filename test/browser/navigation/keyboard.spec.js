import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';

const MAX_TAB_PRESSES = 40;

async function tabTo(page, control) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activateControl(page, control) {
  await tabTo(page, control);
  await page.keyboard.press('Enter');
}

async function openFirstMotion(page) {
  const link = page.getByTestId('motion-feed').getByTestId('motion-card').getByRole('link').first();
  await activateControl(page, link);
  return link;
}

test('the keyboard alone finds a motion, saves it and reaches its list', async ({ page }) => {
  await page.goto('/');
  await tabTo(page, page.getByRole('searchbox'));
  await page.keyboard.insertText('inventor');
  await expect(page.getByTestId('motion-card').first()).toContainText('inventor');
  const motionLink = await openFirstMotion(page);

  await activateControl(page, getButton(page, 'Save to list').first());
  await tabTo(page, page.getByRole('dialog').getByRole('textbox', { name: 'List name' }));
  await page.keyboard.insertText('Week 1');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();

  await activateControl(page, getButton(page, 'Back'));
  await expect(motionLink).toBeFocused();

  await activateControl(page, page.getByRole('link', { name: 'Skip to navigation' }));
  await expect(page.getByRole('tab', { name: 'Motions' })).toBeFocused();
  await activateControl(page, page.getByRole('tab', { name: 'Saved' }));
  await expect(page.getByTestId('list-card')).toContainText(/Week 1.*1 motion/);
});

test('Enter and Escape move the focus between panes', { tag: '@tablet' }, async ({ page }) => {
  await page.goto('/');
  const motionLink = await openFirstMotion(page);
  await expect(page.getByRole('region', { name: 'Details' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(motionLink).toBeFocused();
});
