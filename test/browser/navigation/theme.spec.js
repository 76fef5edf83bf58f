import { createRequire } from 'node:module';
import { createSubscriber } from '../../support/features/entitlements.js';
import { expect, test } from '../support/fixtures.js';
import { signInPage } from '../support/session.js';

// Playwright compiles the app's modules to CommonJS.
const require = createRequire(import.meta.url);
const { STACK_ROUTES, TAB_ROUTES } = require('../../../components/navigation/routes.js');

const DARK_PAGE_COLOR = 'rgb(11, 14, 30)';

/** Opens a route without a reload, as the browser's Forward button does. Every parameter is 1. */
function openRoute(page, { path }) {
  return page.evaluate(
    (url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    },
    `/${path.replaceAll(/:\w+\??/g, '1')}`,
  );
}

test(
  'the Dark theme applies to every screen',
  { tag: '@acceptance' },
  async ({ page, backend }) => {
    await signInPage(page, await createSubscriber(backend, { isModerator: true }));
    await page.goto('/more');
    await expect(page.getByRole('main')).not.toHaveCSS('background-color', DARK_PAGE_COLOR);
    await page.getByRole('radio', { name: 'Dark' }).click();

    for (const route of [...TAB_ROUTES, ...STACK_ROUTES]) {
      await openRoute(page, route);
      await expect(page).toHaveTitle(`${route.title} · Crossbench`);
      await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAGE_COLOR);
    }
  },
);
