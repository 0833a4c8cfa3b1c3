const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');

const EXTENSIONS = ['.js', '.jsx', '.mjs'];
const TEST_FILES = ['**/*.test.{js,jsx}', 'dev/testing/**'];

// The layers of src/, from the top. A layer imports only from itself and the layers after it.
const LAYERS = [
  ['app'],
  ['navigation'],
  ['features'],
  ['components'],
  ['design-system'],
  ['services'],
  ['api'],
  ['stores', 'hooks', 'i18n', 'utils'],
  ['routes.js'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer imports only from the layers below it: see LAYERS in eslint.config.js.',
}));

const devZone = {
  target: ['./src', './index.js'],
  from: ['./dev', './e2e'],
  message: 'The released app must work without dev/ and e2e/.',
};

module.exports = [
  {
    ignores: [
      'android/',
      'build/',
      'ios/',
      'playwright-report/',
      'server/',
      'src/api/schema.d.ts',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: [...EXTENSIONS, '.json'] })],
    },
    rules: {
      // The project has no Flow types.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      // The shared screens call props such as `footer` as functions, not as components.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [devZone, ...layerZones] },
      ],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: {
      globals: Object.fromEntries(
        'afterAll afterEach beforeAll beforeEach describe expect it jest'
          .split(' ')
          .map((name) => [name, 'readonly']),
      ),
    },
  },
  {
    // Playwright's fixtures call a function named `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
];
