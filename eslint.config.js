import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { layerRules } from './eslint.layers.js';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'bench/**'];

const forbidImports = (files, group, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'mobile/expo-env.d.ts']),
  expo,
  {
    settings: { react: { version: '19' } },
    rules: {
      // tsc checks these, far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  layerRules(tests),
  forbidImports(
    ['core/**'],
    ['node:*', 'react', 'react-*', 'expo*', '**/server/**', '**/mobile/**'],
    'core is pure TypeScript: no React, no Node API, no I/O.',
  ),
  forbidImports(['server/**'], ['**/mobile/**', '@companion/mobile'], 'Share it through core.'),
  forbidImports(['mobile/**'], ['**/server/**', '@companion/server'], 'Share it through core.'),
]);
