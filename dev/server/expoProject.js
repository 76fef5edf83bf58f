import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Expo reads public/ only from inside a project, so the dev project needs its own copy. */
export function copyPublicDirectory() {
  cpSync(new URL('../../public', import.meta.url), new URL('../public', import.meta.url), {
    recursive: true,
  });
}
