import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

import { importDirectionConfigs } from './scripts/eslint/importDirections.mjs';
import { phoneRuntimeConfigs } from './scripts/eslint/phoneRuntime.mjs';

export default defineConfig(
  globalIgnores([
    '.dev-data/',
    'android/',
    'coverage/',
    'ios/',
    'server/',
    'src/assets/generated/',
    'src/store/database/migrations/',
    'test-results/',
    'vendor/',
  ]),
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    settings: { react: { version: 'detect' } },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'react/prop-types': 'off',
    },
  },
  {
    files: ['index.js', 'src/**', 'dev/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: [
      '*.config.js',
      '.prettierrc.js',
      '**/*.{cjs,mjs}',
      'benchmarks/**',
      'test/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    // Tests and benchmarks pass functions to the browser for evaluation.
    files: ['benchmarks/**', 'dev/**/*.js', 'test/**', 'webview/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/support/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['test/{unit,flows}/**'],
    extends: [jest.configs['flat/recommended'], jest.configs['flat/style']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
    },
  },
  importDirectionConfigs,
  phoneRuntimeConfigs,
);
