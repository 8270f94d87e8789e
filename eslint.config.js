import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/__tests__/**'];
const refuse = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const SERVER = {
  regex: '^@transit/server|/server/src/',
  message: 'Imports run one way: app → core ← server.',
};
const APP = { ...SERVER, regex: '^@transit/app|/app/src/' };
const NODE = { regex: '^node:', message: 'This code runs on a phone.' };
const REACT = { regex: '^(react|expo)', message: 'Only the app uses React and Expo.' };
const DEVICE = {
  regex: '^expo(-(?!status-bar|font)|$)',
  message: 'Device abilities are reached through services/.',
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'app/ios', 'app/android', 'data']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // TypeScript checks these, and knows each platform's twin files.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // It loads the bundle, which exists only in a package.
  { files: ['bin/*'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['core/**'], ignores: TESTS, rules: refuse(SERVER, APP, NODE, REACT) },
  { files: ['server/**'], rules: refuse(APP, REACT) },
  { files: ['app/src/**'], ignores: TESTS, rules: refuse(SERVER, NODE) },
  {
    files: ['app/src/{screens,components,hooks,navigation,stores}/**'],
    ignores: TESTS,
    rules: refuse(SERVER, NODE, DEVICE),
  },
]);
