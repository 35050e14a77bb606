const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  resolver: './jest/resolver.js',
  globalSetup: './jest/startBackend.js',
  globalTeardown: './jest/stopBackend.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest/setUpEnvironment.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  maxWorkers: 2,
  // The first test of a run also waits for Babel to transform the libraries.
  testTimeout: 90_000,
};
