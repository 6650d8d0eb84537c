import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Imports run down this list and never up. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'services', 'constants', 'utils', 'types'];
const ROLE_FOLDERS = ['auth', 'legal', 'lawyer', 'employee', 'manager', 'admin'];

const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: `./src/${layer}`, from: inSrc(LAYERS.slice(0, index + 1)) })),
  ...[...ROLE_FOLDERS, 'shared'].map((folder) => ({
    target: `./src/screens/${folder}`,
    from: inSrc(ROLE_FOLDERS.filter((other) => other !== folder).map((other) => `screens/${other}`)),
  })),
  { target: ['./src', './App.tsx', './index.ts', './index.web.ts'], from: ['./server', './dev', './bench'] },
  { target: './server', from: ['./src', './dev', './bench'] },
  { target: './domain', from: ['./src', './server', './dev', './bench'] },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/public', 'android', 'ios', 'test-results']),
  expo,
  {
    rules: {
      // The type checker does the work of these, and faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...TESTS, '{vitest,playwright}.config.*'],
    extends: [typescript.configs.base],
    languageOptions: {
      parserOptions: { project: ['./tsconfig.json', './tsconfig.node.json', './bench/tsconfig.json'] },
    },
    rules: {
      ...typescript.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Services are closures, and none of them uses `this`.
      '@typescript-eslint/unbound-method': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-empty': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  { files: ['{domain,server,bench,e2e}/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
