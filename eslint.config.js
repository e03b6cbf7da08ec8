const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A folder may import only those after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'domain', 'constants'];

const folders = (names, message) => ({ regex: `^@/(${names.join('|')})(/|$)`, message });
const shipped = [
  folders(['dev', 'test', 'scripts'], 'Shipped code never imports dev/, test/ or scripts/.'),
  { regex: '^\\.\\./', message: 'Reach other folders through @/.' },
];
const noAdapters = folders(['lib', 'modules'], 'Only entries import adapters.');
const plainNode = {
  regex: '^(react|expo|@expo|@react-|zustand)',
  message: 'This folder runs in plain Node.',
};
const restrict = (files, ...patterns) => ({
  files: [files],
  rules: { 'no-restricted-imports': ['error', { patterns: [...shipped, ...patterns] }] },
});
const layer = (name, ...more) =>
  restrict(
    `${name}/**`,
    noAdapters,
    folders(['widgets', ...LAYERS.slice(0, LAYERS.indexOf(name))], 'Imports run one way.'),
    ...more,
  );

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  {
    rules: {
      // The type checker covers these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Entries choose adapters.' }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrict('index.ts'),
  layer('app'),
  layer('components', {
    regex: '^@/components/(?!(ui|backdrop|card)(/|$))',
    message: 'Feature folders share through components/ui/, backdrop/ and card/.',
  }),
  layer('hooks'),
  layer('stores'),
  layer('services', plainNode),
  layer('domain', plainNode),
  layer('constants', plainNode),
  restrict('widgets/**', noAdapters, folders(['app'], 'Widgets stand apart from the app.')),
  restrict('lib/**', folders(LAYERS.slice(0, 4), 'An adapter knows only its port.'), {
    regex: '^@/services/(?!ports)',
    message: 'An adapter knows only its port.',
  }),
]);
