const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const reactPlugin = require('eslint-plugin-react');
const reactHooksPlugin = require('eslint-plugin-react-hooks');
const globals = require('globals');

const APP_DIRECTORIES = ['screens', 'components', 'context', 'hooks', 'services', 'styles'];
const APP_PATHS = ['App.js', 'index.js', ...APP_DIRECTORIES];
const TOOLING_PATHS = ['dev', 'test', 'bench'];

const IMPORT_BOUNDARIES = [
  { target: 'domain', from: [...APP_PATHS, 'backend'], message: 'domain/ imports only itself.' },
  { target: APP_PATHS, from: 'backend', message: 'The app never imports backend/.' },
  { target: 'backend', from: APP_PATHS, message: 'The backend never imports the app.' },
  {
    target: [...APP_PATHS, 'backend', 'domain', 'scripts'],
    from: TOOLING_PATHS,
    message: 'Production code never imports dev/, test/ or bench/.',
  },
];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'test-results/'] },
  js.configs.recommended,
  reactPlugin.configs.flat.recommended,
  reactPlugin.configs.flat['jsx-runtime'],
  reactHooksPlugin.configs.flat.recommended,
  importPlugin.flatConfigs.errors,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/prop-types': 'off',
      // The plugin's resolver does not read package "exports", so it checks relative paths only.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
    },
  },
  {
    files: ['*.config.{js,mjs}', '{backend,scripts,dev,test,bench}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['App.js', 'index.js', 'dev/index.js', `{${APP_DIRECTORIES},dev/app}/**`],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
  },
  {
    files: ['domain/**'],
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }],
    },
  },
  {
    // Tests on Node and Chromium cannot notice that Hermes lacks these.
    files: ['App.js', `{${APP_DIRECTORIES},domain}/**`],
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property }),
        ),
        { property: 'toSorted' },
        { property: 'groupBy' },
        { object: 'AbortSignal', property: 'timeout' },
        { object: 'AbortSignal', property: 'any' },
      ],
    },
  },
  {
    files: ['**/*.web.js', 'public/**', 'test/browser/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
];
