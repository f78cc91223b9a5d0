const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'mobile/test/**'];

/** A layer may import only from the layers after it. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['lib'],
  ['constants', 'types'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `mobile/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((name) => `mobile/${name}`)),
}));

const createHermesBan = (property, object) => ({ object, property, message: 'Hermes lacks it.' });

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'test-results', 'mobile/types/api.generated.ts']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': {
        typescript: {
          project: ['mobile/tsconfig.json', 'dev/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // TypeScript checks these faster and without false reports on CommonJS packages.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked.at(-1)],
    languageOptions: {
      parserOptions: {
        project: ['mobile/tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Drivers and services are plain objects whose methods never use `this`.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, { target: 'mobile', from: ['dev', 'e2e', 'mobile/test'] }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportSpecifier[imported.name="FlashList"]',
          message: 'Use VirtualList, which survives shrinking data.',
        },
      ],
      'no-restricted-globals': ['error', 'crypto', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        createHermesBan('toSorted'),
        createHermesBan('formatToParts'),
        createHermesBan('groupBy', 'Object'),
        createHermesBan('groupBy', 'Map'),
        ...[
          'RelativeTimeFormat',
          'PluralRules',
          'ListFormat',
          'DisplayNames',
          'Segmenter',
          'Locale',
        ].map((name) => createHermesBan(name, 'Intl')),
      ],
    },
  },
  { files: ['mobile/components/ui/virtual-list.tsx'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['mobile/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)', message: 'lib/ holds pure rules.' }] },
      ],
    },
  },
]);
