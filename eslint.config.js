const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'screens', 'query-hooks', 'services', 'database', 'ports', 'domain'];

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((outerLayer) => `src/${outerLayer}`),
  })),
  { target: 'src/components', from: 'src/screens' },
  { target: ['src/services', 'src/database', 'src/domain'], from: ['src/components', 'src/theme'] },
  { target: [...LAYERS, 'components', 'theme'].map((name) => `src/${name}`), from: 'src/adapters' },
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e', 'scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'src/database/migrations']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
    },
  },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@shopify/flash-list', importNames: ['FlashList'], message: 'Use AppList.' },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/no-conditional-in-test': 'error' },
  },
]);
