import { expect, test } from '@playwright/test';
import { findStandInsInBundles } from '../../support/standInMarkers.js';
import { PRODUCTION_WEB_DIRECTORY } from '../../support/webBuilds.js';

test('the production web bundle contains no stand-in and no test login', () => {
  expect(findStandInsInBundles(PRODUCTION_WEB_DIRECTORY)).toEqual([]);
});
