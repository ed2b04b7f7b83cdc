const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const importBoundaries = require('./scripts/lint/importBoundaries');
const phoneRuntime = require('./scripts/lint/phoneRuntime');
const themeColors = require('./scripts/lint/themeColors');

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'ios/',
    'assets/',
    'coverage/',
    'dev/public/',
  ]),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.config.js', 'createMetroConfig.js', 'dev/**', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
    // These rules concern only the variables that Metro inlines.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  importBoundaries,
  phoneRuntime,
  themeColors,
]);
