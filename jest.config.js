const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
  'uuid',
];

const NATIVE_CONFIG_TESTS = '<rootDir>/test/native/';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: [NATIVE_CONFIG_TESTS],
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: [
      '<rootDir>/test/setup/hermes-intl.ts',
      '<rootDir>/test/setup/fast-check.ts',
      '<rootDir>/test/setup/native-modules.ts',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/animation-frames.ts',
      '<rootDir>/test/setup/testing-library.ts',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/empty-module.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

/** These tests run build tools, not the app, so they need no platform preset. */
const nativeConfigProject = { displayName: 'native', roots: [NATIVE_CONFIG_TESTS] };

module.exports = {
  projects: [createProject('ios'), createProject('android'), nativeConfigProject],
  testTimeout: 60_000,
};
