const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'widgets',
  'features',
  'stores',
  'services',
  'shared',
  'domain',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = ['downloadFileAsync', 'getExpoPushTokenAsync', 'getDevicePushTokenAsync'];
const NETWORK_MODULES = ['expo/fetch', 'expo-file-system/legacy'];
const NETWORK_MESSAGE = 'The app has no network code paths.';
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['./src/app.tsx', ...LAYERS.slice(0, index).map((upperLayer) => `./src/${upperLayer}`)],
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'coverage'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(dev|test)?/',
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        ...NETWORK_MODULES.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo/*', 'expo-*', '@expo/*'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Domain functions receive the current time as a parameter.',
        },
      ],
    },
  },
]);
