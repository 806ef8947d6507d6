import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**'];

const BROWSER_GLOBALS = ['crypto', 'document', 'Intl', 'localStorage', 'navigator', 'window'];

const DEV_IMPORTS = {
  regex: '(^@|\\.)/(dev|e2e|scripts|server)/',
  message: 'Production code must not import development code or the server.',
};
const ROUTE_IMPORTS = { regex: '/app/', message: 'Library code must not import a route.' };
const FEATURE_IMPORTS = {
  regex: '/(features|store)/',
  message: 'Shared modules must not import a feature or the store.',
};
const API_IMPORTS = {
  regex: '/api/',
  message: 'The design system and the services must not import the API client.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['server', 'android', 'ios', 'dist', '.cache', '**/.expo', '**/generated-*.ts']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Hermes lacks all or part of it.' })),
      ],
    },
  },
  // Imports go one way: routes → features → api, components, services, theme.
  restrictImports(['index.ts', 'src/**'], [DEV_IMPORTS]),
  restrictImports(['src/lib/**'], [DEV_IMPORTS, ROUTE_IMPORTS]),
  restrictImports(['src/lib/api/**'], [DEV_IMPORTS, ROUTE_IMPORTS, FEATURE_IMPORTS]),
  restrictImports(
    ['src/lib/{components,hooks,i18n,services,storage,theme}/**'],
    [DEV_IMPORTS, ROUTE_IMPORTS, FEATURE_IMPORTS, API_IMPORTS],
  ),
);
