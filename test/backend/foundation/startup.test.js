import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { parseSettings, SETTING_NAMES } from '../../../backend/config/settings.js';
import { createTestDatabase } from '../../support/database.js';
import { PROJECT_DIRECTORY, runScript, startProductionServer } from '../../support/processes.js';

test('two servers migrate one empty database together and stop cleanly', async (context) => {
  const database = await createTestDatabase({ migrate: false });
  context.after(() => database.drop());
  const environment = { DATABASE_URL: database.url, WEB_CONCURRENCY: '1' };

  const servers = await Promise.all([
    startProductionServer(environment),
    startProductionServer(environment),
  ]);
  const responses = await Promise.all(servers.map((server) => server.request('GET', '/health')));
  const exitCodes = await Promise.all(servers.map((server) => server.stop()));

  assert.deepEqual(
    responses.map((response) => response.status),
    [200, 200],
  );
  assert.deepEqual(exitCodes, [0, 0]);
});

test('an invalid setting is named without a stack trace', async () => {
  const { exitCode, stderr } = await runScript('backend/server.js', [], { PORT: 'eighty' });
  assert.equal(exitCode, 1);
  assert.match(stderr, /PORT:/);
  assert.doesNotMatch(stderr, /\n\s+at /);
});

test('a PUBLIC_URL with a path, whose share links would not open, is refused', () => {
  const environment = {
    DATABASE_URL: 'postgresql:///unused',
    PUBLIC_URL: 'https://crossbench.test/app',
  };
  assert.throws(() => parseSettings(environment), /PUBLIC_URL: must be an origin/);
});

test('an unreachable database gets advice without a stack trace', async () => {
  const emptySocketDirectory = mkdtempSync(path.join(tmpdir(), 'crossbench-'));
  const { exitCode, stderr } = await runScript('backend/server.js', [], {
    DATABASE_URL: `postgresql:///crossbench?host=${emptySocketDirectory}`,
  });
  assert.equal(exitCode, 1);
  assert.match(stderr, /PostgreSQL is not reachable/);
  assert.doesNotMatch(stderr, /\n\s+at /);
});

test('.env.example names every server setting', () => {
  const example = readFileSync(path.join(PROJECT_DIRECTORY, '.env.example'), 'utf8');
  assert.deepEqual(
    SETTING_NAMES.filter((name) => !example.includes(`# ${name}=`)),
    [],
  );
});
