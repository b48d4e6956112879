const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A folder may import its own row and the rows below it.
const LAYERS = [
  ['dev', 'test'],
  ['index.js'],
  ['app'],
  ['components'],
  ['context'],
  ['services'],
  ['modules'],
  ['utils'],
  ['constants'],
];

const zones = LAYERS.slice(1).map((layer, above) => ({
  target: layer,
  from: LAYERS.slice(0, above + 1).flat(),
  message: 'Imports run one way, and nothing that ships imports dev/ or test/.',
}));

module.exports = defineConfig([
  globalIgnores(['android/', 'ios/', 'dev/dist*/', 'test-results*/', '**/.expo/']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // fast-check, dayjs and papaparse document their calls as members of the default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [
      '*.config.js',
      'dev/metro.config.js',
      'dev/scripts/**',
      'modules/*/plugin/**',
      'test/**',
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
