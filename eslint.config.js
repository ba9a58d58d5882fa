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

// A capitalised word or two words, outside the places that hold the names of screens and technical messages.
const PROSE = String.raw`/(^|\s)\p{Lu}\p{Ll}|\p{L}{2},? \p{L}{2}/u`;
const WORD = String.raw`/\p{L}{2}/u`;
const SPACED_WORD = String.raw`/(^|\s)\p{L}{2,}(\s|[.:,?!]?$)/u`;
const TEXT_PROPERTY =
  '/(^|-)(label|title|subtitle|message|description|placeholder|caption|note|text|details|subject|error)$|[a-z](Label|Message)$|^accessibilityHint$/';
const TECHNICAL_LITERALS = [
  'CallExpression[callee.name="navigate"] > .arguments:first-child',
  'CallExpression[callee.object.name="navigation"] > .arguments:first-child',
  'JSXOpeningElement[name.property.name="Screen"] > JSXAttribute[name.name="name"] > *',
  'Property[key.name=/^(screen|screenName|initialRouteName|boxShadow)$/] > *',
  'NewExpression[callee.name=/Error$/] *',
].join(', ');
const TEXT_POSITION = `:matches(JSXAttribute[name.name=${TEXT_PROPERTY}], Property[key.name=${TEXT_PROPERTY}], JSXElement, JSXFragment)`;
const TRANSPARENT_NODE =
  ':matches(JSXExpressionContainer, ConditionalExpression, LogicalExpression, ArrayExpression)';
const LITERAL_TEXT_SELECTORS = [
  `JSXText[value=${WORD}]`,
  `Literal[value=${PROSE}]:not(${TECHNICAL_LITERALS})`,
  `TemplateLiteral:not(${TECHNICAL_LITERALS}) > TemplateElement[value.raw=${SPACED_WORD}]`,
  // Any word where a text is expected.
  ...[0, 1, 2, 3].map(
    (depth) =>
      `${TEXT_POSITION}${` > ${TRANSPARENT_NODE}`.repeat(depth)} > Literal[raw=/^['"]/][value=${WORD}]:not([value=${PROSE}])`,
  ),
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
    files: ['{app,components,constants,hooks}/**', 'utils/*Text.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'Text that a participant reads belongs in utils/domain/languages/.',
        })),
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
