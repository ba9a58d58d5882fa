import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each layer imports only from the layers after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'context', 'services', 'constants', 'utils'];
const TOOLING_DIRECTORIES = ['./dev', './test', './bench'];
const layerDirectories = APP_LAYERS.map((layer) => `./${layer}`);

const importZones = [
  ...layerDirectories
    .slice(1)
    .map((target, index) => ({ target, from: layerDirectories.slice(0, index + 1) })),
  { target: [...layerDirectories, './index.js'], from: ['./server', ...TOOLING_DIRECTORIES] },
  { target: './server', from: [...layerDirectories.slice(0, -1), ...TOOLING_DIRECTORIES] },
  { target: './server', from: './utils', except: ['./domain'] },
  {
    target: ['./app', './components', './hooks', './context', './services/*.js'],
    from: './services/device',
    message: 'Only the entry points import device adapters.',
  },
];

export default defineConfig([
  globalIgnores(['dist', 'android', 'ios', '**/.expo', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
          'newlines-between': 'never',
        },
      ],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_LAYERS.map((layer) => `${layer}/**`),
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...['formatRange', 'RelativeTimeFormat', 'PluralRules', 'toSorted', 'throwIfAborted'].map(
          (property) => ({
            property,
            message: 'React Native does not implement it.',
          }),
        ),
      ],
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**', '.ci/**', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/{unit,screens}/**', 'test/support/app/**'],
    languageOptions: { globals: globals.jest },
  },
]);
