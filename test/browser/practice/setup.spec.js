import { findSeriousViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField } from '../support/locators.js';
import { getClockCard, getHeading, getMotion } from './timerPage.js';

test('the topic parameter draws a motion of that topic, and Another replaces it', async ({
  page,
}) => {
  const responsePromise = page.waitForResponse(/motions\/random\?.*topic=Economics/);
  await page.goto('/practice?topic=Economics');
  const { items } = await (await responsePromise).json();
  await expect(getMotion(page)).toHaveText(items[0].text);
  await getButton(page, 'Another').click();
  await expect(getMotion(page)).toHaveText(items[1].text);
});

test(
  '"Practice with this" carries a motion and its format to the timer',
  { tag: '@acceptance' },
  async ({ page }) => {
    const responsePromise = page.waitForResponse(/api\/motions\?/);
    await page.goto('/?format=WorldSchools');
    const [motion] = (await (await responsePromise).json()).items;
    await page.getByText(motion.text).first().click();
    await getButton(page, 'Practice with this').click();
    await expect(getMotion(page)).toHaveText(motion.text);
    await getButton(page, 'Start').click();
    await expect(getHeading(page, 'First Proposition')).toBeVisible();
    await expect(getMotion(page)).toHaveText(motion.text);
  },
);

test('a long motion is wholly in view on the timer of a small phone in landscape', async ({
  page,
}) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await page.goto('/practice');
  await page.getByRole('radio', { name: 'Type' }).click();
  await getField(page, 'Your motion').fill('THW give every village a library. '.repeat(6));
  await getButton(page, 'Start').click();
  await expect(getMotion(page)).toBeInViewport({ ratio: 1 });
});

test('Setup scrolls back to a motion that is sent to it', async ({ page }) => {
  await page.goto('/practice');
  await getHeading(page, 'Past rounds').scrollIntoViewIfNeeded();
  await page.getByRole('tab', { name: 'Motions' }).click();
  await page.getByTestId('motion-card').first().click();
  await getButton(page, 'Practice with this').click();
  await expect(getMotion(page)).toBeInViewport({ ratio: 1 });
});

test('a pause in one browser tab reaches another', async ({ page, context }) => {
  await page.goto('/practice');
  await getButton(page, 'Start').click();
  await getClockCard(page).waitFor();
  const otherPage = await context.newPage();
  await otherPage.goto('/practice/timer');
  await getButton(otherPage, 'Pause').click();
  await expect(getClockCard(page)).toContainText('Paused');
});

test('a custom format is selected, and survives a reload', async ({ page }) => {
  await page.goto('/practice');
  await page.getByRole('button', { name: /8 speeches/ }).click();
  await getField(page, 'Format name').fill('Club night');
  await page.getByRole('button', { name: /^Prime Minister/ }).click();
  await getField(page, 'Length, minutes').fill('4');
  await page.getByRole('switch', { name: /Use these times for all 8/ }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add a speech').click();
  await getField(page, 'Speech name').fill('Floor speech');
  await getField(page, 'Length, minutes').fill('3');
  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: /^Opposition Whip/ }).click();
  await getButton(page, 'Remove speech').click();
  await getButton(page, 'Save as new').click();
  await expect(page).toHaveURL(/practice$/);
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Club night' })).toBeChecked();
  await expect(page.getByRole('button', { name: /8 speeches/ })).toContainText(
    '7 × 4:00 + 1 × 3:00',
  );
});

test('the focus follows a speech that is moved by keyboard', async ({ page }) => {
  await page.goto('/practice/formats/BP');
  await getButton(page, 'Move Prime Minister later').press('Enter');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: /later$/ }).nth(2)).toHaveAccessibleName(
    'Move Prime Minister later',
  );
});

test('the Practice screens have no serious accessibility violation', async ({ page }) => {
  await page.goto('/practice');
  const steps = [
    ['Start', 'Prime Minister'],
    ['End round', 'Summary'],
    ['Back to Practice', 'Past rounds'],
    ['More formats', 'Formats'],
    ['Edit BP', 'Edit format'],
  ];
  for (const [buttonName, heading] of steps) {
    await getButton(page, buttonName).click();
    await expect(getHeading(page, heading)).toBeVisible();
    expect(await findSeriousViolations(page)).toEqual([]);
  }
});
