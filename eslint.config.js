const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

// A feature imports only from core and from the features before it.
const FEATURE_ORDER = [
  'network',
  'settings',
  'favourites',
  'live-data',
  'step-free',
  'search',
  'arrivals',
  'line-status',
  'toilets',
  'interchanges',
  'station-detail',
  'dashboard',
  'map',
  'journeys',
  'more',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const importZones = [
  { target: 'src', from: ['dev', 'tests', 'tools', 'benchmarks'] },
  { target: 'src/core', from: 'src/features' },
  {
    target: 'src/features/*/domain/**',
    from: ['src/features/*/data/**', 'src/features/*/presentation/**'],
  },
  { target: 'src/features/*/data/**', from: 'src/features/*/presentation/**' },
  ...FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
    target: `src/features/${feature}`,
    from: FEATURE_ORDER.slice(index + 1).map((name) => `src/features/${name}`),
  })),
];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'android', 'ios', '**/expo-env.d.ts'] },
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        { assertionStyle: 'never' },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'withResolvers'].map((property) => ({
          property,
          message: 'Not every supported Hermes version implements it.',
        })),
      ],
    },
  },
  {
    files: ['src/features/*/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo*', 'zustand*'] },
      ],
    },
  },
]);
