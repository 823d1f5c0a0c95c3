const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const appLayers = ['app', 'components', 'hooks', 'lib', 'locales', 'constants'];
const serverSide = ['server', 'drizzle'];
const tooling = ['dev', 'tests', 'bench', 'scripts'];
const product = ['index.ts', ...appLayers, ...serverSide, 'shared'];

const belowSwitchboard = [
  'switchboard',
  'call-flow',
  'records',
  'database',
  'phone',
  'clock.ts',
  'share-runs.ts',
  'events/bus.ts',
  'events/topics.ts',
  'http/refusal.ts',
  'http/refusals.ts',
];

const zones = [
  { target: product, from: tooling },
  { target: ['index.ts', ...appLayers], from: serverSide },
  { target: [...serverSide, 'shared'], from: appLayers },
  { target: 'shared', from: serverSide },
  { target: 'drizzle', from: 'server' },
  ...['components', 'hooks', 'lib'].map((layer) => ({
    target: layer,
    from: appLayers.slice(0, appLayers.indexOf(layer)),
  })),
  { target: 'server/switchboard', from: 'server', except: belowSwitchboard },
  { target: 'server/call-flow', from: 'server', except: ['call-flow'] },
  { target: 'server/call-flow', from: 'drizzle' },
  {
    target: 'server/!(asterisk)/**',
    from: 'server/asterisk',
    message: 'Only an entry point chooses the phone system.',
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', '.data', '.expo', 'test-results', 'playwright-report']),
  expo,
  {
    languageOptions: { globals: globals.node },
    // Otherwise the import rules parse every dependency, to find what the type checker already knows.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  // Expo's rule lets assets be required, but does not know this kind.
  { files: ['app/fonts.ts'], rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.woff2$'] }] } },
  // Test fixtures hand over their value by calling `use`, which is not React's.
  { files: ['tests/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
