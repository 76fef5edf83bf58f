import { test as setup } from '@playwright/test';
import { exportDevWebBuild, exportProductionWebBuild } from '../../support/webBuilds.js';

// In sequence, so that the second export finds the modules of the first in Metro's cache.
setup('export both web builds', async () => {
  await exportProductionWebBuild();
  await exportDevWebBuild();
});
