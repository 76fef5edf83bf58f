import { spawn } from 'node:child_process';
import { once } from 'node:events';
import express from 'express';
import { resolveDatabaseUrl } from '../../backend/config/localDatabase.js';
import { loadEnvironment } from '../../backend/config/settings.js';
import { exitWithError } from '../../backend/errors/exitWithError.js';
import { startHttpServer } from '../../backend/httpServer.js';
import { stopOnSignal } from '../../backend/processes/shutdown.js';
import { startDevBackend } from './devBackend.js';
import { copyPublicDirectory, DEV_PROJECT_DIRECTORY, EXPO_CLI_PATH } from './expoProject.js';
import { loadTestPassword, TEST_LOGINS } from './testLogins.js';

const DEFAULT_EXPO_PORT = '8081';

function printInstructions({ apiPort, expoPort, password }) {
  console.log(`
Crossbench is starting.
  Browser      http://localhost:${expoPort}
  Phone        scan Expo's QR code below, on the same network
  API          http://localhost:${apiPort}/api
  Test logins  ${Object.values(TEST_LOGINS).join(', ')}
  Password     ${password}
`);
}

// Expo would move to another port, which would make the printed address wrong.
async function assertExpoPortFree(expoPort) {
  const options = { port: Number(expoPort), portSetting: 'EXPO_PORT' };
  const server = await startHttpServer(express(), options);
  await server.close();
}

function startExpo({ apiPort, expoPort }) {
  copyPublicDirectory();
  return spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', DEV_PROJECT_DIRECTORY, '--port', expoPort],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
    },
  );
}

try {
  const environment = loadEnvironment();
  const expoPort = environment.EXPO_PORT || DEFAULT_EXPO_PORT;
  await assertExpoPortFree(expoPort);
  const password = loadTestPassword();
  const backend = await startDevBackend({
    environment: {
      LOG_LEVEL: 'warn',
      ...environment,
      DATABASE_URL: resolveDatabaseUrl(environment),
    },
    password,
    print: console.log,
  });
  const ports = { apiPort: backend.port, expoPort };
  printInstructions({ ...ports, password });

  const expoProcess = startExpo(ports);
  const expoExit = once(expoProcess, 'exit');
  stopOnSignal(async () => {
    expoProcess.kill('SIGTERM');
    await Promise.all([expoExit, backend.close()]);
  });
  // Expo's interactive mode reads Ctrl-C as a key, so this process receives no signal for it.
  [process.exitCode] = await expoExit;
  process.emit('SIGTERM');
} catch (error) {
  exitWithError(error);
}
