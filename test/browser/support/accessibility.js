import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const SERIOUS_IMPACTS = ['serious', 'critical'];

// The page's Content-Security-Policy would block a script tag.
async function injectAxe(page) {
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await page.evaluate(readFileSync(AXE_PATH, 'utf8'));
}

// Text in a dialog that is fading in or out fails the contrast rule.
function waitForFiniteAnimations(page) {
  return page.evaluate(async () => {
    const animations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(animations.map(({ finished }) => finished));
  });
}

/** Returns one line for each serious or critical axe violation on the page. */
export async function findSeriousViolations(page) {
  await injectAxe(page);
  await waitForFiniteAnimations(page);
  const violations = await page.evaluate(async () => {
    // The only frames are third-party video players.
    const results = await window.axe.run({ resultTypes: ['violations'], iframes: false });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}
