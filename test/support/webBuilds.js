import path from 'node:path';
import { copyPublicDirectory, EXPO_CLI_PATH } from '../../dev/server/expoProject.js';
import { PROJECT_DIRECTORY, runScriptOrThrow } from './processes.js';

export const DEV_WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'dist');
export const PRODUCTION_WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function buildServiceWorker(webDirectory) {
  return runScriptOrThrow('scripts/buildServiceWorker.mjs', [webDirectory]);
}

async function exportWebBuild(webDirectory, exportFlags = []) {
  const projectDirectory = path.dirname(webDirectory);
  const exportArguments = ['export', projectDirectory, '--platform', 'web', ...exportFlags];
  await runScriptOrThrow(EXPO_CLI_PATH, exportArguments, EXPO_ENVIRONMENT);
  await buildServiceWorker(webDirectory);
}

export async function exportDevWebBuild(exportFlags) {
  copyPublicDirectory();
  await exportWebBuild(DEV_WEB_DIRECTORY, exportFlags);
}

export async function exportProductionWebBuild() {
  await exportWebBuild(PRODUCTION_WEB_DIRECTORY);
}
