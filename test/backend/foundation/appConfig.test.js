import assert from 'node:assert/strict';
import { test } from 'node:test';
import buildAppConfig from '../../../app.config.js';
import { resolveServerUrl } from '../../../scripts/resolveServerUrl.js';

test('a phone build fails without an HTTPS address', () => {
  const commands = [
    'prebuild',
    'export',
    'export -p web -p ios',
    'export:embed --platform android',
  ];
  for (const command of commands) {
    for (const publicUrl of [undefined, 'http://crossbench.example']) {
      assert.throws(() => resolveServerUrl(publicUrl, command.split(' ')), /needs PUBLIC_URL/);
    }
  }
});

test('a web build needs no address', () => {
  assert.equal(resolveServerUrl(undefined, ['export', '--platform', 'web', '--clear']), null);
});

test("the server's address gives the API and the universal links", () => {
  const serverUrl = resolveServerUrl('https://crossbench.example/', ['prebuild']);
  const { extra, ios, android } = buildAppConfig({ serverUrl });
  assert.equal(extra.apiBaseUrl, 'https://crossbench.example/api');
  assert.deepEqual(ios.associatedDomains, ['applinks:crossbench.example']);
  assert.deepEqual(android.intentFilters[0].data, [
    { scheme: 'https', host: 'crossbench.example' },
  ]);
});
