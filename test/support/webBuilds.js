import path from 'node:path';
import { copyPublicDirectory, EXPO_CLI_PATH } from '../../dev/server/expoProject.js';
import { PROJECT_DIRECTORY, runScript } from './processes.js';

export const DEV_WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'dist');
export const PRODUCTION_WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

async function runBuildStep(scriptPath, scriptArguments) {
  const { exitCode, stdout, stderr } = await runScript(scriptPath, scriptArguments, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
  if (exitCode !== 0)
    throw new Error(`${scriptPath} exited with code ${exitCode}:\n${stdout}${stderr}`);
}

async function exportWebBuild(webDirectory, exportFlags = []) {
  await runBuildStep(EXPO_CLI_PATH, [
    'export',
    path.dirname(webDirectory),
    '--platform',
    'web',
    ...exportFlags,
  ]);
  await runBuildStep('scripts/buildServiceWorker.mjs', [webDirectory]);
}

export async function exportDevWebBuild() {
  copyPublicDirectory();
  // Only the production build has to be minified as it ships.
  await exportWebBuild(DEV_WEB_DIRECTORY, ['--no-minify']);
}

export async function exportProductionWebBuild() {
  await exportWebBuild(PRODUCTION_WEB_DIRECTORY);
}
