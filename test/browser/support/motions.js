import { expect } from '@playwright/test';
import { formatCount } from '../../../domain/display.js';

export async function expectResultCount(page, count) {
  await expect(page.getByTestId('result-count')).toHaveText(formatCount(count, 'motion'));
}

/** Types `q` on Motions and waits for its results. Returns the server's reply to the same search. */
export async function searchMotions(page, server, q) {
  const { body } = await server.request('GET', `/motions?q=${encodeURIComponent(q)}`);
  await page.getByRole('searchbox', { name: 'Search motions' }).fill(q);
  await expectResultCount(page, body.total);
  return body;
}

// Runs in the page as one task, so that the list cannot unmount a card before it is read.
function readCardsAndScroll(feed) {
  const cards = [...feed.querySelectorAll('[data-testid=motion-card]')];
  cards.at(-1)?.scrollIntoView();
  return cards.map((card) => card.innerText);
}

/** Scrolls through the virtualised feed and returns the text of each of its `count` cards. */
export async function collectCardTexts(page, count) {
  const texts = new Set();
  async function collectAndScroll() {
    const visibleTexts = await page.getByTestId('motion-feed').evaluate(readCardsAndScroll);
    for (const text of visibleTexts) texts.add(text);
    return texts.size;
  }
  await expect.poll(collectAndScroll, { intervals: [50] }).toBeGreaterThanOrEqual(count);
  return [...texts];
}

export async function downloadLibrary(page) {
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await page.getByText('The whole library now works offline.').waitFor({ timeout: 120_000 });
}
