const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['api', 'services'],
  ['domain'],
  ['constants', 'locales', 'assets', 'types'],
];
const APP_DIRECTORIES = APP_LAYERS.flat();
const TEST_FILES = ['**/*.test.*', 'tests/**'];

const importZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: ['index.ts', ...APP_DIRECTORIES], from: ['backend', 'dev', 'tests'] },
  {
    target: 'backend',
    from: [...APP_DIRECTORIES.filter((name) => name !== 'types'), 'dev', 'tests'],
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/']),
  expoConfig,
  { rules: { curly: ['error', 'multi-line', 'consistent'] } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['domain/**', 'store/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
