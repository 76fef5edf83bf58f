import { expect, test } from '@playwright/test';
import { findStandInsInBundles } from '../../support/checkProductionBundles.js';
import { PRODUCTION_WEB_DIRECTORY } from '../../support/webBuilds.js';

test('the production web bundle holds no stand-in and no test login', () => {
  expect(findStandInsInBundles(PRODUCTION_WEB_DIRECTORY)).toEqual([]);
});
