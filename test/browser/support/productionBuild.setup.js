import { test as setup } from '@playwright/test';
import { exportProductionWebBuild } from '../../support/webBuilds.js';

setup('export the production web build', exportProductionWebBuild);
