import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { SETTING_NAMES } from '../../backend/config/settings.js';
import { createApiRequester } from './httpClient.js';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

// Empty variables override a developer's .env, which can name real mail, model and store servers.
const EMPTY_SETTINGS = Object.fromEntries(SETTING_NAMES.map((name) => [name, '']));
const LOOPBACK_SETTINGS = { PORT: '0', LISTEN_HOST: '127.0.0.1' };

function buildProcessOptions(environment) {
  return { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...EMPTY_SETTINGS, ...environment } };
}

/**
 * Runs a Node script of the project until it exits, or until `signal` aborts and kills it.
 * Resolves to { exitCode, stdout, stderr }.
 */
export function runScript(scriptPath, scriptArguments, environment, { signal } = {}) {
  return new Promise((resolve) => {
    const options = {
      ...buildProcessOptions(environment),
      maxBuffer: Infinity,
      signal,
      killSignal: 'SIGKILL',
    };
    execFile(process.execPath, [scriptPath, ...scriptArguments], options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** As runScript, but rejects with the script's output unless it exits with code 0. */
export async function runScriptOrThrow(scriptPath, scriptArguments, environment) {
  const { exitCode, stdout, stderr } = await runScript(scriptPath, scriptArguments, environment);
  if (exitCode !== 0) {
    throw new Error(`${scriptPath} exited with code ${exitCode}:\n${stdout}${stderr}`);
  }
}

/** Imports `filePath` as `npm run import` does, and rejects if the command fails. */
export function runImport(databaseUrl, filePath) {
  return runScriptOrThrow('backend/cli.js', ['import', filePath], { DATABASE_URL: databaseUrl });
}

/** Runs what `npm run import` or `npm run admin` runs, such as runCli(url, ['import', file]). */
export function runCli(databaseUrl, cliArguments, options) {
  return runScript('backend/cli.js', cliArguments, { DATABASE_URL: databaseUrl }, options);
}

/** Starts what `npm start` runs, on a free port, and resolves once it listens. */
export async function startProductionServer(environment) {
  const child = spawn(process.execPath, ['backend/server.js'], {
    ...buildProcessOptions({ ...LOOPBACK_SETTINGS, ...environment }),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logLines = [];
  const port = await new Promise((resolve, reject) => {
    exited.then(([exitCode]) => reject(new Error(`Server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Server listening')) resolve(JSON.parse(line).port);
    });
  });
  const url = `http://127.0.0.1:${port}`;

  async function stop() {
    child.kill('SIGTERM');
    const [exitCode] = await exited;
    return exitCode;
  }
  return { url, pid: child.pid, logLines, request: createApiRequester(url), stop };
}

/** Starts one API process of `npm start` on a migrated database, without the other processes. */
export async function startApiProcess(environment) {
  const child = spawn(process.execPath, ['backend/processes/apiProcess.js'], {
    ...buildProcessOptions({ ...LOOPBACK_SETTINGS, ...environment }),
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const { port } = await new Promise((resolve, reject) => {
    exited.then(([exitCode]) => reject(new Error(`API process exited with code ${exitCode}`)));
    child.once('message', resolve);
  });

  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }
  return { request: createApiRequester(`http://127.0.0.1:${port}`), kill };
}
