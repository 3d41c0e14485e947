import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const inFolder = (folder, ranks) => ranks.map((rank) => rank.map((name) => `${folder}/${name}`));

// Each rank may import the ranks after it, and none before it.
const APP_RANKS = inFolder('app', [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['api', 'services'],
  ['styles'],
]);
const SUBJECT_RANKS = [
  ['dashboard', 'profile'],
  ['map', 'alerts', 'lists', 'paywall', 'pitch'],
  ['search', 'layers'],
  ['history'],
  ['pdf', 'canvas'],
  ['shared'],
];
const subjectsOf = (folder) => inFolder(folder, SUBJECT_RANKS);
const SERVER_RANKS = inFolder('server', [
  ['cli'],
  ['http', 'jobs', 'sample'],
  ['area'],
  ['alerts', 'lists', 'mesh'],
  ['archive', 'places', 'weather'],
  ['integrity', 'losses.js', 'slices.js'],
  ['tiles', 'upstream.js', 'database.js', 'worker.js', 'queue.js', 'errors.js', 'clock.js'],
]);
const PLACES_RANKS = inFolder('server/places', [
  ['index.js'],
  ['search.js'],
  ['answer.js', 'addressSearch.js', 'townSearch.js'],
  ['standIns.js', 'namedAreas.js'],
  ['results.js', 'largestTowns.js', 'downloads', 'streetMap'],
  ['query', 'streets'],
  ['gazetteer'],
  ['names', 'zones.js'],
]);

const oneWay = (ranks) =>
  ranks.slice(1).map((rank, above) => ({ target: rank, from: ranks.slice(0, above + 1).flat() }));
const apart = (folders) =>
  folders.flatMap((target) =>
    folders.filter((other) => other !== target).map((from) => ({ target, from })),
  );

const zones = [
  ...oneWay(APP_RANKS),
  ...oneWay(SERVER_RANKS),
  ...oneWay(PLACES_RANKS),
  ...PLACES_RANKS.flatMap(apart),
  ...['app/components', 'app/hooks']
    .map(subjectsOf)
    .flatMap((ranks) => [...oneWay(ranks), ...ranks.flatMap(apart)]),
  ...apart(['app', 'server']),
  ...apart(SERVER_RANKS[1]),
  ...apart(SERVER_RANKS[3]),
  ...apart(SERVER_RANKS[4]),
  { target: 'core', from: ['app', 'server', 'node_modules'] },
  {
    target: ['app', 'server', 'core'],
    from: ['testing', 'app/testing', 'e2e', 'bench', 'scripts'],
  },
];

// Hermes, the phone's engine, lacks these, and neither the browser's tests nor Jest would tell.
const SET_METHODS = 'union|intersection|(symmetricD|d)ifference|is(Sub|Super)setOf|isDisjointFrom';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';
const NOT_IN_HERMES = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|withResolvers|(is|to)WellFormed)$/]',
  `CallExpression > MemberExpression[object.name!='v'][property.name=/^(${SET_METHODS})$/]`,
  `MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(${ITERATOR_HELPERS})$/]`,
  "MemberExpression[object.name='Intl'][property.name!=/^(DateTimeFormat|NumberFormat|Collator)$/]",
  'MemberExpression[object.name=/^(Iterator|crypto)$/]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'Hermes lacks it.' }));

const TESTS = ['**/*.test.js', 'app/testing/**'];

export default [
  { ignores: ['app/dist', 'app/ios', 'app/android', 'app/.expo', 'hail-data*', 'test-results'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules'] },
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['app/**', 'core/**', 'server/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // A packed server has only its own dependencies, whatever the workspace holds.
      'import/no-extraneous-dependencies': ['error', { devDependencies: ['app/*.config.js'] }],
    },
  },
  { ignores: ['app/**', 'core/**'], languageOptions: { globals: globals.node } },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'A rule is given the time; it never reads the clock.',
        },
        ...NOT_IN_HERMES,
      ],
    },
  },
  {
    files: ['app/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['server/**'],
    ignores: ['server/upstream.js', ...TESTS],
    rules: { 'no-restricted-globals': ['error', { name: 'fetch', message: 'Use upstream.js.' }] },
  },
  { files: ['server/places/**'], rules: { 'import/no-cycle': 'error' } },
  {
    files: ['app/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        ...globals.commonjs,
        __DEV__: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    rules: {
      ...reactHooks.configs.flat.recommended.rules,
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'no-console': 'error',
    },
  },
  {
    files: ['app/**/*.web.js', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/**/*.test.js', 'app/testing/**', 'app/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
