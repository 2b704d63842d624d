const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const { MISSING_IN_HERMES } = require('./test/missingInHermes');

const TEST_FILES = ['**/*.test.js', 'test/**'];

// Each layer may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['session'],
  ['sync'],
  ['store', 'api'],
  ['domain'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: `Imports go one way: ${LAYERS.map((names) => names.join(', ')).join(' → ')}.`,
  })),
  {
    target: toSourcePaths(['theme', 'components/ui']),
    from: toSourcePaths(['hooks', 'session', 'sync', 'store', 'api']),
    message: 'theme/ and components/ui/ must not depend on application state.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './e2e'],
    message: 'Production code must not import dev/, test/ or e2e/. Pass stand-ins to <App>.',
  },
];

const missingInHermes = MISSING_IN_HERMES.map((path) => {
  const [object, property, method] = path.split('.');
  return {
    ...(method ? { property: method } : { object, property }),
    message: 'Hermes does not implement it.',
  };
});

const BROWSER_MESSAGE = 'src/ must not depend on the browser. Pass a stand-in from dev/.';
const browserGlobals = ['window', 'document', 'navigator', 'location', 'localStorage'].map(
  (name) => ({ name, message: BROWSER_MESSAGE })
);
const browserBranches = [
  'BinaryExpression > Literal[value="web"]',
  'SwitchCase > Literal[value="web"]',
  'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
].map((selector) => ({ selector, message: BROWSER_MESSAGE }));

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i';
const colorLiterals = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  'Property[key.name=/color$/i] > Literal[value=/^(white|black|gray|red|green|blue|orange)$/]',
].map((selector) => ({ selector, message: 'Color literals belong in src/theme.' }));

const dateFnsIndex = {
  name: 'date-fns',
  message: "Metro would bundle every function. Import from 'date-fns/<function>'.",
};

const useEffectEvent = {
  name: 'react',
  importNames: ['useEffectEvent'],
  message: 'It keeps its first closure inside memo() components. Use useLatestCallback.',
};

const toReadonlyGlobals = (names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'dev/.local/',
    'coverage/',
    'test-results/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  { rules: { 'import/named': 'error' } },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-imports': ['error', { paths: [dateFnsIndex, useEffectEvent] }],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': ['error', ...browserGlobals],
      'no-restricted-syntax': ['error', ...browserBranches, ...colorLiterals],
    },
  },
  {
    files: ['src/theme/**/*.js'],
    rules: { 'no-restricted-syntax': ['error', ...browserBranches] },
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [dateFnsIndex],
          patterns: [{ regex: '^(react|expo)', message: 'domain/ holds pure rules only.' }],
        },
      ],
    },
  },
  {
    files: ['src/**/*.web.js'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: BROWSER_MESSAGE }] },
  },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'e2e/**', ...TEST_FILES],
    languageOptions: { globals: toReadonlyGlobals(['__dirname', 'Buffer']) },
  },
  {
    files: TEST_FILES,
    languageOptions: {
      globals: toReadonlyGlobals([
        'jest',
        'describe',
        'it',
        'expect',
        'beforeAll',
        'beforeEach',
        'afterAll',
        'afterEach',
      ]),
    },
  },
]);
