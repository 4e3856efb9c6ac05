import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readdirSync } from 'node:fs';

const inApp = (folder) => `./mobile/src/${folder}`;

// Inside the app, imports run down this list and never up.
const LAYERS = [
  ['providers'],
  ['navigation'],
  ['features'],
  ['sync'],
  ['services'],
  ['components'],
  ['constants', 'i18n', 'hooks', 'types', 'utils'],
];
const FEATURES = readdirSync(new URL(inApp('features'), import.meta.url));

const zones = [
  { target: './rules', from: ['./mobile', './server', './dev', './test'] },
  { target: './server', from: ['./mobile', './dev', './test'] },
  { target: './mobile', from: ['./server', './dev', './test'] },
  { target: './dev', from: './test' },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(inApp),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(inApp),
  })),
  ...FEATURES.map((feature) => ({
    target: inApp(`features/${feature}`),
    from: inApp('features'),
    except: [`./${feature}`, ...FEATURES.map((other) => `./${other}/index.ts`)],
    message: 'Reach another feature through its index.ts.',
  })),
];

const BY_PATH = 'Import each part by its own path: the whole package is too large for the app.';

const NOT_ON_HERMES = 'Hermes, the JavaScript engine on phones, does not provide it.';

// A browser and Node.js have these, so neither tsc nor the browser tests report them.
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'FinalizationRegistry',
      'Iterator',
      'crypto',
      'document',
      'indexedDB',
      'localStorage',
      'location',
      'navigator',
      'sessionStorage',
      'window',
    ].map((name) => ({ name, message: NOT_ON_HERMES })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
      { object: 'RegExp', property: 'escape' },
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
    ].map((restriction) => ({ ...restriction, message: NOT_ON_HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no `v` flag. Use `u`.' },
  ],
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'mobile/android', 'mobile/ios', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'test/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['{rules,server,mobile,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'victory-native', '@expo/vector-icons'].map((name) => ({
          name,
          message: BY_PATH,
        })),
        { name: '@shopify/flash-list', importNames: ['FlashList'], message: 'Use `VirtualList`.' },
      ],
    },
  },
  { files: ['{rules,mobile}/src/**'], rules: HERMES_RULES },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'date-fns', message: BY_PATH }],
          patterns: [
            { regex: '^(react|expo|node:)', message: 'The rules hold no React and no I/O.' },
          ],
        },
      ],
    },
  },
]);
