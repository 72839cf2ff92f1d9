const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const FEATURES = 'app/src/features';

// Imports point one way: dev to app and server, and those to core. Features don't reach into each other.
const zones = [
  { target: 'core/src', from: ['app', 'server', 'dev', 'test', 'core/test'] },
  { target: ['app/src', 'app/index.ts'], from: ['server', 'dev', 'test', 'app/test', 'core/test'] },
  { target: 'server/src', from: ['app', 'dev', 'test', 'server/test', 'core/test'] },
  { target: ['app/src/components', 'app/src/store', 'app/src/wording'], from: FEATURES },
  ...readdirSync(`${__dirname}/${FEATURES}`).map((name) => ({
    target: `${FEATURES}/${name}`,
    from: FEATURES,
    except: [name],
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios', 'test-results']),
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones, basePath: __dirname }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{core,app,server,dev}/**/*.{ts,tsx}'],
    ignores: ['*/test/**'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { properties: false } }],
      '@typescript-eslint/no-namespace': 'error',
    },
  },
  {
    files: ['{app,server}/src/**', 'app/index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@bidtayaar/*', '!@bidtayaar/core'] }] },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['@bidtayaar/*', 'react*', 'expo*', 'node:*'] }],
    },
  },
]);
