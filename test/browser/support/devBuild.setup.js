import { test as setup } from '@playwright/test';
import { exportDevWebBuild } from '../../support/webBuilds.js';

setup('export the dev web build', exportDevWebBuild);
